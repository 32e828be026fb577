import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { IconButton } from "../../components/button/IconButton";
import { PipePhoto } from "../../components/pipe-picture/PipePhoto";
import { Tap } from "../../components/tap/Tap";
import { Caption } from "../../components/type/Caption";

type Props = {
  photos: readonly string[];
  shape: string | null;
  first?: number;
  onOpen?: (index: number) => void;
};

/** Photos to swipe through, as big as their parent. */
export const Carousel = ({ photos, shape, first = 0, onOpen }: Props): ReactNode => {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [page, setPage] = useState(first);
  const show = (index: number, animated: boolean): void =>
    scroller.current?.scrollTo({ x: index * width, animated });
  const labelOf = (index: number): string =>
    t("photos.numbered", { number: index + 1, total: photos.length });

  return (
    <View className="flex-1">
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onContentSizeChange={() => show(page, false)}
        onScroll={({ nativeEvent }) => width > 0 && setPage(Math.round(nativeEvent.contentOffset.x / width))}
        className="flex-1 bg-panel"
      >
        {photos.map((fileName, index) => {
          const photo = <PipePhoto fileName={fileName} size="photos" shape={shape} />;
          return onOpen ? (
            <Tap
              key={fileName}
              label={labelOf(index)}
              onPress={() => onOpen(index)}
              style={{ width, height }}
            >
              {photo}
            </Tap>
          ) : (
            <View key={fileName} accessible role="img" aria-label={labelOf(index)} style={{ width, height }}>
              {photo}
            </View>
          );
        })}
      </ScrollView>
      {photos.length > 1 && (
        <View className="flex-row items-center justify-between">
          <IconButton
            icon="left"
            label={t("photos.previous")}
            disabled={page <= 0}
            onPress={() => show(page - 1, true)}
          />
          <Caption>{labelOf(page)}</Caption>
          <IconButton
            icon="right"
            label={t("photos.next")}
            disabled={page >= photos.length - 1}
            onPress={() => show(page + 1, true)}
          />
        </View>
      )}
    </View>
  );
};
