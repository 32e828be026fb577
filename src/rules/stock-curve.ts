import { applyChange } from "./stock";
import type { Instant } from "./time";
import type { Micrograms } from "./weight";

const SAMPLES = 24;
/** More additions than this would draw as a solid band, so they then count only at the even steps. */
const MOST_ADDITIONS = 60;

type Entry = { kind: "opening" | "add" | "set"; at: Instant; amount: Micrograms };
export type StockPoint = { at: Instant; stock: Micrograms };

/** The moments that a chart of stock shows: each entry, and even steps from the first event until now. */
export const curveMoments = (
  entries: readonly Entry[],
  firstSession: Instant | null,
  now: Instant,
): Instant[] => {
  const entered = entries
    .filter((entry) => entry.kind !== "add" || entries.length <= MOST_ADDITIONS)
    .map((entry) => entry.at);
  const from = Math.min(now, firstSession ?? now, ...entered);
  const steps = Array.from(
    { length: SAMPLES + 1 },
    (_, step) => from + Math.round(((now - from) * step) / SAMPLES),
  );
  return [...new Set([...steps, ...entered])].sort((a, b) => a - b);
};

/**
 * Stock over time, ending on the ledger's figure `current`.
 * `used[i]` is what was smoked after `moments[i - 1]` and up to `moments[i]`.
 */
export const stockCurve = (
  entries: readonly Entry[],
  moments: readonly Instant[],
  used: readonly Micrograms[],
  current: Micrograms,
): StockPoint[] => {
  const points: StockPoint[] = [];
  const changes = entries.filter((entry) => entry.kind !== "opening").sort((a, b) => a.at - b.at);
  let next = 0;
  let stock = entries.find((entry) => entry.kind === "opening")?.amount ?? 0;
  const enterUntil = (until: Instant): void => {
    for (let entry = changes[next]; entry && entry.at <= until; entry = changes[++next]) {
      stock = entry.kind === "set" ? entry.amount : applyChange(stock, entry.amount);
    }
  };
  moments.forEach((at, index) => {
    if (index === 0) points.push({ at, stock });
    enterUntil(at - 1);
    stock = applyChange(stock, -(used[index] ?? 0));
    points.push({ at, stock });
    enterUntil(at);
    points.push({ at, stock });
    if (index === moments.length - 1 && stock !== current) points.push({ at, stock: current });
  });
  return points;
};
