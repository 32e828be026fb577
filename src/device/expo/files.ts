import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { ByteReader, Files } from "..";

export const ownFile = (path: string): File => new File(Paths.document, path);

const removeFile = (file: File): void => {
  if (file.exists) file.delete();
};

/** Android's photo picker does not copy a file of unknown type: a `content:` address is the user's original. */
export const dropCopy = (uri: string): void => {
  if (uri.startsWith("file:")) removeFile(new File(uri));
};

export const readerOf = (file: File): ByteReader => {
  const { size } = file;
  const handle = file.open(FileMode.ReadOnly);
  return {
    size,
    read: async (offset, length) => {
      const available = Math.min(length, size - offset);
      if (available <= 0) return new Uint8Array();
      handle.offset = offset;
      return handle.readBytes(available);
    },
    close: async () => handle.close(),
  };
};

export const documentFolder: Files = {
  open: async (path) => {
    const file = ownFile(path);
    return file.exists ? readerOf(file) : null;
  },
  create: async (path) => {
    const file = ownFile(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  remove: async (path) => removeFile(ownFile(path)),
  list: async (folder) => {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  uriOf: async (path) => {
    const file = ownFile(path);
    return file.exists ? file.uri : null;
  },
};
