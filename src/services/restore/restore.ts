import { lastRestore } from "../../database/tables";
import type { ByteReader } from "../../device";
import { BackupError } from "../backup/problem";
import { stopIfCancelled, type Job } from "../backup/progress";
import { writeBackup } from "../backup/write";
import type { Collection } from "../collection";
import { checkBackup, type CheckedBackup, type RestorePreview } from "./check";
import { finishRestore } from "./finish";
import { discardInBatches, unpackPhotos, type IncomingPhoto } from "./photos";
import { replaceRecords } from "./records";
import { newSafetyPath, openSafetyCopy } from "./safety-copy";

export type RestoreSource = "file" | "safetyCopy";

/** `confirm` is asked once the whole backup has been checked, and before anything is written. */
export type RestoreJob = Job & { confirm: (preview: RestorePreview) => Promise<boolean> };

const openSource = async (
  { database, device }: Collection,
  source: RestoreSource,
): Promise<ByteReader | null> => {
  if (source === "file") return device.documents.pick();
  const copy = await database.read((db) => openSafetyCopy(db, device));
  if (!copy) throw new BackupError("noSafetyCopy");
  return copy;
};

/** The safety copy is made inside the transaction, so that no save can fall between it and the replacing. */
const commitRestore = (
  collection: Collection,
  backup: CheckedBackup,
  photos: readonly IncomingPhoto[],
  job: Job,
): Promise<string[]> =>
  collection.database.write(async (db) => {
    const safetyCopy = newSafetyPath(collection.device);
    await writeBackup(db, collection, safetyCopy, job, "safeguarding");
    const oldPhotos = await replaceRecords(db, backup, photos, job);
    const row = { id: 1, safetyCopy, pendingSettings: JSON.stringify(backup.settings) };
    await db.insert(lastRestore).values(row).onConflictDoUpdate({ target: lastRestore.id, set: row });
    stopIfCancelled(job);
    return oldPhotos;
  });

/**
 * Replaces the collection with a backup, wholly or not at all, and gives the preview that was confirmed.
 * Null where the user picked no file or said no.
 */
export const restoreBackup = async (
  collection: Collection,
  source: RestoreSource,
  job: RestoreJob,
): Promise<RestorePreview | null> => {
  const file = await openSource(collection, source);
  if (!file) return null;

  let leftOver: string[] = [];
  try {
    const backup = await checkBackup(collection, file, job);
    stopIfCancelled(job);
    if (!(await job.confirm(backup.preview))) return null;

    const photos = backup.photos.map((photo) => ({ ...photo, fileName: `${collection.device.newId()}.jpg` }));
    // Until the commit it is the new photos that nothing holds, and after it the old ones.
    leftOver = photos.map((photo) => photo.fileName);
    await unpackPhotos(collection, file, photos, job);
    leftOver = await commitRestore(collection, backup, photos, job);
    return backup.preview;
  } finally {
    await file.close().catch(() => undefined);
    await finishRestore(collection);
    if (leftOver.length > 0) await discardInBatches(collection, leftOver, job);
  }
};
