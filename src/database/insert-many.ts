import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db } from ".";

const BATCH = 1000;

/**
 * Inserts any number of whole rows. Each batch travels as one JSON parameter, which is many times quicker than
 * binding every value. `afterBatch` is told how many rows are in, and may throw to stop.
 */
export const insertMany = async <Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table["$inferSelect"][],
  afterBatch?: (inserted: number) => unknown,
): Promise<void> => {
  const columns = Object.entries(getTableColumns(table));
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join());
  const values = sql.raw(columns.map((_, index) => `value ->> '$[${index}]'`).join());
  for (let from = 0; from < rows.length; from += BATCH) {
    const batch = rows.slice(from, from + BATCH).map((row) => columns.map(([key]) => row[key]));
    await db.run(
      sql`insert into ${table} (${names}) select ${values} from json_each(${JSON.stringify(batch)})`,
    );
    await afterBatch?.(from + batch.length);
  }
};
