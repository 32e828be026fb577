import { DAY, HOUR, MINUTE, SECOND } from "../rules/time";
import { MICROGRAMS_PER } from "../rules/weight";

export type Dimension = "weight" | "length" | "time" | "count";

/** Sizes are in micrograms, millimetres or milliseconds. */
export const UNITS = {
  g: { dimension: "weight", size: MICROGRAMS_PER.g, spelt: /^(g|grs?|gms?|gram(me?)?s?)$/ },
  oz: { dimension: "weight", size: MICROGRAMS_PER.oz, spelt: /^(ozs?|ounces?)$/ },
  kg: { dimension: "weight", size: MICROGRAMS_PER.kg, spelt: /^(kgs?|kilo(gram(me?)?)?s?)$/ },
  lb: { dimension: "weight", size: MICROGRAMS_PER.lb, spelt: /^(lbs?|pounds?)$/ },
  mm: { dimension: "length", size: 1, spelt: /^(mm|millimet(er|re)s?)$/ },
  cm: { dimension: "length", size: 10, spelt: /^(cm|centimet(er|re)s?)$/ },
  in: { dimension: "length", size: 25.4, spelt: /^(ins?|inch(es)?|["”]|′′|'')$/ },
  s: { dimension: "time", size: SECOND, spelt: /^(s|secs?|seconds?)$/ },
  min: { dimension: "time", size: MINUTE, spelt: /^(m|mins?|minutes?)$/ },
  h: { dimension: "time", size: HOUR, spelt: /^(h|hrs?|hours?)$/ },
  d: { dimension: "time", size: DAY, spelt: /^(d|days?)$/ },
  each: {
    dimension: "count",
    size: 1,
    spelt: /^([x×]|pouch(es)?|(tin|can|jar|bag|pack|package|pc|bowl|puff|star)s?)$/,
  },
} satisfies Record<string, { dimension: Dimension; size: number; spelt: RegExp }>;
export type Unit = keyof typeof UNITS;

const ALL = Object.keys(UNITS) as Unit[];

export const unitsOf = (dimension: Dimension): Unit[] =>
  ALL.filter((unit) => UNITS[unit].dimension === dimension);

export const unitNamed = (word: string): Unit | undefined => {
  const bare = word.toLowerCase().replace(/[()[\].]/g, "");
  return ALL.find((unit) => UNITS[unit].spelt.test(bare));
};
