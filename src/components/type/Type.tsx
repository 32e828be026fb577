import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

const SCALING = { small: "text-small", body: "text-body", large: "text-large" };
/** These keep their size under large system text: bars and chart axes have no room to grow, and a figure no need. */
const FIXED = {
  fixed: "text-fixed",
  longTitle: "text-longTitle",
  title: "text-title",
  figure: "text-figure",
};
const SIZES = { ...SCALING, ...FIXED };

const TONES = {
  text: "text-text",
  muted: "text-muted",
  accent: "text-accent",
  warning: "text-warning",
  ground: "text-ground",
};
export type Tone = keyof typeof TONES;

type Props = TextProps & { size?: keyof typeof SIZES; tone?: Tone; strong?: boolean };

/** All of the app's text. */
export const Type = ({ size = "body", tone = "text", strong, className = "", ...rest }: Props): ReactNode => (
  <Text
    allowFontScaling={size in SCALING}
    className={`min-w-0 shrink ${strong ? "font-strong" : "font-regular"} ${SIZES[size]} ${TONES[tone]} ${className}`}
    {...rest}
  />
);
