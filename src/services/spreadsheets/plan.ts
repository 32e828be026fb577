import type { Db } from "../../database";
import type { Card, Pipe } from "../../database/records";
import { DAY } from "../../rules/time";
import type { Micrograms } from "../../rules/weight";
import type { Table } from "../../spreadsheets/fields";
import { blendOf } from "../../spreadsheets/names";
import { CARD_COLUMNS, PIPE_COLUMNS, type PipeFacts } from "../../spreadsheets/own-format";
import { between, type Pace } from "../../pace";
import type { Ask } from "../../spreadsheets/questions";
import { planRecords, type RecordPlan } from "../../spreadsheets/records-plan";
import { planSessions, type SessionsPlan } from "../../spreadsheets/sessions-plan";
import type { Lined, TableRows } from "../../spreadsheets/table";
import type { CardRow } from "../../spreadsheets/tobacco-rows";
import { readAllCards, readAllPipes, readSessionFacts } from "./records";

export type ImportPlan =
  | ({ table: "pipes" } & RecordPlan<Lined<PipeFacts>, Pipe>)
  | ({ table: "tobacco" } & RecordPlan<Lined<CardRow>, Card>)
  | ({ table: "sessions" } & SessionsPlan);

/** The same wall time is never further apart than this in two zones. */
const ZONE_REACH = 2 * DAY;

/** Sets a file's rows against the collection as it is now. The preview and the import both use it. */
export const planImport = async (
  db: Db,
  { table, rows }: TableRows,
  usualBowl: Micrograms,
  ask: Ask,
  pace: Pace,
): Promise<ImportPlan> => {
  if (table === "pipes") {
    const kind = { columns: PIPE_COLUMNS, namedBy: (pipe: PipeFacts) => pipe };
    return { table, ...(await planRecords(rows, await readAllPipes(db), kind, ask, pace)) };
  }
  const cards = await readAllCards(db);
  if (table === "tobacco")
    return {
      table,
      ...(await planRecords(rows, cards, { columns: CARD_COLUMNS, namedBy: blendOf }, ask, pace)),
    };

  const span = {
    from: rows.reduce((first, row) => Math.min(first, row.startedAt), Number.MAX_SAFE_INTEGER) - ZONE_REACH,
    to: rows.reduce((last, row) => Math.max(last, row.startedAt), 0) + ZONE_REACH,
  };
  const held = {
    sessions: await readSessionFacts(db, between(pace, 0, 0.4), span),
    pipes: await readAllPipes(db),
    cards: cards.map((card) => ({ ...blendOf(card), id: card.id })),
    usualBowl,
  };
  return { table, ...(await planSessions(rows, held, ask, between(pace, 0.4, 1))) };
};

/** How many records a plan adds to each table, and how many it fills in. */
export type ImportCounts = Record<Table | "filled", number>;

export const countsOf = (plan: ImportPlan): ImportCounts =>
  plan.table === "sessions"
    ? { sessions: plan.adding.length, pipes: plan.newPipes.length, tobacco: plan.newCards.length, filled: 0 }
    : { pipes: 0, tobacco: 0, sessions: 0, [plan.table]: plan.adding.length, filled: plan.filling.length };

/** The tables that the free limit counts, with its names for them. */
export const LIMITED_TABLES = [
  ["pipes", "pipes"],
  ["tobacco", "cards"],
] as const;
