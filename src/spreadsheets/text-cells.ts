import { t } from "../locales";
import { MAX } from "../rules/limits";
import { searchKey } from "../rules/search";
import { readText } from "../validation/fields";
import type { Cell } from "./conventions";
import type { Field, Target } from "./fields";
import type { RowReader } from "./row-reader";

const YES = /^(true|yes|[yxt1]|[✓✔☑✅×]\ufe0f?)$/;
const NO = /^(false|no|[nf0☐])$/;
const NOTES = t("common.notes");

const withinLimit = (row: RowReader, cell: Pick<Cell, "header" | "text">, max: number): string | null =>
  "error" in readText(cell.text, max)
    ? row.refuse(cell, t("spreadsheets.causes.tooLong", { max }))
    : cell.text;

export const textIn = (row: RowReader, field: Field, max: number = MAX.label): string | null => {
  const cell = row.cell(field);
  return cell && withinLimit(row, cell, max);
};

export const nameIn = (row: RowReader, max: number): string =>
  (row.cell("name") ? textIn(row, "name", max) : row.lack("name")) ?? "";

export const flagIn = (row: RowReader, field: Field): boolean | null => {
  const cell = row.valueCell(field);
  if (!cell) return null;
  const word = searchKey(cell.text.replace(/[.,]0+$/, ""));
  return YES.test(word) || (NO.test(word) ? false : row.refuse(cell, t("spreadsheets.causes.notAFlag")));
};

export const underHeader = ({ header, text }: Cell): string => `${header}: ${text}`;

/** The row's own note, then each cell that has no field or is to be `kept` as well, under its header. */
export const noteParts = (row: RowReader, kept: Partial<Record<Target, boolean>> = {}): string[] => {
  const extras = row.context.targets.map((target, column) => {
    const cell = target === "extra" || kept[target] ? row.cellAt(column) : null;
    return cell && underHeader(cell);
  });
  return [row.cell("notes")?.text ?? null, ...extras].filter((part) => part !== null);
};

export const joinNotes = (row: RowReader, parts: readonly string[]): string => {
  return withinLimit(row, { header: NOTES, text: parts.join("\n") }, MAX.notes) ?? "";
};
