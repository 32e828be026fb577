import { randomUUID } from "node:crypto";
import { phone, promptFor } from "./phone";

type Size = { width: number; height: number };

// Loaded late, because importing it asks for native modules.
const fileSystem = (): typeof import("expo-file-system") => require("expo-file-system");

/** Leaves a picture in the cache. A picture here is only its size, as JSON. */
export const cachePicture = (size: Size) => {
  const { File, Paths } = fileSystem();
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(JSON.stringify(size));
  return file.uri;
};

const manipulate = (uri: string) => {
  let size: Size = JSON.parse(new (fileSystem().File)(uri).textSync());
  const release = () => undefined;
  const context = {
    release,
    resize: ({ width, height }: Partial<Size>) => {
      const scale = width ? width / size.width : height! / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      return context;
    },
    renderAsync: async () => {
      const rendered = size;
      return { ...rendered, release, saveAsync: async () => ({ uri: cachePicture(rendered) }) };
    },
  };
  return context;
};

const pick = async () => ({ canceled: !phone.picked, assets: phone.picked ? [{ uri: phone.picked }] : null });

export const photoModules = {
  ExpoImageManipulator: { manipulate },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: () => promptFor("camera"),
    launchCameraAsync: pick,
    launchImageLibraryAsync: pick,
  },
};
