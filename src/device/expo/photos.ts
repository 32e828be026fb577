import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import type { PhotoPicker } from "..";

/** Access to the files that the picker and the manipulator leave in the cache. */
type Cache = { read: (uri: string) => Promise<Uint8Array>; drop: (uri: string) => void };

/** The manipulator turns a photo upright as it loads it, and writes only pixels, so no EXIF survives. */
const renderJpeg = async (uri: string, maxEdge: number): Promise<string> => {
  const context = ImageManipulator.manipulate(uri);
  const held: { release: () => void }[] = [context];
  try {
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > maxEdge) {
      image = await context
        .resize(image.width >= image.height ? { width: maxEdge } : { height: maxEdge })
        .renderAsync();
      held.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
  } finally {
    held.forEach((native) => native.release());
  }
};

export const photoPicker = (cache: Cache): PhotoPicker => ({
  pick: async (origin, limit) => {
    // The system's library picker needs no permission: it hands over only what the user chooses.
    if (origin === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied";
    const { assets } = await (origin === "camera"
      ? launchCameraAsync({ mediaTypes: "images" })
      : launchImageLibraryAsync({
          mediaTypes: "images",
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
        }));
    return (assets ?? []).map(({ uri }) => ({
      render: async (maxEdge) => {
        const jpeg = await renderJpeg(uri, maxEdge);
        return cache.read(jpeg).finally(() => cache.drop(jpeg));
      },
      release: async () => cache.drop(uri),
    }));
  },
});
