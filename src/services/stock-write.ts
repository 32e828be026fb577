import { eq } from "drizzle-orm";
import type { Db } from "../database";
import type { Card } from "../database/records";
import { cards } from "../database/tables";
import { isLow } from "../rules/stock";
import type { Micrograms } from "../rules/weight";
import { sendLowStockAlert } from "./alerts";
import type { Collection } from "./collection";
import { replayedStock } from "./ledger";

/**
 * Stores a card's stock once its ledger has changed, and gives it. `before` is the card as the transaction
 * found it. `known` holds what the caller has already worked out; without a stock, the ledger is replayed.
 */
export type Settle = (
  before: Card,
  known?: Partial<Pick<Card, "stock" | "lowThreshold">>,
) => Promise<Micrograms>;

/** A transaction that may move stock. Once it commits, each card that it made low is alerted. */
export const writeStock = async <Result>(
  collection: Collection,
  work: (db: Db, settle: Settle) => Promise<Result>,
): Promise<Result> => {
  const crossed: string[] = [];
  const result = await collection.database.write((db) =>
    work(db, async (before, known) => {
      const stock = known?.stock ?? (await replayedStock(db, before.id));
      if (stock !== before.stock) await db.update(cards).set({ stock }).where(eq(cards.id, before.id));
      const lowThreshold = known?.lowThreshold ?? before.lowThreshold;
      if (!isLow(before) && isLow({ stock, lowThreshold })) crossed.push(before.id);
      return stock;
    }),
  );
  // Not awaited: neither a permission prompt nor a failed alert may hold up the save.
  for (const cardId of crossed) sendLowStockAlert(collection, cardId).catch(() => undefined);
  return result;
};
