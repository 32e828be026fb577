import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { PipeEmblem } from "../../components/pipe-picture/PipeEmblem";
import { Sheet } from "../../components/sheet/Sheet";
import type { PipeRecord } from "../../services/pipe-views";
import { Carousel } from "./Carousel";

type Props = { pipe: PipeRecord };

export const Gallery = ({ pipe: { name, photos, shape } }: Props): ReactNode => {
  const [enlarged, setEnlarged] = useState<number | null>(null);
  if (photos.length === 0) {
    return (
      <View className="bg-panel py-2">
        <PipeEmblem shape={shape} />
      </View>
    );
  }
  return (
    <View className={photos.length > 1 ? "h-[288px]" : "h-[240px]"}>
      <Carousel key={photos.join()} photos={photos} shape={shape} onOpen={setEnlarged} />
      {enlarged !== null && (
        <Sheet title={name} onClose={() => setEnlarged(null)}>
          <Carousel photos={photos} shape={shape} first={enlarged} />
        </Sheet>
      )}
    </View>
  );
};
