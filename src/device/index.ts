import type { ComponentType } from "react";
import type { Clock, Cues, DateTimeInputProps, Locale, Locator, Notifications, PhotoPicker } from "./phone";
import type { Documents, Files, KeyValueStore, SqlConnection } from "./storage";
import type { Analytics, Billing, WeatherSource } from "./vendors";

export type * from "./phone";
export type * from "./storage";
export type * from "./vendors";

/** Everything outside the app. An entry point builds one and hands it to `<App>`. */
export type Device = {
  openDatabase: () => Promise<SqlConnection>;
  keyValues: KeyValueStore;
  files: Files;
  documents: Documents;
  clock: Clock;
  locale: Locale;
  newId: () => string;
  photos: PhotoPicker;
  notifications: Notifications;
  location: Locator;
  cues: Cues;
  openSystemSettings: () => Promise<void>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  billing?: Billing;
  weather?: WeatherSource;
  analytics?: Analytics;
};
