import { MINUTE, SECOND, type Instant } from "./time";

/** The puff timer holds moments, not a count of ticks, so it runs on while the app does not. */
export type Timer = {
  /** Null while there is no timer. */
  startedAt: Instant | null;
  /** Null while it is stopped. */
  runningSince: Instant | null;
  /** Milliseconds run before `runningSince`. */
  banked: number;
  puffs: number;
  pipeId: string | null;
};

export const NO_TIMER: Timer = { startedAt: null, runningSince: null, banked: 0, puffs: 0, pipeId: null };

export const timerState = ({ startedAt, runningSince }: Timer): "idle" | "running" | "stopped" =>
  startedAt === null ? "idle" : runningSince === null ? "stopped" : "running";

export const elapsed = ({ banked, runningSince }: Timer, now: Instant): number =>
  banked + (runningSince === null ? 0 : Math.max(0, now - runningSince));

export const started = (timer: Timer, now: Instant): Timer => ({
  ...timer,
  startedAt: timer.startedAt ?? now,
  runningSince: timer.runningSince ?? now,
});

export const stopped = (timer: Timer, now: Instant): Timer => ({
  ...timer,
  banked: elapsed(timer, now),
  runningSince: null,
});

/** What a finished timer says of its session. The duration is rounded to a tenth of a minute. */
export const timedSession = (
  timer: Timer,
  now: Instant,
): Pick<Timer, "startedAt" | "puffs"> & { duration: number } => ({
  startedAt: timer.startedAt,
  duration: Math.round(elapsed(timer, now) / (MINUTE / 10)) * (MINUTE / 10),
  puffs: timer.puffs,
});

/** Whether a reminder fell due between two elapsed times. However many did, it is one. */
export const reminderDue = (before: number, after: number, intervalSeconds: number): boolean =>
  Math.floor(after / (intervalSeconds * SECOND)) > Math.floor(before / (intervalSeconds * SECOND));
