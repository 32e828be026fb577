import type { ByteReader } from "../device";
import { ZipError } from "./zip-error";

/** A little-endian number of `width` bytes, as the zip format stores them. */
export const numberAt = (bytes: Uint8Array, at: number, width: 2 | 4 | 8): number => {
  if (at + width > bytes.length) throw new ZipError("damaged");
  let value = 0;
  for (let index = at + width - 1; index >= at; index--) value = value * 256 + (bytes[index] ?? 0);
  return value;
};

type Header = { signature: number; length: number };

export const readHeader = async (
  file: ByteReader,
  at: number,
  { signature, length }: Header,
): Promise<Uint8Array> => {
  if (at + length > file.size) throw new ZipError("damaged");
  const header = await file.read(at, length);
  if (numberAt(header, 0, 4) !== signature) throw new ZipError("damaged");
  return header;
};
