import { appOn, expect, test } from "./support/app";

test("declining the Age Gate blocks the app", async ({ app, page }) => {
  await app.tap("Decline");
  await expect(app.text("For adults only")).toBeVisible();
  await expect(page.getByRole("main").getByRole("button")).toHaveCount(0);
});

test("a database that will not open offers Retry, and is not reset", async ({ app, page }) => {
  await app.dev("enter", { pipes: [{ name: "Apple" }] });
  await app.dev("answer", { database: "fails to open" });
  await page.reload();
  await expect(app.text("The collection will not open")).toBeVisible();
  await app.dev("answer", { database: "works" });
  await app.tap("Retry");
  await expect(app.rows("pipe")).toContainText("Apple");
});

test("a second tab says so, and opens once the first is closed", async ({ app, page, context }) => {
  await app.dev("enter", { pipes: [{ name: "Apple" }] });
  const tab = await context.newPage();
  await tab.goto(page.url());
  const second = appOn(tab);
  await expect(second.text(/open in another tab/)).toBeVisible();
  await page.close();
  await second.tap("Retry");
  await expect(second.rows("pipe")).toContainText("Apple");
});

test("the defaults in Settings apply to new pipes and to bowls", async ({ app }) => {
  await app.dev("enter", { cards: [{ name: "Navy" }] });
  await app.tap("Settings");
  await expect(app.find("switch", "Usage analytics")).not.toBeChecked();
  await app.tap(/^Bowl size/);
  await app.fill("Default rest hours (h)", "48");
  await app.fill("Bowl size (g)", "2,5");
  await app.tap("Save");
  await app.tap("Back");
  await app.tap("Add your first pipe");
  await app.fill("Name", "Apple");
  await app.tap("Save");
  await app.tap("Log session");
  await app.tap("Save");
  await expect(app.text("Saved. 47.5 g left.")).toBeVisible();
  await expect(app.text("Resting 48:00 left")).toBeVisible();
});

test.describe(() => {
  test.use({ allowedErrors: /No calendar/ });

  test("an unexpected error shows a screen with Retry", async ({ app, page }) => {
    await app.dev("enter", { pipes: [{ name: "Apple" }] });
    await page.evaluate(() => {
      Intl.DateTimeFormat = function () {
        throw new Error("No calendar");
      } as never;
    });
    await app.tab("Statistics");
    await expect(app.text("Something went wrong")).toBeVisible();
    await app.tap("Retry");
    await expect(app.rows("pipe")).toContainText("Apple");
  });
});
