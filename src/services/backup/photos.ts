import type { Db } from "../../database";
import { pipePhotos } from "../../database/tables";
import type { Files } from "../../device";
import { withFile } from "../files";
import type { Advance } from "./progress";
import { PHOTO_SIZES, photoPath, type PhotoSize } from "../photos";

/** In a backup a photo goes by its id. Its file name belongs to one phone. */
export const packedPhotoPath = (size: PhotoSize, photoId: string): string =>
  photoPath(size, `${photoId}.jpg`);

export type PhotoSurvey = {
  present: { path: string; packedPath: string; size: number }[];
  /** The packed paths of files that the phone has lost. */
  missing: string[];
};

export const surveyPhotos = async (db: Db, files: Files, advance: Advance): Promise<PhotoSurvey> => {
  const survey: PhotoSurvey = { present: [], missing: [] };
  for (const { id, fileName } of await db.select().from(pipePhotos)) {
    for (const photoSize of PHOTO_SIZES) {
      const path = photoPath(photoSize, fileName);
      const packedPath = packedPhotoPath(photoSize, id);
      const size = await withFile(files.open(path), async (file) => file?.size);
      if (size === undefined) survey.missing.push(packedPath);
      else survey.present.push({ path, packedPath, size });
    }
    await advance(0);
  }
  return survey;
};
