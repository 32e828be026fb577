import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBackupFlow } from "../../hooks/backup";
import { Exported, Failed, Restored } from "./Outcomes";
import { Overview } from "./Overview";
import { Preview } from "./Preview";
import { Working } from "../../components/working/Working";

export const Backup = (): ReactNode => {
  const { t } = useTranslation();
  const { step, startExport, startRestore, share, cancel, dismiss } = useBackupFlow();

  switch (step.name) {
    case "idle":
      return <Overview onExport={startExport} onRestore={startRestore} />;
    case "working": {
      const { stage, percent } = step.progress ?? { stage: "starting" as const, percent: 0 };
      return (
        <Working
          title={t("backup.title")}
          label={t(`backup.stages.${stage}`)}
          fraction={percent / 100}
          hint={t(`backup.stay.${step.task}`)}
          onCancel={stage === "tidying" ? undefined : cancel}
        />
      );
    }
    case "asking":
      return <Preview source={step.source} preview={step.preview} onAnswer={step.answer} />;
    case "exported":
      return <Exported backup={step.backup} onShare={() => share(step.backup)} onDone={dismiss} />;
    case "restored":
      return <Restored asOf={step.preview.createdAt} onDone={dismiss} />;
    case "failed":
      return <Failed failure={step.failure} onDone={dismiss} />;
  }
};
