import { expect, test } from "@playwright/test";
import { appOn } from "./support/app";

test("through `npm run dev`, the core job runs and survives a reload", async ({ page }) => {
  test.setTimeout(400_000);
  const errors: string[] = [];
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
  await page.goto(`http://localhost:${process.env.DEV_SERVER_PORT}`);
  const app = appOn(page);
  await app.find("button", "I am 18 or older").click({ timeout: 200_000 });

  await app.tap("Add your first pipe");
  await app.fill("Name", "System 303");
  await app.tap("Save");
  await app.tab("Tobacco");
  await app.tap("Add custom");
  await app.fill("Name", "Nightcap");
  await app.fill("Quantity (g)", "50");
  await app.tap("Save");
  await app.tab("Pipes");
  await app.tap("Log session");
  await app.tap("Save");
  await expect(app.text("Saved. 47 g left.")).toBeVisible();

  await page.reload();
  await expect(app.text(/^Resting (24:00|23:5\d) left$/)).toHaveCSS("font-size", "14px");
  await app.tab("Tobacco");
  await expect(app.rows("card")).toHaveText(/^Nightcap47 g≈ 470 days left/);
  await app.tab("Statistics");
  await expect(app.find("button", "System 303 1 · 3 g")).toBeVisible();
  expect(errors).toEqual([]);
});
