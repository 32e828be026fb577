import { t } from "../locales";
import type { DecimalMark } from "../rules/numbers";
import { DATE_ORDERS, orderShownBy, splitMoment, type DateOrder } from "./dates";
import { fieldsOf, type Table, type Target } from "./fields";
import { isOwnHeader } from "./own-format";
import { eachPaced, type Pace } from "../pace";
import { markShownBy, termsOf } from "./quantities";
import type { Ask } from "./questions";
import { shortened } from "./remarks";
import type { Sheet } from "./sheet";
import type { Unit } from "./units";

/** A cell that is not empty, and where it stands. */
export type Cell = { text: string; line: number; column: number; header: string };

/** What a cell leaves open and its column settles, or else the user. Undefined while that is unanswered. */
export type Conventions = {
  mark: (cell: Cell) => DecimalMark | undefined;
  order: (cell: Cell) => DateOrder | undefined;
  unit: (cell: Cell, among: readonly Unit[]) => Unit | undefined;
};

const MARKS = [
  { value: ".", name: "point" },
  { value: ",", name: "comma" },
] as const;

const only = <Value>(values: ReadonlySet<Value>): Value | undefined =>
  values.size === 1 ? [...values][0] : undefined;

/** Where no number shows its mark, the phone's holds, unless the separator speaks for the other. */
const usualMark = ({ separator, headers }: Sheet, phone: DecimalMark): DecimalMark | undefined => {
  if (isOwnHeader(headers.map((header) => header.text).join(separator))) return ".";
  return separator === (phone === "." ? ";" : ",") ? undefined : phone;
};

export const readConventions = async (
  sheet: Sheet,
  { table, targets }: { table: Table; targets: readonly Target[] },
  phoneMark: DecimalMark,
  ask: Ask,
  pace: Pace,
): Promise<Conventions> => {
  const numeric = fieldsOf(table).filter(([field, rule]) => rule.dimension && targets.includes(field));
  const marks = new Map(numeric.map(([field]) => [targets.indexOf(field), new Set<DecimalMark>()]));
  const orders = new Set<DateOrder>();
  const dateColumn = targets.indexOf("start");
  await eachPaced(sheet.rows, pace, ({ cells }) => {
    marks.forEach((shown, column) => {
      const cell = cells[column] ?? "";
      const mark = /[.,]/.test(cell) && markShownBy(termsOf(cell)?.pop()?.digits ?? "");
      if (mark) shown.add(mark);
    });
    const order = orderShownBy(splitMoment(cells[dateColumn] ?? "").date);
    if (order && order !== "either") orders.add(order);
  });

  const allMarks = new Set([...marks.values()].flatMap((shown) => [...shown]));
  const fileMark = allMarks.size > 0 ? only(allMarks) : usualMark(sheet, phoneMark);
  const askAbout = <Value extends string>(
    kind: "mark" | "order" | "unit",
    { text, line, column, header }: Cell,
    options: () => { value: Value; label: string }[],
  ): Value | undefined =>
    ask(`${kind} ${column} ${targets[column]}`, () => ({
      text: t(`spreadsheets.questions.${kind}`, { header, line, cell: shortened(text) }),
      options: options(),
    }));

  return {
    mark: (cell) => {
      const shown = marks.get(cell.column);
      return (
        (shown?.size ? only(shown) : fileMark) ??
        askAbout("mark", cell, () =>
          MARKS.map(({ value, name }) => ({ value, label: t(`spreadsheets.answers.${name}`) })),
        )
      );
    },
    order: (cell) =>
      only(orders) ??
      askAbout("order", cell, () =>
        DATE_ORDERS.map((value) => ({ value, label: t(`spreadsheets.answers.${value}`) })),
      ),
    unit: (cell, among) =>
      askAbout("unit", cell, () =>
        among.map((value) => ({ value, label: t(`spreadsheets.units.${value}`) })),
      ),
  };
};
