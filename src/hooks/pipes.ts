import { useMemo } from "react";
import { inRotationOrder, lastReadyMoment } from "../rules/rotation";
import { findPipe, listPipes, pipeDetails, type PipeRow } from "../services/pipe-views";
import { addPipe, deletePipe, editPipe, markDrying } from "../services/pipes";
import { useClockValue } from "./clock";
import { actionHook } from "./collection";
import { readingHook, snapshotHook, type Reading } from "./queries";

const useStoredPipes = readingHook(listPipes, { eager: true });

/** Every pipe in rotation order, which follows the clock. */
export const usePipes = (): Reading<PipeRow[]> => {
  const { data, error, refetch } = useStoredPipes();
  const moment = useClockValue((now) => lastReadyMoment(data ?? [], now));
  return { data: useMemo(() => data && inRotationOrder(data, moment), [data, moment]), error, refetch };
};

export const usePipe = readingHook(findPipe, { transient: true });
export const usePipeToEdit = snapshotHook(findPipe);
export const usePipeDetails = readingHook(pipeDetails, { transient: true });
export const useAddPipe = actionHook(addPipe);
export const useEditPipe = actionHook(editPipe);
export const useDeletePipe = actionHook(deletePipe);
export const useMarkDrying = actionHook(markDrying);
