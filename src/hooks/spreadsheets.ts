import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useId, useRef, useState } from "react";
import { t } from "../locales";
import { exportTable, tableSizes } from "../services/spreadsheets/export";
import { importPreviewed } from "../services/spreadsheets/import";
import { pickSheet, previewImport, type Preview } from "../services/spreadsheets/preview";
import type { Watcher } from "../pace";
import { UnreadableSheet, type Sheet } from "../spreadsheets/sheet";
import type { Layout } from "../spreadsheets/table";
import { actionHook, useCollection } from "./collection";
import { failureText, useFeedback } from "./feedback";
import { readingHook, type Reading } from "./queries";

export const useTableSizes = readingHook(tableSizes);
export const useExportTable = actionHook(exportTable);
export const usePickSheet = actionHook(pickSheet);
export const useImportPreviewed = actionHook(importPreviewed);

type Task = "reading" | "importing" | "exporting";
export type Progress = { title: string; label: string; fraction: number };

export type Work = {
  /** Null while nothing runs, and for work that is over before it could be seen. */
  progress: Progress | null;
  failure: string | null;
  start: (task: Task, work: (watcher: Required<Watcher>) => Promise<unknown>) => void;
  cancel: () => void;
};

const progressOf = (task: Task | "checking", fraction: number): Progress => ({
  title: t("spreadsheets.title"),
  label: t(`spreadsheets.working.${task}`),
  fraction,
});

const causeOf = (task: Task, error: unknown): string => {
  if (error instanceof UnreadableSheet) return error.message;
  return task === "importing" ? failureText(error) : t(`spreadsheets.failed.${task}`);
};

/** Runs one long task at a time. Leaving the screen cancels it. */
export const useWork = (): Work => {
  const { toast } = useFeedback();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const start: Work["start"] = (task, work) => {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setFailure(null);
    work({ signal, onProgress: (fraction) => setProgress(progressOf(task, fraction)) })
      .catch((error: unknown) =>
        signal.aborted ? toast({ message: t("spreadsheets.cancelled") }) : setFailure(causeOf(task, error)),
      )
      .finally(() => {
        running.current = null;
        setProgress(null);
      });
  };
  return { progress, failure, start, cancel: () => running.current?.abort() };
};

/** What importing would do, kept current until it is `paused`. `checking` is set while `data` is out of date. */
export const usePreview = (
  sheet: Sheet,
  layout: Layout,
  paused: boolean,
): Reading<Preview> & { checking: Progress | null } => {
  const collection = useCollection();
  const [fraction, setFraction] = useState(0);
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: [useId(), layout],
    queryFn: ({ signal }) => previewImport(collection, sheet, layout, { signal, onProgress: setFraction }),
    enabled: useIsFocused() && !paused,
    placeholderData: keepPreviousData,
    // Comparing every row with the last preview's would hold the screen up.
    structuralSharing: false,
    gcTime: 0,
  });
  return { data, error, refetch, checking: isFetching ? progressOf("checking", fraction) : null };
};
