import { barSpans, periodSpan } from "./periods";

const NOW = Date.parse("2028-03-31T23:30:00Z");
const day = (wall) => new Date(wall).toISOString().slice(0, 10);

test.each([
  ["day", 1, 1, "2028-03-30", "2028-03-31", 24],
  ["week", 0, 1, "2028-03-27", "2028-04-03", 7],
  ["week", 0, 0, "2028-03-26", "2028-04-02", 7],
  ["week", 0, 6, "2028-03-25", "2028-04-01", 7],
  ["month", 1, 1, "2028-02-01", "2028-03-01", 29],
  ["sixMonths", 1, 1, "2027-04-01", "2027-10-01", 6],
  ["year", 2, 1, "2026-01-01", "2027-01-01", 12],
])("%s, %i back, with weeks from day %i", (period, back, firstWeekday, from, to, bars) => {
  const span = periodSpan(period, back, NOW, firstWeekday);
  expect([day(span.from), day(span.to), barSpans(period, span).length]).toEqual([from, to, bars]);
});
