import { and, eq } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db } from "../../database";
import { insertMany } from "../../database/insert-many";
import type { Card, Pipe } from "../../database/records";
import { cards, pipes, sessions, stockEntries } from "../../database/tables";
import { fold, nameOrderKey } from "../../rules/search";
import type { Instant } from "../../rules/time";
import { BLANK_CARD, BLANK_PIPE } from "../../spreadsheets/blanks";
import type { Named, PipeFacts } from "../../spreadsheets/own-format";
import { between, eachPaced, type Pace } from "../../pace";
import type { Link, SessionsPlan } from "../../spreadsheets/sessions-plan";
import type { Lined } from "../../spreadsheets/table";
import type { CardRow } from "../../spreadsheets/tobacco-rows";
import type { Settings } from "../../validation/settings";
import { replayedStock, takeSeq } from "../ledger";
import { required } from "../refusal";
import { requireWithinLimit } from "../stock-entries";

/** An import's open transaction. */
export type Writing = { db: Db; now: Instant; newId: () => string; settings: Settings };

const insertAs = async <Item, Table extends SQLiteTable>(
  db: Db,
  table: Table,
  items: readonly Item[],
  pace: Pace,
  recordOf: (item: Item, index: number) => Table["$inferSelect"],
): Promise<Table["$inferSelect"][]> => {
  const records: Table["$inferSelect"][] = [];
  await eachPaced(items, between(pace, 0, 0.1), (item) => records.push(recordOf(item, records.length)));
  await insertMany(db, table, records, (inserted) => between(pace, 0.1, 1)(inserted / records.length));
  return records;
};

export const insertPipes = (
  { db, now, newId }: Writing,
  rows: readonly (PipeFacts & { nameOnly?: boolean })[],
  pace: Pace,
): Promise<Pipe[]> =>
  insertAs(db, pipes, rows, pace, (row) => ({
    nameOnly: false,
    ...row,
    id: newId(),
    nameKey: nameOrderKey(row.name),
    dryingUntil: null,
    createdAt: now,
    updatedAt: now,
  }));

export const insertCards = async (
  { db, now, newId }: Writing,
  rows: readonly (CardRow & { nameOnly?: boolean })[],
  pace: Pace,
): Promise<Card[]> => {
  if (rows.length === 0) return [];
  const added = await insertAs(db, cards, rows, between(pace, 0, 0.6), (row) => ({
    nameOnly: false,
    ...row,
    id: newId(),
    catalogId: null,
    nameKey: nameOrderKey(row.name),
    createdAt: now,
  }));
  const first = await takeSeq(db, added.length);
  await insertAs(db, stockEntries, added, between(pace, 0.6, 1), (card, index) => ({
    seq: first + index,
    cardId: card.id,
    kind: "opening" as const,
    amount: card.stock,
    packages: rows[index]?.packages ?? null,
    at: now,
  }));
  return added;
};

export const fillPipe = async (
  { db, now }: Writing,
  { line: _, ...row }: Lined<PipeFacts>,
  pipe: Pipe,
): Promise<void> => {
  await db
    .update(pipes)
    .set({
      ...row,
      maker: row.maker ?? pipe.maker,
      nameKey: nameOrderKey(row.name),
      nameOnly: false,
      updatedAt: now,
    })
    .where(eq(pipes.id, pipe.id));
};

/** The row gives the opening stock, so that whatever was bought, weighed or smoked since still counts. */
export const fillCard = async (
  { db }: Writing,
  { line: _, packages, ...row }: Lined<CardRow>,
  card: Card,
): Promise<void> => {
  await db
    .update(stockEntries)
    .set({ amount: row.stock, packages })
    .where(and(eq(stockEntries.cardId, card.id), eq(stockEntries.kind, "opening")));
  const stock = await replayedStock(db, card.id);
  requireWithinLimit(card.stock, stock);
  const manufacturer = row.manufacturer ?? card.manufacturer;
  await db
    .update(cards)
    .set({ ...row, stock, manufacturer, nameKey: nameOrderKey(row.name), nameOnly: false })
    .where(eq(cards.id, card.id));
};

/** Adds the pipes and cards that only sessions name. Gives the id of each. */
const insertNamed = async (
  writing: Writing,
  plan: SessionsPlan,
  pace: Pace,
): Promise<Map<Named, string | undefined>> => {
  const pipe = { ...BLANK_PIPE, restHours: writing.settings.defaultRestHours, nameOnly: true };
  const card = { ...BLANK_CARD, nameOnly: true };
  const newPipes = plan.newPipes.map((named) => ({ ...pipe, ...named }));
  const newCards = plan.newCards.map(({ name, maker }) => ({ ...card, name, manufacturer: maker }));
  const added = [
    ...(await insertPipes(writing, newPipes, between(pace, 0, 0.5))),
    ...(await insertCards(writing, newCards, between(pace, 0.5, 1))),
  ];
  return new Map([...plan.newPipes, ...plan.newCards].map((named, index) => [named, added[index]?.id]));
};

export const insertSessions = async (writing: Writing, plan: SessionsPlan, pace: Pace): Promise<void> => {
  if (plan.adding.length === 0) return;
  const newIds = await insertNamed(writing, plan, between(pace, 0, 0.05));
  const idOf = (link: Link | null): string | null => link && (link.id ?? newIds.get(link) ?? null);
  // Ids in order fill their index page by page, where random ones would rewrite most of it with each batch.
  const ids: string[] = [];
  await eachPaced(
    plan.adding,
    () => pace(0.05),
    () => ids.push(writing.newId()),
  );
  ids.sort();
  const first = await takeSeq(writing.db, plan.adding.length);
  await insertAs(writing.db, sessions, plan.adding, between(pace, 0.05, 1), (row, index) => ({
    ...row,
    seq: first + index,
    id: required(ids[index]),
    pipeId: idOf(row.pipe),
    cardId: idOf(row.tobacco),
    countedIn: "import" as const,
    notesKey: fold(row.notes),
  }));
};
