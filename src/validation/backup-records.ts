import { z } from "zod";
import { FILTERS } from "../rules/pipe-kinds";
import { STOCK_MODES } from "../rules/stock";
import { level } from "./fields";

// These bounds are wider than the forms' on purpose. They admit all that the app can come to hold, by any
// series of edits, and keep out only what the database or a screen could not deal with.

const id = z.string().min(1);
export const instant = z.number().min(-1e14).max(1e14);
const measurement = z.number().min(0).max(1e6);
const micrograms = z.number().min(0).max(1e18).refine(Number.isInteger);
const optionalText = z.string().nullable();
/** In the order of recording. */
export const place = z.int().min(0).max(1e15);

const named = { id, name: z.string(), nameOnly: z.boolean(), createdAt: instant, notes: z.string() };

const SCHEMAS = {
  pipes: z.object({
    ...named,
    maker: optionalText,
    shape: optionalText,
    material: z.string(),
    lengthMm: measurement.nullable(),
    weightG: measurement.nullable(),
    bowlDepthMm: measurement.nullable(),
    chamberMm: measurement.nullable(),
    filter: z.enum(FILTERS),
    restHours: measurement,
    bowlSize: micrograms.nullable(),
    inRotation: z.boolean(),
    dryingUntil: instant.nullable(),
    updatedAt: instant,
  }),
  photos: z.object({
    /** It names the photo's files in a backup. */
    id: z.string().regex(/^[\w-]{1,64}$/),
    pipeId: id,
    position: z.int().min(0).max(3),
  }),
  cards: z
    .object({
      ...named,
      catalogId: optionalText,
      manufacturer: optionalText,
      cut: z.string(),
      strength: level,
      moisture: level,
      stockMode: z.enum(STOCK_MODES),
      packageSize: micrograms.positive().nullable(),
      lowThreshold: micrograms,
    })
    .refine((card) => card.stockMode === "weight" || card.packageSize !== null, { path: ["packageSize"] }),
  entries: z.object({
    seq: place.positive(),
    cardId: id,
    kind: z.enum(["opening", "add", "set"]),
    amount: micrograms,
    packages: z.number().min(0).nullable(),
    at: instant,
  }),
  sessions: z
    .object({
      id,
      seq: place.positive(),
      pipeId: id.nullable(),
      cardId: id.nullable(),
      startedAt: instant,
      endedAt: instant,
      utcOffset: z.number().min(-1440).max(1440),
      // Small enough that SQLite's sum of all sessions cannot overflow.
      amount: micrograms.positive().max(1e13),
      countedIn: z.enum(["import", "opening"]).nullable(),
      puffs: z.int().min(0),
      rating: level.nullable(),
      notes: z.string(),
    })
    .refine((session) => session.endedAt >= session.startedAt, { path: ["endedAt"] }),
  estimates: z.object({
    id,
    cardId: id.nullable(),
    cut: z.string(),
    moisture: level,
    tempC: z.number(),
    humidityPct: z.number(),
    windKph: z.number(),
    minutes: z.int().min(0),
    source: z.enum(["weather", "manual"]),
    createdAt: instant,
  }),
};

export type RecordKind = keyof typeof SCHEMAS;
export type BackupRecords = { [Kind in RecordKind]: z.infer<(typeof SCHEMAS)[Kind]> };

export const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<BackupRecords[Kind]> } = SCHEMAS;

/** A kind comes after those that it links to. */
export const RECORD_KINDS = Object.keys(SCHEMAS) as RecordKind[];

export const fieldsOf = <Kind extends RecordKind>(kind: Kind): (keyof BackupRecords[Kind] & string)[] =>
  Object.keys(SCHEMAS[kind].shape) as (keyof BackupRecords[Kind] & string)[];

export type Counts = Record<RecordKind, number>;

export const totalOf = (counts: Counts): number => RECORD_KINDS.reduce((sum, kind) => sum + counts[kind], 0);
