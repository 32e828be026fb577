import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { Type } from "./Type";

/** Small, muted text. With nothing to say it takes no room. */
export const Caption = (props: TextProps): ReactNode =>
  props.children ? <Type size="small" tone="muted" {...props} /> : null;
