import DRAWINGS from "../../assets/drawings/pipes.json";
import { pipePhotos } from "../../src/database/tables";
import type { Collection } from "../../src/services/collection";
import { writeFile } from "../../src/services/files";
import { LONG_EDGE, PHOTO_SIZES, photoPath } from "../../src/services/photos";

const paintJpeg = async (width: number): Promise<Uint8Array> => {
  const canvas = new OffscreenCanvas(width, (width * 100) / 160);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The browser has no canvas");
  context.scale(width / 160, width / 160);
  const layers = {
    "#C9BBA4": "M0 0h160v100H0z",
    "#7B3F1D": DRAWINGS.bent.bowl,
    "#111111": DRAWINGS.bent.stem,
  };
  for (const [colour, path] of Object.entries(layers)) {
    context.fillStyle = colour;
    context.fill(new Path2D(path));
  }
  return new Uint8Array(await (await canvas.convertToBlob({ type: "image/jpeg" })).arrayBuffer());
};

/** Gives every photo row of a generated collection its files. */
export const addSamplePhotos = async ({ database, device }: Collection): Promise<void> => {
  const rows = await database.read((db) => db.select().from(pipePhotos));
  for (const size of PHOTO_SIZES) {
    const bytes = await paintJpeg(LONG_EDGE[size]);
    for (const { fileName } of rows) await writeFile(device.files, photoPath(size, fileName), bytes);
  }
};
