import { HOUR } from "../../src/rules/time";
import { GRAM } from "../../src/rules/weight";
import { backupOverview } from "../../src/services/backup/overview";
import type { Progress } from "../../src/services/backup/progress";
import { openCollection } from "../../src/services/open-collection";
import { editPipe } from "../../src/services/pipes";
import { restoreBackup } from "../../src/services/restore/restore";
import { logSession } from "../../src/services/sessions";
import { changeStock } from "../../src/services/stock-entries";
import { START } from "../support/phone";
import { aSession } from "../support/records";
import {
  AGREED,
  backupOf,
  contentOf,
  filledPhone,
  labelledPhoto,
  restore,
  storageOf,
  storePhotos,
} from "./support";

const NONE = { pipes: 0, photos: 0, cards: 0, entries: 0, sessions: 0, estimates: 0 };

test("the preview counts what an old backup would remove and change back, and saying no writes nothing", async () => {
  const phone = await filledPhone();
  const { collection, ids } = phone;
  const backup = await backupOf(phone);
  const confirm = jest.fn(async () => false);
  await restore(phone, backup, { confirm });
  expect(confirm).toHaveBeenLastCalledWith(
    expect.objectContaining({ removed: NONE, changed: NONE, changesSettings: false }),
  );

  await logSession(collection, aSession({ pipeId: ids.eclat, cardId: ids.navy }));
  await logSession(collection, aSession({ pipeId: ids.eclat, cardId: ids.navy }));
  await changeStock(collection, ids.navy, "add", { weight: GRAM });
  await editPipe(collection, ids.legend, {
    maker: "Missouri",
    photos: await storePhotos(collection, [labelledPhoto("new")]),
  });
  collection.settings.update({ unit: "g" });
  const before = storageOf(phone);

  expect(await restore(phone, backup, { confirm })).toBeNull();
  expect(confirm).toHaveBeenLastCalledWith(
    expect.objectContaining({
      removed: { ...NONE, sessions: 2, entries: 1, photos: 1 },
      changed: { ...NONE, pipes: 1 },
      changesSettings: true,
    }),
  );
  expect(storageOf(phone)).toEqual(before);
});

test("another collection's backup removes every record, also stock entries in the same places", async () => {
  const phone = await filledPhone();
  const { counts } = await backupOverview(phone.collection);
  expect(await restore(phone, await backupOf(await filledPhone()))).toMatchObject({
    removed: counts,
    changed: NONE,
  });
});

test("going back works after a restart, and can itself be gone back on", async () => {
  const [phone, other] = [await filledPhone(), await filledPhone()];
  phone.collection.settings.update({ reminderSeconds: 90 });
  const own = contentOf(phone);
  phone.world.now += HOUR;
  await restore(phone, await backupOf(other));

  phone.collection = await openCollection(phone.device);
  expect((await backupOverview(phone.collection)).safetyCopy).toMatchObject({ madeAt: START + HOUR });
  expect(await restoreBackup(phone.collection, "safetyCopy", AGREED)).toMatchObject({
    createdAt: START + HOUR,
    removed: { pipes: 2 },
  });
  expect(contentOf(phone)).toEqual(own);

  await restoreBackup(phone.collection, "safetyCopy", AGREED);
  expect(contentOf(phone)).toEqual(contentOf(other));
  expect(await phone.device.files.list("safety")).toHaveLength(1);
  expect(await phone.device.files.list("photos")).toHaveLength(2);
});

test("without a safety copy there is no going back", async () => {
  const { collection } = await filledPhone();
  expect((await backupOverview(collection)).safetyCopy).toBeNull();
  await expect(restoreBackup(collection, "safetyCopy", AGREED)).rejects.toMatchObject({
    problem: "noSafetyCopy",
  });
});

test("a session saved after the preview is in the safety copy", async () => {
  const phone = await filledPhone();
  const confirm = () =>
    logSession(phone.collection, aSession({ pipeId: phone.ids.eclat, cardId: phone.ids.navy })).then(
      () => true,
    );
  await restore(phone, await backupOf(phone), { confirm });
  expect(await restoreBackup(phone.collection, "safetyCopy", AGREED)).toMatchObject({
    counts: { sessions: 4 },
  });
});

test("cancelling at any moment before the commit keeps everything, the earlier safety copy too", async () => {
  const [phone, other] = [await filledPhone(), await filledPhone()];
  await restore(phone, await backupOf(phone));
  const backup = await backupOf(other);
  const before = storageOf(phone);

  const cancelledIn = new Set<string>();
  for (let moment = 1; !cancelledIn.has("tidying"); moment++) {
    expect(storageOf(phone)).toEqual(before);
    const controller = new AbortController();
    let reports = 0;
    const onProgress = ({ stage }: Progress) => {
      if (++reports !== moment) return;
      cancelledIn.add(stage);
      controller.abort();
    };
    const outcome = await restore(phone, backup, { signal: controller.signal, onProgress }).then(
      () => "restored",
      (error) => error.problem,
    );
    expect(outcome).toBe(cancelledIn.has("tidying") ? "restored" : "cancelled");
  }
  expect([...cancelledIn]).toEqual(["checking", "unpacking", "safeguarding", "replacing", "tidying"]);
  expect(contentOf(phone)).toEqual(contentOf(other));
  expect(await phone.device.files.list("photos")).toHaveLength(2);
});

test("a restore that begins while a cancelled one is still tidying keeps its files", async () => {
  const [phone, other] = [await filledPhone(), await filledPhone()];
  const own = contentOf(phone);
  const backup = await backupOf(other);
  const controller = new AbortController();
  const onProgress = ({ stage }: Progress) => stage === "replacing" && controller.abort();
  await Promise.allSettled([
    restore(phone, backup, { signal: controller.signal, onProgress }),
    restore(phone, backup),
  ]);
  expect(contentOf(phone)).toEqual(contentOf(other));

  await restoreBackup(phone.collection, "safetyCopy", AGREED);
  expect(contentOf(phone)).toEqual(own);
});

test("a setting changed after a restore survives the next launch", async () => {
  const phone = await filledPhone();
  await restore(phone, await backupOf(phone));
  phone.collection.settings.update({ unit: "g" });
  expect((await openCollection(phone.device)).settings.get().unit).toBe("g");
});
