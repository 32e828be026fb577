import type { ReactNode } from "react";
import { View } from "react-native";
import { Caption } from "../type/Caption";
import { Type, type Tone } from "../type/Type";

type Props = { value: string; caption: string; tone?: Tone };

/** The one big figure at the top of a screen. */
export const Figure = ({ value, caption, tone = "accent" }: Props): ReactNode => (
  <View accessible className="max-w-full">
    <Type size="figure" strong tone={tone}>
      {value}
    </Type>
    <Caption>{caption}</Caption>
  </View>
);
