import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type View, type GestureResponderEvent } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { G, Path, Text } from "react-native-svg";
import { Tap } from "../../components/tap/Tap";
import { COLORS, FONTS } from "../../theme";
import { barAt, layOutBars, PLOT_HEIGHT, type Bar } from "./bar-layout";

const AXIS_HEIGHT = 24;
const GROWING = { position: "absolute", transformOrigin: "bottom" } as const;

type Props = { bars: readonly Bar[]; width: number; onOpen: (index: number) => void };

/** Bars can be thinner than a finger, so the whole chart is one target that opens the nearest. */
export const BarChart = ({ bars, width, onOpen }: Props): ReactNode => {
  const { t } = useTranslation();
  const surface = useRef<View>(null);
  const layout = layOutBars(bars, width);

  const grown = useSharedValue(useReducedMotion() ? 1 : 0.4);
  useEffect(() => grown.set(withTiming(1, { duration: 250 })), [grown]);
  const growth = useAnimatedStyle(() => ({ transform: [{ scaleY: grown.get() }] }));

  const press = ({ nativeEvent: { pageX } }: GestureResponderEvent): void =>
    surface.current?.measureInWindow((left) => {
      const index = barAt(bars, pageX - left, width);
      if (index !== null) onOpen(index);
    });

  const filled = bars.flatMap((bar, index) =>
    bar.value > 0 ? [{ name: String(index), label: bar.spoken }] : [],
  );
  return (
    <Tap
      ref={surface}
      label={t("statistics.chartLabel", { values: filled.map((bar) => bar.label).join("; ") })}
      accessibilityActions={filled}
      onAccessibilityAction={({ nativeEvent }) => onOpen(Number(nativeEvent.actionName))}
      onPress={press}
    >
      <Animated.View style={[GROWING, growth]}>
        <Svg width={width} height={PLOT_HEIGHT} aria-hidden>
          <Path d={layout.bars} fill={COLORS.accent} />
        </Svg>
      </Animated.View>
      <Svg width={width} height={PLOT_HEIGHT + AXIS_HEIGHT} aria-hidden>
        <Path d={layout.gaps} fill={COLORS.line} />
        <G fontFamily={FONTS.regular} fontSize={14} textAnchor="middle">
          {layout.values.map(({ x, y, text }) => (
            <Text key={x} x={x} y={y} fill={COLORS.text}>
              {text}
            </Text>
          ))}
          {layout.axis.map(({ x, text }) => (
            <Text key={x} x={x} y={PLOT_HEIGHT + 18} fill={COLORS.muted}>
              {text}
            </Text>
          ))}
        </G>
      </Svg>
    </Tap>
  );
};
