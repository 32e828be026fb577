import { createMMKV } from "react-native-mmkv";
import type { KeyValueStore } from "..";

export const mmkvStore = (id: string): KeyValueStore => {
  const storage = createMMKV({ id });
  return { get: (key) => storage.getString(key), set: (key, value) => storage.set(key, value) };
};
