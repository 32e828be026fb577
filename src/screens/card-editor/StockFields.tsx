import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Choices } from "../../components/choices/Choices";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { Field } from "../../components/fields/Field";
import { Input } from "../../components/fields/Input";
import { WeightField } from "../../components/fields/WeightField";
import type { SavingForm } from "../../hooks/form";
import { useDecimalMark } from "../../hooks/format";
import { STOCK_MODES, type Run } from "../../rules/stock";
import { WEIGHT_UNITS, type WeightUnit } from "../../rules/weight";
import { untouchedQuantity, type CardInput, type CardValues } from "../../validation/card-form";
import { inUnit } from "../../validation/weight-field";

/** `runs` is the ledger of the card being edited; a new card has none. */
type Props = { form: SavingForm<CardValues, CardInput>; runs: readonly Run[] | undefined };

export const StockFields = ({ form: { control, change, getValues }, runs }: Props): ReactNode => {
  const { t } = useTranslation();
  const mark = useDecimalMark();
  const [stockMode, packageSize] = useWatch({ control, name: ["stockMode", "packageSize"] });
  const weight = useController({ control, name: "weight" });
  const packages = useController({ control, name: "packages" });
  const { unit } = packageSize;
  const untouched = runs && untouchedQuantity(runs, packageSize, mark);

  const byWeight = stockMode === "weight";
  const { field, fieldState } = byWeight ? weight : packages;
  const typed = byWeight ? weight.field.value?.text : packages.field.value;
  const standing = byWeight ? untouched?.weight.text : untouched?.packages;
  const type = (text: string): void =>
    field.onChange(text === standing ? null : byWeight ? { text, unit, stored: null } : text);

  const switchUnit = (next: WeightUnit): void => {
    for (const name of ["weight", "packageSize", "lowThreshold"] as const) {
      const held = getValues(name);
      if (held) change(name, inUnit(held, next, mark));
    }
  };

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2 gap-y-4">
        <View className="max-w-full grow-[3]">
          <ChoiceField
            control={control}
            name="stockMode"
            label={t("stock.mode")}
            options={STOCK_MODES.map((value) => ({ value, label: t(`stock.modes.${value}`) }))}
          />
        </View>
        <View className="grow">
          <Field label={t("stock.unit")}>
            <Choices
              label={t("stock.unit")}
              options={WEIGHT_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
              value={unit}
              onChange={switchUnit}
            />
          </Field>
        </View>
      </View>
      <Field label={t("stock.quantity")} hint={runs && t("stock.setHint")} error={fieldState.error?.message}>
        <Input
          ref={field.ref}
          label={t("stock.quantity")}
          unit={byWeight ? t(`units.${unit}`) : t("units.packagesBare")}
          inputMode="decimal"
          selectTextOnFocus
          value={typed ?? standing ?? ""}
          onChangeText={type}
          invalid={fieldState.invalid}
        />
      </Field>
      <WeightField
        control={control}
        name="packageSize"
        label={t("stock.packageSize")}
        hint={byWeight && t("stock.packageSizeHint")}
      />
      <WeightField control={control} name="lowThreshold" label={t("stock.lowThreshold")} />
    </>
  );
};
