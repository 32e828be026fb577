import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { Figure } from "../../components/figure/Figure";
import { Meter } from "../../components/meter/Meter";
import { Body } from "../../components/screen/Body";
import { Screen } from "../../components/screen/Screen";
import { Type } from "../../components/type/Type";
import type { Progress } from "../../services/backup-progress";
import { useAnnouncement } from "./useAnnouncement";

type Props = { progress: Progress | null; hint: string; onCancel: () => void };

export const Working = ({ progress, hint, onCancel }: Props): ReactNode => {
  const { t } = useTranslation();
  const { stage, percent } = progress ?? { stage: "starting" as const, percent: 0 };
  const label = t(`backup.stages.${stage}`);
  const isSettled = stage === "tidying";
  useAnnouncement(label);

  return (
    <Screen
      title={t("backup.title")}
      actions={<Button label={t("common.cancel")} disabled={isSettled} onPress={onCancel} />}
    >
      <Body>
        <Figure value={`${percent}${t("units.percent")}`} caption={label} />
        <Meter key={stage} label={label} fraction={percent / 100} />
        {!isSettled && <Type tone="muted">{hint}</Type>}
      </Body>
    </Screen>
  );
};
