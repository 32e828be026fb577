import type { ByteReader, Files } from "../../src/device";
import { answers } from "./answers";

const ROOT = "briarwise-files";

const folderAt = async (parts: string[]): Promise<FileSystemDirectoryHandle> => {
  let folder = await navigator.storage.getDirectory();
  for (const part of [ROOT, ...parts]) folder = await folder.getDirectoryHandle(part, { create: true });
  return folder;
};

const locate = async (path: string): Promise<[FileSystemDirectoryHandle, string]> => {
  const parts = path.split("/");
  const name = parts.pop() ?? "";
  return [await folderAt(parts), name];
};

const unlessMissing = (error: unknown): null => {
  if (error instanceof DOMException && error.name === "NotFoundError") return null;
  throw error;
};

const fileAt = async (path: string): Promise<File | null> => {
  const [folder, name] = await locate(path);
  return folder.getFileHandle(name).then((handle) => handle.getFile(), unlessMissing);
};

export const blobReader = (blob: Blob): ByteReader => ({
  size: blob.size,
  read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  close: async () => undefined,
});

/** The app's folder, kept in the browser's private file system. */
export const browserFiles: Files = {
  open: (path) => fileAt(path).then((file) => file && blobReader(file)),
  create: async (path) => {
    const [folder, name] = await locate(path);
    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
    return {
      write: async (bytes) => {
        if (answers.get().files === "full") throw new Error("No space left on device");
        await stream.write(bytes as Uint8Array<ArrayBuffer>);
      },
      close: () => stream.close(),
    };
  },
  remove: async (path) => {
    const [folder, name] = await locate(path);
    await folder.removeEntry(name).catch(unlessMissing);
  },
  list: async (path) => Array.fromAsync((await folderAt(path.split("/"))).keys()),
  uriOf: (path) => fileAt(path).then((file) => file && URL.createObjectURL(file)),
};

export const deleteFiles = async (): Promise<void> => {
  await (await navigator.storage.getDirectory()).removeEntry(ROOT, { recursive: true }).catch(unlessMissing);
};
