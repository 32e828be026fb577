import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { longSessionsFile } from "../csv/long-file";
import { expect, numbered, test, type App } from "./support/app";
import { faultsOf } from "./support/inspect";

const open = async (app: App, script = {}) => {
  await app.dev("enter", script);
  await app.tap("Settings");
  await app.tap("Spreadsheets");
};
const pick = (app: App, content: string | Buffer) =>
  app.pickFiles("Import a file", { name: "cellar.csv", mimeType: "text/csv", buffer: Buffer.from(content) });

const expectAccessible = async (page: Page) => {
  expect(await faultsOf(page, true)).toEqual([]);
};

test("a preview asks, lists bad rows and lets a column be moved before importing", async ({ app, page }) => {
  await open(app);
  await expectAccessible(page);
  await pick(
    app,
    "My cellar\nBlend,House,Tins\nQuayside,Harrow & Sons,2\nAlmanac,Tolley,plenty\nEvensong,Tolley,1",
  );
  await expect(app.text(/What size is one tin/)).toBeVisible();
  await expect(app.text("Tins “plenty” is not a number.")).toBeVisible();
  await expect(app.find("button", "Import")).toBeDisabled();
  await expectAccessible(page);

  await app.tap("Another size");
  await app.tap("Done");
  await expect(app.text("Enter a number.")).toBeVisible();
  await expectAccessible(page);
  await app.fill(/^One tin holds/, "40");
  await app.tap("Done");
  await app.tap("House: Added to notes");
  await app.choose("Manufacturer");
  await expect(app.text("Quayside · Harrow & Sons · 80 g")).toBeVisible();
  await expectAccessible(page);

  await app.tap("Import");
  await app.tap("Import the rest");
  await expect(app.text("Added 2 tobacco cards. Left out 1 bad row.")).toBeVisible();
  await expectAccessible(page);
  await app.tap("See your tobacco");
  await expect(app.rows("card")).toHaveCount(2);
});

test("an exported file is already there, and comes into a new collection", async ({ app, page }) => {
  const history = [{ pipe: "Barn", card: "Almanac", hoursAgo: 30, notes: "=Für später" }];
  await open(app, { pipes: [{ name: "Barn" }], cards: [{ name: "Almanac" }], history });
  const exported = async () => {
    const [download] = await Promise.all([page.waitForEvent("download"), app.tap(/^Export sessions/)]);
    expect(download.suggestedFilename()).toBe("briarwise-sessions-2027-03-03.csv");
    return readFileSync(await download.path(), "utf8");
  };
  const file = await exported();
  await pick(app, file);
  await expect(app.find("heading", "Already there · 1")).toBeVisible();
  await expect(app.find("button", "Import")).toBeDisabled();

  await open(app);
  await pick(app, file);
  await expect(app.find("heading", "New pipes · 1")).toBeVisible();
  await expectAccessible(page);
  await app.tap("Import");
  await app.tap("Import another");
  expect(await exported()).toBe(file);
});

test("over the free limit, the preview leads to the Paywall and back", async ({ app, page }) => {
  await open(app, { pipes: numbered("Pipe", 9) });
  await pick(app, "Name,Brand\nBarn,Tolley\nHarbour,Aldous");
  await expect(app.text(/which table this is/)).toBeVisible();
  await expectAccessible(page);
  await app.choose("Pipes");
  await expect(app.text("The free version holds 10 pipes. You have 9, and this file adds 2.")).toBeVisible();
  await expectAccessible(page);
  await app.tap("See plans");
  await app.tap("Buy");
  await app.tap("Import");
  await expect(app.text("Added 2 pipes.")).toBeVisible();
});

test("each failure names its cause, and a failed import can be tried again", async ({ app, page }) => {
  await open(app);
  await pick(app, Buffer.from("Blend\nFür", "latin1"));
  await expect(app.text(/save it as “CSV UTF-8”/)).toBeVisible();
  await expectAccessible(page);
  await pick(app, Buffer.alloc(21 * 2 ** 20));
  await expect(app.text(/over 20 MB/)).toBeVisible();
  await app.dev("answer", { files: "full", database: "fails to write" });
  await app.tap(/^Export pipes/);
  await expect(app.text(/could not be written/)).toBeVisible();

  await pick(app, "Pipe,Shape\nBarn,Poker");
  await app.tap("Import");
  await expect(app.text(/nothing was changed/)).toBeVisible();
  await app.dev("answer", { database: "works" });
  await app.tap("Import");
  await expect(app.text("Added 1 pipe.")).toBeVisible();
});

test("30,000 rows are listed lazily, show progress and can be cancelled", async ({ app, page }) => {
  await open(app, { subscribed: true });
  await pick(app, longSessionsFile(30_000));
  await app.tap("Show all 30000");
  await expect(app.text("Line 6")).toBeVisible();
  expect(await app.rows("sheet-row").count()).toBeLessThan(60);
  await expectAccessible(page);
  await app.tap("Close");

  await app.tap("Import");
  await expect(app.find("progressbar", "Importing")).toBeVisible();
  await app.tap("Cancel");
  await expect(app.text("Cancelled. Nothing was changed.")).toBeVisible();
  await app.tap("Import");
  await expect(app.text(/Added 30000 sessions/)).toBeVisible({ timeout: 90_000 });
});
