import type { Db } from "../../database";
import type { ByteReader, Device } from "../../device";
import type { Instant } from "../../rules/time";
import { SAFETY_FOLDER } from "../files";
import { readLastRestore } from "./finish";

/** The name starts with the time, so that showing the copy's date needs no unpacking. */
export const newSafetyPath = ({ clock, newId }: Device): string =>
  `${SAFETY_FOLDER}/${clock.now()}_${newId()}.zip`;

/** The backup of what the last restore replaced, or null where there is none. */
export const openSafetyCopy = async (
  db: Db,
  { files }: Device,
): Promise<(ByteReader & { madeAt: Instant }) | null> => {
  const path = (await readLastRestore(db))?.safetyCopy;
  if (!path) return null;
  const file = await files.open(path);
  return file && { ...file, madeAt: Number.parseInt(path.slice(SAFETY_FOLDER.length + 1), 10) };
};
