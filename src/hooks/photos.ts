import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import type { PhotoOrigin } from "../device";
import {
  discardLoosePhotos,
  photoUri,
  takePhotos,
  type PhotoSize,
  type TakenPhotos,
} from "../services/photos";
import { useCollection } from "./collection";

/** Undefined while it is looked up; null where there is no photo or its file is missing. */
export const usePhotoUri = (size: PhotoSize, fileName: string): string | null | undefined => {
  const collection = useCollection();
  return useQuery({
    queryKey: [size, fileName],
    queryFn: () => photoUri(collection, size, fileName).catch(() => null),
    staleTime: "static",
  }).data;
};

export type PhotoTaker = {
  take: (origin: PhotoOrigin, room: number) => Promise<TakenPhotos>;
  /** Settles once no photo is still being stored. */
  idle: () => Promise<unknown>;
};

/** Takes photos for a form. When the form closes, those that were not saved with a pipe are deleted. */
export const usePhotoTaker = (): PhotoTaker => {
  const collection = useCollection();
  const takings = useRef<Promise<TakenPhotos>[]>([]);

  useEffect(() => {
    const all = takings.current;
    return () => {
      for (const taking of all.splice(0))
        void taking.then(({ names }) => discardLoosePhotos(collection, names));
    };
  }, [collection]);

  return {
    idle: () => Promise.all(takings.current),
    take: (origin, room) => {
      const taking = takePhotos(collection, origin, room);
      takings.current.push(taking);
      return taking;
    },
  };
};
