import { and, desc, eq, gt, isNull, lt, ne, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Db } from "../database";
import type { StockEntry } from "../database/records";
import { recordingOrder, sessions, stockEntries } from "../database/tables";
import type { Ledger } from "../rules/stock";
import type { Micrograms } from "../rules/weight";
import { required } from "./refusal";

const END = Number.MAX_SAFE_INTEGER;

/** Takes the next `count` places in the order of recording, and gives the first. None is ever given out twice. */
export const takeSeq = async (db: Db, count = 1): Promise<number> => {
  const taken = await db
    .insert(recordingOrder)
    .values({ id: 1, last: count })
    .onConflictDoUpdate({ target: recordingOrder.id, set: { last: sql`${recordingOrder.last} + ${count}` } })
    .returning()
    .get();
  return taken.last - count + 1;
};

/** What a card's stock starts from: its latest Set stock, or else its opening stock. */
export const readBaseEntry = async (db: Db, cardId: string): Promise<StockEntry> =>
  required(
    await db
      .select()
      .from(stockEntries)
      .where(and(eq(stockEntries.cardId, cardId), ne(stockEntries.kind, "add")))
      .orderBy(desc(stockEntries.seq))
      .limit(1)
      .get(),
  );

export const weighingOf = (base: StockEntry): Ledger["weighing"] => (base.kind === "set" ? base : null);

/** The sessions that take from stock after `base`: the rule `deducts`, as a condition. */
export const deductedAfter = (base: StockEntry): SQL | undefined =>
  and(
    eq(sessions.cardId, base.cardId),
    isNull(sessions.countedIn),
    // The plus keeps SQLite on the index by order of recording.
    base.kind === "set"
      ? sql`(+${sessions.startedAt}, ${sessions.seq}) > (${base.at}, ${base.seq})`
      : undefined,
  );

/** The weight smoked in each stretch of `column`: after one bound, up to and with the next. */
export const usedBetween = async (
  db: Db,
  column: SQLiteColumn,
  bounds: readonly number[],
  among: SQL | undefined,
): Promise<Micrograms[]> => {
  const stretches = bounds.slice(1).map((to, index) => [bounds[index], to]);
  const rows = await db.values<[Micrograms]>(sql`
    select (
      select ifnull(sum(${sessions.amount}), 0) from ${sessions}
      where ${among} and ${column} > value ->> '$[0]' and ${column} <= value ->> '$[1]'
    ) from json_each(${JSON.stringify(stretches)})`);
  return rows.map(([used]) => used);
};

export const readAdditions = (db: Db, base: StockEntry, before = END): Promise<StockEntry[]> =>
  db
    .select()
    .from(stockEntries)
    .where(
      and(eq(stockEntries.cardId, base.cardId), gt(stockEntries.seq, base.seq), lt(stockEntries.seq, before)),
    )
    .orderBy(stockEntries.seq);

type Extent = { before?: number; without?: number };

/** Sums the sessions between entries, as recorded `before` a place in the order or `without` one session. */
export const ledgerOf = async (
  db: Db,
  base: StockEntry,
  additions: readonly StockEntry[],
  { before = END, without }: Extent,
): Promise<Ledger> => {
  // The first run reaches back to 0: a session that moved here may have been recorded before the card was.
  const bounds = [0, ...additions.map((entry) => entry.seq), before - 1];
  const among = and(deductedAfter(base), without === undefined ? undefined : ne(sessions.seq, without));
  const used = await usedBetween(db, sessions.seq, bounds, among);
  return {
    weighing: weighingOf(base),
    runs: [base, ...additions].map((entry, index) => ({ ...entry, used: used[index] ?? 0 })),
  };
};

export const readLedger = async (db: Db, cardId: string, without?: number): Promise<Ledger> => {
  const base = await readBaseEntry(db, cardId);
  return ledgerOf(db, base, await readAdditions(db, base), { without });
};
