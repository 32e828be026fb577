import { expect, test } from "./support/app";

test.beforeEach(async ({ app }) => {
  const history = [0, 48, 168].map((hoursAgo) => ({ pipe: "Apple", card: "Navy", hoursAgo }));
  await app.dev("enter", { pipes: [{ name: "Apple" }], cards: [{ name: "Navy" }], history });
  await app.tab("Statistics");
});

test("acceptance 10: sessions on Monday and Wednesday count 2, with bars on those days", async ({ app }) => {
  await app.choose("Week");
  await expect(app.text("sessions").locator("..")).toHaveText("2sessions");
  const chart = app.find("button", /^Bar chart\. Mon,? 1 Mar: 1 session, 3 g; Today: 1 session, 3 g$/);
  const places = (text) =>
    chart
      .getByText(text, { exact: true })
      .evaluateAll((labels) => labels.map((label) => label.getAttribute("x")));
  await expect(chart).toBeVisible();
  expect(await places("1")).toHaveLength(2);
  expect(await places("1")).toEqual(await places(/Mon|Wed/));
});

test("periods compare and page, bars switch to weight and open their sessions", async ({ app }) => {
  await expect(app.text("Week before: 1 session, 3 g")).toBeVisible();
  await expect(app.find("button", "Later period")).toBeDisabled();
  await app.choose("Weight");
  const chart = app.find("button", /^Bar chart/);
  await expect(chart.getByText("3", { exact: true })).toHaveCount(2);
  await chart.click({ position: { x: 20, y: 100 } });
  await expect(app.find("heading", /^Mon,? 1 Mar$/)).toBeVisible();
  await expect(app.rows("session")).toHaveCount(1);
  await app.tap("Back");

  await app.tap("Navy 2 · 6 g");
  await expect(app.text("41 g")).toBeVisible();
  await app.tap("Back");
  await app.tap("Earlier period");
  await app.tap("Earlier period");
  await expect(app.text("No sessions in this period")).toBeVisible();
});

test("the chart fits its screen, also where that is narrower than the window", async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(app.find("button", /^Bar chart/).getByText("Sun")).toBeInViewport({ ratio: 1 });
});
