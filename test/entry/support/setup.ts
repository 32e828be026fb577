// Fakes the native side of each library, so that its JavaScript and all of ours run as they are.
// The file system, fonts and locale are the fakes that Expo ships with those libraries.
import { randomUUID } from "node:crypto";
import { NativeModules } from "react-native";
import { keepToHermes } from "./hermes";
import { notificationModules } from "./native-notifications";
import { photoModules } from "./native-photos";
import { ExpoSQLite } from "./native-sqlite";
import { phone, promptFor } from "./phone";

class AudioPlayer {
  atEnd = false;

  play() {
    if (!this.atEnd) phone.cues.push("chime");
    this.atEnd = true;
  }
  async seekTo() {
    this.atEnd = false;
  }
}

class AudioRecorder {
  prepareToRecordAsync() {
    throw new Error("The app has no microphone permission");
  }
}

const expoModules: Record<string, unknown> = {
  ...notificationModules,
  ...photoModules,
  ExpoSQLite,
  ExpoGo: null,
  ExpoObserve: null,
  ExpoCrypto: { randomUUID: () => randomUUID() },
  ExpoAudio: {
    AudioPlayer,
    AudioRecorder,
    setAudioModeAsync: async (mode: unknown) => (phone.audioMode = mode),
  },
  ExpoHaptics: { notificationAsync: async () => phone.cues.push("vibration") },
  ExpoKeepAwake: {
    activate: async (tag: string) => phone.awakeFor.add(tag),
    deactivate: async (tag: string) => phone.awakeFor.delete(tag),
  },
  ExpoLocation: {
    __expo_module_name__: "ExpoLocation",
    requestForegroundPermissionsAsync: () => promptFor("location"),
  },
  ExpoDocumentPicker: {
    getDocumentAsync: async () => ({
      canceled: !phone.picked,
      assets: phone.picked ? [{ uri: phone.picked, name: "pipes.csv" }] : null,
    }),
  },
  ExpoSharing: { shareAsync: async (uri: string, type: object) => void phone.shared.push({ uri, ...type }) },
};

const core = require("expo-modules-core");
for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const preset = core[lookUp];
  core[lookUp] = (name: string) => (name in expoModules ? expoModules[name] : preset(name));
}

const dialogThatSets = (action: string) => ({
  open: async (options: unknown) => {
    phone.dialogs.push(options);
    return { action, timestamp: phone.pickedTime, utcOffset: 0 };
  },
});

Object.defineProperties(
  NativeModules,
  Object.getOwnPropertyDescriptors({
    RNCDatePicker: dialogThatSets("dateSetAction"),
    RNCTimePicker: dialogThatSets("timeSetAction"),
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: {
          frame: { x: 0, y: 0, width: 390, height: 844 },
          insets: { top: 47, right: 0, bottom: 34, left: 0 },
        },
      }),
    },
  }),
);

// An MMKV store is itself a native object.
jest.doMock("react-native-mmkv", () => ({
  createMMKV: () => ({
    getString: (key: string) => phone.keyValues.get(key),
    set: (key: string, value: string) => void phone.keyValues.set(key, value),
  }),
}));

// Outside a release build, expo-sqlite would connect its inspector to a dev server.
jest.doMock("expo/devtools", () => ({ getDevToolsPluginClientAsync: () => new Promise(() => undefined) }));

// Only Metro compiles the style sheet.
jest.doMock("../../../src/theme/global.css", () => ({}));

keepToHermes();
