import type { ByteReader } from "../device";

const CHUNK = 128 * 1024;

export type OnChunk = (bytes: Uint8Array) => Promise<void>;

/** Hands over a stretch of a file piece by piece, each once the one before has been dealt with. */
export const readChunks = async (
  file: ByteReader,
  start: number,
  length: number,
  onChunk: OnChunk,
): Promise<void> => {
  for (let done = 0; done < length; done += CHUNK)
    await onChunk(await file.read(start + done, Math.min(CHUNK, length - done)));
};
