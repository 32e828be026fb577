import { eq, inArray } from "drizzle-orm";
import type { Db } from "../../database";
import { insertMany } from "../../database/insert-many";
import {
  cards,
  dryingEstimates,
  loosePhotos,
  pipePhotos,
  pipes,
  sessions,
  stockEntries,
} from "../../database/tables";
import { fold, nameOrderKey } from "../../rules/search";
import { RECORD_KINDS, totalOf, type BackupRecords, type RecordKind } from "../../validation/backup-records";
import { beginStage, type Advance, type Job } from "../backup/progress";
import { readParts, type OpenBackup } from "../backup/read";
import { readLastSeq, TABLES } from "../backup/tables";
import { replayedStock, takeSeq } from "../ledger";
import { required } from "../refusal";
import type { IncomingPhoto } from "./photos";

/** Working out a card's stock takes about as long as inserting this many records. */
const STOCK_WORK = 20;

type Inserts = { [Kind in RecordKind]: (records: BackupRecords[Kind][]) => Promise<void> };

const keyed = <Named extends { name: string }>(record: Named): Named & { nameKey: string } => ({
  ...record,
  nameKey: nameOrderKey(record.name),
});

/** Each adds the columns that a backup leaves out. */
const insertsInto = (db: Db, fileNames: ReadonlyMap<string, string>): Inserts => ({
  pipes: (records) => insertMany(db, pipes, records.map(keyed)),
  photos: (records) =>
    insertMany(
      db,
      pipePhotos,
      records.map((photo) => ({ ...photo, fileName: required(fileNames.get(photo.id)) })),
    ),
  cards: (records) =>
    insertMany(
      db,
      cards,
      records.map((card) => ({ ...keyed(card), stock: 0 })),
    ),
  entries: (records) => insertMany(db, stockEntries, records),
  sessions: (records) =>
    insertMany(
      db,
      sessions,
      records.map((session) => ({ ...session, notesKey: fold(session.notes) })),
    ),
  estimates: (records) => insertMany(db, dryingEstimates, records),
});

const settleAllStock = async (db: Db, advance: Advance): Promise<void> => {
  for (const { id } of await db.select({ id: cards.id }).from(cards)) {
    const stock = await replayedStock(db, id);
    await db.update(cards).set({ stock }).where(eq(cards.id, id));
    await advance(STOCK_WORK);
  }
};

/** Puts a backup's records in place of all current ones. Gives the old photos' names, which are now loose. */
export const replaceRecords = async (
  db: Db,
  backup: OpenBackup,
  photos: readonly IncomingPhoto[],
  job: Job,
): Promise<string[]> => {
  const { counts } = backup.manifest;
  const advance = beginStage(job, "replacing", totalOf(counts) + counts.cards * STOCK_WORK);
  const heldPhotos = db.select({ fileName: pipePhotos.fileName }).from(pipePhotos);

  const oldPhotos = await heldPhotos;
  await insertMany(db, loosePhotos, oldPhotos);
  for (const kind of [...RECORD_KINDS].reverse()) await db.delete(TABLES[kind]);

  const inserts = insertsInto(db, new Map(photos.map(({ id, fileName }) => [id, fileName])));
  const lastSeq = await readParts(backup, async (kind, records) => {
    await inserts[kind](records);
    await advance(records.length);
  });
  await db.delete(loosePhotos).where(inArray(loosePhotos.fileName, heldPhotos));
  // The order of recording only moves on: past every place given out on this phone or on the backup's.
  await takeSeq(db, Math.max(0, lastSeq - (await readLastSeq(db))));
  await settleAllStock(db, advance);
  return oldPhotos.map((photo) => photo.fileName);
};
