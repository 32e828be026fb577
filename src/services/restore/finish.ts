import type { Db } from "../../database";
import { lastRestore } from "../../database/tables";
import { backupSettingsSchema } from "../../validation/backup";
import { SAFETY_FOLDER, sweepFolder } from "../files";
import type { Collection } from "../collection";

export const readLastRestore = (db: Db): Promise<typeof lastRestore.$inferSelect | undefined> =>
  db.select().from(lastRestore).get();

/**
 * Brings what lies outside the database into line with the last restore that committed: its settings are in
 * force, and its safety copy is the only one.
 */
export const finishRestore = async ({ database, device, settings }: Collection): Promise<void> => {
  try {
    const hadSettings = await database.read(async (db) => {
      const { safetyCopy, pendingSettings } = (await readLastRestore(db)) ?? {};
      if (pendingSettings) settings.update(backupSettingsSchema.parse(JSON.parse(pendingSettings)));
      // Inside the queue, where no other restore can be halfway through writing its own copy.
      await sweepFolder(device.files, SAFETY_FOLDER, (path) => path !== safetyCopy);
      return Boolean(pendingSettings);
    });
    if (hadSettings) await database.write((db) => db.update(lastRestore).set({ pendingSettings: null }));
  } catch {
    // The restore's outcome is settled either way, and every launch tries this again.
  }
};
