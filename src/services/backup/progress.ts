import { pauses } from "../../pace";
import { BackupError } from "./problem";

export type Stage = "exporting" | "checking" | "unpacking" | "safeguarding" | "replacing" | "tidying";
export type Progress = { stage: Stage; percent: number };

/** How a screen follows and cancels an export or a restore. */
export type Job = { signal?: AbortSignal; onProgress?: (progress: Progress) => void };

/** Counts work as done, lets the screen draw when that is due, and throws once the job is cancelled. */
export type Advance = (work: number) => Promise<void>;

export const stopIfCancelled = ({ signal }: Job): void => {
  if (signal?.aborted) throw new BackupError("cancelled");
};

export const beginStage = (job: Job, stage: Stage, total = 0): Advance => {
  const { onProgress } = job;
  let done = 0;
  let shown = 0;
  const pause = pauses();
  onProgress?.({ stage, percent: 0 });

  return async (work) => {
    done += work;
    const percent = Math.min(100, Math.floor((100 * done) / Math.max(1, total)));
    if (percent > shown) onProgress?.({ stage, percent });
    shown = percent;
    await pause();
    stopIfCancelled(job);
  };
};

/** Where a stage has both, a record counts as this many bytes of photo, which take about as long. */
export const RECORD_WORK = 4000;
