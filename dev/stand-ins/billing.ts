import type { Billing, Entitlement, Plan, SqlConnection, SqlValue } from "../../src/device";
import { DAY } from "../../src/rules/time";
import { answers } from "./answers";
import { movableClock } from "./clock";
import { openInThisTab } from "./database";

const TERM = { monthly: 30 * DAY, annual: 365 * DAY };
const SLOW_MS = 3000;

export const PURCHASE_STATES = ["none", "active", "expired"] as const;
export type PurchaseState = (typeof PURCHASE_STATES)[number];

let store: Promise<SqlConnection> | undefined;

/** The store has its own database, which outlives a reset. `known` is whether this install has the receipt. */
const query = async (sql: string, ...params: SqlValue[]): Promise<SqlValue[][]> => {
  store ??= openInThisTab("briarwise-store.db").then(async (connection) => {
    await connection.execute(
      "create table if not exists purchase (id integer primary key, plan, expires_at, known)",
    );
    return connection;
  });
  return (await store).query(sql, params);
};

const record = (plan: Plan, expiresAt: number): Promise<unknown> =>
  query("replace into purchase values (1, ?, ?, 1)", plan, expiresAt);

const entitlement = async (): Promise<Entitlement> => {
  const [row] = (await query("select plan, expires_at from purchase where known")) as [Plan, number][];
  return row
    ? { active: row[1] > movableClock.now(), plan: row[0], expiresAt: row[1] }
    : { active: false, plan: "none", expiresAt: null };
};

const call = async <Answer>(answer: () => Promise<Answer>): Promise<Answer | "refused"> => {
  const { billing } = answers.get();
  if (billing === "unreachable") throw new Error("The store is out of reach");
  if (billing === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
  return billing === "refused" ? billing : answer();
};

export const localBilling: Billing = {
  getProducts: () =>
    call(async () => [
      { plan: "monthly", price: "$1.99" },
      { plan: "annual", price: "$14.99" },
    ]),
  purchase: (plan) => call(() => record(plan, movableClock.now() + TERM[plan]).then(entitlement)),
  restore: () => call(() => query("update purchase set known = 1").then(entitlement)),
  getEntitlement: () => call(entitlement),
};

export const setPurchase = (state: PurchaseState): Promise<unknown> =>
  state === "none"
    ? query("delete from purchase")
    : record("annual", movableClock.now() + (state === "active" ? TERM.annual : -DAY));

export const forgetInstall = (): Promise<unknown> => query("update purchase set known = 0");
