import type { ByteReader } from "../../device";
import { mayAdd } from "../../rules/limits";
import { between, paceFor, type Watcher } from "../../pace";
import { newInterview, unanswered } from "../../spreadsheets/questions";
import { MAX_MEGABYTES, readSheet, UnreadableSheet, type Sheet } from "../../spreadsheets/sheet";
import { hasKeyColumn, readTable, type Layout, type TableReading } from "../../spreadsheets/table";
import { readAllowance } from "../allowance";
import type { Collection } from "../collection";
import { countsOf, LIMITED_TABLES, planImport, type ImportCounts, type ImportPlan } from "./plan";

export type PickedSheet = Sheet & { name: string };

export type Preview = TableReading & {
  layout: Layout;
  plan: ImportPlan;
  counts: ImportCounts;
  /** Whether the user has yet to answer a question or choose a column. */
  undecided: boolean;
  /** Each table that the import would take over the free limit, with the records that it holds now. */
  overLimit: { table: "pipes" | "tobacco"; held: number }[];
};

const readWhole = async (file: ByteReader): Promise<Uint8Array> => {
  try {
    if (file.size > MAX_MEGABYTES * 2 ** 20) throw new UnreadableSheet("tooLarge");
    return await file.read(0, file.size);
  } finally {
    await file.close().catch(() => undefined);
  }
};

/** Lets the user pick a file and splits it into rows. Null when they cancel. */
export const pickSheet = async ({ device }: Collection, watcher?: Watcher): Promise<PickedSheet | null> => {
  const file = await device.documents.pick();
  return file && { ...(await readSheet(await readWhole(file), paceFor(watcher))), name: file.name };
};

/** Works out all that importing would do, and writes nothing. */
export const previewImport = async (
  { database, device: { clock, locale }, settings }: Collection,
  sheet: Sheet,
  layout: Layout,
  watcher?: Watcher,
): Promise<Preview> => {
  const pace = paceFor(watcher);
  const surroundings = {
    now: clock.now(),
    zone: clock.zone,
    mark: locale.decimalMark,
    settings: settings.get(),
  };
  const reading = await readTable(sheet, layout, surroundings, between(pace, 0, 0.6));
  const { ask, asked } = newInterview(layout.answers);

  return database.read(async (db) => {
    const plan = await planImport(db, reading.content, settings.get().bowlSize, ask, between(pace, 0.6, 1));
    const counts = countsOf(plan);
    const overLimit: Preview["overLimit"] = [];
    for (const [table, kind] of LIMITED_TABLES) {
      const { held, subscribed } = await readAllowance(db, kind);
      if (!mayAdd(held, counts[table], subscribed)) overLimit.push({ table, held });
    }
    const questions = [...reading.questions, ...asked];
    const undecided = !hasKeyColumn(layout) || unanswered(questions, layout.answers).length > 0;
    return { ...reading, questions, layout, plan, counts, undecided, overLimit };
  });
};
