import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/button/Button";
import { Choices } from "../../components/choices/Choices";
import { WeightField } from "../../components/fields/WeightField";
import { Body } from "../../components/screen/Body";
import { Sheet } from "../../components/sheet/Sheet";
import { useSavingForm } from "../../hooks/form";
import { useDecimalMark } from "../../hooks/format";
import { useSettings } from "../../hooks/settings";
import { MAX } from "../../rules/limits";
import { WEIGHT_UNITS, type Micrograms } from "../../rules/weight";
import { weightField, weightText } from "../../validation/weight-field";

type Props = { onPick: (size: Micrograms) => void; onClose: () => void };

export const TinSizeSheet = ({ onPick, onClose }: Props): ReactNode => {
  const { t } = useTranslation();
  const mark = useDecimalMark();
  const { control, watch, change, submit } = useSavingForm({
    schema: z.object({ size: weightField(mark, { max: MAX.stock, aboveZero: true }) }),
    values: { size: weightText(null, useSettings().unit, mark) },
    save: (input) => {
      onClose();
      onPick(input.size);
    },
  });
  const size = watch("size");
  return (
    <Sheet
      title={t("spreadsheets.tinSize")}
      onClose={onClose}
      actions={<Button kind="primary" label={t("common.done")} onPress={submit} />}
    >
      <Body>
        <WeightField autoFocus control={control} name="size" label={t("spreadsheets.oneTinHolds")} />
        <Choices
          label={t("stock.unit")}
          options={WEIGHT_UNITS.map((value) => ({ value, label: t(`settings.unitNames.${value}`) }))}
          value={size.unit}
          onChange={(unit) => change("size", { ...size, unit })}
        />
      </Body>
    </Sheet>
  );
};
