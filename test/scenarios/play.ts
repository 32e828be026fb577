import { ZodError } from "zod";
import { Refusal } from "../../src/services/refusal";
import { newCollection, settled } from "../support/phone";
import { dumpTables } from "../support/sqlite";
import { ACTIONS } from "./actions";
import { OBSERVATIONS } from "./observations";

const mismatch = (what, expected, found) =>
  JSON.stringify(expected) === JSON.stringify(found)
    ? []
    : [`${what}: expected ${JSON.stringify(expected)}, found ${JSON.stringify(found)}`];

const observe = async (run, { do: _, ...expectations }) => {
  const failures = [];
  for (const [key, expected] of Object.entries(expectations)) {
    if (!(key in OBSERVATIONS)) throw new Error(`Unknown expectation "${key}"`);
    failures.push(...mismatch(key, expected, await OBSERVATIONS[key](run, expected)));
  }
  return failures;
};

const act = async (run, step) => {
  if (!(step.do in ACTIONS)) throw new Error(`Unknown step "${step.do}"`);
  const before = step.refused && dumpTables(run.world.sqlite);
  try {
    const result = await ACTIONS[step.do](run, step);
    await settled();
    if (step.refused) return ["was not refused"];
    return "asks" in step ? mismatch("asks", step.asks, result.asks) : [];
  } catch (error) {
    if (!step.refused || !(error instanceof ZodError || error instanceof Refusal)) throw error;
    return mismatch("the collection after a refusal", before, dumpTables(run.world.sqlite));
  }
};

/** Plays one case on an empty collection and gives its failures. */
export const play = async (scenario) => {
  const names = {
    pipes: new Map(),
    cards: new Map(),
    cardNames: new Map(),
    sessions: new Map(),
    undos: new Map(),
  };
  const run = { ...(await newCollection()), ...names };
  const failures = [];
  for (const [index, step] of scenario.steps.entries()) {
    const found = await (step.do === "expect" ? observe : act)(run, step).catch((error) => [error.message]);
    failures.push(...found.map((failure) => `step ${index + 1} (${step.do}) ${failure}`));
  }
  run.world.sqlite.close();
  return failures;
};
