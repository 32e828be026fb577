import { report } from "../support/command";
import { injectFaults } from "./faults";
import { backUpManyPhotos } from "./large-backup";
import { overlapSaves } from "./overlap";
import { newTally } from "./tally";

const main = async () => {
  const { check, counts } = newTally();
  await injectFaults(check);
  if (!process.argv.includes("--faults")) {
    await check("overlapping saves", overlapSaves);
    await backUpManyPhotos(check);
  }
  report(counts.passed, counts.failed);
};

void main();
