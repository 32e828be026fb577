import { aPipe, starterCollection } from "../../test/support/records";
import { historyPage } from "./history";
import { addPipe } from "./pipes";

test("pages miss and repeat nothing, even where sessions share an instant", async () => {
  const { collection, log } = await starterCollection();
  const logged = [];
  for (let count = 0; count < 50; count++) logged.unshift((await log({ portion: { weight: 1 } })).undo.id);
  const first = await historyPage(collection, {});
  const second = await historyPage(collection, {}, first.next);
  expect([...first.rows, ...second.rows].map((row) => row.id)).toEqual(logged);
  expect(second.next).toBeUndefined();
});

test("search ignores case and accents, takes SQL as text, and combines with a filter", async () => {
  const { collection, log, pipeId } = await starterCollection();
  await log({ notes: "With a Café Crème" });
  await log({ notes: "Cafe again", pipeId: await addPipe(collection, aPipe({ name: "Bent" })) });
  const found = async (filter) => (await historyPage(collection, filter)).rows.map((row) => row.notes);
  expect(await found({ query: "CREME cafe" })).toEqual(["With a Café Crème"]);
  expect(await found({ query: "café", pipeId })).toEqual(["With a Café Crème"]);
  expect(await found({ query: "x' or '1'='1" })).toEqual([]);
});
