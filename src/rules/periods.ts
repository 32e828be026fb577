import { DAY, HOUR, startOfDay, type WallTime } from "./time";

export const PERIODS = ["day", "week", "month", "sixMonths", "year"] as const;
export type Period = (typeof PERIODS)[number];

/** Local time from `from` up to, but without, `to`. */
export type Span = { from: WallTime; to: WallTime };

export const BAR_SIZE = {
  day: "hour",
  week: "day",
  month: "day",
  sixMonths: "month",
  year: "month",
} as const;

const monthStart = (wall: WallTime, monthsAhead: number): WallTime => {
  const date = new Date(wall);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthsAhead);
};

const months = (wall: WallTime, first: number, count: number): Span => ({
  from: monthStart(wall, first),
  to: monthStart(wall, first + count),
});

const days = (wall: WallTime, first: number, count: number): Span => ({
  from: startOfDay(wall) + first * DAY,
  to: startOfDay(wall) + (first + count) * DAY,
});

/** The calendar period `back` pages before the one that holds `now`. `firstWeekday` is 0 for Sunday. */
export const periodSpan = (period: Period, back: number, now: WallTime, firstWeekday: number): Span => {
  const date = new Date(now);
  switch (period) {
    case "day":
      return days(now, -back, 1);
    case "week":
      return days(now, -((date.getUTCDay() - firstWeekday + 7) % 7) - 7 * back, 7);
    case "month":
      return months(now, -back, 1);
    case "sixMonths":
      return months(now, -5 - 6 * back, 6);
    case "year":
      return months(now, -date.getUTCMonth() - 12 * back, 12);
  }
};

export const barSpans = (period: Period, span: Span): Span[] => {
  const size = BAR_SIZE[period];
  const bars: Span[] = [];
  for (let from = span.from; from < span.to;) {
    const to = size === "month" ? monthStart(from, 1) : from + (size === "day" ? DAY : HOUR);
    bars.push({ from, to });
    from = to;
  }
  return bars;
};
