import { useSyncExternalStore } from "react";
import type { Clock, Unsubscribe } from "../device";
import { MINUTE, SECOND, startOfDay, toWallTime, type Instant, type WallTime } from "../rules/time";
import { useDevice } from "./collection";

type Ticker = (listener: () => void) => Unsubscribe;

const tickers = new WeakMap<Clock, Ticker>();

/** One interval for all listeners, so that chips and the order of their list change in the same frame. */
export const tickerOf = (clock: Clock): Ticker => {
  const known = tickers.get(clock);
  if (known) return known;

  const listeners = new Set<() => void>();
  const tick = (): void => listeners.forEach((listener) => listener());
  let stop: Unsubscribe | undefined;
  const ticker: Ticker = (listener) => {
    if (listeners.size === 0) {
      const interval = setInterval(tick, SECOND / 4);
      const unsubscribe = clock.onJump(tick);
      stop = () => {
        clearInterval(interval);
        unsubscribe();
      };
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) stop?.();
    };
  };
  tickers.set(clock, ticker);
  return ticker;
};

/** A value worked out from the time. The component draws again only when that value changes. */
export const useClockValue = <Value extends string | number | boolean | null>(
  select: (now: Instant) => Value,
): Value => {
  const { clock } = useDevice();
  return useSyncExternalStore(tickerOf(clock), () => select(clock.now()));
};

export const useToday = (): WallTime => {
  const { clock } = useDevice();
  return useClockValue((now) => startOfDay(toWallTime(now, clock.zone)));
};

/** The start of the current minute. */
export const useMinute = (): Instant => useClockValue((now) => now - (now % MINUTE));
