import { Column, is, sql, type SQL } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db } from ".";

/**
 * Reads some fields of a whole table. The rows travel as one JSON text, which for hundreds of them
 * is several times quicker than handing over and mapping every value.
 */
export const selectAll = async <Fields extends Record<string, SQLiteColumn | SQL>>(
  db: Db,
  table: SQLiteTable,
  fields: Fields,
  order: SQLiteColumn,
): Promise<SelectResultFields<Fields>[]> => {
  const columns = Object.entries(fields).map(([key, field]) => ({
    key,
    field,
    name: sql.identifier(key),
    boolean: is(field, Column) && field.dataType === "boolean",
  }));
  const names = sql.join(
    columns.map(({ name }) => name),
    sql`, `,
  );
  const selected = sql.join(
    columns.map(({ field, name }) => sql`${field} as ${name}`),
    sql`, `,
  );
  const [json] = await db.get<[string]>(
    sql`select json_group_array(json_array(${names})) from (select ${selected} from ${table} order by ${order})`,
  );
  return (JSON.parse(json) as unknown[][]).map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach(({ key, boolean }, index) => (row[key] = boolean ? values[index] === 1 : values[index]));
    return row as SelectResultFields<Fields>;
  });
};
