import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/Button";
import { Figure } from "../../components/figure/Figure";
import { Meter } from "../../components/meter/Meter";
import { Screen } from "../../components/screen/Screen";
import type { Progress } from "../../hooks/spreadsheets";

type Props = { progress: Progress; onCancel: () => void };

export const Working = ({ progress: { task, fraction }, onCancel }: Props): ReactNode => {
  const { t } = useTranslation();
  const label = t(`spreadsheets.working.${task}`);
  return (
    <Screen
      kind="editor"
      title={t("spreadsheets.title")}
      actions={<Button label={t("common.cancel")} onPress={onCancel} />}
    >
      <View className="flex-1 justify-center gap-3 px-4">
        <Figure value={t("spreadsheets.percent", { percent: Math.floor(fraction * 100) })} caption={label} />
        <Meter label={label} fraction={fraction} />
      </View>
    </Screen>
  );
};
