import { memo, type ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { COLORS } from "../../theme";
import type { Tone } from "../type/Type";

const PATHS = {
  add: "M12 4v16M4 12h16",
  minus: "M4 12h16",
  left: "M15 5l-7 7 7 7",
  right: "M9 5l7 7-7 7",
  down: "M5 9l7 7 7-7",
  close: "M6 6l12 12M18 6L6 18",
  check: "M4 13l5 5L20 7",
  search: "M10.5 4a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13zM15.5 15.5L20 20",
  settings: "M3 8h18M3 16h18M8 4v8M16 12v8",
  sort: "M7 5v14M3.5 15.5L7 19l3.5-3.5M14 7h7M14 12h5M14 17h3",
  timer: "M12 6a7.5 7.5 0 1 0 0 15 7.5 7.5 0 0 0 0-15zM12 10v4M10 2.5h4",
  pipe: "M2 7h7v6h13v2H11c-.5 2.5-2.5 4-5 4s-4-2-4-5z",
  tin: "M3 5h18v4H3zM5 9v10h14V9M10 14h4",
  ledger: "M5 3h14v18H5zM9 8h6M9 12h6M9 16h3",
  bars: "M5 20v-8M12 20V4M19 20v-5",
};
export type IconName = keyof typeof PATHS;

type Props = { name: IconName; tone?: Tone; size?: number };

const UNSHRUNK = { flexShrink: 0 };

export const Icon = memo(({ name, tone = "muted", size = 24 }: Props): ReactNode => (
  <Svg width={size} height={size} viewBox="0 0 24 24" style={UNSHRUNK} aria-hidden>
    <Path d={PATHS[name]} fill="none" stroke={COLORS[tone]} strokeWidth={2} strokeLinecap="square" />
  </Svg>
));
