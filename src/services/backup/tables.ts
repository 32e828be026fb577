import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db } from "../../database";
import { isAmong } from "../../database/is-among";
import {
  cards,
  dryingEstimates,
  pipePhotos,
  pipes,
  recordingOrder,
  sessions,
  stockEntries,
} from "../../database/tables";
import {
  fieldsOf,
  RECORD_KINDS,
  type BackupRecords,
  type Counts,
  type RecordKind,
} from "../../validation/backup-records";

const PAGE = 400;

export const TABLES: Record<RecordKind, SQLiteTable> = {
  pipes,
  photos: pipePhotos,
  cards,
  entries: stockEntries,
  sessions,
  estimates: dryingEstimates,
};

const columnOf = (kind: RecordKind, field: string): SQLiteColumn =>
  getTableColumns(TABLES[kind])[field] as SQLiteColumn;

type Row<Kind extends RecordKind> = { rowid: number; record: BackupRecords[Kind] };

const readRows = async <Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  where: SQL,
  limit: number,
): Promise<Row<Kind>[]> => {
  const record = Object.fromEntries(fieldsOf(kind).map((field) => [field, columnOf(kind, field)]));
  const rowid = sql<number>`rowid`;
  const rows = await db
    .select({ rowid, record })
    .from(TABLES[kind] as SQLiteTable)
    .where(where)
    .orderBy(rowid)
    .limit(limit);
  return rows as Row<Kind>[];
};

/** Hands over all records of a kind, a page at a time, in the order in which they are stored. */
export const readPages = async <Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  onPage: (records: BackupRecords[Kind][]) => Promise<void>,
): Promise<void> => {
  let after: number | undefined = 0;
  while (after !== undefined) {
    const rows: Row<Kind>[] = await readRows(db, kind, sql`rowid > ${after}`, PAGE);
    await onPage(rows.map((row) => row.record));
    after = rows[PAGE - 1]?.rowid;
  }
};

/** The records that have one of `keys` in a unique field. */
export const readByKey = async <Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  field: keyof BackupRecords[Kind] & string,
  keys: readonly unknown[],
): Promise<BackupRecords[Kind][]> => {
  const wanted = isAmong(columnOf(kind, field), keys);
  return (await readRows(db, kind, wanted, keys.length)).map((row) => row.record);
};

export const countRecords = async (db: Db): Promise<Counts> => {
  const counts = {} as Counts;
  for (const kind of RECORD_KINDS) counts[kind] = await db.$count(TABLES[kind]);
  return counts;
};

export const readLastSeq = async (db: Db): Promise<number> =>
  (await db.select().from(recordingOrder).get())?.last ?? 0;
