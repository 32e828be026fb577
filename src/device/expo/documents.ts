import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Documents } from "..";
import { dropCopy, ownFile, readerOf } from "./files";

const TYPES = {
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
};

export const systemDocuments: Documents = {
  // Any type is offered: providers label zip and CSV files in many ways, and the app checks the content itself.
  pick: async () => {
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return null;
    const reader = readerOf(new File(picked.uri));
    return { ...reader, name: picked.name, close: () => reader.close().finally(() => dropCopy(picked.uri)) };
  },
  share: (path, kind) => shareAsync(ownFile(path).uri, TYPES[kind]),
};
