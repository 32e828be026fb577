import { z } from "zod";
import { numberText, type DecimalMark } from "../rules/numbers";
import { numberField } from "./fields";
import { BOWL_SIZE, REST_HOURS } from "./pipe-form";
import type { Settings } from "./settings";
import { weightField, weightText, type WeightText } from "./weight-field";

type DefaultsValues = { defaultRestHours: string; bowlSize: WeightText };

export const defaultsForm = (
  mark: DecimalMark,
): z.ZodType<Pick<Settings, keyof DefaultsValues>, DefaultsValues> =>
  z.object({ defaultRestHours: numberField(mark, REST_HOURS), bowlSize: weightField(mark, BOWL_SIZE) });

export const defaultsValues = (
  { defaultRestHours, bowlSize, unit }: Settings,
  mark: DecimalMark,
): DefaultsValues => ({
  defaultRestHours: numberText(defaultRestHours, mark),
  bowlSize: weightText(bowlSize, unit, mark),
});
