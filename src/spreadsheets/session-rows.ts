import { t } from "../locales";
import { MAX } from "../rules/limits";
import type { Portion } from "../rules/session";
import { MINUTE } from "../rules/time";
import { levelIn, numberIn, weightIn } from "./number-cells";
import type { Named, SessionFacts } from "./own-format";
import type { RowReader } from "./row-reader";
import { startIn } from "./start-cell";
import { joinNotes, noteParts, textIn } from "./text-cells";

/** Bowls become a weight only once the pipe is known. */
export type SessionRow = Omit<SessionFacts, "amount"> & { portion: Portion };

const ONE_BOWL = { bowls: 1 };

const portionIn = (row: RowReader): Portion | null => {
  const cell = row.valueCell("amount");
  if (cell) {
    const weight = weightIn(row, "amount", { max: MAX.sessionAmount });
    if (weight === 0) return row.refuse(cell, t("spreadsheets.causes.zero"));
    return weight === null ? null : { weight };
  }
  if (row.valueCell("bowls")) {
    const bowls = numberIn(row, "bowls", "each", { min: 0.01, max: MAX.bowls });
    return bowls === null ? null : { bowls };
  }
  const column = (["amount", "bowls"] as const).find((field) => row.hasColumn(field));
  if (!column || row.faults.length > 0) return ONE_BOWL;
  const answer = row.context.ask("noAmount", () => ({
    text: t("spreadsheets.questions.noAmount", { line: row.line }),
    options: (["oneBowl", "leaveOut"] as const).map((value) => ({
      value,
      label: t(`spreadsheets.answers.${value}`),
    })),
  }));
  if (!answer) return row.wait();
  return answer === "oneBowl" ? ONE_BOWL : row.lack(column);
};

const namedIn = (row: RowReader, field: "pipe" | "tobacco", max: number): Named | null => {
  const name = textIn(row, field, max);
  return name === null ? null : { name, maker: textIn(row, `${field}Maker`) };
};

export const readSession = (row: RowReader): SessionRow | null => {
  const start = startIn(row);
  const minutes = numberIn(row, "minutes", "min", { min: 0, max: MAX.sessionMinutes }) ?? 0;
  const pipe = namedIn(row, "pipe", MAX.pipeName);
  const tobacco = namedIn(row, "tobacco", MAX.label);
  const portion = portionIn(row);
  const puffs = numberIn(row, "puffs", "each", { min: 0, max: MAX.puffs, whole: true }) ?? 0;
  const rating = levelIn(row, "rating");
  const unused = { bowls: row.valueCell("amount") !== null, pipeMaker: !pipe, tobaccoMaker: !tobacco };
  const notes = joinNotes(row, noteParts(row, unused));
  if (!start || !portion) return null;
  const endedAt = start.startedAt + Math.round(minutes * MINUTE);
  return { ...start, endedAt, pipe, tobacco, portion, puffs, rating, notes };
};
