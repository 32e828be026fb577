// Runs one export or restore and prints what it cost. It has a process of its own, so that it cannot
// reuse memory that earlier work has already taken from the system.
import { renameSync } from "node:fs";
import path from "node:path";
import { exportBackup } from "../../src/services/backup/export";
import type { Collection } from "../../src/services/collection";
import { restoreBackup } from "../../src/services/restore/restore";
import { AGREED } from "../backup/support";
import { onDiskPhone } from "./disk-phone";

const [task, root] = process.argv.slice(2);
const SAVED = "saved.zip";

const TASKS: Record<string, (collection: Collection) => Promise<unknown>> = {
  export: async (collection) => {
    const { name } = await exportBackup(collection);
    renameSync(path.join(root, "exports", name), path.join(root, SAVED));
  },
  restore: (collection) => {
    const { documents, files } = collection.device;
    documents.pick = async () => ({ ...(await files.open(SAVED))!, name: SAVED });
    return restoreBackup(collection, "file", AGREED);
  },
};

export type Cost = { peakBytes: number; extraBytes: number; seconds: number; longestBlockMs: number };

const measure = async (collection: Collection): Promise<Cost> => {
  const resting = process.memoryUsage.rss();
  const start = performance.now();
  let lastTick = start;
  let longestBlockMs = 0;
  const tick = () => {
    longestBlockMs = Math.max(longestBlockMs, performance.now() - lastTick);
    lastTick = performance.now();
  };
  const ticking = setInterval(tick, 1);
  await TASKS[task](collection).finally(() => clearInterval(ticking));
  tick();

  // The system's own high-water mark: it misses no peak, and counts garbage that was not yet collected.
  const peakBytes = process.resourceUsage().maxRSS * 1024;
  return { peakBytes, extraBytes: peakBytes - resting, seconds: (lastTick - start) / 1000, longestBlockMs };
};

void onDiskPhone(root, measure).then((cost) => console.log(JSON.stringify(cost)));
