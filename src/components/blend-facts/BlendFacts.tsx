import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAmounts } from "../../hooks/format";
import type { Blend } from "../../validation/card-form";
import { Fact } from "../section/Fact";

type Props = { blend: Pick<Blend, "manufacturer" | "cut" | "strength" | "moisture"> };

export const BlendFacts = ({ blend }: Props): ReactNode => {
  const { t } = useTranslation();
  const amounts = useAmounts();
  return (
    <>
      <Fact label={t("tobacco.manufacturer")} value={blend.manufacturer} />
      <Fact label={t("tobacco.cut")} value={blend.cut} />
      {(["strength", "moisture"] as const).map((scale) => (
        <Fact
          key={scale}
          label={t(`tobacco.${scale}`)}
          value={t("units.level", { word: amounts.level(scale, blend[scale]), value: blend[scale] })}
        />
      ))}
    </>
  );
};
