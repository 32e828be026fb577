import { numberText, parseNumber, type DecimalMark } from "../rules/numbers";
import { readAnyNumber, readNumber, type Range, type Reading } from "./fields";
import { times, type Micrograms, type WeightUnit } from "../rules/weight";
import { inUnit, readWeight, weightText, type WeightRange, type WeightText } from "./weight-field";

/** An amount typed as a weight or, where `counted`, as a number of bowls or packages. */
export type AmountText = WeightText & { counted: boolean };
export type Measure = WeightUnit | "count";

export const oneOf = (unit: WeightUnit): AmountText => ({ text: "1", unit, stored: null, counted: true });

export const weighed = (amount: Micrograms | null, unit: WeightUnit, mark: DecimalMark): AmountText => ({
  ...weightText(amount, unit, mark),
  counted: false,
});

/** Switches the measure. A count becomes its weight at `size`; without a size, its number is kept as typed. */
export const inMeasure = (
  amount: AmountText,
  measure: Measure,
  size: Micrograms | null,
  mark: DecimalMark,
): AmountText => {
  if (measure === "count") return amount.counted ? amount : oneOf(amount.unit);
  if (!amount.counted) return { ...inUnit(amount, measure, mark), counted: false };
  const count = readAnyNumber(amount.text, mark);
  return size !== null && "value" in count
    ? weighed(times(count.value, size), measure, mark)
    : { ...amount, unit: measure, counted: false };
};

/** A count one step up or down, and never less than one step. */
export const stepped = (amount: AmountText, step: number, mark: DecimalMark): AmountText => ({
  ...amount,
  text: numberText(Math.max(Math.abs(step), (parseNumber(amount.text, mark) ?? 0) + step), mark),
});

export const readAmount = (
  amount: AmountText,
  mark: DecimalMark,
  ranges: { count: Range; weight: WeightRange },
): Reading<{ count: number } | { weight: Micrograms }> => {
  const reading = amount.counted
    ? readNumber(amount.text, mark, ranges.count)
    : readWeight(amount, mark, ranges.weight);
  if ("error" in reading) return reading;
  return { value: amount.counted ? { count: reading.value } : { weight: reading.value } };
};
