import { and, desc, eq, sql } from "drizzle-orm";
import type { Session } from "../database/records";
import { cards, pipes, sessions } from "../database/tables";
import type { Span } from "../rules/periods";
import { searchWords } from "../rules/search";
import type { Page } from "../types/page";
import type { Collection } from "./collection";
import { startedLocally } from "./local-span";

const PAGE_SIZE = 40;

export type HistoryFilter = { pipeId?: string; cardId?: string; query?: string; span?: Span };
export type HistoryCursor = Pick<Session, "startedAt" | "seq">;

/** A null name belongs to a deleted pipe or tobacco. `notes` is only their beginning. */
export type HistoryRow = Pick<
  Session,
  "id" | "seq" | "startedAt" | "utcOffset" | "amount" | "rating" | "notes"
> & {
  pipeName: string | null;
  cardName: string | null;
};

/** Sessions, newest first, from after a cursor. */
export const historyPage = async (
  { database }: Collection,
  { pipeId, cardId, query = "", span }: HistoryFilter,
  after?: HistoryCursor,
): Promise<Page<HistoryRow, HistoryCursor>> => {
  const { id, seq, startedAt, utcOffset, amount, rating, notesKey } = sessions;
  const notes = sql<string>`substr(${sessions.notes}, 1, 160)`;
  const matching = and(
    pipeId === undefined ? undefined : eq(sessions.pipeId, pipeId),
    cardId === undefined ? undefined : eq(sessions.cardId, cardId),
    span && startedLocally(span.from, span.to),
    after && sql`(${startedAt}, ${seq}) < (${after.startedAt}, ${after.seq})`,
    // The test for empty notes is what lets SQLite use the index of sessions that have some.
    ...searchWords(query).map((word) => sql`${notesKey} <> '' and instr(${notesKey}, ${word})`),
  );
  const rows = await database.read((db) =>
    db
      .select({
        id,
        seq,
        startedAt,
        utcOffset,
        amount,
        rating,
        notes,
        pipeName: pipes.name,
        cardName: cards.name,
      })
      .from(sessions)
      .leftJoin(pipes, eq(pipes.id, sessions.pipeId))
      .leftJoin(cards, eq(cards.id, sessions.cardId))
      .where(matching)
      .orderBy(desc(startedAt), desc(seq))
      .limit(PAGE_SIZE),
  );
  const last = rows[PAGE_SIZE - 1];
  return { rows, next: last && { startedAt: last.startedAt, seq: last.seq } };
};

export const hasHistory = async ({ database }: Collection): Promise<boolean> =>
  (await database.read((db) => db.select({ seq: sessions.seq }).from(sessions).limit(1))).length > 0;
