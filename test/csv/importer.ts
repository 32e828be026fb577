import Papa from "papaparse";
import { t } from "../../src/locales";
import { exportTable } from "../../src/services/spreadsheets/export";
import { importPreviewed } from "../../src/services/spreadsheets/import";
import { pickSheet, previewImport, type Preview } from "../../src/services/spreadsheets/preview";
import { KEY_FIELD, type Table } from "../../src/spreadsheets/fields";
import type { Watcher } from "../../src/pace";
import { unanswered } from "../../src/spreadsheets/questions";
import { hasKeyColumn, suggestLayout } from "../../src/spreadsheets/table";
import { readerOf } from "../support/memory-files";
import { newCollection } from "../support/phone";

type File = string | Uint8Array;

/** The app would have asked something, or listed a bad row. */
export class NeedsUser extends Error {}

export const objectionsTo = ({ layout, questions, bad }: Preview) => [
  ...(hasKeyColumn(layout) ? [] : [t(`spreadsheets.needsColumn.${KEY_FIELD[layout.table]}`)]),
  ...unanswered(questions, layout.answers).map(
    ({ text, options }) => `${text} (${options.map((option) => option.label).join(" / ")})`,
  ),
  ...bad.map(({ line, text }) => `${t("spreadsheets.line", { line })}: ${text}`),
];

/** An empty collection, with the steps of the Spreadsheets screen. */
export const newImporter = async ({ subscribed = true } = {}) => {
  const phone = await newCollection({ subscribed });
  const { collection, device, world } = phone;

  const pick = async (file: File) => {
    const bytes = typeof file === "string" ? new TextEncoder().encode(file) : file;
    device.documents.pick = async () => ({ ...readerOf(bytes), name: "sheet.csv" });
    return (await pickSheet(collection))!;
  };
  /** `labels` are the options to choose, one for each question in turn. */
  const preview = async (file: File, ...labels: string[]) => {
    const sheet = await pick(file);
    const layout = suggestLayout(sheet);
    if (!layout) throw new NeedsUser(t("spreadsheets.whichTable"));
    let shown = await previewImport(collection, sheet, layout);
    for (const label of labels) {
      const [{ id, options }] = unanswered(shown.questions, shown.layout.answers);
      const answers = {
        ...shown.layout.answers,
        [id]: options.find((option) => option.label === label)!.value,
      };
      shown = await previewImport(collection, sheet, { ...layout, answers });
    }
    return shown;
  };
  const commit = (shown: Preview, watcher?: Watcher) => importPreviewed(collection, shown, watcher);
  const load = async (file: File, ...labels: string[]) => {
    const shown = await preview(file, ...labels);
    const objections = objectionsTo(shown);
    if (objections.length > 0) throw new NeedsUser(objections.join("\n"));
    return { table: shown.layout.table, ...(await commit(shown)) };
  };
  const exported = async (table: Table) => {
    await exportTable(collection, table);
    return Buffer.from(world.shared.at(-1)!.bytes!).toString();
  };
  const rows = async (table: Table) =>
    Papa.parse<Record<string, string>>(await exported(table), { header: true, skipEmptyLines: true }).data;

  return { ...phone, pick, preview, commit, load, exported, rows };
};

/** What an empty collection exports after importing a file. */
export const imported = async (file: File, ...labels: string[]) => {
  const importer = await newImporter();
  return importer.rows((await importer.load(file, ...labels)).table);
};

export const objections = async (file: File, ...labels: string[]) =>
  objectionsTo(await (await newImporter()).preview(file, ...labels));
