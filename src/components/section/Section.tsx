import type { ReactNode } from "react";
import { View } from "react-native";
import { Type } from "../type/Type";

type Props = { title: string; children?: ReactNode };

export const Section = ({ title, children }: Props): ReactNode => (
  <View className="pt-2">
    <View className="border-b-2 border-line pb-1">
      <Type role="heading" size="small" strong className="uppercase">
        {title}
      </Type>
    </View>
    {children}
  </View>
);
