import { createMMKV } from "react-native-mmkv";
import type { Collection } from "../src/services/collection";
import { openCollection } from "../src/services/open-collection";
import { checkEntitlement } from "../src/services/subscription";
import { generateCollection, type Size } from "./collections/generated";
import { addSamplePhotos } from "./collections/photos";
import { enterCollection, type Script } from "./collections/scripted";
import { signal } from "./signal";
import { browserDevice, KEY_VALUES } from "./stand-ins";
import { answers, heard } from "./stand-ins/answers";
import { forgetInstall, setPurchase, type PurchaseState } from "./stand-ins/billing";
import { deleteDatabase } from "./stand-ins/database";
import { deleteFiles } from "./stand-ins/files";

/** Changes each time the app is started, and is null while it is stopped. */
export const appRun = signal<number | null>(0);

const whileStopped = async (work: () => Promise<void>): Promise<void> => {
  appRun.set(null);
  try {
    await work();
  } finally {
    appRun.set(performance.now());
  }
};

const erase = async (): Promise<void> => {
  await deleteDatabase();
  await deleteFiles();
  await forgetInstall();
  createMMKV({ id: KEY_VALUES }).clearAll();
};

const startOver = (subscribed: boolean, fill: (collection: Collection) => Promise<void>): Promise<void> =>
  whileStopped(async () => {
    await erase();
    const collection = await openCollection(browserDevice);
    try {
      if (subscribed) await setPurchase("active");
      await checkEntitlement(collection);
      collection.settings.update({ ageConfirmedAt: browserDevice.clock.now() });
      await fill(collection);
    } finally {
      await collection.database.close();
    }
  });

export const controls = {
  answer: answers.update,
  heard: heard.get,
  files: browserDevice.files,
  moveClock: (ms: number): void => answers.update({ clockOffset: answers.get().clockOffset + ms }),
  setClock: (at: number): void => answers.update({ clockOffset: at - Date.now() }),
  /** The app checks with the store whenever an answer changes, as it does on returning to the foreground. */
  setPurchase: (state: PurchaseState): Promise<void> => setPurchase(state).then(() => answers.update({})),
  /** As after reinstalling: the store keeps its record, and nothing else is left. */
  reset: (): Promise<void> => whileStopped(erase),
  enter: (script: Script): Promise<void> =>
    startOver(script.subscribed ?? false, (collection) => enterCollection(collection, script)),
  generate: (size: Size): Promise<void> =>
    startOver(true, async (collection) => {
      await generateCollection(collection, size);
      await addSamplePhotos(collection);
    }),
};
