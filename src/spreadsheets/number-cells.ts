import { t } from "../locales";
import { roundTo } from "../rules/numbers";
import { searchKey } from "../rules/search";
import { LEVELS } from "../rules/tobacco-kinds";
import { GRAM, times, type Micrograms } from "../rules/weight";
import type { Range } from "../validation/fields";
import type { WeightRange } from "../validation/weight-field";
import type { Cell } from "./conventions";
import type { Field } from "./fields";
import { fitsEitherMark, markShownBy, termsOf, valueOf, type Term } from "./quantities";
import type { RowReader } from "./row-reader";
import { UNITS, unitsOf, type Unit } from "./units";

/** A term's unit: its own, its header's, the one that goes without saying, or the user's answer. */
const unitOf = (
  { context }: RowReader,
  cell: Cell,
  { digits, unit }: Term,
  wanted: Unit,
): Unit | undefined => {
  if (unit) return unit;
  const colons = digits.split(":").length - 1;
  if (colons > 0) return colons === 2 ? "h" : context.conventions.unit(cell, ["h", "min"]);
  const { dimension } = UNITS[wanted];
  const above = context.headers[cell.column]?.unit;
  if (above && UNITS[above].dimension === dimension) return above;
  return wanted === "each" || wanted === "min" ? wanted : context.conventions.unit(cell, unitsOf(dimension));
};

const readTerm = (row: RowReader, cell: Cell, term: Term, wanted: Unit): number | null => {
  const { dimension, size } = UNITS[wanted];
  const { digits } = term;
  const mark = fitsEitherMark(digits) ? row.context.conventions.mark(cell) : (markShownBy(digits) ?? ".");
  const value = valueOf(digits, mark ?? ".");
  const measures = digits.includes(":") ? "time" : UNITS[term.unit ?? wanted].dimension;
  if (value === null || measures !== dimension)
    return row.refuse(cell, t(`spreadsheets.causes.not.${dimension}`));
  const unit = unitOf(row, cell, term, wanted);
  if (!mark || !unit) return row.wait();
  return unit === wanted ? value : roundTo((value * UNITS[unit].size) / size, 6);
};

/** A weight's cell, joined with the row's Unit column where neither it nor its header has a unit. */
const weightCell = (row: RowReader, field: Field): Cell | null => {
  const [cell, unit] = [row.valueCell(field), row.valueCell("unit")];
  if (!cell || !unit || row.context.headers[cell.column]?.unit || termsOf(cell.text)?.[0]?.unit) return cell;
  return { ...cell, text: `${cell.text} ${unit.text}` };
};

/** A cell's number in the unit `wanted`. Null where it is empty, bad, or waits for an answer. */
export const numberIn = (
  row: RowReader,
  field: Field,
  wanted: Unit,
  { min, max, whole }: Range,
): number | null => {
  const cell = wanted === "g" ? weightCell(row, field) : row.valueCell(field);
  if (!cell) return null;
  const terms = termsOf(cell.text);
  if (!terms) return row.refuse(cell, t(`spreadsheets.causes.not.${UNITS[wanted].dimension}`));
  let sum = 0;
  for (const term of terms) {
    const value = readTerm(row, cell, term, wanted);
    if (value === null) return null;
    sum += value;
  }
  if (whole && !Number.isInteger(sum)) return row.refuse(cell, t("spreadsheets.causes.notWhole"));
  if (sum >= min && sum <= max) return sum;
  const most = `${max} ${t(`spreadsheets.units.${wanted}`)}`.trim();
  return row.refuse(cell, t("spreadsheets.causes.outOfRange", { min, max: most }));
};

/** Other apps write 0 for a size that is not known, so 0 is no value where a weight must be above it. */
export const weightIn = (
  row: RowReader,
  field: Field,
  { max, aboveZero }: WeightRange,
): Micrograms | null => {
  const grams = numberIn(row, field, "g", { min: 0, max: max / GRAM });
  const weight = grams === null ? null : times(grams, GRAM);
  return aboveZero && weight === 0 ? null : weight;
};

/** 1 to 5, as a number, as stars, or as one of the five `words`. */
export const levelIn = (
  row: RowReader,
  field: "strength" | "moisture" | "rating",
  words: readonly RegExp[] = [],
): number | null => {
  const cell = row.valueCell(field);
  if (!cell) return null;
  const [term] = termsOf(cell.text.replace(/ ?(\/|of|out of) ?5$/i, "")) ?? [];
  const value =
    term && (term.unit ?? "each") === "each"
      ? valueOf(term.digits, markShownBy(term.digits) ?? ".")
      : (/^(★+)☆*$/.exec(cell.text)?.[1]?.length ??
        words.findIndex((word) => word.test(searchKey(cell.text))) + 1);
  return LEVELS.find((level) => level === value) ?? row.refuse(cell, t(`spreadsheets.causes.not.${field}`));
};
