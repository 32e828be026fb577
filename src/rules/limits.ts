import { GRAM } from "./weight";

/** How many pipes, and how many tobacco cards, need no subscription. */
export const FREE_LIMIT = 10;

export const mayAdd = (held: number, adding: number, subscribed: boolean): boolean =>
  subscribed || adding === 0 || held + adding <= FREE_LIMIT;

/** The most that each field takes. Weights are in micrograms, texts in characters. */
export const MAX = {
  photos: 4,
  pipeName: 60,
  label: 120,
  notes: 10_000,
  restHours: 2000,
  millimetres: 3000,
  pipeGrams: 10_000,
  stock: 1_000_000 * GRAM,
  packages: 100_000,
  bowlSize: 100 * GRAM,
  bowls: 100,
  sessionAmount: 10_000 * GRAM,
  sessionMinutes: 10_000,
  puffs: 100_000,
  reminderSeconds: 3600,
} as const;

export const DEFAULT_LOW_THRESHOLD = 10 * GRAM;

/** No session starts before 1970. */
export const EARLIEST_START = 0;
