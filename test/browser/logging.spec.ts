import { expect, HOUR, test } from "./support/app";

const BASICS = { pipes: [{ name: "Apple" }, { name: "Bent" }], cards: [{ name: "Navy" }] };

test("from launch, a bowl is logged in two taps", async ({ app, page }) => {
  await app.dev("enter", BASICS);
  await page.reload();
  await page.evaluate(() => {
    globalThis.inputs = [];
    for (const type of ["pointerdown", "keydown"])
      addEventListener(type, () => globalThis.inputs.push(type), true);
  });
  await app.tap("Log session");
  await expect(app.text("3 g · Leaves 47 g")).toBeVisible();
  await app.tap("Save");
  await expect(app.text("Saved. 47 g left.")).toBeVisible();
  await expect
    .poll(() => app.rowTexts("pipe"))
    .toEqual(["Bent | never used | Ready", "Apple | used today | Resting 24:00 left"]);
  expect(await page.evaluate(() => globalThis.inputs)).toEqual(["pointerdown", "pointerdown"]);
});

test("a double tap on Save logs once", async ({ app }) => {
  await app.dev("enter", BASICS);
  await app.tap("Log session");
  await app
    .find("button", "Save")
    .evaluate((save: HTMLElement) => [save.click(), save.click(), setTimeout(() => save.click(), 20)]);
  await app.tab("Sessions");
  await expect(app.rows("session")).toHaveCount(1);
  await app.tab("Tobacco");
  await expect(app.rows("card")).toContainText("47 g");
});

test("a failed save says so, keeps the form, changes nothing and can be retried", async ({ app }) => {
  await app.dev("enter", BASICS);
  await app.tap("Log session");
  await app.fill("Amount", "2");
  await app.dev("answer", { database: "fails to write" });
  await app.tap("Save");
  await expect(app.text(/could not be saved, and nothing was changed/)).toBeVisible();
  await app.dev("answer", { database: "works" });
  await app.tap("Save");
  await expect(app.text("Saved. 44 g left.")).toBeVisible();
});

test("a wrong field gets its message, and leaving a changed form asks first", async ({ app, page }) => {
  await app.dev("enter", BASICS);
  await app.tap("Log session");
  await app.fill("Amount", "1.2.3");
  await app.tap("Save");
  await expect(app.text("Enter a number, such as 2.5.")).toBeVisible();
  await app.tap("Close");
  await app.tap("Keep editing");
  await expect(app.field("Amount")).toHaveValue("1.2.3");

  await app.fill("Amount", "1,5");
  await app.tap(/^Start:/);
  await page.getByLabel("Date and time").fill("2027-03-04T10:00");
  await app.tap("Done");
  await app.tap("Save");
  await expect(app.text("The start cannot be in the future.")).toBeVisible();
  await app.tap("Close");
  await app.tap("Discard");
  await expect(app.text("Up next")).toBeVisible();
});

test("an overdraw asks, and stock can be added first without losing the form", async ({ app }) => {
  await app.dev("enter", { ...BASICS, cards: [{ name: "Navy", grams: 2 }] });
  await app.tap("Log session");
  await app.fill("Amount", "5");
  await app.choose("g");
  await app.tap("Save");
  await expect(app.text(/uses 5 g, and the card holds 2 g/)).toBeVisible();
  await app.tap("Add stock first");
  await expect(app.text("One package is 50 g.")).toBeVisible();
  await app.tap("Save");
  await expect(app.text("Leaves 47 g")).toBeVisible();
  await app.fill("Amount", "60");
  await app.tap("Save");
  await app.tap("Log anyway");
  await expect(app.text("Saved. 0 g left.")).toBeVisible();
});

test("a missing pipe and tobacco are added from the pickers, for yesterday evening", async ({ app }) => {
  await app.tap("I am 18 or older");
  await app.tab("Sessions");
  await app.tap("Log session");
  await app.choose("4");
  await app.tap("Save");
  await expect(app.text("Choose a pipe.")).toBeVisible();

  await app.tap(/^Pipe:/);
  await app.tap("Add pipe");
  await app.fill("Name", "Cutty");
  await app.tap("Save");
  await app.tap(/^Tobacco:/);
  await app.tap("Catalog");
  await app.fill("Search the catalog", "peterson nightcap");
  await app.tap(/^Nightcap/);
  await app.tap("Add to my stock");
  await app.fill("Quantity (g)", "40");
  await app.tap("Save");

  await app.tap(/^Start:/);
  await app.tap(/^Yesterday evening/);
  await app.tap("Save");
  await app.tap("Already counted");
  await expect(app.text("Saved. 40 g left.")).toBeVisible();
  await expect(app.find("heading", "Yesterday")).toBeVisible();
  expect(await app.rowTexts("session")).toEqual(["Nightcap | 3 g | 20:00 · Cutty · rated 4"]);
});

test("a session is edited, logged again and deleted, with Undo", async ({ app }) => {
  await app.dev("enter", { ...BASICS, history: [{ pipe: "Bent", card: "Navy", hoursAgo: 3, grams: 41 }] });
  await app.tab("Sessions");
  await app.rows("session").click();
  await app.fill("Amount", "4.1");
  await app.tap("Save");
  await expect(app.text("Saved. 45.9 g left.")).toBeVisible();

  await app.rows("session").click();
  await app.tap("Log again");
  await expect(app.text("Leaves 41.8 g")).toBeVisible();
  await expect(app.text(/not ready yet/)).toBeVisible();
  await app.tap("Save");
  await expect(app.rows("session")).toHaveCount(2);
  await app.tap("Undo");
  await expect(app.rows("session")).toHaveCount(1);

  await app.rows("session").click();
  await app.tap("Delete");
  await expect(app.text("No sessions yet")).toBeVisible();
  await app.tap("Undo");
  await expect.poll(() => app.rowTexts("session")).toEqual(["Navy | 4.1 g | 16:00 · Bent"]);
});

test("the history loads as it scrolls, filters and searches", async ({ app, page }) => {
  const history = Array.from({ length: 100 }, (_, day) => ({
    pipe: "Apple",
    card: "Navy",
    hoursAgo: 24 * day,
    grams: 0.1,
  }));
  await app.dev("enter", {
    ...BASICS,
    history: [...history, { pipe: "Bent", card: "Navy", hoursAgo: 3000, notes: "Café" }],
  });
  await app.tab("Sessions");
  await app.rows("session").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(app.text("“Café”")).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await app.rows("session").count()).toBeLessThan(40);

  await app.tap("Search notes");
  await app.fill("Search notes", "CAFE");
  await expect(app.rows("session")).toHaveCount(1);
  await app.tap("Close search");
  await app.tap("Pipe");
  await app.tap(/^Bent/);
  await expect(app.rows("session")).toHaveText([/Bent“Café”$/]);
});

test("a session from before a Set stock says that it is already counted", async ({ app }) => {
  await app.dev("enter", BASICS);
  await app.tab("Tobacco");
  await app.tap(/^Navy/);
  await app.tap("Set stock");
  await app.fill("Quantity", "30");
  await app.tap("Save");
  await expect(app.text("Stock is now 30 g.")).toBeVisible();
  await app.dev("moveClock", HOUR / 4);
  await app.tap("Log session");
  await app.tap("Duration, puffs, notes");
  await app.fill("Duration (min)", "45");
  await expect(app.find("button", "Start: Today, 18:30")).toBeVisible();
  await expect(app.text("3 g · Already counted in the latest Set stock")).toBeVisible();
});
