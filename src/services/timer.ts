import { NO_TIMER, started, stopped } from "../rules/timer";
import { track } from "./analytics";
import type { Collection } from "./collection";

/** Starts or resumes the timer. A new one remembers the pipe that it was started from. */
export const startTimer = (collection: Collection, pipeId: string | null): void => {
  const { timer, device } = collection;
  const isNew = timer.get().startedAt === null;
  timer.update(started(isNew ? { ...NO_TIMER, pipeId } : timer.get(), device.clock.now()));
  if (isNew) track(collection, "timer_started");
};

export const stopTimer = ({ timer, device }: Collection): void =>
  timer.update(stopped(timer.get(), device.clock.now()));

export const countPuff = ({ timer }: Collection): void => timer.update({ puffs: timer.get().puffs + 1 });

export const clearTimer = ({ timer }: Collection): void => timer.update(NO_TIMER);

/** A reminder that cannot sound or vibrate is not worth an error. */
export const remind = ({ device: { cues }, settings }: Collection): void => {
  if (settings.get().soundOn) cues.chime().catch(() => undefined);
  if (settings.get().vibrationOn) cues.vibrate().catch(() => undefined);
};
