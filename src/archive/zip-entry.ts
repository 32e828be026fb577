import { Inflate, ZipPassThrough } from "fflate";
import type { ByteReader } from "../device";
import { readChunks, type OnChunk } from "./chunks";
import { numberAt, readHeader } from "./fields";
import { LOCAL_HEADER, type ZipEntry } from "./zip-directory";
import { ZipError } from "./zip-error";

const STORED = 0;
const DEFLATED = 8;
/** Deflated bytes can grow a thousandfold, so they are unpacked a few at a time. */
const INFLATE_STEP = 16 * 1024;

const inflating = (path: string, onChunk: OnChunk): OnChunk => {
  const unpacked: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => unpacked.push(bytes));
  return async (packed) => {
    for (let at = 0; at < packed.length; at += INFLATE_STEP) {
      try {
        inflate.push(packed.subarray(at, at + INFLATE_STEP));
      } catch {
        throw new ZipError("damaged", path);
      }
      for (const bytes of unpacked.splice(0)) await onChunk(bytes);
    }
  };
};

/** Streams an entry's content. Only once this has resolved are the bytes known to be whole and right. */
export const unpackEntry = async (file: ByteReader, entry: ZipEntry, onChunk: OnChunk): Promise<void> => {
  const { path, method, size, packedSize, headerAt } = entry;
  if (entry.encrypted) throw new ZipError("encrypted");
  if (method !== STORED && method !== DEFLATED) throw new ZipError("compression");

  const header = await readHeader(file, headerAt, LOCAL_HEADER);
  const start = headerAt + header.length + numberAt(header, 26, 2) + numberAt(header, 28, 2);
  // No packer doubles its input, and the inflater would hold on to all that follows the end of the stream.
  const isPadded = packedSize > 2 * size + INFLATE_STEP;
  if (isPadded || start + packedSize > file.size) throw new ZipError("damaged", path);

  // fflate offers its CRC-32 only as part of this stream.
  const tally = new ZipPassThrough(path);
  tally.ondata = () => undefined;
  const take: OnChunk = async (bytes) => {
    tally.push(bytes);
    if (tally.size > size) throw new ZipError("overflows", path);
    await onChunk(bytes);
  };
  await readChunks(file, start, packedSize, method === DEFLATED ? inflating(path, take) : take);
  tally.push(new Uint8Array(), true);
  if (tally.size !== size || tally.crc >>> 0 !== entry.checksum) throw new ZipError("damaged", path);
};

/** An entry's whole content. The caller has made sure that its size is small. */
export const readEntry = async (file: ByteReader, entry: ZipEntry): Promise<Uint8Array> => {
  const content = new Uint8Array(entry.size);
  let filled = 0;
  await unpackEntry(file, entry, async (bytes) => {
    content.set(bytes, filled);
    filled += bytes.length;
  });
  return content;
};
