import { GRAM } from "../../src/rules/weight";
import { openCollection } from "../../src/services/open-collection";
import { deleteSession, logSession } from "../../src/services/sessions";
import { changeStock, removeEntry } from "../../src/services/stock-entries";
import { backupOf, filledPhone, restore } from "../backup/support";
import { aSession } from "../support/records";
import { imageOf } from "./image";

/** The phone that every write starts from: records of each kind, photos, things to undo and a safety copy. */
export const setScene = async () => {
  const phone = await filledPhone();
  const { collection, device, ids } = phone;
  await restore(phone, await backupOf(phone));

  const log = async () =>
    (await logSession(collection, aSession({ pipeId: ids.eclat, cardId: ids.navy }))).undo!.id;
  const buy = async () => (await changeStock(collection, ids.navy, "add", { weight: 25 * GRAM })).entry;
  const other = await filledPhone();
  other.collection.settings.update({ unit: "g", reminderSeconds: 45 });

  const known = {
    ...ids,
    sessionId: await log(),
    deletedSession: await deleteSession(collection, await log()),
    entry: await buy(),
    removedEntry: (await removeEntry(collection, (await buy()).seq)).entry,
    photo: (await device.files.list("photos"))[0],
    otherBackup: await backupOf(other),
  };
  await openCollection(device);
  return { image: imageOf(phone.world), known };
};

export type Scene = Awaited<ReturnType<typeof setScene>>;
export type Known = Scene["known"];
