import type { Database } from "../database";
import type { Device } from "../device";
import type { Timer } from "../rules/timer";
import type { Settings } from "../validation/settings";
import type { StoredValue } from "./stored-value";

/** The open collection: the first argument of every service. */
export type Collection = {
  device: Device;
  database: Database;
  settings: StoredValue<Settings>;
  timer: StoredValue<Timer>;
};
