import initSqlJs, { type Database, type Statement } from "sql.js";
import type { SqlConnection, SqlValue } from "../../src/device";

const engine = initSqlJs();

/** A real SQLite database in memory, empty or from the bytes of a database file. */
export const newSqlite = async (file?: Uint8Array) => new (await engine).Database(file);

/** Closing the connection keeps the database, as closing a file would, and drops an unfinished transaction. */
export const connectTo = (sqlite: Database): SqlConnection => {
  const rollBack = () => {
    try {
      sqlite.exec("rollback");
    } catch {
      // No transaction was open.
    }
  };
  rollBack();
  return {
    query: async (sql, params) => {
      const statement: Statement = sqlite.prepare(sql);
      try {
        statement.bind(params);
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
    execute: async (sql) => void sqlite.exec(sql),
    close: async () => rollBack(),
  };
};

/** Every row of every table, in an order that does not depend on how they were written. */
export const dumpTables = (sqlite: Database) => {
  const rowsOf = (sql: string) => sqlite.exec(sql)[0]?.values ?? [];
  const tables = rowsOf("select name from sqlite_master where type = 'table' order by name").flat();
  return Object.fromEntries(tables.map((table) => [table, rowsOf(`select * from "${table}" order by 1`)]));
};
