import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import {
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  wallTimeOf,
  type Instant,
  type LoggedStart,
  type WallTime,
} from "../rules/time";

export const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** `utcOffset` is null where the cell names none. */
export type TimeOfDay = { sinceMidnight: number; utcOffset: number | null };

const LONGEST = 80;
const TIME_BEGINS = /(?:,? at |,? (?:- )?|(?<=\d)t)(?=\d{1,2}(?::\d|h\d|(?:\.\d\d)? ?[ap]\.?m|\.\d\d$))/;
const CLOCK = /^(\d{1,2})(?:[:.h]([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?)? ?(?:([ap])\.?m\.?)? ?(.*)$/;
const OFFSET = /^(?:z|utc|gmt)? ?(?:([-−+])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/;
const FILLERS = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(?:st|nd|rd|th)\b|\bof\b|(?<=sep)t\b/g;
const IN_FIGURES = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;
/** Spreadsheets count days from here. */
const SERIAL_ZERO = Date.UTC(1899, 11, 30);

const SPELLINGS: [RegExp, string][] = [
  [/^\d{4} \d\d? \d\d?$/, "yyyy M d"],
  [/^\d{4} [a-z]{3,} \d\d?$/, "yyyy MMMM d"],
  [/^(19|20)\d{6}$/, "yyyyMMdd"],
  [/^\d\d? [a-z]{3,} \d{4}$/, "d MMMM yyyy"],
  [/^\d\d? [a-z]{3,} \d\d$/, "d MMMM yy"],
  [/^[a-z]{3,} \d\d? \d{4}$/, "MMMM d yyyy"],
  [/^[a-z]{3,} \d\d? \d\d$/, "MMMM d yy"],
];

const plain = (cell: string): string =>
  cell.slice(0, LONGEST).normalize("NFKC").toLowerCase().replace(/\s+/g, " ");

const wordsOf = (date: string): string =>
  date
    .replace(FILLERS, "")
    .replace(/[-–/., ]+/g, " ")
    .trim();

/** `time` is empty where the cell holds only a date. */
export const splitMoment = (cell: string): { date: string; time: string } => {
  const text = plain(cell);
  const gap = TIME_BEGINS.exec(text);
  return { date: text.slice(0, gap?.index), time: gap ? text.slice(gap.index + gap[0].length) : "" };
};

/** The one order that a date in figures fits, or "either". Undefined where the order makes no difference. */
export const orderShownBy = (date: string): DateOrder | "either" | undefined => {
  const [, first = 0, second = 0] = IN_FIGURES.exec(wordsOf(date))?.map(Number) ?? [];
  if (first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31) return undefined;
  return first > 12 ? "dayFirst" : second > 12 ? "monthFirst" : "either";
};

/** A year in two figures is the one nearest to `now`. */
export const readDate = (date: string, order: DateOrder, now: Instant): WallTime | null => {
  if (/^\d{5}([.,]\d+)?$/.test(date))
    return SERIAL_ZERO + Math.round((Number(date.replace(",", ".")) * DAY) / SECOND) * SECOND;

  const words = wordsOf(date);
  const year = IN_FIGURES.exec(words)?.[3];
  const pattern = year
    ? `${order === "dayFirst" ? "d M" : "M d"} ${"y".repeat(year.length)}`
    : SPELLINGS.find(([shape]) => shape.test(words))?.[1];
  const day = pattern && parse(words, pattern, now);
  // Date.UTC would move the years 0 to 99 into the 1900s.
  return day && isValid(day)
    ? new Date(0).setUTCFullYear(day.getFullYear(), day.getMonth(), day.getDate())
    : null;
};

export const readTime = (cell: string): TimeOfDay | null => {
  if (cell === "") return { sinceMidnight: 0, utcOffset: null };
  const [, hours, minutes, seconds = "0", half, zone = ""] = CLOCK.exec(plain(cell)) ?? [];
  const offset = OFFSET.exec(zone);
  if (!offset || !(minutes || half) || Number(hours) > (half ? 12 : 23)) return null;

  const hour = half ? (Number(hours) % 12) + (half === "p" ? 12 : 0) : Number(hours);
  const east = Number(offset[2] ?? 0) * 60 + Number(offset[3] ?? 0);
  return {
    sinceMidnight:
      hour * HOUR + Number(minutes ?? 0) * MINUTE + Math.round(Number(seconds.replace(",", ".")) * SECOND),
    utcOffset: zone === "" ? null : offset[1] === "+" ? east : 0 - east,
  };
};

/** ISO 8601 with the offset of the place where it was logged. */
export const isoText = (start: LoggedStart): string => {
  const wall = new Date(wallTimeOf(start)).toISOString().replace(/(\.000)?Z$/, "");
  const offset = new Date(Math.abs(start.utcOffset) * MINUTE).toISOString().slice(11, 16);
  return `${wall}${start.utcOffset < 0 ? "-" : "+"}${offset}`;
};
