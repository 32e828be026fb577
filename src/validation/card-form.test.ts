import { grams, starterCollection } from "../../test/support/records";
import { cardToEdit } from "../services/card-views";
import { cardForm, cardValues, untouchedQuantity } from "./card-form";
import { changesTo } from "./fields";
import { inUnit, readWeight, weightText } from "./weight-field";

const typed = (text, unit = "g") => ({ text, unit, stored: null });

test("opening a card in ounces and saving it changes nothing", async () => {
  const { collection, cardId } = await starterCollection();
  const card = await cardToEdit(collection, cardId);
  expect(changesTo({ ...card, quantity: null }, cardForm(",").parse(cardValues(card, "oz", ",")))).toEqual(
    {},
  );
});

test("switching the unit converts a stored weight and keeps a typed number", () => {
  expect(inUnit(weightText(grams(50), "g", "."), "oz", ".").text).toBe("1.76");
  expect(readWeight(inUnit(typed("2"), "oz", "."), ".", { max: grams(100) })).toEqual({ value: 56_699_000 });
});

test("the untouched quantity follows the package size being typed", async () => {
  const { collection, cardId, log } = await starterCollection({
    stockMode: "package",
    quantity: { packages: 2 },
  });
  await log({ portion: { weight: grams(25) } });
  const { runs } = await cardToEdit(collection, cardId);
  expect(untouchedQuantity(runs, typed("100"), ".")).toMatchObject({
    packages: "1.75",
    weight: { text: "175" },
  });
});

test("every wrong field gets its own message", () => {
  const values = {
    ...cardValues(null, "g", "."),
    weight: typed("1000001"),
    lowThreshold: typed("-1"),
    notes: "x".repeat(10_001),
  };
  const messages = cardForm(".")
    .safeParse(values)
    .error.issues.map((issue) => [issue.path[0], issue.message]);
  expect(Object.fromEntries(messages)).toEqual({
    name: "Enter a name.",
    weight: "Enter at most 1000000 g.",
    lowThreshold: "Enter 0 or more.",
    notes: "Use at most 10000 characters. This has 10001.",
  });
});
