import { t } from "../locales";
import { EARLIEST_START } from "../rules/limits";
import { MINUTE, startOfDay, toInstant, type LoggedStart } from "../rules/time";
import { orderShownBy, readDate, readTime, splitMoment } from "./dates";
import type { RowReader } from "./row-reader";

/** When a session started, from its date cell and any time cell. Without an offset, it is in the phone's zone. */
export const startIn = (row: RowReader): LoggedStart | null => {
  const { conventions, now, zone } = row.context;
  const cell = row.valueCell("start");
  if (!cell) return row.lack("start");
  const { date, time } = splitMoment(cell.text);
  const order = orderShownBy(date) ? conventions.order(cell) : "dayFirst";
  if (!order) return row.wait();
  const day = readDate(date, order, now);
  const ownClock = readTime(time);
  if (day === null || ownClock === null) return row.refuse(cell, t("spreadsheets.causes.not.date"));

  const timeCell = row.valueCell("time");
  const clock = timeCell ? readTime(timeCell.text) : ownClock;
  if (!clock) return row.refuse(timeCell ?? cell, t("spreadsheets.causes.not.clock"));

  const wall = (timeCell ? startOfDay(day) : day) + clock.sinceMidnight;
  const utcOffset = clock.utcOffset ?? ownClock.utcOffset ?? zone(toInstant(wall, zone));
  const startedAt = wall - utcOffset * MINUTE;
  if (startedAt > now) return row.refuse(cell, t("spreadsheets.causes.future"));
  if (startedAt < EARLIEST_START) return row.refuse(cell, t("spreadsheets.causes.tooEarly"));
  return { startedAt, utcOffset };
};
