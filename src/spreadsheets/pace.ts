/** Is told how far long work has come, from 0 to 1. It may let the screen draw first, or throw to stop the work. */
export type Pace = (fraction: number) => Promise<void>;

export type Watcher = { onProgress?: (fraction: number) => void; signal?: AbortSignal };

const BATCH = 200;
const BUSY_MS = 40;

export const paceFor = ({ onProgress, signal }: Watcher = {}): Pace => {
  let restedAt = performance.now();
  return async (fraction) => {
    if (performance.now() - restedAt >= BUSY_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve));
      restedAt = performance.now();
    }
    if (signal?.aborted) throw new Error("Cancelled");
  };
};

/** The pace of a part of the work, which lies between two fractions of the whole. */
export const between =
  (pace: Pace, from: number, to: number): Pace =>
  (fraction) =>
    pace(from + fraction * (to - from));

export const eachPaced = async <Item>(
  items: readonly Item[],
  pace: Pace,
  visit: (item: Item) => unknown,
): Promise<void> => {
  for (let from = 0; from < items.length; from += BATCH) {
    await pace(from / items.length);
    for (const item of items.slice(from, from + BATCH)) visit(item);
  }
};
