import { and, eq, isNotNull } from "drizzle-orm";
import type { Db } from "../database";
import { cards, stockEntries } from "../database/tables";
import { nameOrderKey } from "../rules/search";
import { measure, rescaled } from "../rules/stock";
import type { Micrograms } from "../rules/weight";
import type { CardInput } from "../validation/card-form";
import { requireRoom } from "./allowance";
import { track } from "./analytics";
import { readCard } from "./card-views";
import type { Collection } from "./collection";
import { required } from "./refusal";
import { recordEntry, requireWithinLimit } from "./stock-entries";
import { writeStock } from "./stock-write";

export const addCard = async (
  collection: Collection,
  { quantity, ...fields }: CardInput,
): Promise<string> => {
  const { database, device } = collection;
  const card = {
    ...fields,
    id: device.newId(),
    nameKey: nameOrderKey(fields.name),
    createdAt: device.clock.now(),
  };
  const opening = quantity ?? { weight: 0 };
  const stock = measure(opening, card.packageSize).amount;
  requireWithinLimit(0, stock);
  await database.write(async (db) => {
    await requireRoom(db, "cards", 1);
    await db.insert(cards).values({ ...card, stock });
    await recordEntry(db, card, "opening", opening, card.createdAt);
  });
  track(collection, "card_added");
  return card.id;
};

/** Entries made in packages follow a corrected size. With no size left, they keep their weight. */
const resizePackages = async (db: Db, cardId: string, size: Micrograms | null): Promise<void> => {
  const inPackages = and(eq(stockEntries.cardId, cardId), isNotNull(stockEntries.packages));
  for (const entry of await db.select().from(stockEntries).where(inPackages)) {
    await db
      .update(stockEntries)
      .set(size === null ? { packages: null } : { amount: rescaled(entry, size) })
      .where(eq(stockEntries.seq, entry.seq));
  }
};

/** A quantity among the changes is recorded as a Set stock. */
export const editCard = (
  collection: Collection,
  id: string,
  { quantity, ...fields }: Partial<CardInput>,
): Promise<void> =>
  writeStock(collection, async (db, settle) => {
    const before = required(await readCard(db, id));
    const { packageSize = before.packageSize } = fields;
    const nameKey = fields.name && nameOrderKey(fields.name);
    await db
      .update(cards)
      .set({ ...fields, nameKey, nameOnly: false })
      .where(eq(cards.id, id));
    if (packageSize !== before.packageSize) await resizePackages(db, id, packageSize);
    if (quantity) await recordEntry(db, { id, packageSize }, "set", quantity, collection.device.clock.now());
    requireWithinLimit(before.stock, await settle(before, { lowThreshold: fields.lowThreshold }));
  });

/** Its sessions stay, as those of a deleted tobacco. */
export const deleteCard = async ({ database }: Collection, id: string): Promise<void> => {
  await database.write((db) => db.delete(cards).where(eq(cards.id, id)));
};
