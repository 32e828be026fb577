import fs from "node:fs";
import path from "node:path";
import type { Files } from "../../src/device";

/** The app's folder as real files. As on the phone, each call is synchronous and each read a new buffer. */
export const diskFiles = (root: string): Files => {
  const full = (name: string) => path.join(root, name);
  return {
    open: async (name) => {
      if (!fs.existsSync(full(name))) return null;
      const handle = fs.openSync(full(name), "r");
      return {
        size: fs.fstatSync(handle).size,
        read: async (offset, length) => {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(handle, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(handle),
      };
    },
    create: async (name) => {
      fs.mkdirSync(path.dirname(full(name)), { recursive: true });
      const handle = fs.openSync(full(name), "w");
      return {
        write: async (bytes) => fs.writeFileSync(handle, bytes),
        close: async () => fs.closeSync(handle),
      };
    },
    remove: async (name) => fs.rmSync(full(name), { force: true }),
    list: async (folder) => (fs.existsSync(full(folder)) ? fs.readdirSync(full(folder)) : []),
    uriOf: async (name) => (fs.existsSync(full(name)) ? full(name) : null),
  };
};
