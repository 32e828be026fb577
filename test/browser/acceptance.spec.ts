import { expect, numbered, test } from "./support/app";
import { cameraPhoto } from "./support/photos";

const heard = async (app, what) => (await app.dev("heard")).filter((each) => each === what).length;

test("acceptance 1: a fresh install shows the Age Gate, then the empty Pipes", async ({ app }) => {
  await expect(app.text(/Tobacco use is harmful and addictive/)).toBeVisible();
  await expect(app.text(/legal age .* where you live/)).toBeVisible();
  await app.tap("I am 18 or older");
  await expect(app.find("button", "Add your first pipe")).toBeVisible();
  await expect(app.text("0/10")).toBeVisible();
});

test("acceptance 2: at ten pipes, + opens the Paywall and creates nothing", async ({ app }) => {
  await app.dev("enter", { pipes: numbered("Pipe", 10) });
  await app.tap("Add pipe");
  await expect(app.find("heading", "Subscription")).toBeVisible();
  await app.tap("Close");
  await expect(app.text("10/10")).toBeVisible();
});

test("acceptance 3: a fifth photo cannot be added", async ({ app, page }) => {
  await app.dev("enter", { pipes: [{ name: "Apple" }] });
  await app.tap(/^Apple/);
  await app.tap("Edit");
  await app.tap("Add photo");
  const five = await Promise.all(
    ["red", "green", "blue", "gold", "grey"].map((colour) => cameraPhoto(page, colour)),
  );
  await app.pickFiles("Choose from library", five);
  await expect(app.find("button", "Photo 4 of 4")).toBeVisible();
  await app.tap("Save");
  await app.tap("Edit");
  await expect(app.find("button", "Add photo")).toBeDisabled();
  await expect(app.text(/Up to 4 photos/)).toBeVisible();
});

test("acceptance 4: 41 g from 50 g leaves 9 g and fires one alert", async ({ app }) => {
  await app.dev("enter", { pipes: [{ name: "Apple" }], cards: [{ name: "Navy" }] });
  await app.tap("Log session");
  await app.choose("g");
  await app.fill("Amount", "41");
  await app.tap("Save");
  await app.tab("Tobacco");
  await expect(app.rows("card")).toHaveText(/^Navy9 g.*Low$/);

  await app.tap(/^Low stock One of your cards/);
  await expect(app.find("heading", "Navy")).toBeVisible();
  await app.tap("Log session");
  await app.tap("Save");
  await expect(app.text("Saved. 6 g left.")).toBeVisible();
  expect(await heard(app, "alert")).toBe(1);
});

test("acceptance 5: in ounces, a 50 g card shows 1.8 oz", async ({ app }) => {
  await app.dev("enter", { cards: [{ name: "Navy" }] });
  await app.tab("Tobacco");
  await app.tap("Settings");
  await app.choose("Ounces");
  await app.tap("Back");
  await expect(app.rows("card")).toContainText("1.8 oz");
});

test("acceptance 6: two hours after a session a pipe is resting, after the ready ones", async ({ app }) => {
  const history = [{ pipe: "Apple", card: "Navy", hoursAgo: 2, minutes: 60 }];
  await app.dev("enter", {
    pipes: [{ name: "Apple" }, { name: "Bent" }],
    cards: [{ name: "Navy" }],
    history,
  });
  await expect
    .poll(() => app.rowTexts("pipe"))
    .toEqual(["Bent | never used | Ready", "Apple | used today | Resting 22:00 left"]);
});

test("acceptance 7: 3 g a day with 30 g left is about ten days", async ({ app }) => {
  const history = Array.from({ length: 30 }, (_, day) => ({
    pipe: "Apple",
    card: "Navy",
    hoursAgo: day * 24,
  }));
  await app.dev("enter", { pipes: [{ name: "Apple" }], cards: [{ name: "Navy", grams: 120 }], history });
  await app.tab("Tobacco");
  await expect(app.rows("card")).toHaveText(/^Navy30 g≈ 10 days left/);
});

test("acceptance 8: offline, Drying offers manual entry and gives 60 minutes", async ({ app }) => {
  await app.dev("enter", { cards: [{ name: "Navy", cut: "Flake", moisture: 3 }] });
  await app.dev("answer", { weather: "offline" });
  await app.tab("Tobacco");
  await app.tap("Drying");
  await app.tap(/^Tobacco:/);
  await app.tap(/^Navy/);
  await app.tap("Use my location");
  await expect(app.text(/Enter the conditions by hand/)).toBeVisible();
  await app.fill("Temperature", "20");
  await app.fill("Humidity (%)", "50");
  await app.fill("Wind (km/h)", "0");
  await app.tap("Estimate");
  await expect(app.text("60 minutes")).toBeVisible();
  await expect(app.text("Today · Entered by hand")).toBeVisible();
});

test("acceptance 9: 25 s at a 10 s interval vibrate twice, and Finish fills in the duration", async ({
  app,
}) => {
  await app.dev("enter", { pipes: [{ name: "Apple" }], cards: [{ name: "Navy" }] });
  await app.tab("Sessions");
  await app.tap("Timer");
  await app.fill("Interval (s)", "10");
  await expect(app.find("switch", "Vibration")).toBeChecked();
  await app.tap("Start");
  await app.tap("Puff");
  await app.tap("Puff");
  await app.text(/^00:2[56]$/).waitFor({ timeout: 40_000 });
  await app.tap("Finish");
  expect(await heard(app, "vibration")).toBe(2);
  await expect(app.field("Duration (min)")).toHaveValue(/^0\.[45]$/);
  await expect(app.field("Puffs")).toHaveValue("2");
});

test("acceptance 11: after a lapse, pipe 12 of 14 can be edited and + opens the Paywall", async ({ app }) => {
  await app.dev("enter", { subscribed: true, pipes: numbered("Pipe", 14) });
  await app.dev("setPurchase", "expired");
  await expect(app.text("14/10")).toBeVisible();
  await app.tap("Search pipes");
  await app.fill("Search pipes", "12");
  await app.tap(/^Pipe 12/);
  await app.tap("Edit");
  await app.fill("Maker", "Peterson");
  await app.tap("Save");
  await expect(app.text("Peterson")).toBeVisible();
  await app.tap("Back");
  await app.tap("Add pipe");
  await expect(app.find("heading", "Subscription")).toBeVisible();
});

test("acceptance 12: after a reinstall, Restore brings the subscription back", async ({ app }) => {
  await app.dev("enter", { subscribed: true });
  await app.dev("reset");
  await app.tap("I am 18 or older");
  await expect(app.text("0/10")).toBeVisible();
  await app.tap("Settings");
  await app.tap("Restore purchase");
  await expect(app.text("Active · Annual")).toBeVisible();
  await app.tap("Back");
  await expect(app.find("button", "Add your first pipe")).toBeVisible();
  await expect(app.text("0/10")).toBeHidden();
});
