/** @typedef {[x: number, y: number]} Point */

/** @type {<T>(count: number, make: (index: number) => T) => T[]} */
export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/**
 * Calls `at` at even steps from 0 to 1, both included.
 * @type {<T>(steps: number, at: (share: number) => T) => T[]}
 */
export const sample = (steps, at) => times(steps + 1, (index) => at(index / steps));

/** @type {(from: Point, to: Point, share: number) => Point} */
export const along = ([x, y], [toX, toY], share) => [x + (toX - x) * share, y + (toY - y) * share];

/** @type {(from: Point, radians: number, distance: number) => Point} */
export const advance = ([x, y], radians, distance) => [
  x + Math.cos(radians) * distance,
  y + Math.sin(radians) * distance,
];

/**
 * A point on a Bézier curve of any degree.
 * @type {(controls: Point[], share: number) => Point}
 */
export const onCurve = (controls, share) => {
  if (controls.length === 1) return controls[0];
  const reduced = controls.slice(1).map((point, index) => along(controls[index], point, share));
  return onCurve(reduced, share);
};

/**
 * Turns the straight sides of a polygon into torn edges.
 * @type {(random: import("./random.mjs").Random, corners: Point[], reach: number) => Point[]}
 */
export const roughen = (random, corners, reach) =>
  corners.flatMap((from, index) => {
    const to = corners[(index + 1) % corners.length];
    const steps = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / 13);
    return times(steps, (step) => along(from, to, step / steps).map((axis) => axis + random.jitter(reach)));
  });
