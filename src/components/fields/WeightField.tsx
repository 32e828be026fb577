import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { WeightText } from "../../validation/weight-field";
import type { Bound } from "./bound";
import { Field } from "./Field";
import { Input } from "./Input";

type Props<Values extends FieldValues, Parsed> = Bound<Values, Parsed, WeightText> & { autoFocus?: boolean };

export const WeightField = <Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  ...input
}: Props<Values, Parsed>): ReactNode => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const weight: WeightText = field.value;
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...input}
        ref={field.ref}
        unit={t(`units.${weight.unit}`)}
        inputMode="decimal"
        selectTextOnFocus
        value={weight.text}
        onChangeText={(text) => field.onChange({ ...weight, text })}
        invalid={fieldState.invalid}
      />
    </Field>
  );
};
