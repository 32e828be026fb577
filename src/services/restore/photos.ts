import { unpackEntry } from "../../archive/zip-entry";
import { insertMany } from "../../database/insert-many";
import { loosePhotos } from "../../database/tables";
import type { ByteReader } from "../../device";
import { sizeOf, withFile } from "../files";
import { beginStage, type Job } from "../backup/progress";
import type { Collection } from "../collection";
import { discardLoosePhotos, photoPath } from "../photos";
import type { PackedPhoto } from "./check";

const DISCARD_BATCH = 50;

/** A new file name, so that no live file is written over and no cached picture is taken for this one. */
export type IncomingPhoto = PackedPhoto & { fileName: string };

/** Writes a backup's photos beside the live ones. They are loose until the restore commits. */
export const unpackPhotos = async (
  { database, device }: Collection,
  file: ByteReader,
  photos: readonly IncomingPhoto[],
  job: Job,
): Promise<void> => {
  const advance = beginStage(job, "unpacking", sizeOf(photos.flatMap((photo) => photo.files)));
  await database.write((db) => insertMany(db, loosePhotos, photos));
  for (const { fileName, files } of photos) {
    for (const entry of files) {
      await withFile(device.files.create(photoPath(entry.photoSize, fileName)), (output) =>
        unpackEntry(file, entry, async (bytes) => {
          await output.write(bytes);
          await advance(bytes.length);
        }),
      );
    }
  }
};

/** Deletes the loose photos among `names` with pauses for the screen. Cancelling does not stop it. */
export const discardInBatches = async (
  collection: Collection,
  names: readonly string[],
  { onProgress }: Job,
): Promise<void> => {
  const advance = beginStage({ onProgress }, "tidying", names.length);
  for (let from = 0; from < names.length; from += DISCARD_BATCH) {
    await discardLoosePhotos(collection, names.slice(from, from + DISCARD_BATCH));
    await advance(DISCARD_BATCH);
  }
};
