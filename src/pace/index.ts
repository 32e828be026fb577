/** Is told how far long work has come, from 0 to 1. It may let the screen draw first, or throw to stop the work. */
export type Pace = (fraction: number) => Promise<void>;

export type Watcher = { onProgress?: (fraction: number) => void; signal?: AbortSignal };

const BATCH = 200;
/** How long work may keep the screen waiting. */
const BUSY_MS = 30;

/**
 * Makes the pause that long work awaits between its steps, and that lets a touch or a frame through when one is due.
 * Awaiting the phone's file calls does not: they are synchronous underneath.
 */
export const pauses = (): ((onPause?: () => void) => Promise<void>) => {
  let resumedAt = performance.now();
  return async (onPause) => {
    if (performance.now() - resumedAt < BUSY_MS) return;
    onPause?.();
    await new Promise((resolve) => setTimeout(resolve));
    resumedAt = performance.now();
  };
};

export const paceFor = ({ onProgress, signal }: Watcher = {}): Pace => {
  const pause = pauses();
  return async (fraction) => {
    await pause(() => onProgress?.(fraction));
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
