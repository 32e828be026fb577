import { Platform } from "react-native";
import { permissionFor, phone, promptFor, type Alert } from "./phone";

const emitterNamed = (name: string) => {
  const events = new globalThis.expo.EventEmitter<Record<string, (payload: unknown) => void>>();
  return {
    __expo_module_name__: name,
    addListener: events.addListener.bind(events),
    emit: events.emit.bind(events),
  };
};

const taps = emitterNamed("ExpoNotificationsEmitter");
const handler = emitterNamed("ExpoNotificationsHandlerModule");
const waiting = new Map<string, Alert>();

export const tapAlert = (request: Alert) => {
  phone.lastTap = {
    actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
    notification: { request },
  };
  taps.emit("onDidReceiveNotificationResponse", phone.lastTap);
};

export const notificationModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => permissionFor("notifications"),
    requestPermissionsAsync: () => promptFor("notifications"),
  },
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async (id: string) => phone.channels.get(id) ?? null,
    // Once a channel exists, only the user can raise its importance.
    setNotificationChannelAsync: async (id: string, channel: { importance: number }) =>
      phone.channels.set(id, phone.channels.get(id) ?? channel).get(id),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier: string, given: Alert["content"], trigger: unknown) => {
      const { data, ...text } = given;
      const content = Platform.OS === "android" ? { ...text, dataString: JSON.stringify(data) } : given;
      const request = { identifier, content, trigger };
      waiting.set(identifier, request);
      handler.emit("onHandleNotification", { id: identifier, notification: { request } });
    },
  },
  // While the app is open, an alert shows only if the app's handler says so.
  ExpoNotificationsHandlerModule: {
    ...handler,
    handleNotificationAsync: async (id: string, { shouldShowBanner }: { shouldShowBanner: boolean }) => {
      if (shouldShowBanner) phone.banners.push(waiting.get(id)!);
    },
  },
  ExpoNotificationsEmitter: {
    ...taps,
    getLastNotificationResponse: () => phone.lastTap,
    clearLastNotificationResponse: () => (phone.lastTap = null),
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};
