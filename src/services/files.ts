import type { Files } from "../device";

export const EXPORTS_FOLDER = "exports";
export const SAFETY_FOLDER = "safety";

/** Runs the work and then closes the file, whatever happened. */
export const withFile = async <File extends { close: () => Promise<void> } | null, Result>(
  opening: Promise<File>,
  work: (file: File) => Promise<Result>,
): Promise<Result> => {
  const file = await opening;
  try {
    return await work(file);
  } finally {
    await file?.close();
  }
};

export const writeFile = (files: Files, path: string, bytes: Uint8Array): Promise<void> =>
  withFile(files.create(path), (file) => file.write(bytes));

/** Removes a folder's stale files, by default all of them. What fails is left for the next launch. */
export const sweepFolder = async (
  files: Files,
  folder: string,
  isStale: (path: string) => boolean = () => true,
): Promise<void> => {
  const paths = (await files.list(folder).catch(() => [])).map((name) => `${folder}/${name}`);
  for (const path of paths.filter(isStale)) await files.remove(path).catch(() => undefined);
};

export const sizeOf = (files: readonly { size: number }[]): number =>
  files.reduce((sum, file) => sum + file.size, 0);
