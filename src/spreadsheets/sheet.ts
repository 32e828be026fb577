import { t } from "../locales";
import type { en } from "../locales/en";
import { likelyTables, readHeader, type Header } from "./headers";
import { filledCells, rowBatches, SEPARATORS, type Row } from "./lines";
import { isOwnHeader } from "./own-format";
import { between, eachPaced, type Pace } from "../pace";
import { remarkOn, type Remark } from "./remarks";
import { furnitureKind, holdsUnits, isTitle, shapeFault } from "./row-kinds";
import { unitNamed } from "./units";

export const MAX_MEGABYTES = 20;
const MAX_COLUMNS = 200;
const MAX_TITLE_ROWS = 50;

/** A file that gives no table at all. Its message is for the user. */
export class UnreadableSheet extends Error {
  constructor(cause: keyof typeof en.spreadsheets.unreadable) {
    super(t(`spreadsheets.unreadable.${cause}`, { megabytes: MAX_MEGABYTES, columns: MAX_COLUMNS }));
  }
}

export type Sheet = {
  separator: string;
  headers: Header[];
  rows: Row[];
  /** Each column's first value, or "" where it has none. */
  examples: string[];
  /** Titles, totals and other lines that are no records. */
  passed: Remark[];
  /** Rows whose cells do not line up with the header. */
  bad: Remark[];
};

const decode = (bytes: Uint8Array): string => {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableSheet("notUtf8");
  }
};

/** The header is the early row that names the most fields, or else the widest, under whichever separator. */
const findHeader = (text: string): { row: Row; separator: string } => {
  const declared = /^"?sep=([,;\t|])/i.exec(text)?.[1];
  const [best] = (declared ? [declared] : SEPARATORS)
    .flatMap((separator) => {
      const [batch] = rowBatches(text, separator);
      return (batch?.rows ?? []).slice(declared ? 1 : 0, MAX_TITLE_ROWS + 1).map((row, at, rows) => ({
        row,
        separator,
        known: isTitle(row, rows[at + 1])
          ? 0
          : likelyTables(row.cells.slice(0, MAX_COLUMNS).map(readHeader)).known,
        width: filledCells(row).length,
      }));
    })
    .sort((a, b) => b.known - a.known || b.width - a.width || a.row.line - b.row.line);
  if (!best) throw new UnreadableSheet("empty");
  if (best.row.cells.some((cell) => cell.includes("\0"))) throw new UnreadableSheet("notUtf8");
  if (best.row.cells.slice(MAX_COLUMNS).some(Boolean)) throw new UnreadableSheet("tooWide");
  return best;
};

/** Drops the NULs that fixed-width exports pad with, and the no-break spaces of text copied from the web. */
const tidied = (text: string, headerLine: string): string => {
  const unpadded = text.replaceAll("\0", "");
  return isOwnHeader(headerLine) ? unpadded : unpadded.replaceAll("\u00a0", " ");
};

export const readSheet = async (bytes: Uint8Array, pace: Pace): Promise<Sheet> => {
  const text = decode(bytes);
  const { row: found, separator } = findHeader(text);
  const passed: Remark[] = [];
  const below: Row[] = [];
  for (const { rows, read } of rowBatches(tidied(text, found.cells.join(separator)), separator)) {
    for (const row of rows) {
      if (row.line < found.line) passed.push(remarkOn(row, "title"));
      if (row.line > found.line) below.push(row);
    }
    await pace(read * 0.8);
  }

  // Some programs end every row but the header with a separator.
  const names = found.cells.slice(0, MAX_COLUMNS);
  const padded = below.length > 1 && below.every(({ cells }) => cells[found.cells.length] === "");
  const units = below[0] && holdsUnits(below[0]) ? below.shift() : undefined;
  if (units) passed.push(remarkOn(units, "units"));
  const headers = names.map((name, at) => {
    const header = readHeader(name || t("spreadsheets.unnamedColumn", { number: at + 1 }));
    return { ...header, unit: header.unit ?? unitNamed(units?.cells[at] ?? "") };
  });

  const sheet: Sheet = { separator, headers, rows: [], examples: names.map(() => ""), passed, bad: [] };
  await eachPaced(below, between(pace, 0.8, 1), (row) => {
    if (row.openQuote) return sheet.bad.push(remarkOn(row, "openQuote", row.openQuote));
    const furniture = furnitureKind(row, found);
    if (furniture) return passed.push(remarkOn(row, furniture));
    const fault = shapeFault(row, found, separator === "," && !padded);
    if (fault) return sheet.bad.push(remarkOn(row, fault));
    sheet.examples = sheet.examples.map((example, at) => example || (row.cells[at] ?? ""));
    return sheet.rows.push(row);
  });
  return sheet;
};
