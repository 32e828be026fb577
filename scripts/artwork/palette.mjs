/**
 * @typedef {object} Tone The inks of one piece of leaf.
 * @property {string} fill
 * @property {string} vein
 * @property {string} edge
 * @property {string} glint A thread too fine to outline.
 * @property {string} gap What shows between such threads.
 */
/** @typedef {{ tones: Tone[], edge: string }} Leaf The first tone is that of the wrapper leaf. */
/** @typedef {{ leaf: Leaf, random: import("./random.mjs").Random }} Pen */
/** @typedef {(pen: Pen) => import("./svg.mjs").Markup} Drawing */

export const GROUND = "#14100C";
export const PANEL = "#241C14";
export const ACCENT = "#F0A843";
export const MUTED = "#B9A58A";
export const HATCH = "#54432F";
export const SHADE = "#2A0E0270";
export const HALF_SHADE = "#2A0E0238";

const BLACK_EDGE = "#A68B68";
const lit = (fill, vein) => ({ fill, vein, edge: "#1C1209", glint: fill, gap: vein });
const black = (fill, glint) => ({ fill, vein: "#7A6549", edge: BLACK_EDGE, glint, gap: GROUND });

const gold = lit("#D99C40", "#84511A");
const lemon = lit("#EBBF68", "#966526");
const orange = lit("#B8742A", "#683B12");
const tan = lit("#B57A43", "#6B3F1C");
const chestnut = lit("#94582C", "#4E2A12");
const umber = lit("#734021", "#38200F");
const peat = black("#33241A", "#7F6446");
const pitch = black("#17110D", "#5C4631");

/** The dark leaf at the heart of a spun tobacco. */
export const CORE = { fill: "#5C341A", flecks: [pitch.fill, peat.fill, chestnut.fill] };

/** @type {Record<string, Leaf>} */
export const LEAVES = {
  bright: { tones: [gold, lemon, orange, gold], edge: gold.edge },
  brown: { tones: [chestnut, tan, umber, chestnut], edge: chestnut.edge },
  dark: { tones: [peat, pitch, black("#453122", BLACK_EDGE), pitch], edge: BLACK_EDGE },
  mottled: { tones: [tan, pitch, gold, peat, chestnut, lemon, pitch, gold], edge: BLACK_EDGE },
};
