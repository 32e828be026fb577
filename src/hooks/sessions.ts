import { hasHistory, historyPage } from "../services/history";
import { sessionDraft } from "../services/session-draft";
import { previewSession } from "../services/session-preview";
import { deleteSession, editSession, logSession, undoSession } from "../services/sessions";
import { periodStatistics } from "../services/statistics";
import { actionHook } from "./collection";
import { pagedHook, readingHook, snapshotHook } from "./queries";

export const useHistory = pagedHook(historyPage);
export const useHasHistory = readingHook(hasHistory);
export const useStatistics = readingHook(periodStatistics, { followsClock: true, transient: true });
export const useSessionDraft = snapshotHook(sessionDraft);
export const useSessionPreview = readingHook(previewSession, { followsClock: true, transient: true });
export const useLogSession = actionHook(logSession);
export const useEditSession = actionHook(editSession);
export const useDeleteSession = actionHook(deleteSession);
export const useUndoSession = actionHook(undoSession);
