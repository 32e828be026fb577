// Remakes the catalog pictures, the app icons and the reminder sound: node scripts/artwork/index.mjs
import { mkdir, writeFile } from "node:fs/promises";

import { chromium } from "@playwright/test";

import { chromiumOptions } from "../chromium.cjs";
import { drawCatalog } from "./catalog.mjs";
import { synthesiseChime } from "./chime.mjs";
import { drawIcons } from "./icons.mjs";

const saveAssets = async (folder, files) => {
  const directory = new URL(`../../assets/${folder}/`, import.meta.url);
  await mkdir(directory, { recursive: true });
  for (const [name, bytes] of Object.entries(files)) await writeFile(new URL(name, directory), bytes);
  console.log(`assets/${folder}: ${Object.keys(files).length} written`);
};

await saveAssets("sounds", { "reminder.wav": synthesiseChime() });

const browser = await chromium.launch(chromiumOptions());
try {
  const page = await browser.newPage();
  await saveAssets("icons", await drawIcons(page));
  await saveAssets("catalog/pictures", await drawCatalog(page));
} finally {
  await browser.close();
}
