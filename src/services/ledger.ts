import { and, desc, eq, gt, isNull, lt, ne, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Db } from "../database";
import type { StockEntry } from "../database/records";
import { statement, type Params } from "../database/statement";
import { recordingOrder, sessions, stockEntries } from "../database/tables";
import { replay, type Ledger } from "../rules/stock";
import type { Micrograms } from "../rules/weight";
import { required } from "./refusal";

const END = Number.MAX_SAFE_INTEGER;
const { placeholder } = sql;

const advanceOrder = statement((db) =>
  db
    .insert(recordingOrder)
    .values({ id: 1, last: placeholder("count") })
    .onConflictDoUpdate({
      target: recordingOrder.id,
      set: { last: sql`${recordingOrder.last} + excluded.last` },
    })
    .returning(),
);

/** Takes the next `count` places in the order of recording, and gives the first. None is ever given out twice. */
export const takeSeq = async (db: Db, count = 1): Promise<number> =>
  (await advanceOrder(db).get({ count })).last - count + 1;

const ofCard = eq(stockEntries.cardId, placeholder("cardId"));

const baseEntry = statement((db) =>
  db
    .select()
    .from(stockEntries)
    .where(and(ofCard, ne(stockEntries.kind, "add")))
    .orderBy(desc(stockEntries.seq))
    .limit(1),
);

/** What a card's stock starts from: its latest Set stock, or else its opening stock. */
export const readBaseEntry = async (db: Db, cardId: string): Promise<StockEntry> =>
  required(await baseEntry(db).get({ cardId }));

const entriesBetween = statement((db) =>
  db
    .select()
    .from(stockEntries)
    .where(
      and(ofCard, gt(stockEntries.seq, placeholder("after")), lt(stockEntries.seq, placeholder("before"))),
    )
    .orderBy(stockEntries.seq),
);

/** A card's entries between two places in the order of recording. */
export const readEntries = (db: Db, cardId: string, after = 0, before = END): Promise<StockEntry[]> =>
  entriesBetween(db).all({ cardId, after, before });

export const weighingOf = (base: StockEntry): Ledger["weighing"] => (base.kind === "set" ? base : null);

/** The rule `deducts` as a condition, whose placeholders `since` fills. */
export const deducted = and(
  eq(sessions.cardId, placeholder("cardId")),
  isNull(sessions.countedIn),
  // The plus keeps SQLite on the index by order of recording.
  sql`(+${sessions.startedAt}, ${sessions.seq}) > (${placeholder("at")}, ${placeholder("seq")})`,
);

export const since = (base: StockEntry): Params => ({
  cardId: base.cardId,
  seq: base.seq,
  at: weighingOf(base)?.at ?? -END,
});

type Sums = (db: Db, bounds: readonly number[], params: Params) => Promise<Micrograms[]>;

/** Makes the query for the weight smoked in each stretch of `column`: after one bound, up to and with the next. */
export const usedBetween = (column: SQLiteColumn, among: SQL | undefined): Sums => {
  const used = sql<Micrograms>`(
    select ifnull(sum(${sessions.amount}), 0) from ${sessions}
    where ${among} and ${column} > value ->> '$[0]' and ${column} <= value ->> '$[1]'
  )`;
  const sums = statement((db) => db.select({ used }).from(sql`json_each(${placeholder("stretches")})`));
  return async (db, bounds, params) => {
    const stretches = JSON.stringify(bounds.slice(1).map((to, index) => [bounds[index], to]));
    return (await sums(db).all({ ...params, stretches })).map((row) => row.used);
  };
};

const usedInRuns = usedBetween(sessions.seq, and(deducted, ne(sessions.seq, placeholder("without"))));

/** Sums the sessions between entries, as recorded `before` a place in the order or `without` one session. */
export const ledgerOf = async (
  db: Db,
  base: StockEntry,
  additions: readonly StockEntry[],
  { before = END, without = 0 }: { before?: number; without?: number },
): Promise<Ledger> => {
  // The first run reaches back to 0: a session that moved here may have been recorded before the card was.
  const bounds = [0, ...additions.map((entry) => entry.seq), before - 1];
  const used = await usedInRuns(db, bounds, { ...since(base), without });
  return {
    weighing: weighingOf(base),
    runs: [base, ...additions].map(({ seq, amount, packages }, index) => ({
      seq,
      amount,
      packages,
      used: used[index] ?? 0,
    })),
  };
};

export const readLedger = async (db: Db, cardId: string, without?: number): Promise<Ledger> => {
  const base = await readBaseEntry(db, cardId);
  return ledgerOf(db, base, await readEntries(db, cardId, base.seq), { without });
};

export const replayedStock = async (db: Db, cardId: string): Promise<Micrograms> =>
  replay((await readLedger(db, cardId)).runs);
