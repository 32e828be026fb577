import type { z } from "zod";
import { t } from "../locales";
import { numberText, type DecimalMark } from "../rules/numbers";
import { MICROGRAMS_PER, times, type Micrograms, type WeightUnit } from "../rules/weight";
import { field, readAnyNumber, type Reading } from "./fields";

/** A weight in a form. While its text still shows the `stored` weight, it means exactly that, not its rounding. */
export type WeightText = { text: string; unit: WeightUnit; stored: Micrograms | null };

/** `amount` in sizes, to two decimals, or to as many as it takes not to show as 0. */
export const editableCount = (amount: Micrograms, size: Micrograms, mark: DecimalMark): string =>
  numberText(amount / size, mark, amount / size < 0.01 ? 6 : 2);

export const weightText = (stored: Micrograms | null, unit: WeightUnit, mark: DecimalMark): WeightText => ({
  text: stored === null ? "" : editableCount(stored, MICROGRAMS_PER[unit], mark),
  unit,
  stored,
});

const isUntouched = ({ text, unit, stored }: WeightText, mark: DecimalMark): boolean =>
  text === weightText(stored, unit, mark).text;

/** Changing the unit converts a stored weight. A typed number stays, since it was meant in the new unit. */
export const inUnit = (weight: WeightText, unit: WeightUnit, mark: DecimalMark): WeightText =>
  isUntouched(weight, mark) ? weightText(weight.stored, unit, mark) : { ...weight, unit };

export type WeightRange = { max: Micrograms; aboveZero?: boolean };

export const readWeight = (
  weight: WeightText,
  mark: DecimalMark,
  { max, aboveZero }: WeightRange,
): Reading<Micrograms> => {
  if (weight.stored !== null && isUntouched(weight, mark)) return { value: weight.stored };
  const reading = readAnyNumber(weight.text, mark);
  if ("error" in reading) return reading;

  const size = MICROGRAMS_PER[weight.unit];
  const value = times(reading.value, size);
  if (aboveZero && value <= 0) return { error: t("fields.notAboveZero") };
  if (reading.value < 0) return { error: t("fields.negative") };
  if (value > max) {
    const most = numberText(Math.floor((max * 10) / size) / 10, mark);
    return { error: t("fields.tooHeavy", { max: `${most} ${t(`units.${weight.unit}`)}` }) };
  }
  return { value };
};

export const weightField = (mark: DecimalMark, range: WeightRange): z.ZodType<Micrograms, WeightText> =>
  field((weight: WeightText) => readWeight(weight, mark, range));

export const optionalWeightField = (
  mark: DecimalMark,
  range: WeightRange,
): z.ZodType<Micrograms | null, WeightText> =>
  field<WeightText, Micrograms | null>((weight) =>
    weight.text.trim() === "" ? { value: null } : readWeight(weight, mark, range),
  );
