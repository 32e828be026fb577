import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { unzipSync } from "fflate";
import { expect, test, type App } from "./support/app";
import { faultsOf } from "./support/inspect";
import { cameraPhoto, storedFiles } from "./support/photos";

const COLLECTION = {
  pipes: [{ name: "Apple", maker: "Nørding", notes: "煙斗 🍂" }, { name: "Bent" }],
  cards: [{ name: "Navy" }, { name: "Plug", stockMode: "package", quantity: { packages: 2 } }],
  history: [
    { pipe: "Apple", card: "Navy", hoursAgo: 50, minutes: 40, rating: 4, notes: "With a café crème." },
    { card: "Plug", hoursAgo: 40, packages: 1 },
    { pipe: "Bent", card: "Plug", hoursAgo: 30 },
  ],
};
const LARGE = { pipes: 600, cards: 1500, sessions: 30_000, days: 3650 };
const SLOW = { timeout: 90_000 };

const openBackup = async (app: App) => {
  await app.tap("Settings");
  await app.tap("Backup and restore");
};

const leaveBackup = async (app: App) => {
  await app.tap("Back");
  await app.tap("Back");
};

const exportFile = async (app: App, page: Page) => {
  const [download] = await Promise.all([page.waitForEvent("download", SLOW), app.tap("Export")]);
  return {
    name: download.suggestedFilename(),
    mimeType: "application/zip",
    buffer: readFileSync(await download.path()),
  };
};

const listsOf = async (app: App) => {
  const lists: string[][] = [];
  for (const [tab, kind] of Object.entries({ Tobacco: "card", Sessions: "session", Pipes: "pipe" })) {
    await app.tab(tab);
    await expect(app.rows(kind).first()).toBeVisible();
    lists.push(await app.rowTexts(kind));
  }
  return lists;
};

const storedPhotoBytes = (page: Page) =>
  page.evaluate(async () => {
    const { files } = globalThis.briarwise;
    const found: string[] = [];
    for (const folder of ["photos", "thumbnails"]) {
      for (const name of await files.list(folder)) {
        const file = await files.open(`${folder}/${name}`);
        found.push(`${folder} ${await file.read(0, file.size)}`);
      }
    }
    return found.sort();
  });

/** Inspects the step in view as it is, and on a narrow phone with large text. */
const expectAccessible = async (page: Page) => {
  expect(await faultsOf(page, true)).toEqual([]);
  const usual = page.viewportSize()!;
  await page.setViewportSize({ width: 320, height: 568 });
  const largeText = await page.addStyleTag({ content: "html { font-size: 200% }" });
  await expect.poll(() => faultsOf(page, false)).toEqual([]);
  await largeText.evaluate((style: Element) => style.remove());
  await page.setViewportSize(usual);
};

test("a collection with photos is exported, the app reset, and everything restored", async ({
  app,
  page,
}) => {
  await app.dev("enter", COLLECTION);
  await app.tap(/^Bent/);
  await app.tap("Edit");
  await app.tap("Add photo");
  await app.pickFiles("Choose from library", [
    await cameraPhoto(page, "red"),
    await cameraPhoto(page, "blue"),
  ]);
  await expect(app.find("button", "Photo 2 of 2")).toBeVisible();
  await app.tap("Save");
  await app.tap("Back");
  await app.tap("Settings");
  await app.choose("Ounces");
  await app.tap("Backup and restore");
  const file = await exportFile(app, page);
  expect(file.name).toMatch(/^briarwise-backup-2027-03-03-19\d\d\.zip$/);
  await expect(app.text(/cannot tell whether it was saved/)).toBeVisible();
  await expectAccessible(page);
  await leaveBackup(app);
  const before = { lists: await listsOf(app), photos: await storedPhotoBytes(page) };
  expect(before.photos).toHaveLength(4);

  await app.dev("reset");
  await app.tap("I am 18 or older");
  expect(await storedPhotoBytes(page)).toEqual([]);
  await app.tap(/^Restore/);
  await app.pickFiles("Choose a backup", file);
  await expect(app.text("3 Mar 2027")).toBeVisible();
  await expect(app.text("No record on this phone would be removed or changed.")).toBeVisible();
  await app.tap("Restore now");
  await expect(app.text("Collection restored")).toBeVisible();
  await expectAccessible(page);
  await app.tap("Done");

  // A second backup holds every field of every record, also those that no list shows.
  const contentOf = ({ buffer }) => ({ ...unzipSync(buffer), "manifest.json": null });
  expect(contentOf(await exportFile(app, page))).toEqual(contentOf(file));
  await app.tap("Back");
  expect({ lists: await listsOf(app), photos: await storedPhotoBytes(page) }).toEqual(before);
  await expect(app.rows("pipe").locator("img")).toHaveJSProperty("naturalHeight", 320);
});

