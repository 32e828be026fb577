import { strFromU8 } from "fflate";
import type { ByteReader } from "../device";
import { numberAt, readHeader } from "./fields";
import { ZipError } from "./zip-error";

// fflate reads the central directory only of a zip that is wholly in memory, so it is read here.
// The offsets are those of sections 4.3 and 4.5.3 of the zip specification, APPNOTE.TXT.

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22 };
const ZIP64_END = { signature: 0x06064b50, length: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_EXTRA = 1;
const SEE_ZIP64 = 0xffffffff;
const MAX_COMMENT = 0xffff;
/** Room for a header with a long path, on average. */
const DIRECTORY_BYTES_PER_ENTRY = 256;

export type ZipEntry = {
  path: string;
  encrypted: boolean;
  method: number;
  checksum: number;
  size: number;
  packedSize: number;
  headerAt: number;
};

type Extent = { count: number; length: number; start: number };

const findDirectory = async (file: ByteReader): Promise<Extent> => {
  const tailStart = Math.max(0, file.size - ZIP64_LOCATOR.length - END.length - MAX_COMMENT);
  const tail = await file.read(tailStart, file.size - tailStart);

  for (let at = tail.length - END.length; at >= 0; at--) {
    if (numberAt(tail, at, 4) !== END.signature) continue;
    const locator = at - ZIP64_LOCATOR.length;
    if (locator >= 0 && numberAt(tail, locator, 4) === ZIP64_LOCATOR.signature) {
      const end = await readHeader(file, numberAt(tail, locator + 8, 8), ZIP64_END);
      return { count: numberAt(end, 32, 8), length: numberAt(end, 40, 8), start: numberAt(end, 48, 8) };
    }
    const length = numberAt(tail, at + 12, 4);
    const start = numberAt(tail, at + 16, 4);
    // The signature may also occur by chance, in a comment or in a photo.
    if (start + length === tailStart + at) return { count: numberAt(tail, at + 10, 2), length, start };
  }

  const head = await file.read(0, 4);
  throw new ZipError(
    head.length === 4 && numberAt(head, 0, 4) === LOCAL_HEADER.signature ? "cutOff" : "notZip",
  );
};

/** A name as any system wrote it, with "/" between its parts. Null for a folder. */
const pathOf = (name: string): string | null => {
  const parts = name.split(/[/\\]/);
  const isFolder = parts[parts.length - 1] === "";
  if (parts.includes("..") || /^([/\\].|[a-z]:)/i.test(name)) throw new ZipError("unsafePath", name);
  return isFolder ? null : parts.filter((part) => part !== "" && part !== ".").join("/");
};

const zip64Field = (extra: Uint8Array): Uint8Array => {
  let at = 0;
  while (numberAt(extra, at, 2) !== ZIP64_EXTRA) at += 4 + numberAt(extra, at + 2, 2);
  return extra.subarray(at + 4, at + 4 + numberAt(extra, at + 2, 2));
};

const entryOf = (path: string, header: Uint8Array, extra: Uint8Array): ZipEntry => {
  // The zip64 field holds only the numbers that did not fit, in the order in which they are asked for below.
  let taken = 0;
  const wide = (at: number): number => {
    const value = numberAt(header, at, 4);
    return value === SEE_ZIP64 ? numberAt(zip64Field(extra), 8 * taken++, 8) : value;
  };
  return {
    path,
    encrypted: (numberAt(header, 8, 2) & 1) === 1,
    method: numberAt(header, 10, 2),
    checksum: numberAt(header, 16, 4),
    size: wide(24),
    packedSize: wide(20),
    headerAt: wide(42),
  };
};

/** The files in a zip, without its folders. `pause` is awaited after each. */
export const readDirectory = async (
  file: ByteReader,
  maxEntries: number,
  pause: () => Promise<void>,
): Promise<ZipEntry[]> => {
  const { count, length, start } = await findDirectory(file);
  if (count > maxEntries || length > maxEntries * DIRECTORY_BYTES_PER_ENTRY) throw new ZipError("tooLarge");
  if (start + length > file.size) throw new ZipError("damaged");

  const entries = new Map<string, ZipEntry>();
  let rest = await file.read(start, length);
  for (let index = 0; index < count; index++) {
    if (numberAt(rest, 0, 4) !== CENTRAL_HEADER.signature) throw new ZipError("damaged");
    const nameEnd = CENTRAL_HEADER.length + numberAt(rest, 28, 2);
    const extraEnd = nameEnd + numberAt(rest, 30, 2);
    const path = pathOf(strFromU8(rest.subarray(CENTRAL_HEADER.length, nameEnd)));
    if (path !== null) {
      if (entries.has(path)) throw new ZipError("damaged", path);
      entries.set(path, entryOf(path, rest, rest.subarray(nameEnd, extraEnd)));
    }
    rest = rest.subarray(extraEnd + numberAt(rest, 32, 2));
    await pause();
  }
  return [...entries.values()];
};
