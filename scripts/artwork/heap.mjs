import { sample, times } from "./geometry.mjs";
import { GROUND, HATCH } from "./palette.mjs";
import { line, place, polygon } from "./svg.mjs";

/** @typedef {import("./palette.mjs").Drawing} Drawing */

const MOUND = { x: 360, y: 305, reach: 215, height: 205, apron: 28 };
const STRAYS = [
  [118, 345],
  [225, 362],
  [505, 360],
  [592, 338],
];

const crest = (offset) => MOUND.y - MOUND.height * Math.cos((offset * Math.PI) / 2) ** 1.2;
const foot = (offset) => MOUND.y + MOUND.apron * Math.sqrt(1 - offset ** 2);

/**
 * The ruled patch of table on which every cut lies.
 * @type {Drawing}
 */
export const table = ({ random }) =>
  times(13, (row) => {
    const reach = 318 * Math.sqrt(1 - ((row - 6) / 6.7) ** 2);
    const ends = [-reach, reach].map((x) => [MOUND.x + x + random.jitter(14), 291 + row * 8]);
    return line(ends, HATCH, 2);
  });

/**
 * Piles pieces into a mound, with a few strays in front.
 * @param {import("./palette.mjs").Pen} pen
 * @param {{ pieces: Drawing[], spacing: number, tilt: number }} options `tilt` is in degrees.
 * @returns {import("./svg.mjs").Markup}
 */
export const heap = (pen, { pieces, spacing, tilt }) => {
  const { random } = pen;
  const spots = sample(Math.round((2 * MOUND.reach) / spacing), (share) => {
    const offset = 1.98 * share - 0.99;
    return times(Math.ceil((foot(offset) - crest(offset)) / spacing), (row) => ({
      point: [MOUND.x + offset * MOUND.reach, foot(offset) - row * spacing].map(
        (axis) => axis + random.jitter(spacing * 0.3),
      ),
      degrees: offset * Math.min(row * spacing, 60) + random.jitter(tilt),
      order: row * spacing + random.jitter(120),
    }));
  }).flat();
  spots.sort((a, b) => b.order - a.order);
  const core = sample(20, (share) => [
    MOUND.x + (share - 0.5) * 1.8 * MOUND.reach,
    crest(2 * share - 1) + 24,
  ]);
  return [
    polygon(core, GROUND),
    spots.map(({ point, degrees }) => place(point, degrees, random.pick(pieces)(pen))),
    STRAYS.map((point, index) => place(point, random.jitter(18), pieces[index % pieces.length](pen))),
  ];
};
