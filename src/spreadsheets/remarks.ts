import { t } from "../locales";
import type { en } from "../locales/en";
import { filledCells, type Row } from "./lines";

/** What the preview says about one line of the file. */
export type Remark = { line: number; text: string };

const LONGEST_QUOTE = 80;

export const shortened = (cell: string): string =>
  (cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell).replace(/\s+/g, " ");

/** A remark that quotes a whole row, or one `cell` of it. */
export const remarkOn = (
  row: Row,
  kind: keyof typeof en.spreadsheets.rows,
  cell = filledCells(row).join(", "),
): Remark => ({ line: row.line, text: t(`spreadsheets.rows.${kind}`, { cell: shortened(cell) }) });

export const byLine = (a: Remark, b: Remark): number => a.line - b.line;
