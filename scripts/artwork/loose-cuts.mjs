import { heap } from "./heap.mjs";
import { crumb, cube, scrap, splinter, strip, wisp } from "./pieces.mjs";

/** @typedef {import("./palette.mjs").Drawing} Drawing */

/** @type {Drawing} */
export const ribbon = (pen) => heap(pen, { pieces: [strip], spacing: 20, tilt: 42 });

/** @type {Drawing} */
export const shag = (pen) => heap(pen, { pieces: [wisp], spacing: 18, tilt: 40 });

/** @type {Drawing} */
export const readyRubbed = (pen) => heap(pen, { pieces: [splinter], spacing: 16, tilt: 48 });

/** @type {Drawing} */
export const coarseCut = (pen) => heap(pen, { pieces: [scrap], spacing: 30, tilt: 60 });

/** @type {Drawing} */
export const cubeCut = (pen) => heap(pen, { pieces: [cube], spacing: 28, tilt: 35 });

/** @type {Drawing} */
export const mixture = (pen) =>
  heap(pen, { pieces: [scrap, strip, splinter, cube, wisp, strip, crumb], spacing: 18, tilt: 50 });
