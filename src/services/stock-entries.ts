import { and, eq, ne } from "drizzle-orm";
import type { Db } from "../database";
import type { Card, StockEntry } from "../database/records";
import { stockEntries } from "../database/tables";
import { MAX } from "../rules/limits";
import { measure, rescaled, type Quantity } from "../rules/stock";
import type { Instant } from "../rules/time";
import type { Micrograms } from "../rules/weight";
import { readCard } from "./card-views";
import type { Collection } from "./collection";
import { takeSeq } from "./ledger";
import { Refusal, required } from "./refusal";
import { writeStock } from "./stock-write";

export const recordEntry = async (
  db: Db,
  card: Pick<Card, "id" | "packageSize">,
  kind: StockEntry["kind"],
  quantity: Quantity,
  at: Instant,
): Promise<StockEntry> => {
  const entry = { ...measure(quantity, card.packageSize), seq: await takeSeq(db), cardId: card.id, kind, at };
  await db.insert(stockEntries).values(entry);
  return entry;
};

export const requireWithinLimit = (before: Micrograms, after: Micrograms): void => {
  if (after > MAX.stock && after > before) throw new Refusal("tooMuchStock");
};

export type StockChange = { entry: StockEntry; card: Card };

/** Add stock (more was bought) or Set stock (it was weighed or counted again). */
export const changeStock = (
  collection: Collection,
  cardId: string,
  kind: "add" | "set",
  quantity: Quantity,
): Promise<StockChange> =>
  writeStock(collection, async (db, settle) => {
    const card = required(await readCard(db, cardId));
    const entry = await recordEntry(db, card, kind, quantity, collection.device.clock.now());
    const stock = await settle(card);
    requireWithinLimit(card.stock, stock);
    return { entry, card: { ...card, stock } };
  });

/** Takes a mistaken entry out of the ledger. The opening stock stays: Set stock corrects it. */
export const removeEntry = (collection: Collection, seq: number): Promise<StockChange> =>
  writeStock(collection, async (db, settle) => {
    const removable = and(eq(stockEntries.seq, seq), ne(stockEntries.kind, "opening"));
    const entry = required(await db.delete(stockEntries).where(removable).returning().get());
    const card = required(await readCard(db, entry.cardId));
    return { entry, card: { ...card, stock: await settle(card) } };
  });

/** Puts a removed entry back in its place. */
export const reinstateEntry = (collection: Collection, entry: StockEntry): Promise<void> =>
  writeStock(collection, async (db, settle) => {
    const card = required(await readCard(db, entry.cardId));
    await db.insert(stockEntries).values({ ...entry, amount: rescaled(entry, card.packageSize) });
    await settle(card);
  });
