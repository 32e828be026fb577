import { AppState } from "react-native";
import type { Clock } from "..";

export const systemClock: Clock = {
  now: () => Date.now(),
  zone: (at) => 0 - Math.round(new Date(at).getTimezoneOffset()),
  onJump: (listener) => {
    const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
    return () => subscription.remove();
  },
};
