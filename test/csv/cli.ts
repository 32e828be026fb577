import { readFileSync } from "node:fs";
import { UnreadableSheet } from "../../src/spreadsheets/sheet";
import { fileArgument } from "../support/command";
import { NeedsUser, newImporter } from "./importer";

const main = async () => {
  const file = readFileSync(fileArgument("csv"));
  const { world, load, exported } = await newImporter();
  // The test phone's clock stands still, and must not make today's sessions lie in the future.
  world.now = Math.max(world.now, Date.now());
  try {
    process.stdout.write(await exported((await load(file)).table));
  } catch (error) {
    if (!(error instanceof NeedsUser || error instanceof UnreadableSheet)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
};

void main();
