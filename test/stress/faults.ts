import { randomUUID } from "node:crypto";
import { migrate, MIGRATIONS } from "../../src/database/migrate";
import { openCollection } from "../../src/services/open-collection";
import { newPhone } from "../support/phone";
import { imageOf, onPhone, type Image } from "./image";
import { REBUILD_PIPES } from "./later-migration";
import { setScene, type Scene } from "./scene";
import type { Check } from "./tally";
import { attempt, runTrial, type Trial } from "./trial";
import { WRITES } from "./writes";

const writeTrial = async ({ image, known }: Scene, name: string): Promise<Trial> => {
  const { run, prepare, picks, temporary } = WRITES[name];
  const start = await onPhone(image, async ({ device, world }) => {
    await prepare?.(await openCollection({ ...device, newId: randomUUID }), known);
    return imageOf(world);
  });
  const act: Trial["act"] = async (device, arm) => {
    const collection = await openCollection(device);
    arm();
    await run(collection, known);
  };
  return { name, start, act, picked: picks?.(known), temporary };
};

const migrationTrial = (name: string, start: Image, migrations: readonly string[]): Trial => ({
  name,
  start,
  comparedAsLeft: true,
  act: async (device, arm) => {
    arm();
    await migrate(await device.openDatabase(), migrations);
  },
});

/** The launch that has to clear up after a death can fail too. */
const recoveryTrial = async (name: string, interrupted: Trial, diesAt: RegExp): Promise<Trial> => {
  const at = (await attempt(interrupted)).operations.findIndex((operation) => diesAt.test(operation));
  if (at < 0) throw new Error(`No operation of "${interrupted.name}" matches ${diesAt}`);
  const { image } = await attempt(interrupted, { kind: "death", at });
  const act: Trial["act"] = (device, arm) => {
    arm();
    return openCollection(device);
  };
  return { name, start: image, act, temporary: true };
};

export const injectFaults = async (check: Check) => {
  const scene = await setScene();
  const restoring = await writeTrial(scene, "restore a backup");
  const trials = [
    ...(await Promise.all(Object.keys(WRITES).map((name) => writeTrial(scene, name)))),
    migrationTrial("create the database", imageOf((await newPhone()).world), MIGRATIONS),
    migrationTrial("migrate by rebuilding a table", scene.image, [...MIGRATIONS, REBUILD_PIPES]),
    await recoveryTrial(
      "launch after a restore died before its commit",
      restoring,
      /insert into "last_restore"/,
    ),
    await recoveryTrial("launch after a restore died past its commit", restoring, /^set settings/),
  ];

  let points = 0;
  for (const trial of trials) {
    await check(trial.name, async () => {
      const operations = await runTrial(trial, check);
      console.log(`${String(operations).padStart(5)}  ${trial.name}`);
      points += operations;
    });
  }
  console.log(`${points} fault points in ${trials.length} writes, each as an error and as the app dying`);
};
