import { and, eq, gt, lte, sql, type SQL } from "drizzle-orm";
import type { Db } from "../database";
import type { Card } from "../database/records";
import { cards, sessions } from "../database/tables";
import { likelyFirst } from "../rules/cellar";
import { forecastWindowStart, type Usage } from "../rules/forecast";
import type { Run } from "../rules/stock";
import type { Instant } from "../rules/time";
import type { Micrograms } from "../rules/weight";
import type { Collection } from "./collection";
import { readLedger } from "./ledger";
import { rank } from "./ranking";

export type CardRow = Usage &
  Pick<Card, "id" | "name" | "manufacturer" | "stockMode" | "packageSize" | "lowThreshold">;

type RecentUse = Omit<Usage, "stock">;
const UNUSED: RecentUse = { usedInWindow: 0, firstSession: null };

/** Looks up what the forecast needs to know of each card, or of the one that `among` names. */
export const readRecentUse = async (
  db: Db,
  now: Instant,
  among?: SQL,
): Promise<(cardId: string) => RecentUse> => {
  const rows = await db
    .select({
      cardId: sessions.cardId,
      usedInWindow: sql<Micrograms>`sum(${sessions.amount})`,
      firstSession: sql<Instant>`(select min(started_at) from sessions own where own.card_id = sessions.card_id)`,
    })
    .from(sessions)
    .where(and(among, gt(sessions.startedAt, forecastWindowStart(now)), lte(sessions.startedAt, now)))
    .groupBy(sessions.cardId);
  const byCard = new Map(rows.map(({ cardId, ...use }) => [cardId, use]));
  return (cardId) => byCard.get(cardId) ?? UNUSED;
};

/** Every card by name, with its recent use as of now. */
export const listCards = ({ database, device }: Collection): Promise<CardRow[]> =>
  database.read(async (db) => {
    const { id, name, manufacturer, stockMode, packageSize, stock, lowThreshold } = cards;
    const rows = await db
      .select({ id, name, manufacturer, stockMode, packageSize, stock, lowThreshold })
      .from(cards)
      .orderBy(cards.nameKey);
    const recentUse = await readRecentUse(db, device.clock.now());
    return rows.map((row) => Object.assign(row, recentUse(row.id)));
  });

/** Every card, with those that are likely to go into a pipe first. */
export const cardChoices = async (collection: Collection, pipeId: string | null): Promise<CardRow[]> => {
  const favourites =
    pipeId === null
      ? []
      : await collection.database.read((db) => rank(db, "card", eq(sessions.pipeId, pipeId), "use"));
  return likelyFirst(
    await listCards(collection),
    favourites.map((card) => card.id),
  );
};

export const readCard = async (db: Db, cardId: string | null): Promise<Card | null> =>
  cardId === null ? null : ((await db.select().from(cards).where(eq(cards.id, cardId)).get()) ?? null);

export const findCard = ({ database }: Collection, cardId: string | null): Promise<Card | null> =>
  database.read((db) => readCard(db, cardId));

/** With its runs, the editor can show what a corrected package size does to the stock. */
export type EditedCard = Card & { runs: Run[] };

export const cardToEdit = ({ database }: Collection, cardId: string | null): Promise<EditedCard | null> =>
  database.read(async (db) => {
    const card = await readCard(db, cardId);
    return card && { ...card, runs: (await readLedger(db, card.id)).runs };
  });
