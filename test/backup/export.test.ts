import { generateCollection, SIZES } from "../../dev/collections/generated";
import { exportBackup, shareBackup } from "../../src/services/backup/export";
import { openCollection } from "../../src/services/open-collection";
import { deletePipe } from "../../src/services/pipes";
import { BACKUP_MAX } from "../../src/validation/backup";
import { newCollection } from "../support/phone";
import { contentOf, filledPhone, restore, storageOf } from "./support";

test("the shared file replaces older backups, and the next launch clears the folder", async () => {
  const { collection, device, world } = await filledPhone();
  world.zone = "Asia/Tokyo";
  world.disk.set("exports/briarwise-backup-2026-01-01-0900.zip", new Uint8Array(1));
  world.disk.set("exports/pipes.csv", new Uint8Array(1));

  const backup = await exportBackup(collection);
  await shareBackup(collection, backup);
  expect(await device.files.list("exports")).toEqual(["pipes.csv", "briarwise-backup-2027-03-01-2100.zip"]);
  expect(world.shared[0].bytes).toHaveLength(backup.size);

  await openCollection(device);
  expect(await device.files.list("exports")).toEqual([]);
});

test("what changes during an export is not in the file", async () => {
  const phone = await filledPhone();
  const before = contentOf(phone);
  let deleting: Promise<void> | undefined;
  const { name } = await exportBackup(phone.collection, {
    onProgress: ({ percent }) => {
      if (percent === 0) return;
      deleting ??= deletePipe(phone.collection, phone.ids.eclat);
      phone.collection.settings.update({ unit: "g" });
    },
  });
  await deleting;
  expect(contentOf(phone).photos).toEqual([]);

  await restore(phone, phone.world.disk.get(`exports/${name}`)!);
  expect(contentOf(phone)).toEqual(before);
});

test("a tap on Cancel gets through although no file call ever waits, and leaves no file", async () => {
  const phone = await newCollection();
  await generateCollection(phone.collection, SIZES.large);
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  await expect(exportBackup(phone.collection, { signal: controller.signal })).rejects.toMatchObject({
    problem: "cancelled",
  });
  expect(phone.world.disk.size).toBe(0);
});

describe("what could not be restored is not exported", () => {
  test("too many photos", async () => {
    const { collection } = await newCollection();
    await generateCollection(collection, {
      ...SIZES.small,
      pipes: BACKUP_MAX.photos / 4 + 1,
      photosPerPipe: 4,
    });
    await expect(exportBackup(collection)).rejects.toMatchObject({ problem: "collectionTooLarge" });
  });

  test.each([
    ["one photo too large", 1, BACKUP_MAX.photoBytes + 1],
    ["photos too large in all", 101, BACKUP_MAX.photoBytes],
  ])("%s", async (_, pipes, size) => {
    const { collection, device } = await newCollection();
    await generateCollection(collection, { ...SIZES.small, pipes, photosPerPipe: 1 });
    device.files.open = async () => ({
      size,
      read: () => Promise.reject(new Error("Read too soon")),
      close: async () => undefined,
    });
    await expect(exportBackup(collection)).rejects.toMatchObject({ problem: "collectionTooLarge" });
  });

  test("a record that is out of bounds", async () => {
    const phone = await filledPhone();
    phone.world.sqlite.exec("update sessions set rating = 9");
    const before = storageOf(phone);
    await expect(exportBackup(phone.collection)).rejects.toMatchObject({
      problem: "collectionInvalid",
      detail: "sessions #1 rating",
    });
    expect(storageOf(phone)).toEqual(before);
  });
});
