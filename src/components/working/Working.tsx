import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "../../hooks/announcement";
import { Button } from "../button/Button";
import { Figure } from "../figure/Figure";
import { Meter } from "../meter/Meter";
import { Body } from "../screen/Body";
import { Screen } from "../screen/Screen";
import { Caption } from "../type/Caption";

/** Without `onCancel`, the work is past stopping. */
type Props = { title: string; label: string; fraction: number; hint?: string; onCancel?: () => void };

/** The screen of a long task. */
export const Working = ({ title, label, fraction, hint, onCancel }: Props): ReactNode => {
  const { t } = useTranslation();
  useAnnouncement(label);
  return (
    <Screen
      title={title}
      actions={<Button label={t("common.cancel")} disabled={!onCancel} onPress={() => onCancel?.()} />}
    >
      <Body>
        <Figure value={`${Math.round(fraction * 100)}${t("units.percent")}`} caption={label} />
        <Meter key={label} label={label} fraction={fraction} />
        <Caption>{onCancel && hint}</Caption>
      </Body>
    </Screen>
  );
};
