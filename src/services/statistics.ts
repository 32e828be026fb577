import { sql } from "drizzle-orm";
import type { Db } from "../database";
import { sessions } from "../database/tables";
import { barSpans, periodSpan, type Period, type Span } from "../rules/periods";
import { toWallTime } from "../rules/time";
import type { Micrograms } from "../rules/weight";
import type { Collection } from "./collection";
import { startedLocally } from "./local-span";
import { ranking, type Ranked } from "./ranking";
import { required } from "./refusal";

export type Tally = Span & { sessions: number; used: Micrograms };

export type PeriodStatistics = Tally & {
  period: Period;
  bars: Tally[];
  previous: Tally;
  topPipes: Ranked[];
  topCards: Ranked[];
};

const tally = async (db: Db, spans: readonly Span[]): Promise<Tally[]> => {
  const rows = await db.values<[number, number, string]>(sql`
    with span as materialized (
      select value ->> 'from' as first, value ->> 'to' as last from json_each(${JSON.stringify(spans)})
    )
    select first, last, (
      select json_array(count(*), ifnull(sum(${sessions.amount}), 0)) from ${sessions}
      where ${startedLocally(sql`first`, sql`last`)}
    ) from span`);
  return rows.map(([from, to, totals]) => {
    const [count, used] = JSON.parse(totals) as [number, Micrograms];
    return { from, to, sessions: count, used };
  });
};

const inSpan = startedLocally(sql.placeholder("from"), sql.placeholder("to"));
const topPipes = ranking("pipe", inSpan, "use");
const topCards = ranking("card", inSpan, "use");

/** The calendar period that lies `back` pages before the current one. */
export const periodStatistics = (
  { database, device }: Collection,
  period: Period,
  back: number,
): Promise<PeriodStatistics> =>
  database.read(async (db) => {
    const now = toWallTime(device.clock.now(), device.clock.zone);
    const spanAt = (pages: number): Span => periodSpan(period, pages, now, device.locale.firstWeekday);
    const span = spanAt(back);
    const [previous, ...bars] = await tally(db, [spanAt(back + 1), ...barSpans(period, span)]);
    return {
      ...span,
      period,
      bars,
      sessions: bars.reduce((sum, bar) => sum + bar.sessions, 0),
      used: bars.reduce((sum, bar) => sum + bar.used, 0),
      previous: required(previous),
      topPipes: await topPipes(db, span),
      topCards: await topCards(db, span),
    };
  });
