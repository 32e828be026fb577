import { advance, along, sample, times } from "./geometry.mjs";
import { CORE } from "./palette.mjs";
import { group, line, place, polygon } from "./svg.mjs";

/** @typedef {import("./palette.mjs").Drawing} Drawing */

/** A cut through spun leaves, which spiral out from a dark core at the origin. */
const whorl = ({ leaf, random }, radius) => {
  const leaves = Math.round(radius / 6);
  const phase = random.jitter(Math.PI);
  const at = (turns, reach) => {
    const angle = turns * 2 * Math.PI;
    return advance([0, 0], angle, radius * reach * (1 + 0.025 * Math.sin(3 * angle + phase)));
  };
  const seams = times(leaves, (index) =>
    sample(26, (share) => at(index / leaves + share * 0.7, 0.2 + 0.8 * share + random.jitter(0.016))),
  );
  const layers = seams.map((seam, index) => {
    const tone = random.pick(leaf.tones);
    return polygon([...seam, ...seams[(index + 1) % leaves].toReversed()], tone.fill, tone.vein, 1.5);
  });
  const outline = sample(48, (turns) => at(turns, 1 + random.jitter(0.012)));
  const core = times(16, (index) => at(index / 16, random.between(0.24, 0.36)));
  const flecks = times(Math.round(radius / 2), () => {
    const [turns, reach] = [random.between(0, 1), random.between(0.02, 0.3)];
    return line(
      sample(2, (share) => at(turns + share * 0.07, reach)),
      random.pick(CORE.flecks),
      2.4,
    );
  });
  return {
    outline,
    face: [layers, polygon(core, CORE.fill), flecks, polygon(outline, "none", leaf.edge, 2.6)],
  };
};

const disc = (pen, radius, squash) => {
  const { outline, face } = whorl(pen, radius);
  const thickness = place(
    [0, 9 / squash],
    0,
    polygon(outline, pen.leaf.tones[0].fill, pen.leaf.tones[0].edge, 3),
  );
  return group(`scale(1 ${squash})`, [thickness, face]);
};

const LOOSE_COINS = [
  [440, 168],
  [540, 236],
  [450, 288],
  [332, 306],
];

/** @type {Drawing} */
export const coin = (pen) => [
  times(12, (level) =>
    place([206 + pen.random.jitter(8), 268 - level * 12], pen.random.jitter(3), disc(pen, 94, 0.6)),
  ),
  LOOSE_COINS.map((point) => place(point, pen.random.jitter(10), disc(pen, 92, 0.74))),
];

const ROPE_RADIUS = 31;
const ROPE_LENGTH = 1040;
const ROPE_WRAPS = 30;
const ROPE_STEPS = 400;

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/** The rope runs in from the left, makes one loop and leaves to the right. */
const ropeHeading = (share) => {
  const turn = clamp((share - 0.14) / 0.76, 0, 1);
  return -2 * Math.PI * turn + 0.45 * Math.sin(2 * Math.PI * turn);
};

const ROPE_SPINE = sample(ROPE_STEPS, ropeHeading).reduce(
  (points, heading) => [...points, advance(points.at(-1), heading, ROPE_LENGTH / ROPE_STEPS)],
  [[84, 328]],
);

/** A point on the rope: `share` runs along it and `side` across it, from -1 to 1. */
const onRope = (share, side) => {
  const within = clamp(share, 0, 1);
  const step = within * ROPE_STEPS;
  const centre = along(ROPE_SPINE[Math.floor(step)], ROPE_SPINE[Math.floor(step) + 1], step % 1);
  const taper = Math.sqrt(1 - Math.max(1 - within * 30, 0) ** 2);
  return advance(centre, ropeHeading(within) + Math.PI / 2, side * ROPE_RADIUS * taper);
};

/** @type {Drawing} */
export const rope = (pen) => {
  const at = (wrap, side) => onRope((wrap + 0.62 * Math.asin(clamp(side, -1, 1))) / ROPE_WRAPS, side);
  const seam = (wrap) => sample(20, (share) => at(wrap, -Math.cos(share * Math.PI)));
  const bulge = (wrap, side) =>
    sample(8, (share) => at(wrap + share, side * (1 + 0.08 * Math.sin(share * Math.PI))));
  const wraps = times(ROPE_WRAPS + 2, (index) => {
    const wrap = index - 1;
    const tone = pen.leaf.tones[index % pen.leaf.tones.length];
    const outline = [seam(wrap), bulge(wrap, 1), seam(wrap + 1).reverse(), bulge(wrap, -1).reverse()].flat();
    const crease = (share) => seam(wrap + share).slice(pen.random.between(0, 10));
    return [
      polygon(outline, tone.fill),
      [0.2, 0.4, 0.6, 0.8].map((share) => line(crease(share), tone.vein)),
      polygon(outline, "none", tone.edge, 2.6),
    ];
  });
  return [
    wraps,
    place(onRope(1, 0), 0, group("scale(0.68 1)", whorl(pen, ROPE_RADIUS + 3).face)),
    place([590, 302], 6, disc(pen, ROPE_RADIUS + 4, 0.72)),
    place([610, 340], -5, disc(pen, ROPE_RADIUS + 4, 0.72)),
  ];
};
