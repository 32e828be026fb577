export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970 in UTC. */
export type Instant = number;

/** What a clock on the wall showed: an instant moved by its UTC offset, to be read with UTC getters. */
export type WallTime = number;

/** A time zone, as the minutes east of UTC in force at an instant. */
export type Zone = (at: Instant) => number;

/** An instant with the UTC offset, in minutes, of the place where it was logged. */
export type LoggedStart = { startedAt: Instant; utcOffset: number };

export const wallTimeOf = ({ startedAt, utcOffset }: LoggedStart): WallTime => startedAt + utcOffset * MINUTE;

export const toWallTime = (at: Instant, zone: Zone): WallTime => at + zone(at) * MINUTE;

export const toInstant = (wall: WallTime, zone: Zone): Instant =>
  wall - zone(wall - zone(wall) * MINUTE) * MINUTE;

export const startOfDay = (wall: WallTime): WallTime => Math.floor(wall / DAY) * DAY;

/** Calendar days from `from` to `to`: 0 on the same day, 1 on the next. */
export const daysBetween = (from: WallTime, to: WallTime): number =>
  (startOfDay(to) - startOfDay(from)) / DAY;

export const sameLocalDay = (a: LoggedStart, b: LoggedStart | undefined): boolean =>
  b !== undefined && daysBetween(wallTimeOf(a), wallTimeOf(b)) === 0;

/** The zone that a session is edited in: the phone's, unless it was logged somewhere else. */
export const zoneWhereLogged = (session: LoggedStart | null, phone: Zone): Zone =>
  session === null || phone(session.startedAt) === session.utcOffset ? phone : () => session.utcOffset;

/** `hour` o'clock on the day that lies `daysAgo` before `now`. */
export const hourOnDay = (now: WallTime, daysAgo: number, hour: number): WallTime =>
  startOfDay(now) - daysAgo * DAY + hour * HOUR;
