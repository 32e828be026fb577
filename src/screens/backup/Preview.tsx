import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { Figure } from "../../components/figure/Figure";
import { Body } from "../../components/screen/Body";
import { Screen } from "../../components/screen/Screen";
import { Caption } from "../../components/type/Caption";
import { Type } from "../../components/type/Type";
import { useDates } from "../../hooks/format";
import type { RestoreSource } from "../../services/restore/restore";
import type { RestorePreview } from "../../services/restore/check";
import { totalOf } from "../../validation/backup-records";
import { RecordCounts } from "./RecordCounts";
import { useAnnouncement } from "../../hooks/announcement";
import { useFigures } from "./useFigures";

type Props = { source: RestoreSource; preview: RestorePreview; onAnswer: (restore: boolean) => void };

export const Preview = ({ source, preview, onAnswer }: Props): ReactNode => {
  const { t } = useTranslation();
  const dates = useDates();
  const { number } = useFigures();
  const made = dates.here(preview.createdAt);
  const counted = (text: "removes" | "changes" | "lostPhotos", count: number): string =>
    count > 0 ? t(`backup.preview.${text}`, { count, amount: number(count) }) : "";
  const losses =
    `${counted("removes", totalOf(preview.removed))} ${counted("changes", totalOf(preview.changed))}`.trim();
  const verdict = losses || t("backup.preview.harmless");
  useAnnouncement(verdict);

  const actions = (
    <>
      <Button label={t("common.cancel")} onPress={() => onAnswer(false)} />
      <Button
        kind={losses ? "destructive" : "primary"}
        label={t(losses ? "backup.preview.replace" : "backup.preview.restore")}
        onPress={() => onAnswer(true)}
      />
    </>
  );
  return (
    <Screen title={t("backup.title")} actions={actions}>
      <Body>
        <Figure
          value={dates.date(made)}
          caption={t(`backup.preview.made.${source}`, { time: dates.time(made) })}
        />
        <Type strong tone={losses ? "warning" : "text"}>
          {verdict}
        </Type>
        {preview.changesSettings && <Type>{t("backup.preview.settings")}</Type>}
        <Caption>{t("backup.preview.safety")}</Caption>
        <RecordCounts title={t("backup.preview.removed")} counts={preview.removed} />
        <RecordCounts title={t("backup.preview.changed")} counts={preview.changed} />
        <RecordCounts title={t("backup.preview.holds")} counts={preview.counts} />
        <Caption>{counted("lostPhotos", preview.lostPhotos)}</Caption>
      </Body>
    </Screen>
  );
};