test("an old backup says what it would remove, and the safety copy brings that back after a restart", async ({
  app,
  page,
}) => {
  await app.dev("enter", COLLECTION);
  await openBackup(app);
  const file = await exportFile(app, page);
  await leaveBackup(app);
  await app.tap("Log session");
  await app.tap("Save");
  await openBackup(app);
  await expect(app.find("button", "Undo")).toBeVisible();
  await app.pickFiles("Restore", file);
  await expect(app.text("1 record on this phone is not in this backup, and would be removed.")).toBeVisible();
  await app.tap("Replace");
  await app.tap("Done");
  expect(await app.find("button", "Undo").count()).toBe(0);
  await leaveBackup(app);
  await app.tab("Sessions");
  await expect(app.rows("session")).toHaveCount(2);

  await page.reload();
  await openBackup(app);
  await expect(app.find("heading", "Safety copy")).toBeVisible();
  await expectAccessible(page);
  await app.tap("Go back to this copy");
  await expect(app.text(/^Safety copy made at/)).toBeVisible();
  await expectAccessible(page);
  await app.tap("Restore now");
  await app.tap("Show pipes");
  await app.tab("Sessions");
  await expect(app.rows("session")).toHaveCount(3);
});

test("a cut-off file and a full phone each name their cause, and leave no file", async ({ app, page }) => {
  await app.dev("enter", COLLECTION);
  await openBackup(app);
  const file = await exportFile(app, page);
  await app.tap("Done");
  await app.pickFiles("Restore", { ...file, buffer: file.buffer.subarray(0, 900) });
  await expect(app.text(/^The file is cut off.* has not been changed\.$/)).toBeVisible();
  await expectAccessible(page);
  await app.tap("Close");

  await app.dev("answer", { files: "full" });
  await app.pickFiles("Restore", file);
  await app.tap("Restore now");
  await expect(app.text(/Free some storage/)).toBeVisible();
  await app.tap("Close");
  await app.tap("Export");
  await expect(app.text("No backup was made")).toBeVisible();
  expect([await storedFiles(page, "safety"), await storedFiles(page, "exports")]).toEqual([[], []]);
});

test("a long restore shows progress, and both Cancel and leaving the screen stop it", async ({
  app,
  page,
}) => {
  await app.dev("generate", LARGE);
  await openBackup(app);
  const file = await exportFile(app, page);
  await app.dev("enter", COLLECTION);
  const before = await listsOf(app);

  for (const way of ["Cancel", "Back"]) {
    await openBackup(app);
    await app.pickFiles("Restore", file);
    await expect(app.text("30,000")).toBeVisible(SLOW);
    await app.tap("Replace");
    await expect(app.find("progressbar", /restoring records/)).toBeVisible();
    await app.tap(way);
    await expect(app.text("Restore cancelled. Nothing was changed.")).toBeVisible();
    expect(await storedFiles(page, "safety")).toEqual([]);
    await page.reload();
    expect(await listsOf(app)).toEqual(before);
  }
});
