import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../icon/Icon";
import { Tap } from "../tap/Tap";
import { Type } from "../type/Type";

type Props = { label: string; value?: string; onPress: () => void };

/** A ruled line that leads somewhere. */
export const LinkRow = ({ label, value, onPress }: Props): ReactNode => (
  <Tap onPress={onPress} className="flex-row items-center gap-2 border-b border-briar py-3">
    <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
      <Type>{label}</Type>
      {value !== undefined && <Type tone="muted">{value}</Type>}
    </View>
    <Icon name="right" size={16} />
  </Tap>
);
