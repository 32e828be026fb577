import type { Db } from ".";

/** Values for a statement's placeholders, by name. */
export type Params = Record<string, string | number>;

/**
 * A query with placeholders that is built once for each database, not once for each call:
 * building its SQL takes longer than running most of ours.
 */
export const statement = <Prepared>(
  build: (db: Db) => { prepare: () => Prepared },
): ((db: Db) => Prepared) => {
  const built = new WeakMap<Db, Prepared>();
  return (db) => {
    const prepared = built.get(db) ?? build(db).prepare();
    built.set(db, prepared);
    return prepared;
  };
};
