import Papa from "papaparse";
import type { Card, Session } from "../database/records";
import { numberText } from "../rules/numbers";
import { MINUTE } from "../rules/time";
import { GRAM, type Micrograms } from "../rules/weight";
import type { CardInput } from "../validation/card-form";
import type { PipeInput } from "../validation/pipe-form";
import { isoText } from "./dates";
import { eachPaced, type Pace } from "../pace";

export type PipeFacts = Omit<PipeInput, "photos">;
export type CardFacts = Omit<CardInput, "catalogId" | "quantity"> & Pick<Card, "stock">;

/** A pipe or a blend as a session names it. Null stands for a deleted one. */
export type Named = { name: string; maker: string | null };
export type SessionFacts = Pick<
  Session,
  "startedAt" | "endedAt" | "utcOffset" | "amount" | "puffs" | "rating" | "notes"
> & { pipe: Named | null; tobacco: Named | null };

type Cell = string | number | null | undefined;
export type Columns<Facts> = Record<string, (facts: Facts) => Cell>;

const grams = (amount: Micrograms | null): Cell => (amount === null ? null : amount / GRAM);

export const PIPE_COLUMNS: Columns<PipeFacts> = {
  Name: (pipe) => pipe.name,
  Maker: (pipe) => pipe.maker,
  Shape: (pipe) => pipe.shape,
  Material: (pipe) => pipe.material,
  "Length (mm)": (pipe) => pipe.lengthMm,
  "Weight (g)": (pipe) => pipe.weightG,
  "Bowl depth (mm)": (pipe) => pipe.bowlDepthMm,
  "Chamber diameter (mm)": (pipe) => pipe.chamberMm,
  Filter: (pipe) => pipe.filter,
  "Rest hours": (pipe) => pipe.restHours,
  "Bowl size (g)": (pipe) => grams(pipe.bowlSize),
  "In rotation": (pipe) => String(pipe.inRotation),
  Notes: (pipe) => pipe.notes,
};

export const CARD_COLUMNS: Columns<CardFacts> = {
  Name: (card) => card.name,
  Manufacturer: (card) => card.manufacturer,
  Cut: (card) => card.cut,
  Strength: (card) => card.strength,
  Moisture: (card) => card.moisture,
  "Stock (g)": (card) => grams(card.stock),
  "Stock mode": (card) => card.stockMode,
  "Package size (g)": (card) => grams(card.packageSize),
  "Low at (g)": (card) => grams(card.lowThreshold),
  Notes: (card) => card.notes,
};

export const SESSION_COLUMNS: Columns<SessionFacts> = {
  Start: isoText,
  Minutes: (session) => numberText((session.endedAt - session.startedAt) / MINUTE, "."),
  Pipe: (session) => session.pipe?.name,
  "Pipe maker": (session) => session.pipe?.maker,
  Tobacco: (session) => session.tobacco?.name,
  "Tobacco manufacturer": (session) => session.tobacco?.maker,
  "Amount (g)": (session) => grams(session.amount),
  Puffs: (session) => session.puffs,
  Rating: (session) => session.rating,
  Notes: (session) => session.notes,
};

export const isOwnHeader = (line: string): boolean =>
  [PIPE_COLUMNS, CARD_COLUMNS, SESSION_COLUMNS].some((columns) => Object.keys(columns).join() === line);

/** Text that already has apostrophes before a formula gets one more, so that taking one off is always right. */
const FORMULA = /^'*[=+\-@\t\r]/;

export const unescaped = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

export const cellsOf = <Facts>(columns: Columns<Facts>, facts: Facts): Cell[] =>
  Object.values(columns).map((cell) => cell(facts));

const csvLine = (cells: Cell[]): string => `${Papa.unparse([cells], { escapeFormulae: FORMULA })}\r\n`;

export const csvText = async <Facts>(
  columns: Columns<Facts>,
  records: readonly Facts[],
  pace: Pace,
): Promise<string> => {
  const lines = [Papa.BYTE_ORDER_MARK, csvLine(Object.keys(columns))];
  await eachPaced(records, pace, (record) => lines.push(csvLine(cellsOf(columns, record))));
  return lines.join("");
};
