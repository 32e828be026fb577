import type { AnalyticsEvent } from "../device";
import type { Collection } from "./collection";

/** Passes an event on, if the user has agreed to that. It never fails or delays the action that it reports. */
export const track = ({ device, settings }: Collection, event: AnalyticsEvent): void => {
  if (!settings.get().analyticsOn) return;
  const send = async (): Promise<void> => device.analytics?.track(event);
  send().catch(() => undefined);
};
