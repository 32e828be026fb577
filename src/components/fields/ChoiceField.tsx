import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { LEVELS } from "../../rules/tobacco-kinds";
import { Choices, type Option } from "../choices/Choices";
import type { Bound } from "./bound";
import { Field } from "./Field";

export const LEVEL_OPTIONS: Option<number>[] = LEVELS.map((value) => ({ value, label: String(value) }));

type Props<Values extends FieldValues, Parsed, Value> = Bound<Values, Parsed, string | number | null> & {
  options: readonly Option<Value>[];
  /** Tapping the chosen option again clears the field. */
  optional?: boolean;
  describe?: (value: Value) => string;
};

export const ChoiceField = <Values extends FieldValues, Parsed, Value extends string | number>({
  control,
  name,
  label,
  options,
  optional,
  describe,
}: Props<Values, Parsed, Value>): ReactNode => {
  const { field } = useController({ control, name });
  return (
    <Field label={label} hint={describe?.(field.value)}>
      <Choices
        label={label}
        options={options}
        value={field.value}
        onChange={(value) => field.onChange(optional && value === field.value ? null : value)}
      />
    </Field>
  );
};
