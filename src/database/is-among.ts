import { inArray, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/** `column in (…)` as one parameter, so that any number of values make the same statement. */
export const isAmong = (column: SQLiteColumn, values: readonly unknown[]): SQL =>
  inArray(column, sql`(select value from json_each(${JSON.stringify(values)}))`);
