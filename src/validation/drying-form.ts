import { z } from "zod";
import { t } from "../locales";
import { fromCelsius, toCelsius, type Conditions, type TemperatureUnit } from "../rules/drying";
import { MAX } from "../rules/limits";
import { numberText, type DecimalMark } from "../rules/numbers";
import {
  field,
  level,
  numberField,
  optionalNumberField,
  readNumber,
  textField,
  type Reading,
} from "./fields";

/** `measuredC` is the weather's own figure, until it is typed over. */
type TemperatureText = { text: string; unit: TemperatureUnit; measuredC: number | null };

const readTemperature = ({ text, unit, measuredC }: TemperatureText, mark: DecimalMark): Reading<number> => {
  const reading = readNumber(text, mark, { min: fromCelsius(-50, unit), max: fromCelsius(60, unit) });
  return "value" in reading ? { value: measuredC ?? toCelsius(reading.value, unit) } : reading;
};

const temperatureText = (measuredC: number, unit: TemperatureUnit, mark: DecimalMark): TemperatureText => ({
  text: numberText(fromCelsius(measuredC, unit), mark, 1),
  unit,
  measuredC,
});

/** Changing the unit converts the weather's figure. A typed number stays, since it was meant in the new unit. */
export const inTemperatureUnit = (
  held: TemperatureText,
  unit: TemperatureUnit,
  mark: DecimalMark,
): TemperatureText =>
  held.measuredC === null ? { ...held, unit } : temperatureText(held.measuredC, unit, mark);

export const dryingForm = (mark: DecimalMark) =>
  z.object({
    cardId: z
      .string()
      .nullable()
      .refine((id) => Boolean(id), t("fields.cardRequired")),
    cut: textField(MAX.label),
    moisture: level,
    tempC: field((typed: TemperatureText) => readTemperature(typed, mark)),
    humidityPct: numberField(mark, { min: 0, max: 100 }),
    windKph: optionalNumberField(mark, { min: 0, max: 300 }).transform((wind) => wind ?? 0),
    source: z.enum(["weather", "manual"]),
  });

export type DryingValues = z.input<ReturnType<typeof dryingForm>>;
export type DryingInput = z.output<ReturnType<typeof dryingForm>>;
export type ConditionValues = Pick<DryingValues, keyof Conditions>;

export const dryingValues = (cardId: string | null, unit: TemperatureUnit): DryingValues => ({
  cardId,
  cut: "",
  moisture: 3,
  tempC: { text: "", unit, measuredC: null },
  humidityPct: "",
  windKph: "0",
  source: "manual",
});

export const conditionValues = (
  weather: Conditions,
  unit: TemperatureUnit,
  mark: DecimalMark,
): ConditionValues => ({
  tempC: temperatureText(weather.tempC, unit, mark),
  humidityPct: numberText(weather.humidityPct, mark, 1),
  windKph: numberText(weather.windKph, mark, 1),
});
