import { z } from "zod";
import type { Card } from "../database/records";
import { MAX } from "../rules/limits";
import type { DecimalMark } from "../rules/numbers";
import type { Quantity } from "../rules/stock";
import type { WeightUnit } from "../rules/weight";
import { oneOf, readAmount, weighed, type AmountText } from "./amount-field";
import { field } from "./fields";

export type StockAction = "add" | "set";
export type StockValues = { quantity: AmountText };

export const stockForm = (
  action: StockAction,
  mark: DecimalMark,
): z.ZodType<{ quantity: Quantity }, StockValues> => {
  const aboveZero = action === "add";
  const ranges = {
    count: { min: aboveZero ? 0.01 : 0, max: MAX.packages },
    weight: { max: MAX.stock, aboveZero },
  };
  return z.object({
    quantity: field((amount: AmountText) => readAmount(amount, mark, ranges)).transform((amount) =>
      "count" in amount ? { packages: amount.count } : amount,
    ),
  });
};

/** Add stock opens on one package, where their size is known. Set stock opens empty, in the card's own measure. */
export const stockValues = (
  action: StockAction,
  card: Card,
  unit: WeightUnit,
  mark: DecimalMark,
): StockValues => ({
  quantity:
    action === "add" && card.packageSize !== null
      ? oneOf(unit)
      : { ...weighed(null, unit, mark), counted: card.stockMode === "package" },
});
