import Papa from "papaparse";
import { MAX } from "../rules/limits";

export const SEPARATORS = [",", ";", "\t"];

/** A row that is not empty. `line` is where it starts in the file, and `openQuote` a cell that never closes. */
export type Row = { line: number; cells: string[]; openQuote?: string };

const ROWS_AT_ONCE = 200;
/** Half a surrogate pair, which decoded text never starts a cell with. */
const OPEN_QUOTE = "\udc00";
const LINE_END = /\r\n?|\n/g;

/**
 * Cuts text into pieces of whole rows, in the one dialect that papaparse takes at a time: a single kind of
 * line end, and no spaces around quotes. A quote that is left open is marked, so that it swallows no other row.
 */
function* piecesOf(text: string, separator: string): Generator<{ piece: string; end: number }> {
  const edge = `[${separator}\\r\\n]`;
  // No field holds more quotes than this, and millions of them would overflow the matcher's stack.
  const quotedCell = `(?<=^|${edge})[ \\u00a0]*"(?:([^"]*(?:""[^"]*){0,${MAX.notes}})"[ \\u00a0]*(?=${edge}|$))?`;
  const tokens = new RegExp(`(${LINE_END.source})|${quotedCell}`, "g");
  let piece = "";
  let end = 0;
  let rows = 0;
  for (let token = tokens.exec(text); token; token = tokens.exec(text)) {
    const [, lineEnd, quoted] = token;
    piece += text.slice(end, token.index);
    end = tokens.lastIndex;
    if (!lineEnd) piece += quoted === undefined ? `${OPEN_QUOTE}"` : `"${quoted}"`;
    else if (++rows % ROWS_AT_ONCE !== 0) piece += "\n";
    else {
      yield { piece, end };
      piece = "";
    }
  }
  yield { piece: piece + text.slice(end), end: text.length };
}

/** The rows of a file, a batch at a time, with the fraction of it that has been read. */
export function* rowBatches(text: string, separator: string): Generator<{ rows: Row[]; read: number }> {
  let line = 1;
  for (const { piece, end } of piecesOf(text, separator)) {
    const rows: Row[] = [];
    for (const raw of Papa.parse<string[]>(piece, { delimiter: separator, newline: "\n" }).data) {
      const cells = raw.map((cell) => cell.slice(cell.startsWith(OPEN_QUOTE) ? 1 : 0).trim());
      const openQuote = raw.find((cell) => cell.startsWith(OPEN_QUOTE))?.slice(1);
      if (cells.some(Boolean)) rows.push({ line, cells, openQuote });
      line += 1 + (raw.join().match(LINE_END)?.length ?? 0);
    }
    yield { rows, read: end / text.length };
  }
}

export const filledCells = (row: Row): string[] => row.cells.filter(Boolean);
