import { table } from "./heap.mjs";
import { coarseCut, cubeCut, mixture, readyRubbed, ribbon, shag } from "./loose-cuts.mjs";
import { LEAVES, PANEL } from "./palette.mjs";
import { brokenFlake, crumbleCake, flake, plug } from "./pressed-cuts.mjs";
import { createRandom } from "./random.mjs";
import { toWebp } from "./rasterise.mjs";
import { coin, rope } from "./spun-cuts.mjs";
import { backdrop, svgDocument } from "./svg.mjs";

const MAX_BYTES = 25_000;

const CUTS = {
  ribbon,
  flake,
  "broken-flake": brokenFlake,
  "ready-rubbed": readyRubbed,
  "coarse-cut": coarseCut,
  mixture,
  "crumble-cake": crumbleCake,
  coin,
  shag,
  plug,
  "cube-cut": cubeCut,
  rope,
};

/** Encodes at the best quality that stays within the size limit. */
const encodeWithinLimit = async (page, name, svg) => {
  for (let percent = 90; percent >= 20; percent -= 5) {
    const image = await toWebp(page, svg, percent / 100);
    if (image.length <= MAX_BYTES) return image;
  }
  throw new Error(`${name} is too detailed to fit in ${MAX_BYTES} bytes`);
};

/**
 * Draws every cut in every leaf colour.
 * @param {import("@playwright/test").Page} page
 * @returns {Promise<Record<string, Buffer>>} The images by file name.
 */
export const drawCatalog = async (page) => {
  const files = {};
  for (const [cutName, draw] of Object.entries(CUTS)) {
    for (const [leafName, leaf] of Object.entries(LEAVES)) {
      const name = `${cutName}-${leafName}`;
      const pen = { leaf, random: createRandom(name) };
      const svg = svgDocument(720, 420, [backdrop(PANEL), table(pen), draw(pen)]);
      files[`${name}.webp`] = await encodeWithinLimit(page, name, svg);
    }
  }
  return files;
};
