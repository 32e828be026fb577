import { roundHalfUp } from "./numbers";

/** Every weight of tobacco is held as whole micrograms, so that sums are exact. */
export type Micrograms = number;

export const WEIGHT_UNITS = ["g", "oz"] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const GRAM = 1_000_000;
const OUNCE = 28_349_500;
export const MICROGRAMS_PER = { g: GRAM, kg: 1000 * GRAM, oz: OUNCE, lb: 16 * OUNCE } as const;

/** The weight of `count` bowls, packages or units of one size. */
export const times = (count: number, size: Micrograms): Micrograms => roundHalfUp(count * size);

/** An amount as it is shown: in tenths of `size`, halves rounded up. */
export const tenthsOf = (amount: Micrograms, size: Micrograms): number =>
  Math.floor((amount * 20 + size) / (size * 2));
