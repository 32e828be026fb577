import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { SqlConnection, SqlValue, Unsubscribe } from "../device";
import { migrate } from "./migrate";
import { inTransaction } from "./transaction";

export type Db = SqliteRemoteDatabase;
type Work<Result> = (db: Db) => Promise<Result>;

/**
 * The one connection, behind a queue: a statement outside it would join whichever transaction is open.
 * Work must use the `db` that it is handed. Awaiting `read` or `write` from inside would wait for ever.
 */
export type Database = {
  read: <Result>(work: Work<Result>) => Promise<Result>;
  /** Runs the work as one transaction. */
  write: <Result>(work: Work<Result>) => Promise<Result>;
  onCommit: (listener: () => void) => Unsubscribe;
  close: () => Promise<void>;
};

export const openDatabase = async (connection: SqlConnection): Promise<Database> => {
  try {
    await migrate(connection);
    await connection.execute(
      "pragma foreign_keys = on; pragma temp_store = memory; pragma cache_size = -16000",
    );
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }

  const db = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await connection.query(sql, params);
    return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
  });

  let tail: Promise<unknown> = Promise.resolve();
  const enqueue = <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = tail.then(job);
    tail = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  };

  const listeners = new Set<() => void>();
  return {
    read: (work) => enqueue(() => work(db)),
    write: async (work) => {
      const result = await enqueue(() => inTransaction(connection, () => work(db)));
      listeners.forEach((listener) => listener());
      return result;
    },
    onCommit: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
};
