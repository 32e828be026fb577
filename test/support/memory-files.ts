import type { ByteReader, Files } from "../../src/device";

export const readerOf = (bytes: Uint8Array): ByteReader => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  close: async () => undefined,
});

export const memoryFiles = (disk: Map<string, Uint8Array>): Files => ({
  open: async (path) => (disk.has(path) ? readerOf(disk.get(path)!) : null),
  create: async (path) => {
    disk.set(path, new Uint8Array());
    return {
      write: async (bytes) => void disk.set(path, new Uint8Array(Buffer.concat([disk.get(path)!, bytes]))),
      close: async () => undefined,
    };
  },
  remove: async (path) => void disk.delete(path),
  list: async (folder) =>
    [...disk.keys()]
      .filter((path) => path.startsWith(`${folder}/`))
      .map((path) => path.slice(folder.length + 1)),
  uriOf: async (path) => (disk.has(path) ? `memory:${path}` : null),
});
