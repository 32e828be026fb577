import {
  daysBetween,
  HOUR,
  hourOnDay,
  toInstant,
  toWallTime,
  wallTimeOf,
  type Instant,
  type LoggedStart,
  type Zone,
} from "./time";
import { times, type Micrograms } from "./weight";

export type Portion = { bowls: number } | { weight: Micrograms };

export const portionWeight = (
  portion: Portion,
  pipeBowl: Micrograms | null,
  usualBowl: Micrograms,
): Micrograms =>
  "weight" in portion ? portion.weight : Math.max(1, times(portion.bowls, pipeBowl ?? usualBowl));

/** A start that was left untouched lies so far back that the session ends now. */
export const startOf = (chosen: Instant | null, duration: number, now: Instant): Instant =>
  chosen ?? now - duration;

export const predatesCard = (session: LoggedStart, cardCreatedAt: Instant, zone: Zone): boolean =>
  session.startedAt < cardCreatedAt && daysBetween(wallTimeOf(session), toWallTime(cardCreatedAt, zone)) > 0;

const TIMES_OF_DAY = [
  { name: "thisAfternoon", daysAgo: 0, hour: 15 },
  { name: "thisMorning", daysAgo: 0, hour: 9 },
  { name: "yesterdayEvening", daysAgo: 1, hour: 20 },
  { name: "yesterdayAfternoon", daysAgo: 1, hour: 15 },
  { name: "yesterdayMorning", daysAgo: 1, hour: 9 },
] as const;

type QuickStart = { name: "hourAgo" | (typeof TIMES_OF_DAY)[number]["name"]; at: Instant };

/** The usual answers to "when was it?" that have already passed. */
export const quickStarts = (now: Instant, zone: Zone): QuickStart[] => [
  { name: "hourAgo", at: now - HOUR },
  ...TIMES_OF_DAY.map(({ name, daysAgo, hour }) => ({
    name,
    at: toInstant(hourOnDay(toWallTime(now, zone), daysAgo, hour), zone),
  })).filter(({ at }) => at <= now),
];
