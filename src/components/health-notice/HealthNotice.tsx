import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Caption } from "../type/Caption";
import { Type } from "../type/Type";

export const HealthNotice = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <View className="gap-2 border-2 border-warning p-4">
      <Type role="heading" size="small" strong tone="warning" className="uppercase">
        {t("ageGate.healthTitle")}
      </Type>
      <Type>{t("ageGate.health")}</Type>
      <Caption>{t("ageGate.purpose")}</Caption>
    </View>
  );
};
