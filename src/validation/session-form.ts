import { z } from "zod";
import type { Session } from "../database/records";
import { t } from "../locales";
import { EARLIEST_START, MAX } from "../rules/limits";
import { numberText, type DecimalMark } from "../rules/numbers";
import type { Portion } from "../rules/session";
import { MINUTE } from "../rules/time";
import type { WeightUnit } from "../rules/weight";
import { oneOf, readAmount, weighed, type AmountText } from "./amount-field";
import { field, level, optionalNumberField, textField } from "./fields";

const PORTION = { count: { min: 0.01, max: MAX.bowls }, weight: { max: MAX.sessionAmount, aboveZero: true } };

/** The fields that bear on stock, which are enough for the editor's preview. */
export const sessionDrawForm = (mark: DecimalMark) =>
  z.object({
    pipeId: z.string().nullable(),
    cardId: z.string().nullable(),
    portion: field((amount: AmountText) => readAmount(amount, mark, PORTION)).transform((amount): Portion =>
      "count" in amount ? { bowls: amount.count } : amount,
    ),
    /** Null until it is touched: the session then ends at the moment that it is saved. */
    startedAt: z.number().min(EARLIEST_START, t("fields.tooEarly")).nullable(),
    /** Typed in minutes, read as milliseconds. */
    duration: optionalNumberField(mark, { min: 0, max: MAX.sessionMinutes }).transform((minutes) =>
      Math.round((minutes ?? 0) * MINUTE),
    ),
  });

/** A session whose pipe or tobacco was deleted can be `edited` without giving it another. */
export const sessionForm = (mark: DecimalMark, edited: Pick<Session, "pipeId" | "cardId"> | null) =>
  sessionDrawForm(mark).extend({
    pipeId: z
      .string()
      .nullable()
      .refine((id) => id !== null || edited?.pipeId === null, t("fields.pipeRequired")),
    cardId: z
      .string()
      .nullable()
      .refine((id) => id !== null || edited?.cardId === null, t("fields.cardRequired")),
    rating: level.nullable(),
    puffs: optionalNumberField(mark, { min: 0, max: MAX.puffs, whole: true }).transform(
      (puffs) => puffs ?? 0,
    ),
    notes: textField(MAX.notes),
  });

export type SessionDraw = z.output<ReturnType<typeof sessionDrawForm>>;
export type SessionValues = z.input<ReturnType<typeof sessionForm>>;
export type SessionInput = z.output<ReturnType<typeof sessionForm>>;

export const sessionValues = (input: SessionInput, unit: WeightUnit, mark: DecimalMark): SessionValues => ({
  ...input,
  portion:
    "weight" in input.portion
      ? weighed(input.portion.weight, unit, mark)
      : { ...oneOf(unit), text: numberText(input.portion.bowls, mark) },
  duration: input.duration === 0 ? "" : numberText(input.duration / MINUTE, mark),
  puffs: input.puffs === 0 ? "" : String(input.puffs),
});
