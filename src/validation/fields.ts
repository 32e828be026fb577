import { z } from "zod";
import { t } from "../locales";
import { numberText, parseNumber, type DecimalMark } from "../rules/numbers";

/** A field's value once it is read, or the message to show beside it. */
export type Reading<Value> = { value: Value } | { error: string };

/** A schema for one form field, from the function that reads what it holds. */
export const field = <Held, Value>(read: (held: Held) => Reading<Value>): z.ZodType<Value, Held> =>
  z.custom<Held>().transform((held, context) => {
    const reading = read(held);
    if ("value" in reading) return reading.value;
    context.addIssue({ code: "custom", message: reading.error });
    return z.NEVER;
  });

export const readText = (typed: string, max: number): Reading<string> => {
  const value = typed.trim();
  const length = value.length > max ? [...value].length : value.length;
  return length > max ? { error: t("fields.tooLong", { max, length }) } : { value };
};

export const textField = (max: number): z.ZodType<string, string> =>
  field((typed: string) => readText(typed, max));

export const nameField = (max: number): z.ZodType<string, string> =>
  textField(max).refine((name) => name !== "", t("fields.nameRequired"));

export const optionalTextField = (max: number): z.ZodType<string | null, string> =>
  textField(max).transform((text) => text || null);

/** A strength, a moisture or a rating. */
export const level = z.int().min(1).max(5);

export type Range = { min: number; max: number; whole?: boolean };

export const readAnyNumber = (typed: string, mark: DecimalMark): Reading<number> => {
  if (typed.trim() === "") return { error: t("fields.numberRequired") };
  const value = parseNumber(typed, mark);
  return value === null ? { error: t("fields.notANumber", { example: numberText(2.5, mark) }) } : { value };
};

export const readNumber = (typed: string, mark: DecimalMark, { min, max, whole }: Range): Reading<number> => {
  const reading = readAnyNumber(typed, mark);
  if (whole && !("value" in reading && Number.isInteger(reading.value)))
    return { error: t("fields.notWhole") };
  if ("value" in reading && (reading.value < min || reading.value > max)) {
    return { error: t("fields.outOfRange", { min: numberText(min, mark), max: numberText(max, mark) }) };
  }
  return reading;
};

export const numberField = (mark: DecimalMark, range: Range): z.ZodType<number, string> =>
  field((typed: string) => readNumber(typed, mark, range));

export const optionalNumberField = (mark: DecimalMark, range: Range): z.ZodType<number | null, string> =>
  field<string, number | null>((typed) =>
    typed.trim() === "" ? { value: null } : readNumber(typed, mark, range),
  );

/** The fields of `input` that differ from the record that the form was opened with. */
export const changesTo = <Input extends object>(original: NoInfer<Input>, input: Input): Partial<Input> => {
  const changes: Partial<Input> = {};
  for (const key of Object.keys(input) as (keyof Input)[]) {
    if (JSON.stringify(input[key]) !== JSON.stringify(original[key])) changes[key] = input[key];
  }
  return changes;
};
