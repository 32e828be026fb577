import type { Clock } from "../../src/device";
import { systemClock } from "../../src/device/expo/clock";
import { answers } from "./answers";

/** The computer's clock, moved by the panel. Any change on the panel counts as a return to the foreground. */
export const movableClock: Clock = {
  now: () => Date.now() + answers.get().clockOffset,
  zone: systemClock.zone,
  onJump: (listener) => {
    const stops = [systemClock.onJump(listener), answers.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  },
};
