import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { PickOrType } from "../../components/fields/PickOrType";
import { TextField } from "../../components/fields/TextField";
import type { SavingForm } from "../../hooks/form";
import { useAmounts } from "../../hooks/format";
import { useSettings } from "../../hooks/settings";
import { MATERIALS, usualRestHours } from "../../rules/pipe-kinds";
import type { PipeInput, PipeValues } from "../../validation/pipe-form";

type Props = { form: SavingForm<PipeValues, PipeInput>; isNew: boolean };

/** A material fills in its usual rest. Where the rest was typed or saved before, it only offers to. */
export const MaterialAndRest = ({ form: { control, change }, isNew }: Props): ReactNode => {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const { defaultRestHours } = useSettings();
  const restHours = useWatch({ control, name: "restHours" });
  const [typed, setTyped] = useState(!isNew);
  const [usual, setUsual] = useState<number | null>(null);
  const names: string[] = MATERIALS.map((material) => t(`pipes.materials.${material}`));

  const offer = (name: string): void => {
    const hours = usualRestHours(MATERIALS[names.indexOf(name)] ?? "briar", defaultRestHours);
    setUsual(hours);
    if (!typed) change("restHours", amounts.number(hours, 6));
  };

  return (
    <>
      <PickOrType
        control={control}
        name="material"
        label={t("pipes.material")}
        usual={names}
        onPick={offer}
      />
      <TextField
        control={control}
        name="restHours"
        kind="decimal"
        label={t("pipes.restHours")}
        unit={t("units.h")}
        onType={() => setTyped(true)}
      />
      {usual !== null && amounts.number(usual, 6) !== restHours && (
        <Button
          label={t("pipes.usualRest", { hours: amounts.hours(usual) })}
          onPress={() => change("restHours", amounts.number(usual, 6))}
        />
      )}
    </>
  );
};
