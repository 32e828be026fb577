import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { Collection } from "../../src/services/collection";
import { openCollection } from "../../src/services/open-collection";
import { newPhone } from "../support/phone";
import { diskFiles } from "./disk-files";

/** Launches the app on a folder, runs the work, and leaves the database there for the next launch. */
export const onDiskPhone = async <Result>(
  root: string,
  work: (collection: Collection) => Promise<Result>,
) => {
  const databaseFile = path.join(root, "collection.db");
  const { device, world } = await newPhone(existsSync(databaseFile) ? readFileSync(databaseFile) : undefined);
  const result = await work(await openCollection({ ...device, files: diskFiles(root) }));
  writeFileSync(databaseFile, world.sqlite.export());
  world.sqlite.close();
  return result;
};
