import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { createHash, randomBytes } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { generateCollection, SIZES } from "../../dev/collections/generated";
import { cards, pipePhotos, pipes, sessions, stockEntries } from "../../src/database/tables";
import type { Collection } from "../../src/services/collection";
import { writeFile } from "../../src/services/files";
import { PHOTO_SIZES, photoPath } from "../../src/services/photos";
import { onDiskPhone } from "./disk-phone";
import type { Cost } from "./measure";
import type { Check } from "./tally";

const MB = 1e6;
const MAX_EXTRA = 100 * MB;
/** 1,000 photos with their thumbnails make 500 MB. */
const SIZE = { ...SIZES.usual, pipes: 250, photosPerPipe: 4 };
const BYTES = { photos: 480_000, thumbnails: 20_000 };

const fill = async (collection: Collection) => {
  await generateCollection(collection, SIZE);
  for (const { fileName } of await collection.database.read((db) => db.select().from(pipePhotos)))
    for (const size of PHOTO_SIZES)
      await writeFile(collection.device.files, photoPath(size, fileName), randomBytes(BYTES[size]));
};

const fingerprint = (root: string) =>
  onDiskPhone(root, ({ database }) =>
    database.read(async (db) => {
      const hash = createHash("sha256");
      for (const table of [pipes, cards, stockEntries, sessions])
        hash.update(JSON.stringify(await db.select().from(table)));
      for (const { fileName, ...photo } of await db.select().from(pipePhotos)) {
        hash.update(JSON.stringify(photo));
        for (const size of PHOTO_SIZES) hash.update(readFileSync(path.join(root, photoPath(size, fileName))));
      }
      return hash.digest("hex");
    }),
  );

const assertWithinMemory = (task: "export" | "restore", root: string) => {
  // Through tsx's launcher: a direct child would inherit this process's high-water mark.
  const command = [
    require.resolve("tsx/cli"),
    "--require",
    require.resolve("../../scripts/sql-imports.cjs"),
    require.resolve("./measure.ts"),
    task,
    root,
  ];
  const cost: Cost = JSON.parse(execFileSync(process.execPath, command, { encoding: "utf8" }));
  const [peak, extra] = [cost.peakBytes, cost.extraBytes].map((bytes) => Math.round(bytes / MB));
  const timing = `${cost.seconds.toFixed(1)} s, longest block ${Math.round(cost.longestBlockMs)} ms`;
  console.log(`500 MB ${task}: peak memory ${peak} MB, of which ${extra} MB extra; ${timing}`);
  assert(cost.extraBytes < MAX_EXTRA, `it took ${extra} MB of extra memory`);
};

/** Exports 500 MB of photos, and restores them over themselves, so that the safety copy is as large. */
export const backUpManyPhotos = async (check: Check) => {
  const root = mkdtempSync(path.join(tmpdir(), "briarwise-stress-"));
  try {
    await onDiskPhone(root, fill);
    const before = await fingerprint(root);
    await check("500 MB export", () => assertWithinMemory("export", root));
    await onDiskPhone(root, ({ database }) =>
      database.write((db) => db.update(pipes).set({ notes: "Changed" })),
    );
    await check("500 MB restore", () => assertWithinMemory("restore", root));
    await check("500 MB round trip", async () => {
      assert.equal(readdirSync(path.join(root, "photos")).length, SIZE.pipes * SIZE.photosPerPipe);
      const [safetyCopy] = readdirSync(path.join(root, "safety"));
      assert(statSync(path.join(root, "safety", safetyCopy)).size > 500 * MB);
      assert.equal(await fingerprint(root), before);
    });
  } finally {
    rmSync(root, { recursive: true, force: true });
  }
};
