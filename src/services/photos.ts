import { eq, type SQL } from "drizzle-orm";
import type { Db } from "../database";
import { isAmong } from "../database/is-among";
import { loosePhotos, pipePhotos } from "../database/tables";
import type { PhotoOrigin, PickedPhoto } from "../device";
import { MAX } from "../rules/limits";
import type { Collection } from "./collection";
import { writeFile } from "./files";
import { Refusal } from "./refusal";

// A photo's name is listed as loose before its files are written, and leaves the list in the transaction
// that gives it to a pipe. So no pipe ever lacks its files, and whatever a crash strands is found again.

export const LONG_EDGE = { photos: 1600, thumbnails: 320 } as const;
export type PhotoSize = keyof typeof LONG_EDGE;
export const PHOTO_SIZES = Object.keys(LONG_EDGE) as PhotoSize[];

export const photoPath = (size: PhotoSize, fileName: string): string => `${size}/${fileName}`;

export const photoUri = ({ device }: Collection, size: PhotoSize, fileName: string): Promise<string | null> =>
  device.files.uriOf(photoPath(size, fileName));

const isNamed = (names: readonly string[]): SQL => isAmong(loosePhotos.fileName, names);

/** Deletes the loose photos among `names`, or all of them. What fails stays listed for the next launch. */
export const discardLoosePhotos = async (
  { database, device }: Collection,
  names?: readonly string[],
): Promise<void> => {
  if (names?.length === 0) return;
  try {
    const rows = await database.read((db) =>
      db
        .select()
        .from(loosePhotos)
        .where(names && isNamed(names)),
    );
    const loose = rows.map((row) => row.fileName);
    for (const name of loose)
      for (const size of PHOTO_SIZES) await device.files.remove(photoPath(size, name));
    if (loose.length > 0) await database.write((db) => db.delete(loosePhotos).where(isNamed(loose)));
  } catch {
    // Tidying up must not fail the save or the launch that it follows.
  }
};

const storePhoto = async (collection: Collection, photo: PickedPhoto): Promise<string | null> => {
  const { database, device } = collection;
  const fileName = `${device.newId()}.jpg`;
  try {
    await database.write((db) => db.insert(loosePhotos).values({ fileName }));
    for (const size of PHOTO_SIZES) {
      await writeFile(device.files, photoPath(size, fileName), await photo.render(LONG_EDGE[size]));
    }
    return fileName;
  } catch {
    await discardLoosePhotos(collection, [fileName]);
    return null;
  }
};

export type TakenPhotos = { names: string[]; problem: "denied" | "unreadable" | null };

/** Lets the user pick up to `room` photos, and stores them loose until a pipe is saved with their names. */
export const takePhotos = async (
  collection: Collection,
  origin: PhotoOrigin,
  room: number,
): Promise<TakenPhotos> => {
  const picked = await collection.device.photos.pick(origin, room).catch(() => "unreadable" as const);
  if (typeof picked === "string") return { names: [], problem: picked };

  const stored: (string | null)[] = [];
  for (const photo of picked) {
    if (stored.length < room) stored.push(await storePhoto(collection, photo));
    await photo.release().catch(() => undefined);
  }
  return {
    names: stored.filter((name) => name !== null),
    problem: stored.includes(null) ? "unreadable" : null,
  };
};

/** Makes `names` a pipe's photos, in that order. Gives the names that it let go, which are now loose. */
export const attachPhotos = async (
  db: Db,
  pipeId: string,
  names: readonly string[],
  newId: () => string,
): Promise<string[]> => {
  if (names.length > MAX.photos) throw new Refusal("tooManyPhotos");
  const held = await db.delete(pipePhotos).where(eq(pipePhotos.pipeId, pipeId)).returning();
  const ids = new Map(held.map((photo) => [photo.fileName, photo.id]));
  const dropped = [...ids.keys()].filter((name) => !names.includes(name));

  if (dropped.length > 0) await db.insert(loosePhotos).values(dropped.map((fileName) => ({ fileName })));
  if (names.length > 0) {
    const rows = names.map((fileName, position) => ({
      id: ids.get(fileName) ?? newId(),
      pipeId,
      fileName,
      position,
    }));
    await db.insert(pipePhotos).values(rows);
    await db.delete(loosePhotos).where(isNamed(names));
  }
  return dropped;
};
