import { eq } from "drizzle-orm";
import type { Db } from "../database";
import type { Pipe } from "../database/records";
import { pipes } from "../database/tables";
import { nameOrderKey } from "../rules/search";
import { HOUR } from "../rules/time";
import type { PipeInput } from "../validation/pipe-form";
import { requireRoom } from "./allowance";
import { track } from "./analytics";
import type { Collection } from "./collection";
import { attachPhotos, discardLoosePhotos } from "./photos";
import { required } from "./refusal";

const updatePipe = async (db: Db, id: string, fields: Partial<Pipe>): Promise<void> => {
  required(await db.update(pipes).set(fields).where(eq(pipes.id, id)).returning({ id: pipes.id }).get());
};

export const addPipe = async (collection: Collection, { photos, ...fields }: PipeInput): Promise<string> => {
  const { database, device } = collection;
  const id = device.newId();
  const now = device.clock.now();
  await database.write(async (db) => {
    await requireRoom(db, "pipes", 1);
    await db
      .insert(pipes)
      .values({ ...fields, id, nameKey: nameOrderKey(fields.name), createdAt: now, updatedAt: now });
    if (photos.length > 0) await attachPhotos(db, id, photos, device.newId);
  });
  track(collection, "pipe_added");
  return id;
};

export const editPipe = async (
  collection: Collection,
  id: string,
  { photos, ...fields }: Partial<PipeInput>,
): Promise<void> => {
  const { database, device } = collection;
  const nameKey = fields.name && nameOrderKey(fields.name);
  const dropped = await database.write(async (db) => {
    await updatePipe(db, id, { ...fields, nameKey, nameOnly: false, updatedAt: device.clock.now() });
    return photos ? attachPhotos(db, id, photos, device.newId) : [];
  });
  await discardLoosePhotos(collection, dropped);
};

/** Its sessions stay, as those of a deleted pipe. */
export const deletePipe = async (collection: Collection, id: string): Promise<void> => {
  const dropped = await collection.database.write(async (db) => {
    const names = await attachPhotos(db, id, [], collection.device.newId);
    await db.delete(pipes).where(eq(pipes.id, id));
    return names;
  });
  await discardLoosePhotos(collection, dropped);
};

/** Marks a pipe as drying for so many hours from now; 0 says that it is dry. */
export const markDrying = ({ database, device }: Collection, id: string, hours: number): Promise<void> => {
  const now = device.clock.now();
  return database.write((db) =>
    updatePipe(db, id, { dryingUntil: hours > 0 ? now + hours * HOUR : null, updatedAt: now }),
  );
};
