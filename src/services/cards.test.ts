import { START } from "../../test/support/phone";
import { aCard, aPipe, grams, starterCollection } from "../../test/support/records";
import { MAX } from "../rules/limits";
import { DAY } from "../rules/time";
import { cardDetails } from "./card-details";
import { addCard, editCard } from "./cards";
import { addPipe } from "./pipes";
import { changeStock, reinstateEntry, removeEntry } from "./stock-entries";

test("a corrected package size rescales only what was entered in packages", async () => {
  const { collection, cardId, log, stock } = await starterCollection({
    stockMode: "package",
    quantity: { packages: 2 },
  });
  await log({ portion: { weight: grams(25) } });
  await editCard(collection, cardId, { packageSize: grams(100) });
  expect(await stock()).toBe(175);

  await changeStock(collection, cardId, "add", { weight: grams(10) });
  await editCard(collection, cardId, { packageSize: grams(50) });
  expect(await stock()).toBe(85);
  await editCard(collection, cardId, { stockMode: "weight", packageSize: null });
  expect(await stock()).toBe(85);
});

test("removing a Set stock brings back what it had settled, and can be undone", async () => {
  const { collection, cardId, log, stock } = await starterCollection();
  await log();
  const { entry } = await changeStock(collection, cardId, "set", { weight: grams(500) });
  await removeEntry(collection, entry.seq);
  expect(await stock()).toBe(47);
  await reinstateEntry(collection, entry);
  expect(await stock()).toBe(500);
});

test("stock past the limit is refused, and the opening stock cannot be removed", async () => {
  const { collection, cardId, stock } = await starterCollection();
  await expect(changeStock(collection, cardId, "add", { weight: MAX.stock })).rejects.toMatchObject({
    reason: "tooMuchStock",
  });
  await expect(removeEntry(collection, 1)).rejects.toMatchObject({ reason: "gone" });
  expect(await stock()).toBe(50);
});

test("the free limit holds when saves overlap", async () => {
  const { collection } = await starterCollection();
  const outcomes = await Promise.allSettled(Array.from({ length: 12 }, () => addCard(collection, aCard())));
  expect(outcomes.filter((outcome) => outcome.status === "fulfilled")).toHaveLength(9);
});

test("the detail gives the forecast's reasons, the stock over time and the best pipes", async () => {
  const { collection, world, cardId, log } = await starterCollection();
  const bent = await addPipe(collection, aPipe({ name: "Bent" }));
  for (const fields of [{ rating: 3 }, { rating: 4 }, { rating: 5, pipeId: bent }]) {
    world.now += DAY;
    await log(fields);
  }
  await changeStock(collection, cardId, "set", { weight: grams(30) });

  const details = await cardDetails(collection, cardId);
  expect(details.outlook).toEqual({ dailyUse: grams(0.3), runsOutAt: START + 103 * DAY, early: true });
  expect([...new Set(details.curve.map((point) => point.stock))]).toEqual([50, 47, 44, 41, 30].map(grams));
  expect(details.bestPipes).toMatchObject([
    { name: "Bent", rating: 5 },
    { name: "Apple", rating: 3.5 },
  ]);
});

test("the chart shows a session at its own time, not at the next entry", async () => {
  const { collection, world, cardId, log } = await starterCollection();
  world.now += DAY;
  await log();
  world.now += 31 * DAY;
  await changeStock(collection, cardId, "set", { weight: grams(30) });
  const { curve } = await cardDetails(collection, cardId);
  expect(curve.find((point) => point.stock === grams(47)).at).toBe(START + (32 * DAY) / 24);
});
