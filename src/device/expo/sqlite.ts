import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection, SqlValue } from "..";

export const openSqlite = async (name: string): Promise<SqlConnection> => {
  const database = await openDatabaseAsync(name);
  return {
    query: async (sql, params) => {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // After a failed statement this throws too, and would hide the real error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    execute: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
};
