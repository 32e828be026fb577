import { count, sql } from "drizzle-orm";
import type { Db } from "../database";
import { cards, entitlements, pipes } from "../database/tables";
import { mayAdd } from "../rules/limits";
import type { Collection } from "./collection";
import { Refusal, required } from "./refusal";

const LIMITED = { pipes, cards };
export type LimitedKind = keyof typeof LIMITED;

export type Allowance = { held: number; subscribed: boolean };

export const readAllowance = async (db: Db, kind: LimitedKind): Promise<Allowance> =>
  required(
    await db
      .select({
        held: count(),
        subscribed: sql`exists (select 1 from ${entitlements} where active)`.mapWith(Boolean),
      })
      .from(LIMITED[kind])
      .get(),
  );

export const allowance = ({ database }: Collection, kind: LimitedKind): Promise<Allowance> =>
  database.read((db) => readAllowance(db, kind));

/** Every write that adds pipes or cards calls this inside its transaction. */
export const requireRoom = async (db: Db, kind: LimitedKind, adding: number): Promise<void> => {
  const { held, subscribed } = await readAllowance(db, kind);
  if (!mayAdd(held, adding, subscribed)) throw new Refusal("limit");
};
