import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./scripts/chromium.cjs";

process.env.DEV_SERVER_PORT ??= "18081";

export default defineConfig({
  webServer: {
    command: `npm run -s dev -- --port ${process.env.DEV_SERVER_PORT}`,
    port: Number(process.env.DEV_SERVER_PORT),
    timeout: 120_000,
  },
  testDir: "test/browser",
  globalSetup: "./test/browser/support/serve.ts",
  outputDir: "test-results/browser",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: [["list"], ["json", { outputFile: "test-results/browser.json" }]],
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: chromiumOptions(),
  },
});
