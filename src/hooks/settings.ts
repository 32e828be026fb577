import { useSyncExternalStore } from "react";
import { alertsRefused, switchAlerts } from "../services/alerts";
import type { Settings } from "../validation/settings";
import { actionHook, useCollection } from "./collection";
import { readingHook } from "./queries";

export const useSettings = (): Settings => {
  const { settings } = useCollection();
  return useSyncExternalStore(settings.subscribe, settings.get);
};

export const useUpdateSettings = actionHook(({ settings }, changes: Partial<Settings>) =>
  settings.update(changes),
);
export const useAlertsRefused = readingHook(alertsRefused, { transient: true });
export const useSwitchAlerts = actionHook(switchAlerts);
