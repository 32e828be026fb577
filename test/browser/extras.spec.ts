import { expect, HOUR, numbered, test } from "./support/app";

const ONE_OF_EACH = { pipes: [{ name: "Apple" }, { name: "Bent" }], cards: [{ name: "Navy", cut: "Plug" }] };

test("a blend from the catalog prefills a card, and is then offered as that card", async ({ app }) => {
  const openBlend = async () => {
    await app.tap("Manufacturer");
    await app.choose("Any");
    await app.fill("Search the catalog", "gowrie rattrays");
    await app.tap(/^Old Gowrie/);
  };
  await app.dev("enter", {});
  await app.tab("Tobacco");
  await app.tap("Add from catalog");
  await expect(app.text("1270 blends")).toBeVisible();
  await openBlend();
  await expect(app.text(/^Illustration/)).toBeVisible();
  await app.tap("Add to my stock");
  await expect(app.field("Manufacturer")).toHaveValue("Rattray's");
  await app.choose("Packages");
  await app.tap("Save");
  await expect(app.rows("card")).toContainText("Old Gowrie1 package");

  await app.tap("Catalog");
  await openBlend();
  await app.tap("Open my card");
  await expect(app.find("button", "Add stock")).toBeVisible();
});

test("the timer outlives a restart, makes up no missed reminders, and ends with its session", async ({
  app,
  page,
}) => {
  await app.dev("enter", ONE_OF_EACH);
  await app.tap(/^Bent/);
  await app.tap("Puff timer");
  await app.tap("Start");
  await app.tap("Puff");
  await page.reload();
  await expect(app.find("button", /^Puff timer · Running/)).toBeVisible();
  await app.dev("moveClock", HOUR / 2);
  await app.tap(/^Puff timer · Running 30:/);
  await app.tap("Finish");
  await expect(app.find("button", "Pipe: Bent")).toBeVisible();
  await expect(app.find("button", "Start: Today, 19:00")).toBeVisible();
  await expect(app.field("Puffs")).toHaveValue("1");
  await app.tap("Save");
  await expect(app.text("Saved. 47 g left.")).toBeVisible();
  await expect(app.find("button", /^Puff timer/)).toBeHidden();
  expect(await app.dev("heard")).toEqual(["screen kept on", "chime", "vibration", "screen released"]);
});

test.describe("drying", () => {
  const open = async (app, answers) => {
    await app.dev("answer", answers);
    await app.dev("enter", ONE_OF_EACH);
    await app.tab("Tobacco");
    await app.tap(/^Navy/);
    await app.tap("Drying");
  };

  test("the weather fills in the conditions, also for a typed city when location is denied", async ({
    app,
  }) => {
    await open(app, { location: "denied" });
    await app.tap("Use my location");
    await expect(app.text(/^Location is not allowed/)).toBeVisible();
    await app.fill("City", "Dublin");
    await app.tap("Use this city");
    await app.choose("°F");
    await expect(app.field("Temperature")).toHaveValue("64.4");
    await app.tap("Estimate");
    await expect(app.text("103 minutes")).toBeVisible();
    await expect(app.text("Today · From the weather")).toBeVisible();
  });

  test("ten seconds of silence lead to manual entry", async ({ app }) => {
    await open(app, { weather: "silent" });
    await app.tap("Use my location");
    await expect(app.text("Getting the weather…")).toBeVisible();
    await expect(app.text(/^The weather is out of reach/)).toBeVisible();
  });

  test("with no weather source it is manual, checks its ranges and never asks for location", async ({
    app,
  }) => {
    await open(app, { weather: "absent" });
    await app.fill("Temperature", "20");
    await app.fill("Humidity (%)", "120");
    await app.tap("Estimate");
    await expect(app.text("Enter a number from 0 to 100.")).toBeVisible();
    await app.fill("Humidity (%)", "65");
    await app.tap("Estimate");
    await expect(app.text("104 minutes")).toBeVisible();
    await app.choose("5");
    await expect(app.text("104 minutes")).toBeHidden();
    await expect(app.find("button", "Use my location")).toBeHidden();
    expect(await app.dev("heard")).toEqual([]);
  });
});

test.describe("the Paywall", () => {
  test.beforeEach(({ app }) => app.dev("enter", { pipes: numbered("Pipe", 10) }));

  test("shows each of the store's answers, and a purchase continues to the editor", async ({ app, page }) => {
    await app.dev("answer", { billing: "unreachable" });
    await app.tap("Add pipe");
    await expect(app.text(/^The store is out of reach/)).toBeVisible();
    await app.dev("answer", { billing: "works" });
    await app.tap("Retry");
    await app.choose("Annual · $14.99");
    await app.tap("Restore");
    await expect(app.text(/no active subscription/)).toBeVisible();

    await app.dev("answer", { billing: "refused" });
    await app.tap("Buy");
    await expect(app.text("Cancelled. Nothing was charged.")).toBeVisible();
    await expect(page.getByRole("alert")).toBeHidden();

    await app.dev("answer", { billing: "slow" });
    await app.tap("Buy");
    await expect(app.find("button", "Buy")).toBeDisabled();
    await app.fill("Name", "Eleventh");
    await app.tap("Save");
    await expect(app.find("button", /^Eleventh/)).toBeVisible();
  });

  test("with no store says that subscriptions are unavailable", async ({ app }) => {
    await app.dev("answer", { billing: "absent" });
    await app.tap("Add pipe");
    await expect(app.text(/^Subscriptions are unavailable/)).toBeVisible();
    await expect(app.find("button", "Buy")).toBeHidden();
  });
});
