import { sql } from "drizzle-orm";
import { check, index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { FILTERS } from "../rules/pipe-kinds";
import { STOCK_MODES } from "../rules/stock";

// Times are milliseconds since 1970 in UTC. Columns that end in _ug hold whole micrograms.
// Notes come last in each table, so that reading the other columns never walks through long text.

export const pipes = sqliteTable(
  "pipes",
  {
    id: text("id").primaryKey(),
    name: text("name").notNull(),
    nameKey: text("name_key").notNull(),
    maker: text("maker"),
    shape: text("shape"),
    material: text("material").notNull(),
    lengthMm: real("length_mm"),
    weightG: real("weight_g"),
    bowlDepthMm: real("bowl_depth_mm"),
    chamberMm: real("chamber_mm"),
    filter: text("filter", { enum: FILTERS }).notNull(),
    restHours: real("rest_hours").notNull(),
    bowlSize: integer("bowl_size_ug"),
    inRotation: integer("in_rotation", { mode: "boolean" }).notNull(),
    dryingUntil: integer("drying_until"),
    /** Known only from an imported session, so that a later import may fill it in. */
    nameOnly: integer("name_only", { mode: "boolean" }).notNull().default(false),
    createdAt: integer("created_at").notNull(),
    updatedAt: integer("updated_at").notNull(),
    notes: text("notes").notNull(),
  },
  (table) => [index("pipes_by_name").on(table.nameKey)],
);

export const pipePhotos = sqliteTable(
  "pipe_photos",
  {
    id: text("id").primaryKey(),
    pipeId: text("pipe_id")
      .notNull()
      .references(() => pipes.id, { onDelete: "cascade" }),
    /** A name without a folder: the app's folder moves when iOS updates the app. */
    fileName: text("file_name").notNull().unique(),
    position: integer("position").notNull(),
  },
  (table) => [
    index("photos_by_pipe").on(table.pipeId, table.position, table.fileName),
    check("four_photos", sql`position between 0 and 3`),
  ],
);

/** Photo files that may be on disk though no pipe holds them. Only files named here are ever deleted. */
export const loosePhotos = sqliteTable("loose_photos", { fileName: text("file_name").primaryKey() });

export const cards = sqliteTable(
  "cards",
  {
    id: text("id").primaryKey(),
    catalogId: text("catalog_id"),
    name: text("name").notNull(),
    nameKey: text("name_key").notNull(),
    manufacturer: text("manufacturer"),
    cut: text("cut").notNull(),
    strength: integer("strength").notNull(),
    moisture: integer("moisture").notNull(),
    stockMode: text("stock_mode", { enum: STOCK_MODES }).notNull(),
    packageSize: integer("package_size_ug"),
    /** The ledger's result, rewritten by every transaction that changes the ledger. */
    stock: integer("stock_ug").notNull(),
    lowThreshold: integer("low_threshold_ug").notNull(),
    nameOnly: integer("name_only", { mode: "boolean" }).notNull().default(false),
    createdAt: integer("created_at").notNull(),
    notes: text("notes").notNull(),
  },
  (table) => [
    index("cards_by_name").on(table.nameKey),
    check("stock_not_negative", sql`stock_ug >= 0`),
    check("packages_have_a_size", sql`stock_mode = 'weight' or ifnull(package_size_ug, 0) > 0`),
  ],
);

export const stockEntries = sqliteTable(
  "stock_entries",
  {
    seq: integer("seq").primaryKey(),
    cardId: text("card_id")
      .notNull()
      .references(() => cards.id, { onDelete: "cascade" }),
    kind: text("kind", { enum: ["opening", "add", "set"] }).notNull(),
    amount: integer("amount_ug").notNull(),
    /** Set where the entry was made in packages, so that it follows a corrected package size. */
    packages: real("packages"),
    at: integer("at").notNull(),
  },
  (table) => [index("entries_by_card").on(table.cardId), check("entry_not_negative", sql`amount_ug >= 0`)],
);

export const sessions = sqliteTable(
  "sessions",
  {
    seq: integer("seq").primaryKey(),
    id: text("id").notNull().unique(),
    pipeId: text("pipe_id").references(() => pipes.id, { onDelete: "set null" }),
    cardId: text("card_id").references(() => cards.id, { onDelete: "set null" }),
    startedAt: integer("started_at").notNull(),
    endedAt: integer("ended_at").notNull(),
    /** Minutes east of UTC at the start, where the session was logged. */
    utcOffset: integer("utc_offset").notNull(),
    amount: integer("amount_ug").notNull(),
    /** Why the session takes nothing from stock: it was imported, or the opening stock allows for it. */
    countedIn: text("counted_in", { enum: ["import", "opening"] }),
    puffs: integer("puffs").notNull(),
    rating: integer("rating"),
    notesKey: text("notes_key").notNull(),
    notes: text("notes").notNull(),
  },
  ({ seq, pipeId, cardId, startedAt, endedAt, utcOffset, amount, countedIn, rating, notesKey }) => [
    // Each index also carries the columns that its queries sum, so that they never visit the table.
    index("sessions_by_start").on(startedAt, seq, utcOffset, amount, pipeId, cardId, rating),
    index("sessions_by_pipe").on(pipeId, startedAt, seq),
    index("sessions_by_pipe_end").on(pipeId, endedAt),
    index("sessions_by_pairing").on(pipeId, cardId, rating, amount),
    index("sessions_by_card").on(cardId, startedAt, seq, amount, countedIn),
    index("sessions_by_card_order").on(cardId, seq, startedAt, amount, countedIn),
    index("sessions_rated")
      .on(cardId, pipeId, rating, amount)
      .where(sql`rating is not null`),
    index("sessions_with_notes")
      .on(startedAt, seq, notesKey)
      .where(sql`notes_key <> ''`),
    check("amount_above_zero", sql`amount_ug > 0`),
    check("ends_after_start", sql`ended_at >= started_at`),
  ],
);

/** One row: the last place given out in the order of recording, which sessions and stock entries share. */
export const recordingOrder = sqliteTable("recording_order", {
  id: integer("id").primaryKey(),
  last: integer("last").notNull(),
});

export const dryingEstimates = sqliteTable(
  "drying_estimates",
  {
    id: text("id").primaryKey(),
    cardId: text("card_id").references(() => cards.id, { onDelete: "set null" }),
    cut: text("cut").notNull(),
    moisture: integer("moisture").notNull(),
    tempC: real("temp_c").notNull(),
    humidityPct: real("humidity_pct").notNull(),
    windKph: real("wind_kph").notNull(),
    minutes: integer("minutes").notNull(),
    source: text("source", { enum: ["weather", "manual"] }).notNull(),
    createdAt: integer("created_at").notNull(),
  },
  (table) => [index("estimates_by_card").on(table.cardId, table.createdAt)],
);

/** One row, written by a restore's transaction: what has to follow it outside the database. */
export const lastRestore = sqliteTable("last_restore", {
  id: integer("id").primaryKey(),
  /** The path of the backup of what the restore replaced. */
  safetyCopy: text("safety_copy"),
  /** The restored settings as JSON, until they have reached the settings store. */
  pendingSettings: text("pending_settings"),
});

/** One row: the store's last answer. */
export const entitlements = sqliteTable("entitlement", {
  id: integer("id").primaryKey(),
  active: integer("active", { mode: "boolean" }).notNull(),
  plan: text("plan", { enum: ["monthly", "annual", "none"] }).notNull(),
  expiresAt: integer("expires_at"),
  checkedAt: integer("checked_at").notNull(),
});
