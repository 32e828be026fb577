import { t } from "../locales";
import type { Collection } from "./collection";

/** Switches alerts, asking for permission where it is needed. Gives whether they are on. */
export const switchAlerts = async ({ device, settings }: Collection, on: boolean): Promise<boolean> => {
  const alertsOn = on && (await device.notifications.requestPermission());
  if (alertsOn !== settings.get().alertsOn) settings.update({ alertsOn });
  return alertsOn;
};

export const alertsRefused = ({ device }: Collection): Promise<boolean> => device.notifications.isRefused();

/** The text names no tobacco, since it shows on the lock screen. */
export const sendLowStockAlert = async (collection: Collection, cardId: string): Promise<void> => {
  if (!(await switchAlerts(collection, collection.settings.get().alertsOn))) return;
  await collection.device.notifications.show({
    title: t("tobacco.alertTitle"),
    body: t("tobacco.alertBody"),
    cardId,
  });
};
