import { play } from "./play";
import scenarios from "./rules.json";

test.each(scenarios)("$name", async (scenario) => {
  expect(await play(scenario)).toEqual([]);
});
