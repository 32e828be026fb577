import { advance, roughen, sample, times } from "./geometry.mjs";
import { SHADE } from "./palette.mjs";
import { line, place, polygon } from "./svg.mjs";

/** @typedef {import("./palette.mjs").Drawing} Drawing */
/** @typedef {import("./palette.mjs").Pen} Pen */

/** The wandering centre line of a strand, with its heading at each point. */
const wander = (random, length, curl) => {
  const [phase, waves, bend] = [random.jitter(Math.PI), random.between(4, 9), random.jitter(curl * 2)];
  let point = [-length * 0.38, 0];
  return sample(24, (share) => {
    const heading = curl * Math.sin(phase + share * waves) + bend * (share - 0.5);
    point = advance(point, heading + random.jitter(0.3), length / 24);
    return { point, heading, share };
  });
};

/** @type {Drawing} */
export const strip = ({ leaf, random }) => {
  const tone = random.pick(leaf.tones);
  const spine = wander(random, random.between(85, 140), 0.55);
  const twist = random.jitter(Math.PI);
  const side = (sign) =>
    spine.map(({ point, heading, share }) =>
      advance(point, heading + Math.PI / 2, sign * (5.8 + 2.4 * Math.sin(twist + share * 7))),
    );
  return [
    polygon([...side(1), ...side(-1).reverse()], tone.fill, tone.edge),
    line(side(0.1).slice(4, 15), tone.vein),
  ];
};

/**
 * A few hair-fine threads that lie together and part at their ends.
 * @type {Drawing}
 */
export const wisp = ({ leaf, random }) => {
  const tone = random.pick(leaf.tones);
  const spine = wander(random, random.between(80, 135), 0.7);
  const threads = [-1.5, -0.5, 0.5, 1.5].map((lane) =>
    spine
      .map(({ point, heading, share }) =>
        advance(point, heading + Math.PI / 2, lane * (4 + 16 * (share - 0.5) ** 2)),
      )
      .slice(random.between(0, 6), random.between(19, 26)),
  );
  const shadow = spine.slice(5, -5).map(({ point }) => point);
  return [line(shadow, tone.gap, 15), threads.map((points) => line(points, tone.glint, 2))];
};

/** @type {Drawing} */
export const scrap = ({ leaf, random }) => {
  const tone = random.pick(leaf.tones);
  const [reach, breadth] = [random.between(28, 48), random.between(15, 23)];
  const side = (y) =>
    sample(1, (share) => [reach * (2 * share - 1) + random.jitter(9), y + random.jitter(4)]);
  const rib = sample(4, (share) => [(reach - 7) * (2 * share - 1), random.jitter(1.5)]);
  const veinsFrom = ([x, y]) => [-1, 0, 1].map((sign) => [x + 13 * sign ** 2, y + sign * (breadth - 6)]);
  return [
    polygon(roughen(random, [...side(-breadth), ...side(breadth).reverse()], 2), tone.fill, tone.edge),
    line(rib, tone.vein, 2.2),
    rib.slice(0, -1).map((point) => line(veinsFrom(point), tone.vein, 1.2)),
  ];
};

/** @type {Drawing} */
export const crumb = ({ leaf, random }) => {
  const tone = random.pick(leaf.tones);
  const size = random.between(6, 13);
  const outline = times(6, (corner) => advance([0, 0], corner, size * random.between(0.6, 1.2)));
  return polygon(outline, tone.fill, tone.edge, 1.5);
};

/** @type {Drawing} */
export const cube = ({ leaf, random }) => {
  const tone = random.pick(leaf.tones);
  const size = random.between(19, 25);
  const outline = times(6, (corner) =>
    advance([0, 0], ((corner - 0.5) * Math.PI) / 3, size + random.jitter(2)),
  );
  const seam = (drop) => [outline[4], [0, 0], outline[0]].map(([x, y]) => [x * 0.95, y + size * drop]);
  return [
    polygon(outline, tone.fill),
    [0.25, 0.5, 0.75].map((drop) => line(seam(drop), tone.vein)),
    polygon([[0, 0], ...outline.slice(0, 3)], SHADE, tone.edge, 1.4),
    line(seam(0), tone.edge, 1.4),
    polygon(outline, "none", tone.edge),
  ];
};

/**
 * A cut through pressed leaves, centred on the origin. `fray` is how unevenly the layers end.
 * @param {Pen} pen
 * @param {{ width: number, height: number, fray: number }} size
 * @returns {string}
 */
export const slice = ({ leaf, random }, { width, height, fray }) => {
  const layers = Math.round(height / 6.5);
  const steps = Math.ceil(width / 22);
  const seams = sample(layers, (depth) => {
    const [start, end] = [random.jitter(fray), width + random.jitter(fray)];
    const ripple = depth === 0 || depth === 1 ? Math.min(fray / 2, 2) : 2.6;
    return sample(steps, (share) => [start + (end - start) * share, depth * height + random.jitter(ripple)]);
  });
  const strata = times(layers, (layer) => {
    const tone = random.pick(leaf.tones);
    return polygon([...seams[layer], ...seams[layer + 1].toReversed()], tone.fill, tone.vein, 1.2);
  });
  const flecks = times(Math.floor((width * height) / 900), () => {
    const [x, y] = [random.between(28, width - 28), random.between(6, height - 6)];
    const reach = random.between(6, 20);
    const outline = [
      [x - reach, y],
      [x - 2, y - 2.6],
      [x + reach, y],
      [x + 2, y + 2.6],
    ];
    return polygon(outline, random.pick(leaf.tones).vein);
  });
  const ends = (index) => seams.map((seam) => seam.at(index));
  const outline = [...seams[0], ...ends(-1), ...seams[layers].toReversed(), ...ends(0).reverse()];
  return place([-width / 2, -height / 2], 0, [
    strata,
    flecks,
    polygon(outline, "none", leaf.edge, height < 20 ? 1.4 : 2.4),
  ]);
};

/** @type {Drawing} */
export const splinter = (pen) =>
  slice(pen, { width: pen.random.between(38, 84), height: pen.random.between(9, 17), fray: 9 });
