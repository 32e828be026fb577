import { z } from "zod";
import { t } from "../locales";
import { MAX } from "../rules/limits";
import { numberText, type DecimalMark } from "../rules/numbers";
import { FILTERS } from "../rules/pipe-kinds";
import { nameField, numberField, optionalNumberField, optionalTextField, textField } from "./fields";
import type { Settings } from "./settings";
import { optionalWeightField, weightText } from "./weight-field";

export const REST_HOURS = { min: 0, max: MAX.restHours };
export const BOWL_SIZE = { max: MAX.bowlSize, aboveZero: true };
const LENGTH = { min: 0, max: MAX.millimetres };

export const pipeForm = (mark: DecimalMark) =>
  z.object({
    name: nameField(MAX.pipeName),
    photos: z.array(z.string()),
    maker: optionalTextField(MAX.label),
    shape: optionalTextField(MAX.label),
    material: textField(MAX.label),
    restHours: numberField(mark, REST_HOURS),
    filter: z.enum(FILTERS),
    bowlSize: optionalWeightField(mark, BOWL_SIZE),
    inRotation: z.boolean(),
    lengthMm: optionalNumberField(mark, LENGTH),
    weightG: optionalNumberField(mark, { min: 0, max: MAX.pipeGrams }),
    bowlDepthMm: optionalNumberField(mark, LENGTH),
    chamberMm: optionalNumberField(mark, LENGTH),
    notes: textField(MAX.notes),
  });

export type PipeValues = z.input<ReturnType<typeof pipeForm>>;
export type PipeInput = z.output<ReturnType<typeof pipeForm>>;

/** What the form shows when it opens on `pipe`, or on a new one. */
export const pipeValues = (pipe: PipeInput | null, settings: Settings, mark: DecimalMark): PipeValues => {
  const shown = (value: number | null = null): string => (value === null ? "" : numberText(value, mark));
  return {
    name: pipe?.name ?? "",
    photos: pipe?.photos ?? [],
    maker: pipe?.maker ?? "",
    shape: pipe?.shape ?? "",
    material: pipe?.material ?? t("pipes.materials.briar"),
    restHours: shown(pipe?.restHours ?? settings.defaultRestHours),
    filter: pipe?.filter ?? "none",
    bowlSize: weightText(pipe?.bowlSize ?? null, settings.unit, mark),
    inRotation: pipe?.inRotation ?? true,
    lengthMm: shown(pipe?.lengthMm),
    weightG: shown(pipe?.weightG),
    bowlDepthMm: shown(pipe?.bowlDepthMm),
    chamberMm: shown(pipe?.chamberMm),
    notes: pipe?.notes ?? "",
  };
};
