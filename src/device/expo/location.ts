import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import type { Locator } from "..";

export const foregroundLocation: Locator = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  locate: async () => {
    const { latitude, longitude } = (await getCurrentPositionAsync({ accuracy: Accuracy.Low })).coords;
    return { latitude, longitude };
  },
};
