import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { sessions } from "../database/tables";
import { HOUR, MINUTE, type WallTime } from "../rules/time";

const WIDEST_OFFSET = 14 * HOUR;

/** Sessions whose local start lies in a span. The first test only lets the index on instants do the work. */
export const startedLocally = (from: WallTime | SQLWrapper, to: WallTime | SQLWrapper): SQL =>
  sql`${sessions.startedAt} between (${from}) - ${WIDEST_OFFSET} and (${to}) + ${WIDEST_OFFSET}
    and ${sessions.startedAt} + ${sessions.utcOffset} * ${MINUTE} between (${from}) and (${to}) - 1`;
