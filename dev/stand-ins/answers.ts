import { z } from "zod";
import type { StockAlert } from "../../src/device";
import { mmkvStore } from "../../src/device/expo/key-values";
import { storedValue } from "../../src/services/stored-value";
import { signal } from "../signal";

/** What each stand-in can answer. The first is the default; "absent" hands none in, as the phone's entry does. */
export const ANSWERS = {
  billing: ["works", "slow", "unreachable", "refused", "absent"],
  weather: ["works", "offline", "silent", "absent"],
  location: ["allowed", "denied"],
  photos: ["allowed", "denied"],
  notifications: ["allowed", "denied"],
  database: ["works", "fails to write", "fails to open"],
  files: ["works", "full"],
} as const;
export type StandIn = keyof typeof ANSWERS;

const oneOf = <const Options extends readonly [string, ...string[]]>(
  options: Options,
): z.ZodType<Options[number]> => z.literal(options).catch(options[0]);

export const answers = storedValue(
  mmkvStore("briarwise-panel"),
  "answers",
  z.object({
    billing: oneOf(ANSWERS.billing),
    weather: oneOf(ANSWERS.weather),
    location: oneOf(ANSWERS.location),
    photos: oneOf(ANSWERS.photos),
    notifications: oneOf(ANSWERS.notifications),
    database: oneOf(ANSWERS.database),
    files: oneOf(ANSWERS.files),
    clockOffset: z.number().catch(0),
  }),
);

/** What the app has asked of the stand-ins since the page loaded. */
export const heard = signal<string[]>([]);
export const hear = async (what: string): Promise<void> => heard.set([...heard.get(), what]);

export const shownAlerts = signal<StockAlert[]>([]);
export const tappedAlert = signal("");
