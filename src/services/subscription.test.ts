import { newCollection, settled } from "../../test/support/phone";
import { cachedEntitlement, checkEntitlement, purchase, restorePurchase } from "./subscription";

test("a slow check that began before a purchase does not take it away", async () => {
  const { collection, device, world } = await newCollection();
  let answer;
  device.billing.getEntitlement = () => new Promise((resolve) => (answer = resolve));
  const check = checkEntitlement(collection);
  await settled();
  world.store = "active";
  await purchase(collection, "annual");
  answer({ active: false, plan: "none", expiresAt: null });
  await check;
  expect((await cachedEntitlement(collection)).active).toBe(true);
});

test.each(["unreachable", "refused"])("a restore that is %s leaves the entitlement", async (state) => {
  const { collection, world } = await newCollection({ subscribed: true });
  world.store = state;
  expect([await restorePurchase(collection), (await cachedEntitlement(collection)).active]).toEqual([
    state,
    true,
  ]);
});

test("without a store nothing is unlocked", async () => {
  const { collection, device } = await newCollection();
  delete device.billing;
  expect([await purchase(collection, "annual"), (await cachedEntitlement(collection)).active]).toEqual([
    "unavailable",
    false,
  ]);
});
