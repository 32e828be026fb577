import * as Expo from "expo-notifications";
import { Platform } from "react-native";
import type { Notifications } from "..";
import { t } from "../../locales";

const CHANNEL = "low-stock";

/** Android lets the user block the channel and leave the app's permission granted. */
const channelBlocked = async (): Promise<boolean> =>
  Platform.OS === "android" &&
  (await Expo.getNotificationChannelAsync(CHANNEL))?.importance === Expo.AndroidImportance.NONE;

export const localNotifications = (): Notifications => {
  // Without a handler, nothing shows while the app is open, which is when these alerts arise.
  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    isRefused: async () => {
      const { granted, canAskAgain } = await Expo.getPermissionsAsync();
      return (!granted && !canAskAgain) || channelBlocked();
    },
    requestPermission: async () => {
      // Android shows its prompt only once there is a channel.
      if (Platform.OS === "android") {
        await Expo.setNotificationChannelAsync(CHANNEL, {
          name: t("settings.alerts"),
          importance: Expo.AndroidImportance.HIGH,
        });
      }
      return (await Expo.requestPermissionsAsync()).granted && !(await channelBlocked());
    },
    show: async ({ title, body, cardId }) => {
      const trigger = Platform.OS === "android" ? { channelId: CHANNEL } : null;
      await Expo.scheduleNotificationAsync({ content: { title, body, data: { cardId } }, trigger });
    },
    onOpen: (listener) => {
      const open = (response: Expo.NotificationResponse | null): void => {
        const cardId = response?.notification.request.content.data?.cardId;
        if (typeof cardId !== "string") return;
        Expo.clearLastNotificationResponse();
        listener(cardId);
      };
      open(Expo.getLastNotificationResponse());
      const subscription = Expo.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
};
