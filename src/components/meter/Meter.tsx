import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { COLORS } from "../../theme";

const FILL = { height: 6, backgroundColor: COLORS.accent, transformOrigin: "left" };

type Props = { label: string; fraction: number };

/** Progress from 0 to 1. Reanimated skips the movement where the system asks for reduced motion. */
export const Meter = ({ label, fraction }: Props): ReactNode => {
  const shown = useSharedValue(0);
  useEffect(
    () => shown.set(withTiming(fraction, { duration: 400, easing: Easing.out(Easing.cubic) })),
    [shown, fraction],
  );
  const filled = useAnimatedStyle(() => ({ transform: [{ scaleX: shown.get() }] }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="bg-briar"
    >
      <Animated.View style={[FILL, filled]} />
    </View>
  );
};
