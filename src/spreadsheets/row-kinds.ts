import { fold } from "../rules/search";
import { filledCells, type Row } from "./lines";
import { termsOf } from "./quantities";
import { unitNamed } from "./units";

const TOTAL = /^((grand|sub|overall) ?)?(totals?|sum)( (weight|stock|tins))?( +\d+( [a-z]+)?)?$/;

export const isDash = (cell: string): boolean => /^[-–—]$/.test(cell);

/** A row of units has none under the name, which tells it from a record that is called "G". */
export const holdsUnits = ({ cells }: Row): boolean => {
  const others = cells.filter((cell) => unitNamed(cell) === undefined);
  return (
    others.length > 0 && others.length < cells.length && others.every((cell) => /^[-–—$€£¥%#]?$/.test(cell))
  );
};

/** A lone word above a row of several cells is a title, even where it is a header's word, such as "Tobacco". */
export const isTitle = (row: Row, next: Row | undefined): boolean =>
  filledCells(row).length === 1 && next !== undefined && /[,;\t]/.test(filledCells(next).join());

const isTotal = (row: Row): boolean => {
  if (!row.cells.some((cell) => /total|sum/i.test(cell))) return false;
  const [label = "", ...others] = filledCells(row).filter(
    (cell) => !isDash(cell) && !/^=sum\(/i.test(cell) && termsOf(cell) === null,
  );
  return others.length === 0 && TOTAL.test(fold(label).trim());
};

/** What a row below the header is, where it is no record. */
export const furnitureKind = (row: Row, header: Row): "header" | "total" | "rule" | null => {
  if (header.cells.every((name, at) => name.toLowerCase() === (row.cells[at] ?? "").toLowerCase()))
    return "header";
  if (row.cells.every((cell) => /^([-=_*]{3,}|```\w*|)$/.test(cell))) return "rule";
  return isTotal(row) ? "total" : null;
};

/** Why a row's cells cannot be trusted to lie under their headers. */
export const shapeFault = (row: Row, header: Row, commasSplit: boolean): "tooWide" | "oneCell" | null => {
  const { cells } = row;
  if (cells.length === 1 && filledCells(header).length > 2) return "oneCell";
  if (cells.length <= header.cells.length) return null;
  const spills = cells.some((cell, at) => cell !== "" && !header.cells[at]);
  // An unquoted decimal comma moves the cells after it along, also where the last of them is empty.
  const maySplitNumber =
    commasSplit && cells.some((cell, at) => /^\d+$/.test(cell) && /^\d+ ?[a-z]*$/i.test(cells[at + 1] ?? ""));
  return spills || maySplitNumber ? "tooWide" : null;
};
