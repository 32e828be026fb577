import { useEffect, useSyncExternalStore } from "react";
import { SECOND } from "../rules/time";
import { elapsed, reminderDue, type Timer } from "../rules/timer";
import { clearTimer, countPuff, remind, startTimer, stopTimer } from "../services/timer";
import { tickerOf, useClockValue } from "./clock";
import { actionHook, useCollection } from "./collection";

export const useTimer = (): Timer => {
  const { timer } = useCollection();
  return useSyncExternalStore(timer.subscribe, timer.get);
};

export const useElapsedSeconds = (timer: Timer): number =>
  useClockValue((now) => Math.floor(elapsed(timer, now) / SECOND));

export const useStartTimer = actionHook(startTimer);
export const useStopTimer = actionHook(stopTimer);
export const useCountPuff = actionHook(countPuff);
export const useClearTimer = actionHook(clearTimer);

/** While the timer runs, on whichever screen: keeps the display on and gives the reminders. */
export const useTimerReminders = (): void => {
  const collection = useCollection();
  const running = useTimer().runningSince !== null;

  useEffect(() => {
    if (!running) return;
    const { clock, cues } = collection.device;
    let before = elapsed(collection.timer.get(), clock.now());
    const stopTicking = tickerOf(clock)(() => {
      const after = elapsed(collection.timer.get(), clock.now());
      if (reminderDue(before, after, collection.settings.get().reminderSeconds)) remind(collection);
      before = after;
    });
    cues.keepScreenOn(true).catch(() => undefined);
    return () => {
      stopTicking();
      cues.keepScreenOn(false).catch(() => undefined);
    };
  }, [collection, running]);
};
