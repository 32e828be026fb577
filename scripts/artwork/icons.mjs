import { ACCENT, GROUND, MUTED } from "./palette.mjs";
import { toPng } from "./rasterise.mjs";
import { backdrop, group, path, svgDocument } from "./svg.mjs";

const WHITE = "#FFFFFF";

// A bent billiard above the double rule that closes a ledger's total.
const RIM = "M4.4 26H35.6Q37.2 26 37.5 27.6L38.3 32H1.7L2.5 27.6Q2.8 26 4.4 26Z";
const BOWL = `M1.3 34.8H38.7C39.5 40 40 45.4 40 51C40 57.4 45 58.6 49.6 54L64 39L75 49.2
  C69 55.8 63.6 62.4 56.6 68.4C48 75.8 38.6 80 27 80C9.6 80 0 69.6 0 53C0 46.6 0.5 40.6 1.3 34.8Z`;
const BAND = "M65.9 37L69.7 33L80.6 43.1L76.9 47.2Z";
const STEM = `M71.6 31C84 18 95 9.4 115.6 10.4Q116 8.8 117.8 9Q120.2 9.3 120 13.2Q119.8 17.2 117.3 17.1
  Q115.6 17 115.4 15.5C100 15.8 92.4 29 82.5 41.1Z`;
const PIPE = RIM + BOWL + BAND + STEM;
const DOUBLE_RULE = "M0 88H120V91H0ZM0 95H120V98H0Z";
const MARK_WIDTH = 120;

const pipeAlone = (colour) => group("translate(-60 -44.5)", path(PIPE, colour));
const ledgerMark = (pipeColour, ruleColour) =>
  group("translate(-60 -54.5)", [path(PIPE, pipeColour), path(DOUBLE_RULE, ruleColour)]);

// `span` is the share of the icon's width that the mark takes. This one fits Android's safe circle.
const SAFE_SPAN = 0.46;

const ICONS = {
  "icon.png": { size: 1024, span: 0.68, mark: ledgerMark(ACCENT, MUTED), opaque: true },
  "adaptive-foreground.png": { size: 1024, span: SAFE_SPAN, mark: ledgerMark(ACCENT, MUTED) },
  "adaptive-monochrome.png": { size: 1024, span: SAFE_SPAN, mark: ledgerMark(WHITE, WHITE) },
  "splash.png": { size: 1024, span: SAFE_SPAN, mark: ledgerMark(ACCENT, MUTED) },
  "notification.png": { size: 96, span: 0.9, mark: pipeAlone(WHITE) },
  "favicon.png": { size: 48, span: 0.86, mark: pipeAlone(ACCENT), opaque: true },
};

/**
 * @param {import("@playwright/test").Page} page
 * @returns {Promise<Record<string, Buffer>>} The images by file name.
 */
export const drawIcons = async (page) => {
  const files = {};
  for (const [name, { size, span, mark, opaque }] of Object.entries(ICONS)) {
    const centred = group(`translate(${size / 2} ${size / 2}) scale(${(size * span) / MARK_WIDTH})`, mark);
    const svg = svgDocument(size, size, [backdrop(opaque ? GROUND : "none"), centred]);
    files[name] = await toPng(page, svg);
  }
  return files;
};
