import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";
import { Linking } from "react-native";
import type { Device } from "..";
import { systemClock } from "./clock";
import { systemCues } from "./cues";
import { systemDocuments } from "./documents";
import { documentFolder, dropCopy } from "./files";
import { mmkvStore } from "./key-values";
import { systemLocale } from "./locale";
import { foregroundLocation } from "./location";
import { localNotifications } from "./notifications";
import { photoPicker } from "./photos";
import { openSqlite } from "./sqlite";
import { SystemDateTimeInput } from "./SystemDateTimeInput";

/** The phone's real parts. */
export const phoneDevice = (): Device => ({
  openDatabase: () => openSqlite("briarwise.db"),
  keyValues: mmkvStore("briarwise"),
  files: documentFolder,
  documents: systemDocuments,
  clock: systemClock,
  locale: systemLocale(),
  newId: randomUUID,
  photos: photoPicker({ read: (uri) => new File(uri).bytes(), drop: dropCopy }),
  notifications: localNotifications(),
  location: foregroundLocation,
  cues: systemCues,
  openSystemSettings: () => Linking.openSettings(),
  DateTimeInput: SystemDateTimeInput,
});
