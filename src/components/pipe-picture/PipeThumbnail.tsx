import type { ReactNode } from "react";
import { View } from "react-native";
import { PipeDrawing } from "./PipeDrawing";
import { PipePhoto } from "./PipePhoto";

type Props = { photo: string | null; shape: string | null };

export const PipeThumbnail = ({ photo, shape }: Props): ReactNode => (
  <View className="h-[72px] w-[72px] bg-panel">
    {photo === null ? (
      <PipeDrawing shape={shape} />
    ) : (
      <PipePhoto fileName={photo} size="thumbnails" shape={shape} />
    )}
  </View>
);
