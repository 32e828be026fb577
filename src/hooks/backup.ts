import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { t } from "../locales";
import { exportBackup, shareBackup, type ExportedBackup } from "../services/backup/export";
import { backupOverview } from "../services/backup/overview";
import { hasProblem, type BackupProblem } from "../services/backup/problem";
import type { Job, Progress } from "../services/backup/progress";
import { restoreBackup, type RestoreSource } from "../services/restore/restore";
import type { RestorePreview } from "../services/restore/check";
import { useCollection } from "./collection";
import { useFeedback } from "./feedback";
import { readingHook } from "./queries";

export const useBackupOverview = readingHook(backupOverview, { transient: true });

type Task = "export" | "restore";

export type BackupFailure = {
  task: Task;
  problem: Exclude<BackupProblem, "cancelled"> | "storage";
  detail?: string;
};

export type BackupStep =
  | { name: "idle" }
  /** There is no progress yet while a file is being picked. */
  | { name: "working"; task: Task; progress: Progress | null }
  | { name: "asking"; source: RestoreSource; preview: RestorePreview; answer: (restore: boolean) => void }
  | { name: "exported"; backup: ExportedBackup }
  | { name: "restored"; preview: RestorePreview }
  | { name: "failed"; failure: BackupFailure };

export type BackupFlow = {
  step: BackupStep;
  startExport: () => void;
  startRestore: (source: RestoreSource) => void;
  share: (backup: ExportedBackup) => void;
  cancel: () => void;
  /** Leaves an outcome for the first step. */
  dismiss: () => void;
};

const IDLE: BackupStep = { name: "idle" };

/** One export or restore at a time. Leaving the screen cancels it, so a preview never outlives what it counted. */
export const useBackupFlow = (): BackupFlow => {
  const collection = useCollection();
  const { toast } = useFeedback();
  const [step, setStep] = useState<BackupStep>(IDLE);
  const running = useRef<AbortController | null>(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  const stopped = (task: Task, error: unknown): BackupStep => {
    const { problem, detail } = hasProblem(error)
      ? error
      : { problem: "storage" as const, detail: undefined };
    if (problem !== "cancelled") return { name: "failed", failure: { task, problem, detail } };
    toast({ message: t(`backup.cancelled.${task}`) });
    return IDLE;
  };

  const run = async (task: Task, work: (job: Required<Job>) => Promise<BackupStep>): Promise<void> => {
    if (running.current) return;
    running.current = new AbortController();
    const onProgress = (progress: Progress | null): void => setStep({ name: "working", task, progress });
    onProgress(null);
    toast(null);
    const outcome = await work({ signal: running.current.signal, onProgress }).catch((error: unknown) =>
      stopped(task, error),
    );
    running.current = null;
    setStep(outcome);
  };

  const share = (backup: ExportedBackup): void =>
    void shareBackup(collection, backup).catch(() => toast({ message: t("backup.shareFailed") }));

  const startExport = (): void =>
    void run("export", async (job) => {
      const backup = await exportBackup(collection, job);
      share(backup);
      return { name: "exported", backup };
    });

  const startRestore = (source: RestoreSource): void =>
    void run("restore", async (job) => {
      const confirm = (preview: RestorePreview): Promise<boolean> =>
        new Promise((answer) => {
          job.signal.addEventListener("abort", () => answer(false));
          setStep({ name: "asking", source, preview, answer });
        });
      const preview = await restoreBackup(collection, source, { ...job, confirm });
      if (!preview) return IDLE;
      // No Undo may outlive the records that it was for. Whoever left too late to stop the restore is told.
      toast(job.signal.aborted ? { message: t("backup.restoredAnyway") } : null);
      return { name: "restored", preview };
    });

  return { step, startExport, startRestore, share, cancel, dismiss: () => setStep(IDLE) };
};
