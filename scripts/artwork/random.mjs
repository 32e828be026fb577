import { createHash } from "node:crypto";

/**
 * @typedef {object} Random
 * @property {(low: number, high: number) => number} between
 * @property {(reach: number) => number} jitter A number within `reach` of zero.
 * @property {<T>(items: T[]) => T} pick
 */

/**
 * The same seed gives the same numbers, so an unchanged picture is redrawn exactly.
 * @param {string} seed
 * @returns {Random}
 */
export const createRandom = (seed) => {
  let draws = 0;
  const next = () => createHash("sha256").update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    between: (low, high) => low + (high - low) * next(),
    jitter: (reach) => reach * (2 * next() - 1),
    pick: (items) => items[Math.floor(next() * items.length)],
  };
};
