import type { Locale } from "../device";
import { BAR_SIZE, type Period, type Span } from "../rules/periods";
import { daysBetween, toWallTime, type Instant, type WallTime, type Zone } from "../rules/time";
import { t } from ".";

const STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  hour: { hour: "numeric" },
  weekday: { weekday: "short" },
  dayOfMonth: { day: "numeric" },
  dayAndMonth: { day: "numeric", month: "short" },
  namedDay: { weekday: "short", day: "numeric", month: "short" },
  date: { day: "numeric", month: "short", year: "numeric" },
  monthLetter: { month: "narrow" },
  month: { month: "short" },
  shortMonthAndYear: { month: "short", year: "numeric" },
  monthAndYear: { month: "long", year: "numeric" },
  year: { year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type Style = keyof typeof STYLES;

const AXIS_STYLE: Record<Period, Style> = {
  day: "hour",
  week: "weekday",
  month: "dayOfMonth",
  sixMonths: "month",
  year: "monthLetter",
};

const NEAR_DAYS = ["units.yesterday", "units.today", "units.tomorrow"] as const;

const CLOCK_24 = { hourCycle: "h23", hour: "2-digit" } as const;
const CLOCK_12 = { hourCycle: "h12" } as const;

const formatters = new Map<string, Intl.DateTimeFormat>();

const write = ({ tag, uses24Hours }: Locale, style: Style, wall: WallTime): string => {
  const key = `${tag} ${uses24Hours} ${style}`;
  const options: Intl.DateTimeFormatOptions = { ...STYLES[style], calendar: "gregory", timeZone: "UTC" };
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(tag, { ...options, ...(options.hour && (uses24Hours ? CLOCK_24 : CLOCK_12)) });
  formatters.set(key, formatter);
  return formatter.format(wall);
};

export type DateFormat = {
  time: (wall: WallTime) => string;
  date: (wall: WallTime) => string;
  /** "Today", "Mon, 1 Mar", or with the year when it is another one. */
  day: (wall: WallTime) => string;
  dayAndTime: (wall: WallTime) => string;
  /** The day and time as they stand inside a sentence: "tomorrow, 18:15". */
  midSentence: (wall: WallTime) => string;
  /** An instant's wall time in the phone's zone. */
  here: (at: Instant) => WallTime;
  /** How long a pipe has rested, or that it is out of rotation. */
  standing: (pipe: { inRotation: boolean; lastSessionEnd: Instant | null }) => string;
  periodTitle: (period: Period, span: Span) => string;
  barTitle: (period: Period, bar: Span) => string;
  axisLabel: (period: Period, bar: Span) => string;
};

export const dateFormat = (locale: Locale, zone: Zone, today: WallTime): DateFormat => {
  const as = (style: Style, wall: WallTime): string => write(locale, style, wall);
  const nearDay = (wall: WallTime): (typeof NEAR_DAYS)[number] | undefined =>
    NEAR_DAYS[daysBetween(today, wall) + 1];
  const day = (wall: WallTime): string => {
    const near = nearDay(wall);
    if (near) return t(near);
    return as(
      new Date(wall).getUTCFullYear() === new Date(today).getUTCFullYear() ? "namedDay" : "date",
      wall,
    );
  };
  const dayAndTime = (wall: WallTime): string => `${day(wall)}, ${as("time", wall)}`;
  const periodTitles: Record<Period, (first: WallTime, last: WallTime) => string> = {
    day,
    week: (first, last) => `${as("dayAndMonth", first)} – ${as("date", last)}`,
    month: (first) => as("monthAndYear", first),
    sixMonths: (first, last) => `${as("shortMonthAndYear", first)} – ${as("shortMonthAndYear", last)}`,
    year: (first) => as("year", first),
  };

  return {
    time: (wall) => as("time", wall),
    date: (wall) => as("date", wall),
    day,
    dayAndTime,
    midSentence: (wall) => `${nearDay(wall) ? day(wall).toLowerCase() : day(wall)}, ${as("time", wall)}`,
    here: (at) => toWallTime(at, zone),
    standing: ({ inRotation, lastSessionEnd }) => {
      if (!inRotation) return t("pipes.outOfRotation");
      if (lastSessionEnd === null) return t("pipes.neverUsed");
      const days = daysBetween(toWallTime(lastSessionEnd, zone), today);
      return days > 1
        ? t("pipes.rested", { days })
        : t(days === 1 ? "pipes.usedYesterday" : "pipes.usedToday");
    },
    periodTitle: (period, { from, to }) => periodTitles[period](from, to - 1),
    barTitle: (period, { from, to }) => {
      const size = BAR_SIZE[period];
      return size === "hour" ? dayAndTime(from) : periodTitles[size](from, to - 1);
    },
    axisLabel: (period, { from }) => as(AXIS_STYLE[period], from),
  };
};
