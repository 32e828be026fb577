import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { FullNotice } from "../../components/notice/Notice";
import { Screen } from "../../components/screen/Screen";
import { Caption } from "../../components/type/Caption";
import type { BackupFailure } from "../../hooks/backup";
import { useDates } from "../../hooks/format";
import type { Instant } from "../../rules/time";
import type { ExportedBackup } from "../../services/backup/export";
import type { Navigation } from "../../types/routes";
import { useAnnouncement } from "../../hooks/announcement";
import { useFigures } from "./useFigures";

type Closing = { onDone: () => void };
type Props = ComponentProps<typeof FullNotice> & { detail?: string; actions: ReactNode };

const Outcome = ({ detail, actions, ...notice }: Props): ReactNode => {
  const { t } = useTranslation();
  useAnnouncement(`${notice.title}. ${notice.message}`);
  return (
    <Screen title={t("backup.title")} actions={actions}>
      <FullNotice {...notice}>
        <Caption selectable numberOfLines={6} className="text-center">
          {detail}
        </Caption>
      </FullNotice>
    </Screen>
  );
};

export const Exported = ({
  backup,
  onShare,
  onDone,
}: Closing & { backup: ExportedBackup; onShare: () => void }): ReactNode => {
  const { t } = useTranslation();
  const { fileSize } = useFigures();
  return (
    <Outcome
      icon="ledger"
      title={t("backup.exportedTitle")}
      message={t("backup.exportedMessage")}
      detail={`${backup.name}\n${fileSize(backup.size)}`}
      actions={
        <>
          <Button label={t("backup.shareAgain")} onPress={onShare} />
          <Button kind="primary" label={t("common.done")} onPress={onDone} />
        </>
      }
    />
  );
};

export const Restored = ({ asOf, onDone }: Closing & { asOf: Instant }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { date, time, here } = useDates();
  return (
    <Outcome
      icon="check"
      title={t("backup.restoredTitle")}
      message={t("backup.restoredMessage", { date: date(here(asOf)), time: time(here(asOf)) })}
      actions={
        <>
          <Button label={t("common.done")} onPress={onDone} />
          <Button
            kind="primary"
            label={t("backup.showPipes")}
            onPress={() => navigation.popTo("Tabs", { screen: "Pipes" })}
          />
        </>
      }
    />
  );
};

export const Failed = ({
  failure: { task, problem, detail },
  onDone,
}: Closing & { failure: BackupFailure }): ReactNode => {
  const { t } = useTranslation();
  const { limits } = useFigures();
  const isOverLimit = problem === "tooLarge" || problem === "collectionTooLarge";
  const sentences = [t(`backup.problems.${problem}`), isOverLimit && limits, t("errors.untouched")];
  return (
    <Outcome
      icon="close"
      title={t(`backup.failed.${task}`)}
      message={sentences.filter(Boolean).join(" ")}
      detail={detail}
      actions={<Button kind="primary" label={t("common.close")} onPress={onDone} />}
    />
  );
};
