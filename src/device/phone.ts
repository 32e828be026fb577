import type { TemperatureUnit } from "../rules/drying";
import type { DecimalMark } from "../rules/numbers";
import type { Instant, WallTime, Zone } from "../rules/time";

export type Unsubscribe = () => void;

export type Clock = {
  now: () => Instant;
  zone: Zone;
  /** Tells when the time may have jumped, as it has when the app returns to the foreground. */
  onJump: (listener: () => void) => Unsubscribe;
};

export type Locale = {
  tag: string;
  decimalMark: DecimalMark;
  /** 0 for Sunday, 1 for Monday. */
  firstWeekday: number;
  uses24Hours: boolean;
  temperatureUnit: TemperatureUnit;
};

export type PhotoOrigin = "camera" | "library";

export type PickedPhoto = {
  /** An upright JPEG without metadata, no longer than `maxEdge` on either side. */
  render: (maxEdge: number) => Promise<Uint8Array>;
  /** Drops the picker's temporary copy. */
  release: () => Promise<void>;
};

export type PhotoPicker = {
  /** No photos when the user cancels. */
  pick: (origin: PhotoOrigin, limit: number) => Promise<PickedPhoto[] | "denied">;
};

export type StockAlert = { title: string; body: string; cardId: string };

export type Notifications = {
  /** Whether the user has refused them. Never prompts. */
  isRefused: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  show: (alert: StockAlert) => Promise<void>;
  /** Tells of each alert that is tapped, also of one that launched the app. */
  onOpen: (listener: (cardId: string) => void) => Unsubscribe;
};

export type Coordinates = { latitude: number; longitude: number };

export type Locator = { requestPermission: () => Promise<boolean>; locate: () => Promise<Coordinates> };

export type Cues = {
  chime: () => Promise<void>;
  vibrate: () => Promise<void>;
  keepScreenOn: (on: boolean) => Promise<void>;
};

export type DateTimeInputProps = {
  label: string;
  value: WallTime;
  latest: WallTime;
  onChange: (value: WallTime) => void;
};
