import { along, onCurve, roughen, sample, times } from "./geometry.mjs";
import { HALF_SHADE, SHADE } from "./palette.mjs";
import { crumb, slice, splinter } from "./pieces.mjs";
import { group, line, place, polygon } from "./svg.mjs";

/** @typedef {import("./palette.mjs").Drawing} Drawing */

const rectangle = (width, height) => [
  [0, 0],
  [width, 0],
  [width, height],
  [0, height],
];

/** @type {Drawing} */
export const flake = (pen) => {
  const size = { width: 430, height: 118, fray: 3 };
  const shadow = place([-size.width / 2, -size.height / 2 - 8], 0, polygon(rectangle(size.width, 20), SHADE));
  return times(4, (index) =>
    place([338 + index * 13, 178 + index * 38], -19 + index * 6.5, [shadow, slice(pen, size)]),
  );
};

/** @type {Drawing} */
export const brokenFlake = (pen) => {
  const { between, jitter } = pen.random;
  const shard = () => slice(pen, { width: between(115, 165), height: between(40, 62), fray: 13 });
  const rows = [1, 2, 3, 3, 4, 4, 3].map((count, row) =>
    times(count, (column) => {
      const offset = column - (count - 1) / 2;
      return place([360 + offset * 112, 128 + row * 32 + jitter(8)], offset * 10 + jitter(24), shard());
    }),
  );
  return [rows, [112, 606].map((x) => place([x, 352], jitter(20), splinter(pen)))];
};

/** The whole leaf that covers a plug: a midrib with veins sweeping out to both sides. */
const wrapperLeaf = ({ leaf }, width, depth) => {
  const [tone] = leaf.tones;
  const vein = (x, sign) => {
    const controls = [0, 0.6, 1].map((share) => [x + 56 * share ** 3, (depth / 2) * (1 + sign * share)]);
    return sample(8, (share) => onCurve(controls, share));
  };
  const midrib = [3, width - 3].map((x) => [x, depth / 2]);
  return [
    polygon(rectangle(width, depth), tone.fill),
    sample(6, (share) => [-1, 1].map((sign) => line(vein(share * (width - 58), sign), tone.vein, 2))),
    line(midrib, tone.vein, 6),
    polygon(rectangle(width, depth), "none", leaf.edge, 2.6),
  ];
};

/** @type {Drawing} */
export const plug = (pen) => {
  const [height, depth] = [160, 130];
  const face = (width) => place([width / 2, height / 2], 0, slice(pen, { width, height, fray: 0.8 }));
  const block = (x, width, top) =>
    place([x, 0], 0, [
      group(`matrix(1 0 0.85 -0.75 0 0)`, top),
      group(`matrix(0.85 -0.75 0 1 ${width} 0)`, [face(depth), polygon(rectangle(depth, height), SHADE)]),
      face(width),
    ]);
  const sliceTop = polygon(rectangle(16, depth), pen.leaf.tones[0].fill, pen.leaf.edge);
  return group("translate(118 172) skewY(5)", [
    block(0, 280, wrapperLeaf(pen, 280, depth)),
    [314, 362].map((x) => block(x, 16, sliceTop)),
  ]);
};

/** The top of a cake, clockwise from its left corner. The near corner has been broken off. */
const CAKE_TOP = [
  [120, 160],
  [345, 76],
  [600, 146],
  [478, 196],
  [386, 172],
  [290, 216],
];
const CAKE_HEIGHT = 126;

/** Flecks of chopped leaf over the four-sided face `a b c d`. */
const flecks = ({ leaf, random }, [a, b, c, d], count) =>
  times(count, () => {
    const across = random.between(0.08, 0.92);
    const point = along(along(a, b, across), along(d, c, across), random.between(0.05, 0.95));
    const tone = random.pick(leaf.tones);
    const outline = rectangle(random.between(9, 20), 6).map(([x, y]) => [x - 7, y - 3]);
    return place(point, random.jitter(35), polygon(roughen(random, outline, 2), tone.fill, tone.vein, 1));
  });

/** @type {Drawing} */
export const crumbleCake = (pen) => {
  const { leaf, random } = pen;
  const face = (corners, texture, shade) => {
    const outline = roughen(random, corners, 2.2);
    return [polygon(outline, leaf.tones[0].fill), texture, polygon(outline, shade, leaf.edge, 3)];
  };
  const [left, back, right, rightLip, notch, leftLip] = CAKE_TOP;
  const front = [...CAKE_TOP.slice(2), left];
  const walls = front.slice(1).map((from, index) => {
    const to = front[index];
    const corners = [from, to, ...[to, from].map(([x, y]) => [x, y + CAKE_HEIGHT])];
    return face(corners, flecks(pen, corners, to[0] - from[0]), to[1] < from[1] ? SHADE : HALF_SHADE);
  });
  const crumbs = times(240, (index) => {
    const fall = Math.sqrt(index / 240);
    return place(
      [386 + random.jitter(10 + 70 * fall + 110 * fall ** 6), 186 + 182 * fall],
      random.jitter(180),
      crumb(pen),
    );
  });
  const topFlecks = [
    flecks(pen, [left, back, notch, leftLip], 130),
    flecks(pen, [along(left, back, 0.9), right, rightLip, along(leftLip, notch, 0.8)], 130),
  ];
  return [face(CAKE_TOP, topFlecks, "none"), walls, crumbs];
};
