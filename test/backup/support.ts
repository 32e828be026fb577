import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { enterCollection, type Script } from "../../dev/collections/scripted";
import { cards, pipes } from "../../src/database/tables";
import type { PickedPhoto } from "../../src/device";
import { GRAM } from "../../src/rules/weight";
import { exportBackup } from "../../src/services/backup/export";
import type { Collection } from "../../src/services/collection";
import { estimateDrying } from "../../src/services/drying";
import { takePhotos } from "../../src/services/photos";
import { editPipe } from "../../src/services/pipes";
import { restoreBackup, type RestoreJob } from "../../src/services/restore/restore";
import { changeStock } from "../../src/services/stock-entries";
import { readerOf } from "../support/memory-files";
import { newCollection } from "../support/phone";
import { dumpTables } from "../support/sqlite";

export type Phone = Awaited<ReturnType<typeof newCollection>>;

const SCRIPT: Script = {
  pipes: [
    { name: "Éclat No. 9", maker: "Chacom", chamberMm: 19.5, notes: "For “English” blends.\n煙斗 🍂" },
    { name: "Legend", material: "Corn Cob", restHours: 12, bowlSize: 2 * GRAM, dryingHours: 24 },
  ],
  cards: [
    {
      name: "Navy Flake",
      manufacturer: "Mac Baren",
      cut: "Flake",
      stockMode: "package",
      quantity: { packages: 2 },
    },
    { name: "Nightcap", grams: 50 },
  ],
  history: [
    {
      pipe: "Éclat No. 9",
      card: "Navy Flake",
      hoursAgo: 72,
      grams: 4.1,
      minutes: 45,
      rating: 5,
      notes: "With a café crème.",
    },
    { card: "Navy Flake", hoursAgo: 60, packages: 1 },
    { pipe: "Legend", card: "Navy Flake", hoursAgo: 48 },
    { pipe: "Legend", card: "Nightcap", hoursAgo: 30, minutes: 20 },
  ],
};

export const WEATHER = {
  cut: "Plug",
  moisture: 3,
  tempC: 20,
  humidityPct: 65,
  windKph: 0,
  source: "manual",
} as const;

/** Its bytes name it and its size, so that a mix-up shows. */
export const labelledPhoto = (label: string): PickedPhoto => ({
  render: async (edge) => strToU8(`${label} at ${edge}. `.repeat(20)),
  release: async () => undefined,
});

/** Takes photos as the pipe editor does, and gives their names. */
export const storePhotos = async (collection: Collection, picked: PickedPhoto[]) => {
  const device = { ...collection.device, photos: { pick: async () => picked } };
  const { names, problem } = await takePhotos({ ...collection, device }, "library", picked.length);
  if (problem) throw new Error(`The photos are ${problem}`);
  return names;
};

/** Enters a few records of every kind and some settings, and gives the ids of the pipes and cards. */
export const fillCollection = async (
  collection: Collection,
  photos = ["left", "right"].map(labelledPhoto),
) => {
  await enterCollection(collection, SCRIPT);
  const idsIn = async (table: typeof pipes | typeof cards) =>
    (await collection.database.read((db) => db.select().from(table).orderBy(table.nameKey))).map(
      (row) => row.id,
    );
  const [eclat, legend] = await idsIn(pipes);
  const [navy, nightcap] = await idsIn(cards);
  await editPipe(collection, eclat, { photos: await storePhotos(collection, photos) });
  await changeStock(collection, nightcap, "set", { weight: 40 * GRAM });
  await estimateDrying(collection, { ...WEATHER, cardId: navy });
  collection.settings.update({ unit: "oz", defaultRestHours: 36, soundOn: false });
  return { eclat, legend, navy, nightcap };
};

export const filledPhone = async () => {
  const phone = await newCollection();
  return { ...phone, ids: await fillCollection(phone.collection) };
};

export const backupOf = async ({ collection, world }: Phone) =>
  world.disk.get(`exports/${(await exportBackup(collection)).name}`)!;

export const AGREED: RestoreJob = { confirm: async () => true };

export const restore = ({ collection }: Phone, backup: Uint8Array, job: Partial<RestoreJob> = {}) => {
  collection.device.documents.pick = async () => ({ ...readerOf(backup), name: "backup.zip" });
  return restoreBackup(collection, "file", { ...AGREED, ...job });
};

/** All that a restore must bring back. Photos stand as their bytes, since their files get new names. */
export const contentOf = ({ world, collection }: Phone) => {
  const { pipe_photos, last_restore, loose_photos, recording_order, entitlement, ...tables } = dumpTables(
    world.sqlite,
  );
  const { analyticsOn, ageConfirmedAt, ...settings } = collection.settings.get();
  const photos = pipe_photos.map(([id, pipeId, fileName, position]) => ({
    id,
    pipeId,
    position,
    files: ["photos", "thumbnails"].map((folder) => world.disk.get(`${folder}/${fileName}`)),
  }));
  return { ...tables, photos, settings };
};

/** Every row, file and stored value. */
export const storageOf = ({ world }: Pick<Phone, "world">) => ({
  tables: dumpTables(world.sqlite),
  disk: new Map(world.disk),
  keyValues: new Map(world.keyValues),
});

/** A backup unpacked, changed and zipped again. */
export const repacked = (backup: Uint8Array, change: (files: Record<string, Uint8Array>) => unknown) => {
  const files = unzipSync(backup);
  change(files);
  return zipSync(files);
};

export const withJsonChanged = (backup: Uint8Array, path: string, change: (json) => unknown) =>
  repacked(backup, (files) => {
    const json = JSON.parse(strFromU8(files[path]));
    change(json);
    files[path] = strToU8(JSON.stringify(json));
  });

/** Ids that come out the same on every run. */
export const countedIds = () => {
  let count = 0;
  return () => `00000000-0000-4000-8000-${String(++count).padStart(12, "0")}`;
};
