import { randomUUID } from "expo-crypto";
import type { Device, WeatherSource } from "../../src/device";
import { systemCues } from "../../src/device/expo/cues";
import { mmkvStore } from "../../src/device/expo/key-values";
import { systemLocale } from "../../src/device/expo/locale";
import { photoPicker } from "../../src/device/expo/photos";
import { answers, hear, heard, shownAlerts, tappedAlert } from "./answers";
import { localBilling } from "./billing";
import { BrowserDateTimeInput } from "./BrowserDateTimeInput";
import { movableClock } from "./clock";
import { openDatabase } from "./database";
import { browserDocuments } from "./documents";
import { browserFiles } from "./files";

export const KEY_VALUES = "briarwise-dev";

const prompt = async (permission: "location" | "photos" | "notifications"): Promise<boolean> => {
  await hear(`asked for ${permission}`);
  return answers.get()[permission] === "allowed";
};

const browserPhotos = photoPicker({
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  drop: (uri) => URL.revokeObjectURL(uri),
});

const fixedWeather: WeatherSource = {
  current: async () => {
    if (answers.get().weather === "offline") throw new Error("The network is out of reach");
    if (answers.get().weather === "silent") await new Promise(() => undefined);
    return { tempC: 18, humidityPct: 62, windKph: 8 };
  },
};

export const browserDevice: Device = {
  openDatabase,
  keyValues: mmkvStore(KEY_VALUES),
  files: browserFiles,
  documents: browserDocuments,
  clock: movableClock,
  locale: systemLocale(),
  newId: randomUUID,
  photos: {
    pick: async (origin, limit) => ((await prompt("photos")) ? browserPhotos.pick(origin, limit) : "denied"),
  },
  notifications: {
    isRefused: async () =>
      answers.get().notifications === "denied" && heard.get().includes("asked for notifications"),
    requestPermission: () => prompt("notifications"),
    show: async (alert) => {
      shownAlerts.set([...shownAlerts.get(), alert]);
      await hear("alert");
    },
    onOpen: (listener) => tappedAlert.subscribe(() => listener(tappedAlert.get())),
  },
  location: {
    requestPermission: () => prompt("location"),
    locate: async () => ({ latitude: 53.3, longitude: -6.2 }),
  },
  cues: {
    chime: () => hear("chime").then(systemCues.chime),
    vibrate: () => hear("vibration"),
    keepScreenOn: (on) => hear(on ? "screen kept on" : "screen released"),
  },
  openSystemSettings: () => hear("system settings"),
  DateTimeInput: BrowserDateTimeInput,
  analytics: { track: (event) => hear(`event ${event}`) },
  get billing() {
    return answers.get().billing === "absent" ? undefined : localBilling;
  },
  get weather() {
    return answers.get().weather === "absent" ? undefined : fixedWeather;
  },
};
