import type { ReactNode } from "react";
import { View } from "react-native";
import { Type, type Tone } from "../type/Type";

const LOOKS = {
  filled: ["border-accent bg-accent", "ground"],
  outlined: ["border-line", "text"],
  dashed: ["border-dashed border-line", "text"],
  warning: ["border-warning bg-warning", "ground"],
} satisfies Record<string, [string, Tone]>;

type Props = { text: string; look: keyof typeof LOOKS };

export const Badge = ({ text, look }: Props): ReactNode => (
  <View className={`max-w-full self-start border-2 px-1.5 ${LOOKS[look][0]}`}>
    <Type size="small" tone={LOOKS[look][1]}>
      {text}
    </Type>
  </View>
);
