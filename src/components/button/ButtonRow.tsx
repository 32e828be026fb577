import type { ReactNode } from "react";
import { View } from "react-native";

type Props = { children: ReactNode };

/** Buttons side by side, which wrap when their text is large. */
export const ButtonRow = ({ children }: Props): ReactNode => (
  <View className="flex-row flex-wrap gap-2">{children}</View>
);
