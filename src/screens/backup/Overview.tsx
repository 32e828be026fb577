import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/Button";
import { Notice } from "../../components/notice/Notice";
import { PendingScreen } from "../../components/notice/Pending";
import { Body } from "../../components/screen/Body";
import { Screen } from "../../components/screen/Screen";
import { Section } from "../../components/section/Section";
import { Caption } from "../../components/type/Caption";
import { Type } from "../../components/type/Type";
import { useBackupOverview } from "../../hooks/backup";
import { useDates } from "../../hooks/format";
import { dotted } from "../../locales/amounts";
import type { RestoreSource } from "../../services/restore/restore";
import { totalOf } from "../../validation/backup-records";
import { RecordCounts } from "./RecordCounts";
import { useFigures } from "./useFigures";

type Props = { onExport: () => void; onRestore: (source: RestoreSource) => void };

export const Overview = ({ onExport, onRestore }: Props): ReactNode => {
  const { t } = useTranslation();
  const dates = useDates();
  const { fileSize, limits } = useFigures();
  const overview = useBackupOverview();
  if (!overview.data) return <PendingScreen title={t("backup.title")} reading={overview} />;

  const { counts, safetyCopy } = overview.data;
  const isEmpty = totalOf(counts) === 0;
  const restoreFile = (): void => onRestore("file");
  const actions = isEmpty ? (
    <Button kind="primary" label={t("backup.chooseFile")} onPress={restoreFile} />
  ) : (
    <>
      <Button label={t("backup.restore")} onPress={restoreFile} />
      <Button kind="primary" label={t("backup.export")} onPress={onExport} />
    </>
  );
  return (
    <Screen title={t("backup.title")} actions={actions}>
      <Body>
        {isEmpty ? (
          <Notice icon="ledger" title={t("backup.emptyTitle")} message={t("backup.emptyMessage")} />
        ) : (
          <Type>{t("backup.intro")}</Type>
        )}
        {safetyCopy && (
          <Section title={t("backup.safety.title")}>
            <View className="gap-2 pt-3">
              <Type>
                {dotted(dates.dayAndTime(dates.here(safetyCopy.madeAt)), fileSize(safetyCopy.size))}
              </Type>
              <Caption>{t("backup.safety.message")}</Caption>
              <Button label={t("backup.safety.goBack")} onPress={() => onRestore("safetyCopy")} />
            </View>
          </Section>
        )}
        <RecordCounts title={t("backup.onThisPhone")} counts={counts} />
        <Caption>{!isEmpty && t("backup.restoreHint")}</Caption>
        <Caption>{`${limits} ${t("backup.privacyHint")}`}</Caption>
      </Body>
    </Screen>
  );
};
