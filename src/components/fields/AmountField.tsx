import { useRef, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDecimalMark } from "../../hooks/format";
import { WEIGHT_UNITS, type Micrograms } from "../../rules/weight";
import { inMeasure, stepped, type AmountText, type Measure } from "../../validation/amount-field";
import { IconButton } from "../button/IconButton";
import { Choices, type Option } from "../choices/Choices";
import type { Bound } from "./bound";
import { Field } from "./Field";
import { Input } from "./Input";

type Props<Values extends FieldValues, Parsed> = Bound<Values, Parsed, AmountText> & {
  /** What can be counted in place of weighing: bowls or packages. */
  count: { label: string; size: Micrograms; step: number } | null;
};

/** An amount of tobacco, counted or in grams or ounces. */
export const AmountField = <Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  count,
}: Props<Values, Parsed>): ReactNode => {
  const { t } = useTranslation();
  const mark = useDecimalMark();
  const { field, fieldState } = useController({ control, name });
  const amount: AmountText = field.value;
  // Who types 41 and then taps "g" means 41 g, not 41 bowls' worth.
  const typed = useRef(false);

  const change = (next: AmountText, byTyping = false): void => {
    typed.current = byTyping;
    field.onChange(next);
  };
  const stepper = (icon: "minus" | "add", name: string, direction: number): ReactNode =>
    count &&
    amount.counted && (
      <IconButton
        boxed
        tone="text"
        icon={icon}
        label={name}
        onPress={() => change(stepped(amount, direction * count.step, mark))}
      />
    );
  const measures: Option<Measure>[] = [
    ...(count ? [{ value: "count" as const, label: count.label }] : []),
    ...WEIGHT_UNITS.map((unit) => ({ value: unit, label: t(`units.${unit}`) })),
  ];

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-[168px] flex-row gap-1">
          {stepper("minus", t("sessions.less"), -1)}
          <View className="flex-1">
            <Input
              ref={field.ref}
              label={label}
              inputMode="decimal"
              selectTextOnFocus
              autoFocus={amount.text === ""}
              centred={amount.counted}
              value={amount.text}
              onChangeText={(text) => change({ ...amount, text }, true)}
              invalid={fieldState.invalid}
            />
          </View>
          {stepper("add", t("sessions.more"), 1)}
        </View>
        <View className="max-w-full grow">
          <Choices
            label={t("sessions.measure")}
            options={measures}
            value={amount.counted ? "count" : amount.unit}
            onChange={(measure) =>
              change(inMeasure(amount, measure, typed.current ? null : (count?.size ?? null), mark))
            }
          />
        </View>
      </View>
    </Field>
  );
};
