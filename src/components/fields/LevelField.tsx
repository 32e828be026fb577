import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAmounts } from "../../hooks/format";
import type { Bound } from "./bound";
import { ChoiceField, LEVEL_OPTIONS } from "./ChoiceField";

type Scale = "strength" | "moisture";
type Props<Values extends FieldValues, Parsed> = Pick<
  Bound<Values, Parsed, string | number | null>,
  "control" | "name"
> & { name: Scale };

/** A tobacco's strength or moisture, from 1 to 5, with the word for it. */
export const LevelField = <Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactNode => {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const scale: Scale = props.name;
  return (
    <ChoiceField
      {...props}
      label={t(`tobacco.${scale}`)}
      options={LEVEL_OPTIONS}
      describe={(level) => amounts.level(scale, level)}
    />
  );
};
