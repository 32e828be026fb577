import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { usePhotoUri } from "../../hooks/photos";
import type { PhotoSize } from "../../services/photos";
import { PipeDrawing } from "./PipeDrawing";

const FILL = { width: "100%", height: "100%" } as const;

type Props = { fileName: string; size: PhotoSize; shape: string | null };

/** A photo as big as its parent, or the drawing where its file is missing or unreadable. */
export const PipePhoto = ({ fileName, size, shape }: Props): ReactNode => {
  const uri = usePhotoUri(size, fileName);
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  if (uri === undefined) return null;
  if (uri === null || uri === brokenUri) return <PipeDrawing shape={shape} large={size === "photos"} />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      recyclingKey={fileName}
      cachePolicy="memory"
      contentFit={size === "photos" ? "contain" : "cover"}
      onError={() => setBrokenUri(uri)}
      style={FILL}
    />
  );
};
