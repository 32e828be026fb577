import { DAY, type Instant } from "./time";
import type { Micrograms } from "./weight";

const WINDOW_DAYS = 30;
/** A date further off than this tells nobody anything, and may lie past what a `Date` can hold. */
const HORIZON_DAYS = 36_500;

export type Usage = { stock: Micrograms; usedInWindow: Micrograms; firstSession: Instant | null };

/** Sessions count towards the forecast when they started after this and no later than now. */
export const forecastWindowStart = (now: Instant): Instant => now - WINDOW_DAYS * DAY;

/** Whole days of stock at the recent rate of use; null where nothing was used. */
export const daysLeft = ({ stock, usedInWindow }: Usage): number | null =>
  usedInWindow === 0 ? null : Math.floor((stock * WINDOW_DAYS) / usedInWindow);

export type Outlook = { dailyUse: Micrograms; runsOutAt: Instant | null; early: boolean };

export const outlook = (usage: Usage, now: Instant): Outlook | null => {
  const days = daysLeft(usage);
  if (days === null) return null;
  return {
    early: isEarlyEstimate(usage, now),
    dailyUse: Math.max(1, Math.floor(usage.usedInWindow / WINDOW_DAYS)),
    runsOutAt: usage.stock === 0 || days > HORIZON_DAYS ? null : now + days * DAY,
  };
};

/** A forecast is early while the card's first session is still inside the window. */
export const isEarlyEstimate = ({ stock, firstSession }: Usage, now: Instant): boolean =>
  stock > 0 && firstSession !== null && firstSession > forecastWindowStart(now);
