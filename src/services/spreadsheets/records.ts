import { and, eq, gt, sql } from "drizzle-orm";
import type { Db } from "../../database";
import type { Card, Pipe } from "../../database/records";
import { cards, pipes, sessions } from "../../database/tables";
import type { Instant } from "../../rules/time";
import type { SessionFacts } from "../../spreadsheets/own-format";
import type { Pace } from "../../pace";

// Records come in the order in which they were entered, so that an imported file keeps its order.

const PAGE = 1000;
const ROW_ID = sql`rowid`;

export const readAllPipes = (db: Db): Promise<Pipe[]> =>
  db.select().from(pipes).orderBy(pipes.createdAt, ROW_ID);

export const readAllCards = (db: Db): Promise<Card[]> =>
  db.select().from(cards).orderBy(cards.createdAt, ROW_ID);

/** The sessions that started within `span`, or all of them. They are read in pages, so that the screen can draw. */
export const readSessionFacts = async (
  db: Db,
  pace: Pace,
  span?: { from: Instant; to: Instant },
): Promise<SessionFacts[]> => {
  const { seq, startedAt, endedAt, utcOffset, amount, puffs, rating, notes } = sessions;
  const pipe = { name: pipes.name, maker: pipes.maker };
  const tobacco = { name: cards.name, maker: cards.manufacturer };
  // The plus keeps SQLite in the order of recording, where it would sort the whole span for each page.
  const within = span && sql`+${startedAt} between ${span.from} and ${span.to}`;
  const total = await db.$count(sessions, within);
  const all: (SessionFacts & { seq: number })[] = [];
  for (let read = 0; read < total; read += PAGE) {
    await pace(read / total);
    const page = await db
      .select({ seq, startedAt, endedAt, utcOffset, amount, puffs, rating, notes, pipe, tobacco })
      .from(sessions)
      .leftJoin(pipes, eq(pipes.id, sessions.pipeId))
      .leftJoin(cards, eq(cards.id, sessions.cardId))
      .where(and(within, gt(seq, all[all.length - 1]?.seq ?? -1)))
      .orderBy(seq)
      .limit(PAGE);
    all.push(...page);
  }
  return all;
};
