import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Documents } from "..";
import { ownFile, readerOf, removeFile } from "./files";

const TYPES = {
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
};

export const systemDocuments: Documents = {
  // Any type is offered: providers label zip and CSV files in many ways, and the app checks the content itself.
  pick: async () => {
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return null;
    const copy = new File(picked.uri);
    const reader = readerOf(copy);
    return { ...reader, name: picked.name, close: () => reader.close().finally(() => removeFile(copy)) };
  },
  share: (path, kind) => shareAsync(ownFile(path).uri, TYPES[kind]),
};
