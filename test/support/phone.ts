import { randomUUID } from "node:crypto";
import { tzOffset } from "@date-fns/tz";
import type { Device, Entitlement, PickedPhoto, StockAlert } from "../../src/device";
import { openCollection } from "../../src/services/open-collection";
import { checkEntitlement } from "../../src/services/subscription";
import { memoryFiles } from "./memory-files";
import { connectTo, newSqlite } from "./sqlite";

export const START = Date.parse("2027-03-01T12:00:00Z");

const ENTITLEMENTS: Record<string, Entitlement> = {
  active: { active: true, plan: "annual", expiresAt: null },
  expired: { active: false, plan: "annual", expiresAt: START },
  none: { active: false, plan: "none", expiresAt: null },
};

/** A phone for Node: real SQLite, and stand-ins that answer from and report to `world`. */
export const newPhone = async (databaseFile?: Uint8Array) => {
  const world = {
    sqlite: await newSqlite(databaseFile),
    disk: new Map<string, Uint8Array>(),
    keyValues: new Map<string, string>(),
    now: START,
    zone: "UTC",
    store: "none",
    notificationsAllowed: true,
    picked: [] as PickedPhoto[] | "denied",
    alerts: [] as StockAlert[],
    events: [] as string[],
    shared: [] as { path: string; bytes: Uint8Array | undefined }[],
  };
  const askStore = async () => {
    if (world.store === "unreachable") throw new Error("The store is out of reach");
    return ENTITLEMENTS[world.store] ?? ("refused" as const);
  };
  const nothing = async () => undefined;

  const device: Device = {
    openDatabase: async () => connectTo(world.sqlite),
    keyValues: {
      get: (key) => world.keyValues.get(key),
      set: (key, value) => void world.keyValues.set(key, value),
    },
    files: memoryFiles(world.disk),
    documents: {
      pick: async () => null,
      share: async (path) => void world.shared.push({ path, bytes: world.disk.get(path) }),
    },
    clock: {
      now: () => world.now,
      zone: (at) => (world.zone === "UTC" ? 0 : tzOffset(world.zone, new Date(at))),
      onJump: () => () => undefined,
    },
    locale: {
      tag: "en-US",
      decimalMark: ".",
      firstWeekday: 1,
      uses24Hours: true,
      temperatureUnit: "celsius",
    },
    newId: randomUUID,
    photos: { pick: async () => world.picked },
    notifications: {
      isRefused: async () => !world.notificationsAllowed,
      requestPermission: async () => world.notificationsAllowed,
      show: async (alert) => void world.alerts.push(alert),
      onOpen: () => () => undefined,
    },
    location: { requestPermission: async () => false, locate: async () => ({ latitude: 0, longitude: 0 }) },
    cues: { chime: nothing, vibrate: nothing, keepScreenOn: nothing },
    openSystemSettings: nothing,
    DateTimeInput: () => null,
    billing: { getProducts: async () => [], purchase: askStore, restore: askStore, getEntitlement: askStore },
    analytics: { track: async (event) => void world.events.push(event) },
  };
  return { world, device };
};

/** An empty, open collection on a new phone. */
export const newCollection = async ({ subscribed = false } = {}) => {
  const phone = await newPhone();
  const collection = await openCollection(phone.device);
  if (subscribed) {
    phone.world.store = "active";
    await checkEntitlement(collection);
  }
  return { ...phone, collection };
};

/** Waits for what a write leaves running, such as its alerts. */
export const settled = () => new Promise((resolve) => setImmediate(resolve));
