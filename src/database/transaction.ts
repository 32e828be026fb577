import type { SqlConnection } from "../device";

export const inTransaction = async <Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> => {
  try {
    await connection.execute("begin immediate");
    const result = await work();
    await connection.execute("commit");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on some errors, such as a full disk, and then refuses this.
    await connection.execute("rollback").catch(() => undefined);
    throw error;
  }
};
