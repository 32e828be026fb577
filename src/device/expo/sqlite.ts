import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import type { SqlConnection, SqlValue } from "..";

export const openSqlite = async (name: string): Promise<SqlConnection> => {
  const database = await openDatabaseAsync(name);
  // Values are always bound, so the statements are few. Closing the database finalizes them.
  const statements = new Map<string, SQLiteStatement>();
  return {
    query: async (sql, params) => {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      try {
        const rows = await (
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(params)
        ).getAllAsync();
        statements.set(sql, statement);
        return rows;
      } catch (error) {
        // A statement that has failed repeats its error when it is reused, and when it is finalized.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    execute: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
};
