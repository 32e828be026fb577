import { between, paceFor, type Pace, type Watcher } from "../../pace";
import { newInterview, unanswered } from "../../spreadsheets/questions";
import type { RecordPlan } from "../../spreadsheets/records-plan";
import { requireRoom } from "../allowance";
import type { Collection } from "../collection";
import { countsOf, LIMITED_TABLES, planImport, type ImportCounts } from "./plan";
import type { Preview } from "./preview";
import { fillCard, fillPipe, insertCards, insertPipes, insertSessions, type Writing } from "./writes";

const writeRecords = async <Row, Held>(
  writing: Writing,
  { adding, filling }: RecordPlan<Row, Held>,
  insert: (writing: Writing, rows: Row[], pace: Pace) => Promise<unknown>,
  fill: (writing: Writing, row: Row, record: Held) => Promise<void>,
  pace: Pace,
): Promise<void> => {
  const total = adding.length + filling.length;
  for (const [index, { row, record }] of filling.entries()) {
    await pace(index / total);
    await fill(writing, row, record);
  }
  await insert(writing, adding, between(pace, filling.length / total, 1));
};

/**
 * Imports a preview's good rows in one transaction, and sends no alerts. The rows are matched again inside it,
 * since the collection may have changed since the preview.
 */
export const importPreviewed = (
  { database, device, settings }: Collection,
  { content, layout, undecided }: Preview,
  watcher?: Watcher,
): Promise<ImportCounts> =>
  database.write(async (db) => {
    const pace = paceFor(watcher);
    const writing = { db, now: device.clock.now(), newId: device.newId, settings: settings.get() };
    const { ask, asked } = newInterview(layout.answers);
    const plan = await planImport(db, content, writing.settings.bowlSize, ask, between(pace, 0, 0.15));
    if (undecided || unanswered(asked, layout.answers).length > 0)
      throw new Error("A question is unanswered");
    const counts = countsOf(plan);
    for (const [table, kind] of LIMITED_TABLES) await requireRoom(db, kind, counts[table]);

    const rest = between(pace, 0.15, 1);
    if (plan.table === "pipes") await writeRecords(writing, plan, insertPipes, fillPipe, rest);
    else if (plan.table === "tobacco") await writeRecords(writing, plan, insertCards, fillCard, rest);
    else await insertSessions(writing, plan, rest);
    return counts;
  });
