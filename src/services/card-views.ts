import { and, eq, gt, lte, sql, type SQL } from "drizzle-orm";
import type { Db } from "../database";
import type { Card } from "../database/records";
import { selectAll } from "../database/select-all";
import { statement, type Params } from "../database/statement";
import { cards, sessions } from "../database/tables";
import { likelyFirst } from "../rules/cellar";
import { forecastWindowStart, type Usage } from "../rules/forecast";
import type { Run } from "../rules/stock";
import type { Instant } from "../rules/time";
import type { Micrograms } from "../rules/weight";
import type { Collection } from "./collection";
import { readLedger } from "./ledger";
import { mostSmokedIn } from "./pipe-views";

export type CardRow = Usage &
  Pick<Card, "id" | "name" | "manufacturer" | "stockMode" | "packageSize" | "lowThreshold">;

type RecentUse = Omit<Usage, "stock">;
const UNUSED: RecentUse = { usedInWindow: 0, firstSession: null };

type RecentUseQuery = (db: Db, now: Instant, params?: Params) => Promise<(cardId: string) => RecentUse>;

/** Makes the query for what the forecast needs to know of each card, or of the one that `among` names. */
export const recentUseAmong = (among?: SQL): RecentUseQuery => {
  const uses = statement((db) =>
    db
      .select({
        cardId: sessions.cardId,
        usedInWindow: sql<Micrograms>`sum(${sessions.amount})`,
        firstSession: sql<Instant>`(select min(started_at) from sessions own where own.card_id = sessions.card_id)`,
      })
      .from(sessions)
      .where(
        and(
          among,
          gt(sessions.startedAt, sql.placeholder("from")),
          lte(sessions.startedAt, sql.placeholder("now")),
        ),
      )
      .groupBy(sessions.cardId),
  );
  return async (db, now, params) => {
    const rows = await uses(db).all({ ...params, from: forecastWindowStart(now), now });
    const byCard = new Map(rows.map(({ cardId, ...use }) => [cardId, use]));
    return (cardId) => byCard.get(cardId) ?? UNUSED;
  };
};

const readRecentUse = recentUseAmong();

/** Every card by name, with its recent use as of now. */
export const listCards = ({ database, device }: Collection): Promise<CardRow[]> =>
  database.read(async (db) => {
    const { id, name, manufacturer, stockMode, packageSize, stock, lowThreshold } = cards;
    const rows = await selectAll(
      db,
      cards,
      { id, name, manufacturer, stockMode, packageSize, stock, lowThreshold },
      cards.nameKey,
    );
    const recentUse = await readRecentUse(db, device.clock.now());
    return rows.map((row) => Object.assign(row, recentUse(row.id)));
  });

/** Every card, with those that are likely to go into a pipe first. */
export const cardChoices = async (collection: Collection, pipeId: string | null): Promise<CardRow[]> => {
  const favourites =
    pipeId === null ? [] : await collection.database.read((db) => mostSmokedIn(db, { pipeId }));
  return likelyFirst(
    await listCards(collection),
    favourites.map((card) => card.id),
  );
};

const cardById = statement((db) =>
  db
    .select()
    .from(cards)
    .where(eq(cards.id, sql.placeholder("cardId"))),
);

export const readCard = async (db: Db, cardId: string | null): Promise<Card | null> =>
  cardId === null ? null : ((await cardById(db).get({ cardId })) ?? null);

export const findCard = ({ database }: Collection, cardId: string | null): Promise<Card | null> =>
  database.read((db) => readCard(db, cardId));

/** With its runs, the editor can show what a corrected package size does to the stock. */
export type EditedCard = Card & { runs: Run[] };

export const cardToEdit = ({ database }: Collection, cardId: string | null): Promise<EditedCard | null> =>
  database.read(async (db) => {
    const card = await readCard(db, cardId);
    return card && { ...card, runs: (await readLedger(db, card.id)).runs };
  });
