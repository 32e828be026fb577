import type { Db } from "../../database";
import { cards, pipes, sessions } from "../../database/tables";
import { isoText } from "../../spreadsheets/dates";
import type { Table } from "../../spreadsheets/fields";
import { CARD_COLUMNS, csvText, PIPE_COLUMNS, SESSION_COLUMNS } from "../../spreadsheets/own-format";
import { between, paceFor, type Pace, type Watcher } from "../../pace";
import type { Collection } from "../collection";
import { EXPORTS_FOLDER, sweepFolder, writeFile } from "../files";
import { readAllCards, readAllPipes, readSessionFacts } from "./records";

const WRITERS: Record<Table, (db: Db, pace: Pace) => Promise<string>> = {
  pipes: async (db, pace) => csvText(PIPE_COLUMNS, await readAllPipes(db), pace),
  tobacco: async (db, pace) => csvText(CARD_COLUMNS, await readAllCards(db), pace),
  sessions: async (db, pace) =>
    csvText(SESSION_COLUMNS, await readSessionFacts(db, between(pace, 0, 0.6)), between(pace, 0.6, 1)),
};

export const tableSizes = ({ database }: Collection): Promise<Record<Table, number>> =>
  database.read(async (db) => ({
    pipes: await db.$count(pipes),
    tobacco: await db.$count(cards),
    sessions: await db.$count(sessions),
  }));

/** The file stays until the next export, because the app that it is shared with may read it late. */
export const exportTable = async (
  { database, device }: Collection,
  table: Table,
  watcher?: Watcher,
): Promise<void> => {
  const { files, documents, clock } = device;
  const text = await database.read((db) => WRITERS[table](db, paceFor(watcher)));
  await sweepFolder(files, EXPORTS_FOLDER, (earlier) => earlier.endsWith(".csv"));

  const now = clock.now();
  const today = isoText({ startedAt: now, utcOffset: clock.zone(now) }).slice(0, 10);
  const path = `${EXPORTS_FOLDER}/briarwise-${table}-${today}.csv`;
  await writeFile(files, path, new TextEncoder().encode(text));
  await documents.share(path, "csv");
};
