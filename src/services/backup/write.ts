import { zipWriter } from "../../archive/zip-writer";
import type { Db } from "../../database";
import {
  BACKUP_FORMAT,
  BACKUP_MAX,
  BACKUP_VERSION,
  backupSettingsSchema,
  fitsBackup,
  MANIFEST_PATH,
  partPath,
  SETTINGS_PATH,
  type Manifest,
} from "../../validation/backup";
import { RECORD_KINDS, totalOf, type RecordKind } from "../../validation/backup-records";
import { beginAudit, type Audit } from "./audit";
import { sizeOf, withFile } from "../files";
import { surveyPhotos } from "./photos";
import { BackupError } from "./problem";
import { beginStage, RECORD_WORK, type Advance, type Job, type Stage } from "./progress";
import { countRecords, readLastSeq, readPages } from "./tables";
import type { Collection } from "../collection";

/** A part ends with the record that takes it past this many characters. */
const PART_LENGTH = 128 * 1024;

type AddJson = (path: string, json: string) => Promise<void>;

/** What the audit finds here is a fault of the collection, which must not be blamed on a file. */
const audited = <Result>(check: () => Result): Result => {
  try {
    return check();
  } catch (error) {
    throw error instanceof BackupError ? new BackupError("collectionInvalid", error.detail) : error;
  }
};

const writeParts = async (
  db: Db,
  kind: RecordKind,
  audit: Audit,
  addJson: AddJson,
  advance: Advance,
): Promise<void> => {
  const lines: string[] = [];
  let length = 0;
  let parts = 0;
  let count = 0;
  const endPart = async (): Promise<void> => {
    await addJson(partPath(kind, ++parts), `[\n${lines.join(",\n")}\n]`);
    await advance(lines.splice(0).length * RECORD_WORK);
    length = 0;
  };

  await readPages(db, kind, async (records) => {
    for (const record of records) {
      const line = JSON.stringify(audited(() => audit.admit(kind, record, `${kind} #${++count}`)));
      lines.push(line);
      length += line.length;
      if (length >= PART_LENGTH) await endPart();
    }
  });
  if (lines.length > 0) await endPart();
};

/**
 * Writes the collection to a backup file, and gives its size. The caller holds the database's queue all the
 * while, so no record can change and no photo of a pipe can be deleted: the file is one snapshot.
 */
export const writeBackup = async (
  db: Db,
  { device, settings }: Collection,
  path: string,
  job: Job,
  stage: Stage,
): Promise<number> => {
  const { files } = device;
  const { present, missing } = await surveyPhotos(db, files, beginStage(job, stage));
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: device.clock.now(),
    counts: await countRecords(db),
    lastSeq: await readLastSeq(db),
    missingFiles: missing,
  };
  const keptSettings = backupSettingsSchema.parse(settings.get());

  let unpackedSize = 0;
  const makeRoom = (size: number, max: number): void => {
    unpackedSize += size;
    if (size > max || !fitsBackup(manifest.counts, unpackedSize)) throw new BackupError("collectionTooLarge");
  };
  for (const { size } of present) makeRoom(size, BACKUP_MAX.photoBytes);
  const advance = beginStage(job, stage, totalOf(manifest.counts) * RECORD_WORK + sizeOf(present));

  return withFile(files.create(path), async (output) => {
    const zip = zipWriter(output, manifest.createdAt);
    const addJson: AddJson = (jsonPath, json) => {
      const content = new TextEncoder().encode(`${json}\n`);
      makeRoom(content.length, BACKUP_MAX.jsonBytes);
      return zip.addDeflated(jsonPath, content);
    };
    await addJson(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
    await addJson(SETTINGS_PATH, JSON.stringify(keptSettings, null, 2));

    const audit = beginAudit();
    for (const kind of RECORD_KINDS) await writeParts(db, kind, audit, addJson, advance);
    audited(audit.finish);

    for (const photo of present) {
      await withFile(files.open(photo.path), async (file) => {
        if (file?.size !== photo.size) throw new Error(`${photo.path} changed during the backup`);
        await zip.addStored(photo.packedPath, file, advance);
      });
    }
    return zip.finish();
  });
};
