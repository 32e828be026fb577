import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Choices } from "../../components/choices/Choices";
import { Field } from "../../components/fields/Field";
import { Input } from "../../components/fields/Input";
import { useDecimalMark } from "../../hooks/format";
import { TEMPERATURE_UNITS } from "../../rules/drying";
import { inTemperatureUnit, type DryingInput, type DryingValues } from "../../validation/drying-form";

/** The decimal pad has no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

type Props = { control: Control<DryingValues, unknown, DryingInput>; onType: () => void };

export const TemperatureField = ({ control, onType }: Props): ReactNode => {
  const { t } = useTranslation();
  const mark = useDecimalMark();
  const { field, fieldState } = useController({ control, name: "tempC" });
  const { text, unit } = field.value;

  const type = (typed: string): void => {
    field.onChange({ text: typed, unit, measuredC: null });
    onType();
  };
  return (
    <Field label={t("drying.temperature")} error={fieldState.error?.message}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Input
            ref={field.ref}
            label={t("drying.temperature")}
            keyboardType={SIGNED_KEYBOARD}
            selectTextOnFocus
            value={text}
            onChangeText={type}
            invalid={fieldState.invalid}
          />
        </View>
        <Choices
          label={t("drying.temperatureUnit")}
          options={TEMPERATURE_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={unit}
          onChange={(next) => field.onChange(inTemperatureUnit(field.value, next, mark))}
        />
      </View>
    </Field>
  );
};
