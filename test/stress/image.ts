import { countedIds } from "../backup/support";
import { newPhone } from "../support/phone";
import { connectTo } from "../support/sqlite";

type World = Awaited<ReturnType<typeof newPhone>>["world"];

/** What a phone's storage holds once the app has gone. */
export const imageOf = ({ sqlite, disk, keyValues }: World) => {
  // A new connection drops the transaction that a death left open, as SQLite's journal would.
  connectTo(sqlite);
  return { database: sqlite.export(), disk: new Map(disk), keyValues: new Map(keyValues) };
};
export type Image = ReturnType<typeof imageOf>;

/** Runs the work on a new phone that holds a copy of the image. */
export const onPhone = async <Result>(
  image: Image,
  work: (phone: Awaited<ReturnType<typeof newPhone>>) => Promise<Result>,
) => {
  const { world, device } = await newPhone(image.database.slice());
  image.disk.forEach((bytes, path) => world.disk.set(path, bytes));
  image.keyValues.forEach((value, key) => world.keyValues.set(key, value));
  world.store = "active";
  try {
    return await work({ world, device: { ...device, newId: countedIds() } });
  } finally {
    world.sqlite.close();
  }
};
