import type { Instant } from "./time";
import { MICROGRAMS_PER, tenthsOf, times, type Micrograms, type WeightUnit } from "./weight";

/**
 * A stock entry with the sum of the sessions recorded after it and before the next entry.
 * Sessions only take away, so flooring their sum at 0 equals flooring after each of them.
 */
export type Run = { seq: number; amount: Micrograms; packages: number | null; used: Micrograms };

/** The part of a card's history that decides its stock. */
export type Ledger = {
  /** The latest Set stock, where there is one. */
  weighing: { at: Instant; seq: number } | null;
  /** That Set stock or else the opening stock, then each later addition. */
  runs: Run[];
};

export const applyChange = (stock: Micrograms, change: Micrograms): Micrograms => Math.max(0, stock + change);

export const replay = (runs: readonly Run[]): Micrograms =>
  runs.reduce((stock, run) => applyChange(stock, run.amount - run.used), 0);

export const STOCK_MODES = ["weight", "package"] as const;

export type Quantity = { weight: Micrograms } | { packages: number };

/** A typed quantity as the ledger records it. */
export const measure = (
  quantity: Quantity,
  packageSize: Micrograms | null,
): Pick<Run, "amount" | "packages"> =>
  "weight" in quantity
    ? { amount: quantity.weight, packages: null }
    : { amount: times(quantity.packages, packageSize ?? 0), packages: quantity.packages };

/** What an entry weighs once the card's package size is `size`. */
export const rescaled = (entry: Pick<Run, "amount" | "packages">, size: Micrograms | null): Micrograms =>
  entry.packages === null || size === null ? entry.amount : times(entry.packages, size);

export const stockAtPackageSize = (runs: readonly Run[], size: Micrograms | null): Micrograms =>
  replay(runs.map((run) => ({ ...run, amount: rescaled(run, size) })));

export const isLow = (card: { stock: Micrograms; lowThreshold: Micrograms }): boolean =>
  card.stock <= card.lowThreshold;

/** A session as stock sees it. One that is not recorded yet has the `seq` Infinity. */
export type Draw = { seq: number; startedAt: Instant; amount: Micrograms; countedIn: string | null };

export type DrawEffect = { deducts: boolean; available: Micrograms; leaves: Micrograms; overdraws: boolean };

export const deducts = ({ weighing }: Pick<Ledger, "weighing">, draw: Omit<Draw, "amount">): boolean => {
  if (draw.countedIn !== null) return false;
  if (weighing === null) return true;
  return draw.startedAt === weighing.at ? draw.seq > weighing.seq : draw.startedAt > weighing.at;
};

/** What a session does to a ledger that does not hold it. Overdraw compares the figures as they are shown. */
export const effectOf = (ledger: Ledger, draw: Draw, unit: WeightUnit): DrawEffect => {
  const available = replay(ledger.runs);
  if (!deducts(ledger, draw)) return { deducts: false, available, leaves: available, overdraws: false };

  const place = Math.max(0, ledger.runs.filter((run) => run.seq < draw.seq).length - 1);
  const runs = ledger.runs.map((run, index) =>
    index === place ? { ...run, used: run.used + draw.amount } : run,
  );
  const size = MICROGRAMS_PER[unit];
  const overdraws = available === 0 || tenthsOf(draw.amount, size) > tenthsOf(available, size);
  return { deducts: true, available, leaves: replay(runs), overdraws };
};
