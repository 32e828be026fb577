import type { Dimension } from "./units";

export const TABLES = ["pipes", "tobacco", "sessions"] as const;
export type Table = (typeof TABLES)[number];

/** `names` are the headers that mean a field, without spaces or a unit, the most telling first. */
export type FieldRule = { names: string[]; dimension?: Dimension };

/** "*" stands for a header that is nothing but a unit, such as Grams or Minutes. */
const called = (names: string, dimension?: Dimension): FieldRule => ({
  names: names.split(",").map((name) => name.replace(/[\s*]/g, "")),
  dimension,
});

const NOTES = called("notes, note, comments, comment, remarks, remark");
const UNIT = called("unit, units, weight unit");

const PIPES = {
  name: called("name, pipe name, pipe, pipes, model"),
  maker: called("maker, pipe maker, brand, pipe brand, manufacturer, make, carver"),
  shape: called("shape, pipe shape"),
  material: called("material, bowl material"),
  lengthMm: called("length, overall length, total length, pipe length", "length"),
  weightG: called("weight, pipe weight, wt", "weight"),
  bowlDepthMm: called("bowl depth, chamber depth, depth", "length"),
  chamberMm: called(
    "chamber diameter, chamber dia, chamber width, bowl diameter, bowl dia, chamber",
    "length",
  ),
  filter: called("filter, filter size, filter type", "length"),
  restHours: called("rest, rest time, resting", "time"),
  bowlSize: called("bowl size, bowl capacity", "weight"),
  inRotation: called("in rotation, rotation"),
  notes: NOTES,
};

const TOBACCO = {
  name: called("blend name, tobacco name, name, blend, blends, tobacco"),
  manufacturer: called(
    "manufacturer, brand, blender, maker, tobacco manufacturer, brand name, producer, mfr",
  ),
  cut: called("cut, cut type, tobacco cut"),
  strength: called("strength, nicotine strength"),
  moisture: called("moisture"),
  container: called("container, container type"),
  finished: called("finished"),
  packageSize: called(
    "package size, tin size, pack size, size, tin weight, weight per tin, size per tin, per tin, pouch size",
    "weight",
  ),
  unit: UNIT,
  stock: called(
    `overall total, overall total weight, overall weight, stock, total stock, total weight, total, in stock,
     current stock, stock weight, remaining, weight remaining, weight left, amount left, left, on hand,
     weight, net weight, wt, total quantity, quantity, qty, *, amount`,
    "weight",
  ),
  tins: called(
    `total tins, tins, no of tins, number of tins, of tins, tin count, tin qty, stock tins, quantity tins,
     qty tins, packages, packs, total quantity, quantity, qty, count, pouches`,
    "count",
  ),
  stockMode: called("stock mode"),
  lowThreshold: called("low at, low stock at, low stock, low threshold, threshold", "weight"),
  notes: NOTES,
};

const SESSIONS = {
  start: called(
    `date, start date, session date, date smoked, date time, date and time, start, started, started at,
     timestamp, smoked at, smoked on, when, day, start time, time`,
  ),
  time: called("start time, time, time of day, start, started, hour"),
  minutes: called("duration, *, session length, length, smoking time, time", "time"),
  pipe: called("pipe, pipe name, pipe used, smoked in"),
  pipeMaker: called("pipe maker, pipe brand, pipe manufacturer, maker"),
  tobacco: called("tobacco, tobacco name, blend, blend name, tobacco blend"),
  tobaccoMaker: called(
    "tobacco manufacturer, tobacco brand, tobacco maker, blend brand, blender, manufacturer",
  ),
  amount: called("amount, amount used, amount smoked, weight, used, *, quantity, qty", "weight"),
  unit: UNIT,
  bowls: called(
    "bowls, bowls smoked, bowls used, no of bowls, number of bowls, of bowls, bowl count, bowl",
    "count",
  ),
  puffs: called("puffs, puff count", "count"),
  rating: called("rating, stars"),
  notes: NOTES,
};

export type Field = keyof typeof PIPES | keyof typeof TOBACCO | keyof typeof SESSIONS;

const RULES = { pipes: PIPES, tobacco: TOBACCO, sessions: SESSIONS };

export const fieldsOf = (table: Table): [Field, FieldRule][] =>
  Object.entries(RULES[table]) as [Field, FieldRule][];

/** The field without which no row of a table can be read. */
export const KEY_FIELD = { pipes: "name", tobacco: "name", sessions: "start" } as const;

/** Where a column goes: to a field, into the notes under its header, or nowhere. */
export type Target = Field | "extra" | "omitted";

export const targetsOf = (table: Table): Target[] => [
  ...fieldsOf(table).map(([field]) => field),
  "extra",
  "omitted",
];
