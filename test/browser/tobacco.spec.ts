import { expect, HOUR, test } from "./support/app";

const CELLAR = {
  pipes: [{ name: "Apple" }],
  cards: [
    { name: "Éclat", grams: 100 },
    { name: "Gone", grams: 0 },
    { name: "Navy", grams: 15 },
  ],
  history: [{ pipe: "Apple", card: "Navy", hoursAgo: 3 }],
};
const names = async (app) => (await app.rowTexts("card")).map((text) => text.split(" | ")[0]);
const balances = async (app) => (await app.rowTexts("ledger-line")).map((text) => text.split("leaves ")[1]);

test.beforeEach(async ({ app }) => {
  await app.dev("enter", CELLAR);
  await app.tab("Tobacco");
});

test("the list totals, sorts, filters and searches, and its forecast follows the clock", async ({ app }) => {
  await expect(app.text("112 g in all")).toBeVisible();
  await app.tap("Order: By name");
  await expect.poll(() => names(app)).toEqual(["Navy", "Éclat", "Gone"]);
  await expect(app.text("≈ 120 days left")).toBeVisible();
  await expect(app.text("(early estimate)")).toBeVisible();
  await app.dev("moveClock", 720 * HOUR);
  await expect(app.text("No forecast yet")).toHaveCount(2);

  await app.choose("Empty 1");
  await expect.poll(() => names(app)).toEqual(["Gone"]);
  await app.choose("All 3");
  await app.tap("Search tobacco");
  await app.fill("Search tobacco", "ECL");
  await expect.poll(() => names(app)).toEqual(["Éclat"]);
});

test("a package is added in two taps, and the ledger explains and corrects it", async ({ app }) => {
  await app.tap(/^Navy/);
  await app.tap("Add stock");
  await app.tap("Save");
  await app.find("heading", "Ledger").scrollIntoViewIfNeeded();
  await expect.poll(() => balances(app)).toEqual(["62 g", "12 g", "15 g"]);
  await app.tap(/^Add stock \+50 g/);
  await app.tap("Remove entry");
  await expect.poll(() => balances(app)).toEqual(["12 g", "15 g"]);
  await app.tap("Undo");
  await expect.poll(() => balances(app)).toEqual(["62 g", "12 g", "15 g"]);
});

test("the editor moves stock only when the quantity is typed over", async ({ app }) => {
  await app.tap(/^Éclat/);
  await app.tap("Edit");
  await app.choose("oz");
  await expect(app.field("Quantity (oz)")).toHaveValue("3.53");
  await app.choose("Packages");
  await expect(app.field("Quantity (packages)")).toHaveValue("2");
  await app.tap("Save");
  await expect(app.text("2 packages")).toBeVisible();
  await expect.poll(() => balances(app)).toEqual(["100 g"]);

  await app.tap("Edit");
  await app.fill("Quantity (packages)", "1,5");
  await app.tap("Save");
  await expect(app.text("1.5 packages")).toBeVisible();
  await expect(app.find("button", /^Set stock = 75 g/)).toBeVisible();
});

test("permission for alerts is asked at the first crossing, and a refusal shows them as off", async ({
  app,
}) => {
  await app.dev("answer", { notifications: "denied" });
  await app.tab("Pipes");
  await app.tap("Log session");
  expect(await app.dev("heard")).toEqual([]);
  await app.tap("Save");
  await app.tab("Tobacco");
  await expect(app.find("button", /^Navy 9 g.*Low$/)).toBeVisible();
  await app.tap("Settings");
  await expect(app.find("switch", "Low-stock alerts")).not.toBeChecked();
  await expect(app.text(/Allow notifications in system settings/)).toBeVisible();
  expect(await app.dev("heard")).toEqual(["asked for notifications"]);
});

test.describe("on a German phone", () => {
  test.use({ locale: "de-DE" });

  test("numbers and dates are read and written the German way", async ({ app }) => {
    await app.tap(/^Navy/);
    await app.tap("Set stock");
    await app.fill("Quantity", "1.250,5");
    await app.tap("Save");
    await expect(app.text("Stock is now 1250,5 g.")).toBeVisible();
    await app.tap("Back");
    await app.tab("Statistics");
    await expect(app.text("1. März – 7. März 2027")).toBeVisible();
  });
});
