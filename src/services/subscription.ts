import type { Db } from "../database";
import { entitlements } from "../database/tables";
import type { Billing, Entitlement, Plan, Product } from "../device";
import { track } from "./analytics";
import type { Collection } from "./collection";

type StoreFailure = "unavailable" | "unreachable" | "refused";
export type StoreOutcome = "active" | "inactive" | StoreFailure;

const askStore = async <Answer>(
  { device }: Collection,
  call: (billing: Billing) => Promise<Answer>,
): Promise<Answer | StoreFailure> => {
  try {
    return device.billing ? await call(device.billing) : "unavailable";
  } catch {
    return "unreachable";
  }
};

const readCache = async (db: Db): Promise<Entitlement> => {
  const { active, plan, expiresAt } = entitlements;
  const cached = await db.select({ active, plan, expiresAt }).from(entitlements).get();
  return cached ?? { active: false, plan: "none", expiresAt: null };
};

const writeCache = async (
  db: Db,
  { active, plan, expiresAt }: Entitlement,
  checkedAt: number,
): Promise<void> => {
  const row = { id: 1, active, plan, expiresAt, checkedAt };
  await db.insert(entitlements).values(row).onConflictDoUpdate({ target: entitlements.id, set: row });
};

export const cachedEntitlement = ({ database }: Collection): Promise<Entitlement> => database.read(readCache);

/** Asks the store. An answer replaces the cached entitlement; a failure leaves it as it is. */
export const checkEntitlement = async (collection: Collection): Promise<void> => {
  const before = await cachedEntitlement(collection);
  const answer = await askStore(collection, (billing) => billing.getEntitlement());
  if (typeof answer === "string") return;
  await collection.database.write(async (db) => {
    const boughtMeanwhile = !before.active && (await readCache(db)).active;
    if (!boughtMeanwhile) await writeCache(db, answer, collection.device.clock.now());
  });
};

const acquire = async (
  collection: Collection,
  call: (billing: Billing) => Promise<Entitlement | "refused">,
): Promise<StoreOutcome> => {
  const answer = await askStore(collection, call);
  if (typeof answer === "string") return answer;
  await collection.database.write((db) => writeCache(db, answer, collection.device.clock.now()));
  return answer.active ? "active" : "inactive";
};

export const purchase = async (collection: Collection, plan: Plan): Promise<StoreOutcome> => {
  const outcome = await acquire(collection, (billing) => billing.purchase(plan));
  if (outcome === "active") track(collection, "subscribed");
  return outcome;
};

export const restorePurchase = (collection: Collection): Promise<StoreOutcome> =>
  acquire(collection, (billing) => billing.restore());

export const listProducts = (collection: Collection): Promise<Product[] | StoreFailure> =>
  askStore(collection, (billing) => billing.getProducts());
