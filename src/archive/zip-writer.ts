import { deflateSync, Zip, ZipPassThrough } from "fflate";
import type { ByteReader, ByteWriter } from "../device";
import { readChunks } from "./chunks";

/** fflate refuses other dates, and a phone's clock may be set to anything. */
const DATES = { earliest: Date.UTC(1981, 0), latest: Date.UTC(2099, 0) };

/** Takes its content in one push. With `ZipDeflate`, the zip would keep every entry's buffers until its end. */
class DeflatedEntry extends ZipPassThrough {
  override compression = 8;

  protected override process(content: Uint8Array, final: boolean): void {
    this.ondata(null, deflateSync(content, { level: 3 }), final);
  }
}

/** Each call must have settled before the next. */
export type ZipWriter = {
  addDeflated: (path: string, content: Uint8Array) => Promise<void>;
  /** Copies a file as it is. `afterChunk` is told how many more bytes are in, and may throw to stop. */
  addStored: (path: string, file: ByteReader, afterChunk: (bytes: number) => Promise<void>) => Promise<void>;
  /** Gives the size of the zip. */
  finish: () => Promise<number>;
};

export const zipWriter = (output: ByteWriter, madeAt: number): ZipWriter => {
  const waiting: Uint8Array[] = [];
  let written = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) waiting.push(bytes);
  });
  const flush = async (): Promise<void> => {
    for (const bytes of waiting.splice(0)) {
      await output.write(bytes);
      written += bytes.length;
    }
  };
  const begin = (entry: ZipPassThrough): ZipPassThrough => {
    entry.mtime = Math.min(Math.max(madeAt, DATES.earliest), DATES.latest);
    zip.add(entry);
    return entry;
  };

  return {
    addDeflated: async (path, content) => {
      begin(new DeflatedEntry(path)).push(content, true);
      await flush();
    },
    addStored: async (path, file, afterChunk) => {
      const entry = begin(new ZipPassThrough(path));
      await readChunks(file, 0, file.size, async (bytes) => {
        entry.push(bytes);
        await flush();
        await afterChunk(bytes.length);
      });
      entry.push(new Uint8Array(), true);
      await flush();
    },
    finish: async () => {
      zip.end();
      await flush();
      return written;
    },
  };
};
