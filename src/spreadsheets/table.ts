import type { en } from "../locales/en";
import { readConventions } from "./conventions";
import { KEY_FIELD, type Table, type Target } from "./fields";
import { likelyTables, suggestTargets } from "./headers";
import type { PipeFacts } from "./own-format";
import { between, eachPaced, type Pace } from "../pace";
import { readPipe } from "./pipe-rows";
import { termsOf } from "./quantities";
import { newInterview, type Answers, type Question } from "./questions";
import { byLine, type Remark } from "./remarks";
import { RowReader, type Surroundings } from "./row-reader";
import { readSession, type SessionRow } from "./session-rows";
import type { Sheet } from "./sheet";
import { tinReader } from "./tin-rows";
import { readCard, type CardRow } from "./tobacco-rows";
import { UNITS } from "./units";

/** How a sheet is to be read. The user can change all of it in the preview. */
export type Layout = { table: Table; targets: Target[]; answers: Answers };

export type Lined<Value> = Value & { line: number };

export type TableRows =
  | { table: "pipes"; rows: Lined<PipeFacts>[] }
  | { table: "tobacco"; rows: Lined<CardRow>[] }
  | { table: "sessions"; rows: Lined<SessionRow>[] };

export type TableReading = { content: TableRows; bad: Remark[]; questions: Question[] };

export const layoutAs = ({ headers, rows }: Sheet, table: Table): Layout => {
  const isWeight = (cell = ""): boolean =>
    /[a-z]/i.test(cell) && UNITS[termsOf(cell)?.[0]?.unit ?? "each"].dimension === "weight";
  const weighs = (column: number): boolean => rows.some(({ cells }) => isWeight(cells[column]));
  return { table, targets: suggestTargets(table, headers, weighs), answers: {} };
};

/** Null where the headers fit more than one table. */
export const suggestLayout = (sheet: Sheet): Layout | null => {
  const [table, rival] = likelyTables(sheet.headers).tables;
  return table && !rival ? layoutAs(sheet, table) : null;
};

export const hasKeyColumn = ({ table, targets }: Layout): boolean => targets.includes(KEY_FIELD[table]);

type Assumption = keyof typeof en.spreadsheets.assumed;

/** What follows from a layout that the user might not expect. */
export const assumptionsOf = ({ table, targets }: Layout): Assumption[] => {
  const lacks = (...fields: Target[]): boolean => !fields.some((field) => targets.includes(field));
  const holds: Record<Assumption, boolean> = {
    noStock: table === "tobacco" && lacks("stock", "tins", "container"),
    perTin: !lacks("container"),
    noAmount: table === "sessions" && lacks("amount", "bowls"),
    noPipe: table === "sessions" && lacks("pipe"),
    noTobacco: table === "sessions" && lacks("tobacco"),
    counted: table === "sessions",
  };
  return (Object.keys(holds) as Assumption[]).filter((name) => holds[name]);
};

export const readTable = async (
  sheet: Sheet,
  layout: Layout,
  surroundings: Surroundings,
  pace: Pace,
): Promise<TableReading> => {
  const { table, targets, answers } = layout;
  const { ask, asked } = newInterview(answers);
  const conventions = await readConventions(sheet, layout, surroundings.mark, ask, between(pace, 0, 0.2));
  const context = { ...surroundings, headers: sheet.headers, targets, conventions, ask };
  const bad = [...sheet.bad];

  const readAll = async <Value>(read: (row: RowReader) => Value | null): Promise<Lined<Value>[]> => {
    const values: Lined<Value>[] = [];
    await eachPaced(hasKeyColumn(layout) ? sheet.rows : [], between(pace, 0.2, 1), (cells) => {
      const row = new RowReader(cells, context);
      const value = read(row);
      if (row.faults.length > 0) bad.push({ line: row.line, text: row.faults.join(" ") });
      else if (value && !row.waits) values.push(Object.assign(value, { line: row.line }));
    });
    return values;
  };
  const readContent = async (): Promise<TableRows> => {
    if (table === "pipes") return { table, rows: await readAll(readPipe) };
    if (table === "sessions") return { table, rows: await readAll(readSession) };
    return { table, rows: await readAll(targets.includes("container") ? tinReader() : readCard) };
  };
  return { content: await readContent(), bad: bad.sort(byLine), questions: asked };
};
