import { readFileSync } from "node:fs";
import { fileArgument, report } from "../support/command";
import { play } from "./play";

const main = async () => {
  const scenarios = JSON.parse(readFileSync(fileArgument("scenarios"), "utf8"));
  let failed = 0;
  for (const scenario of scenarios) {
    const failures = await play(scenario);
    for (const failure of failures) console.log(`${scenario.name}: ${failure}`);
    if (failures.length > 0) failed++;
  }
  report(scenarios.length - failed, failed);
};

void main();
