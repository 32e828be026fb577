import { readDirectory, type ZipEntry } from "../../archive/zip-directory";
import { readEntry } from "../../archive/zip-entry";
import type { ByteReader } from "../../device";
import {
  BACKUP_MAX,
  BACKUP_VERSION,
  backupSettingsSchema,
  fitsBackup,
  formatSchema,
  MANIFEST_PATH,
  manifestSchema,
  partPath,
  SETTINGS_PATH,
  type BackupSettings,
  type Manifest,
} from "../../validation/backup";
import { RECORD_KINDS, type BackupRecords, type RecordKind } from "../../validation/backup-records";
import { beginAudit, parseAt } from "./audit";
import { sizeOf } from "../files";
import { BackupError } from "./problem";
import type { Advance } from "./progress";

/** What the largest backup comes to as a zip, with its headers and with the hidden files that a Mac adds. */
const ZIP_MAX = { bytes: BACKUP_MAX.bytes * 1.05, entries: 120_000 };

/** `entries` go by their paths from the manifest's folder. */
type Packed = { file: ByteReader; entries: Map<string, ZipEntry> };
export type OpenBackup = Packed & { manifest: Manifest; settings: BackupSettings };

export const entryAt = ({ entries }: Packed, path: string, maxSize: number): ZipEntry => {
  const entry = entries.get(path);
  if (!entry) throw new BackupError("incomplete", path);
  if (entry.size > maxSize) throw new BackupError("tooLarge", path);
  return entry;
};

/** Undefined where the file is not JSON. */
const readJson = async (packed: Packed, path: string): Promise<unknown> => {
  const content = await readEntry(packed.file, entryAt(packed, path, BACKUP_MAX.jsonBytes));
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(content));
  } catch {
    return undefined;
  }
};

/** Zipping an unpacked backup again usually puts a folder around it. */
const besideManifest = (all: readonly ZipEntry[]): Packed["entries"] => {
  const [manifest, another] = all.filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifest) throw new BackupError("foreign");
  if (another) throw new BackupError("several");
  const folder = manifest.path.slice(0, -MANIFEST_PATH.length);
  return new Map(
    all
      .filter(({ path }) => path.startsWith(folder))
      .map((entry) => [entry.path.slice(folder.length), entry]),
  );
};

/** Makes the checks that need neither the records nor the photos. */
export const openBackup = async (file: ByteReader, advance: Advance): Promise<OpenBackup> => {
  if (file.size > ZIP_MAX.bytes) throw new BackupError("tooLarge");
  const entries = besideManifest(await readDirectory(file, ZIP_MAX.entries, () => advance(0)));
  const packed = { file, entries };

  const found = await readJson(packed, MANIFEST_PATH);
  const format = formatSchema.safeParse(found);
  if (!format.success) throw new BackupError("foreign");
  if (format.data.version > BACKUP_VERSION) throw new BackupError("newer");
  const manifest = parseAt(MANIFEST_PATH, manifestSchema, found);
  if (!fitsBackup(manifest.counts, sizeOf([...entries.values()]))) throw new BackupError("tooLarge");

  const settings = parseAt(SETTINGS_PATH, backupSettingsSchema, await readJson(packed, SETTINGS_PATH));
  return { ...packed, manifest, settings };
};

export type OnPart = <Kind extends RecordKind>(kind: Kind, records: BackupRecords[Kind][]) => Promise<void>;

/** Hands over all records, checked, a part at a time. Gives the last place taken in the order of recording. */
export const readParts = async (backup: OpenBackup, onPart: OnPart): Promise<number> => {
  const audit = beginAudit();
  for (const kind of RECORD_KINDS) {
    let left = backup.manifest.counts[kind];
    for (let part = 1; left > 0 || backup.entries.has(partPath(kind, part)); part++) {
      const path = partPath(kind, part);
      const found = await readJson(backup, path);
      if (!Array.isArray(found)) throw new BackupError("invalid", path);
      const records = found.map((record, index) => audit.admit(kind, record, `${path} #${index + 1}`));
      left -= records.length;
      if (left < 0) throw new BackupError("invalid", `${MANIFEST_PATH} counts ${kind}`);
      await onPart(kind, records);
    }
  }
  return Math.max(audit.finish(), backup.manifest.lastSeq);
};
