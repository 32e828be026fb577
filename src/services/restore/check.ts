import type { ZipEntry } from "../../archive/zip-directory";
import { unpackEntry } from "../../archive/zip-entry";
import type { Db } from "../../database";
import type { ByteReader } from "../../device";
import type { Instant } from "../../rules/time";
import { BACKUP_MAX, type BackupSettings } from "../../validation/backup";
import {
  fieldsOf,
  totalOf,
  type BackupRecords,
  type Counts,
  type RecordKind,
} from "../../validation/backup-records";
import { changesTo } from "../../validation/fields";
import { sizeOf } from "../files";
import { packedPhotoPath } from "../backup/photos";
import { beginStage, RECORD_WORK, type Job } from "../backup/progress";
import { entryAt, openBackup, readParts, type OpenBackup } from "../backup/read";
import { countRecords, readByKey } from "../backup/tables";
import type { Collection } from "../collection";
import { PHOTO_SIZES, type PhotoSize } from "../photos";

export type RestorePreview = {
  createdAt: Instant;
  counts: Counts;
  /** Current records that the backup lacks. */
  removed: Counts;
  /** Current records that the backup holds with other values. */
  changed: Counts;
  changesSettings: boolean;
  /** Photos whose files were already lost when the backup was made. */
  lostPhotos: number;
};

export type PackedPhoto = { id: string; files: (ZipEntry & { photoSize: PhotoSize })[] };
export type CheckedBackup = OpenBackup & { photos: PackedPhoto[]; preview: RestorePreview };

type Field<Kind extends RecordKind> = keyof BackupRecords[Kind] & string;

/** What makes two records the same one, the unique field first. Another phone gives a `seq` to other entries. */
const IDENTITY: { [Kind in RecordKind]: [Field<Kind>, ...Field<Kind>[]] } = {
  pipes: ["id"],
  photos: ["id"],
  cards: ["id"],
  entries: ["seq", "cardId", "at"],
  sessions: ["id"],
  estimates: ["id"],
};

/** How many of these records the collection holds, and how many of those with other values. */
const compare = async <Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  records: BackupRecords[Kind][],
): Promise<{ held: number; changed: number }> => {
  const [key] = IDENTITY[kind];
  const fields = fieldsOf(kind);
  const packed = new Map(records.map((record) => [record[key], record]));
  const agrees = (current: BackupRecords[Kind], on: Field<Kind>[]): boolean => {
    const other = packed.get(current[key]);
    return on.every((field) => current[field] === other?.[field]);
  };
  const found = await readByKey(db, kind, key, [...packed.keys()]);
  const held = found.filter((current) => agrees(current, IDENTITY[kind]));
  return { held: held.length, changed: held.filter((current) => !agrees(current, fields)).length };
};

const findPhotos = (backup: OpenBackup, ids: readonly string[]): PackedPhoto[] => {
  const lost = new Set(backup.manifest.missingFiles);
  return ids.map((id) => ({
    id,
    files: PHOTO_SIZES.flatMap((photoSize) => {
      const path = packedPhotoPath(photoSize, id);
      return lost.has(path) ? [] : [{ ...entryAt(backup, path, BACKUP_MAX.photoBytes), photoSize }];
    }),
  }));
};

/** Reads all of a backup and works out what restoring it would do. It writes nothing. */
export const checkBackup = async (
  { database, settings }: Collection,
  file: ByteReader,
  job: Job,
): Promise<CheckedBackup> => {
  const backup = await openBackup(file, beginStage(job, "checking"));
  const { createdAt, counts } = backup.manifest;
  const pictures = [...backup.entries.values()].filter(({ path }) => path.endsWith(".jpg"));
  const advance = beginStage(job, "checking", totalOf(counts) * RECORD_WORK + sizeOf(pictures));

  const removed = await database.read(countRecords);
  const changed: Counts = { pipes: 0, photos: 0, cards: 0, entries: 0, sessions: 0, estimates: 0 };
  const photoIds: string[] = [];
  await readParts(backup, async (kind, records) => {
    if (kind === "photos") for (const { id } of records as BackupRecords["photos"][]) photoIds.push(id);
    const overlap = await database.read((db) => compare(db, kind, records));
    removed[kind] -= overlap.held;
    changed[kind] += overlap.changed;
    await advance(records.length * RECORD_WORK);
  });

  const photos = findPhotos(backup, photoIds);
  for (const entry of photos.flatMap((photo) => photo.files))
    await unpackEntry(file, entry, (bytes) => advance(bytes.length));

  const changesSettings = Object.keys(changesTo<BackupSettings>(settings.get(), backup.settings)).length > 0;
  const lostPhotos = photos.filter((photo) => photo.files.length < PHOTO_SIZES.length).length;
  return { ...backup, photos, preview: { createdAt, counts, removed, changed, changesSettings, lostPhotos } };
};
