import type { ReactNode } from "react";
import { View } from "react-native";
import { PipeDrawing } from "./PipeDrawing";

type Props = { shape: string | null };

export const PipeEmblem = ({ shape }: Props): ReactNode => (
  <View className="h-[150px]">
    <PipeDrawing large shape={shape} />
  </View>
);
