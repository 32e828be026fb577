import { getDocumentAsync } from "expo-document-picker";
import type { Documents } from "../../src/device";
import { blobReader, browserFiles } from "./files";

/** Picks with the browser's file chooser, and shares by downloading. */
export const browserDocuments: Documents = {
  pick: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { ...blobReader(file), name: file.name } : null;
  },
  share: async (path) => {
    const href = await browserFiles.uriOf(path);
    if (href === null) throw new Error(`There is no file ${path}`);
    Object.assign(document.createElement("a"), { href, download: path.split("/").pop() }).click();
  },
};
