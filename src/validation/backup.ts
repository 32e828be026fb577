import { z } from "zod";
import { instant, place, RECORD_KINDS, totalOf, type Counts, type RecordKind } from "./backup-records";
import { settingsSchema } from "./settings";

export const BACKUP_FORMAT = "briarwise-backup";
export const BACKUP_VERSION = 1;

export const MANIFEST_PATH = "manifest.json";
export const SETTINGS_PATH = "settings.json";

/** Parts are numbered from 1. */
export const partPath = (kind: RecordKind, part: number): string =>
  `records/${kind}-${String(part).padStart(4, "0")}.json`;

/** What a backup may hold. Export and restore keep to the same figures. Sizes are of the unpacked files. */
export const BACKUP_MAX = {
  bytes: 4e9,
  photoBytes: 20e6,
  jsonBytes: 4e6,
  records: 250_000,
  photos: 10_000,
} as const;

export const fitsBackup = (counts: Counts, bytes: number): boolean =>
  bytes <= BACKUP_MAX.bytes && totalOf(counts) <= BACKUP_MAX.records && counts.photos <= BACKUP_MAX.photos;

/** The part of the manifest that no version may change. */
export const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

export const manifestSchema = formatSchema.extend({
  createdAt: instant,
  counts: z.record(z.enum(RECORD_KINDS), z.int().min(0)),
  lastSeq: place,
  /** Photo files that the phone had already lost. Any other absent file is a fault of the backup. */
  missingFiles: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Consent is given on each phone, so it never travels. */
export const backupSettingsSchema = settingsSchema.omit({ analyticsOn: true, ageConfirmedAt: true });
export type BackupSettings = z.infer<typeof backupSettingsSchema>;
