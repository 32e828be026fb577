import type { SqlConnection } from "../device";
import bundle from "./migrations/migrations";
import { inTransaction } from "./transaction";

/** A database at `user_version` n has had the first n of these. */
export const MIGRATIONS: readonly string[] = Object.values(bundle.migrations);

export class NewerDatabaseError extends Error {}

/** Brings a database up to date in one transaction, so that a failure leaves it as it was. */
export const migrate = async (connection: SqlConnection, migrations = MIGRATIONS): Promise<void> => {
  const version = Number((await connection.query("pragma user_version", []))[0]?.[0]);
  if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version} is not known`);
  if (version === migrations.length) return;

  // With foreign keys on, a migration that rebuilds a table would unlink every row that points at it.
  await connection.execute("pragma foreign_keys = off");
  await inTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.execute(migration);
    const broken = await connection.query("pragma foreign_key_check", []);
    if (broken.length > 0) throw new Error(`Migrating would break ${broken.length} links`);
    await connection.execute(`pragma user_version = ${migrations.length}`);
  });
};
