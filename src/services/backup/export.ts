import { toWallTime } from "../../rules/time";
import { EXPORTS_FOLDER, sweepFolder } from "../files";
import { stopIfCancelled, type Job } from "./progress";
import { writeBackup } from "./write";
import type { Collection } from "../collection";

const PREFIX = "briarwise-backup-";

export type ExportedBackup = { name: string; size: number };

const pathOf = (name: string): string => `${EXPORTS_FOLDER}/${name}`;

/** Writes a backup file in place of the one before. It stays until the next export or launch. */
export const exportBackup = (collection: Collection, job: Job = {}): Promise<ExportedBackup> =>
  collection.database.read(async (db) => {
    const { files, clock } = collection.device;
    const minute = new Date(toWallTime(clock.now(), clock.zone)).toISOString().slice(0, 16);
    const name = `${PREFIX}${minute.replace("T", "-").replace(":", "")}.zip`;
    const removeBackups = (): Promise<void> =>
      sweepFolder(files, EXPORTS_FOLDER, (path) => path.startsWith(pathOf(PREFIX)));

    await removeBackups();
    try {
      const size = await writeBackup(db, collection, pathOf(name), job, "exporting");
      stopIfCancelled(job);
      return { name, size };
    } catch (error) {
      await removeBackups();
      throw error;
    }
  });

export const shareBackup = ({ device }: Collection, { name }: ExportedBackup): Promise<void> =>
  device.documents.share(pathOf(name), "zip");
