import { HOUR, MINUTE, type Instant } from "./time";

export const DRYING_HOURS = [12, 24, 48, 72] as const;

export type Rest = { restHours: number; lastSessionEnd: Instant | null; dryingUntil: Instant | null };
type Rotating = Rest & { inRotation: boolean };

export type PipeStatus = "ready" | "resting" | "drying";

const restedAt = ({ lastSessionEnd, restHours }: Rest): Instant =>
  lastSessionEnd === null ? -Infinity : lastSessionEnd + Math.round(restHours * HOUR);

/** When a pipe is both rested and dry; minus infinity if it never had to be. */
export const readyAt = (pipe: Rest): Instant => Math.max(restedAt(pipe), pipe.dryingUntil ?? -Infinity);

export const pipeStatus = (pipe: Rest, now: Instant): PipeStatus => {
  if (pipe.dryingUntil !== null && now < pipe.dryingUntil) return "drying";
  return now < restedAt(pipe) ? "resting" : "ready";
};

export const minutesUntilReady = (pipe: Rest, now: Instant): number =>
  Math.max(0, Math.ceil((readyAt(pipe) - now) / MINUTE));

/** How much of its rest a pipe has had, from 0 to 1. */
export const restProgress = ({ restHours }: Rest, minutesLeft: number): number =>
  minutesLeft === 0 ? 1 : Math.max(0, 1 - minutesLeft / (restHours * 60));

export const isAvailable = (pipe: Rotating, now: Instant): boolean => pipe.inRotation && readyAt(pipe) <= now;

/** The last moment, up to now, at which a pipe became ready. The order has not changed since. */
export const lastReadyMoment = (pipes: readonly Rest[], now: Instant): Instant =>
  pipes.reduce((last, pipe) => (readyAt(pipe) <= now ? Math.max(last, readyAt(pipe)) : last), -Infinity);

/** Puts pipes in rotation order. Pipes that tie keep the order that they arrive in, which is by name. */
export const inRotationOrder = <Pipe extends Rotating>(byName: readonly Pipe[], now: Instant): Pipe[] => {
  const ready: Pipe[] = [];
  const waiting: Pipe[] = [];
  const retired: Pipe[] = [];
  for (const pipe of byName)
    (isAvailable(pipe, now) ? ready : pipe.inRotation ? waiting : retired).push(pipe);

  const lastUse = (pipe: Pipe): Instant => pipe.lastSessionEnd ?? Number.MIN_SAFE_INTEGER;
  ready.sort((a, b) => lastUse(a) - lastUse(b));
  waiting.sort((a, b) => readyAt(a) - readyAt(b));
  return ready.concat(waiting, retired);
};
