import { openDatabase } from "../database";
import { NewerDatabaseError } from "../database/migrate";
import type { Device } from "../device";
import { settingsSchema } from "../validation/settings";
import { timerSchema } from "../validation/timer";
import { EXPORTS_FOLDER, sweepFolder } from "./files";
import type { Collection } from "./collection";
import { discardLoosePhotos } from "./photos";
import { finishRestore } from "./restore/finish";
import { storedValue } from "./stored-value";

export const isFromNewerApp = (error: unknown): boolean => error instanceof NewerDatabaseError;

/** Opens and migrates the collection, and finishes what an interrupted run left half done. */
export const openCollection = async (device: Device): Promise<Collection> => {
  const collection: Collection = {
    device,
    settings: storedValue(device.keyValues, "settings", settingsSchema),
    timer: storedValue(device.keyValues, "timer", timerSchema),
    database: await openDatabase(await device.openDatabase()),
  };
  await finishRestore(collection);
  await discardLoosePhotos(collection);
  await sweepFolder(device.files, EXPORTS_FOLDER);
  return collection;
};
