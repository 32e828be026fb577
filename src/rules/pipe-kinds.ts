import { fold } from "./search";

export const FILTERS = ["none", "6mm", "9mm", "other"] as const;

export const DIMENSIONS = [
  { name: "lengthMm", unit: "mm" },
  { name: "weightG", unit: "g" },
  { name: "bowlDepthMm", unit: "mm" },
  { name: "chamberMm", unit: "mm" },
] as const;

export const SHAPES = [
  "billiard",
  "bent",
  "apple",
  "bentApple",
  "dublin",
  "bulldog",
  "poker",
  "pot",
  "prince",
  "canadian",
  "churchwarden",
  "calabash",
  "cob",
  "freehand",
] as const;
export type Shape = (typeof SHAPES)[number];

/** Words that name a shape or a near relative, the most telling first. */
const SHAPE_WORDS: readonly [Shape, RegExp][] = [
  ["churchwarden", /warden/],
  ["calabash", /calabash/],
  ["bentApple", /bent ?(apple|ball|egg|brandy)|author|tomato/],
  ["bulldog", /bulldog|rhodesian|bullmoose/],
  ["dublin", /dublin|zulu|cutty|acorn|horn/],
  ["poker", /poker|cherrywood|tankard|sitter/],
  ["canadian", /canadian|lovat|liverpool|lumberman/],
  ["prince", /prince|diplomat/],
  ["freehand", /freehand|volcano|blowfish/],
  ["apple", /apple|ball|egg|brandy/],
  ["pot", /\bpot\b/],
  ["cob", /cob/],
  ["bent", /bent|oom ?paul|hungarian/],
];

/** The drawing nearest to a shape as its owner typed it. */
export const nearestShape = (shape: string | null): Shape => {
  const folded = fold(shape ?? "");
  return SHAPE_WORDS.find(([, words]) => words.test(folded))?.[0] ?? "billiard";
};

const USUAL_REST_HOURS = {
  briar: null,
  meerschaum: 4,
  cornCob: 12,
  clay: 2,
  morta: 24,
  olivewood: 48,
  fruitwood: 48,
};
export type Material = keyof typeof USUAL_REST_HOURS;
export const MATERIALS = Object.keys(USUAL_REST_HOURS) as Material[];

/** The rest that collectors usually give a material. For briar, that is the user's own default. */
export const usualRestHours = (material: Material, ownDefault: number): number =>
  USUAL_REST_HOURS[material] ?? ownDefault;
