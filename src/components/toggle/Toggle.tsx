import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../icon/Icon";
import { Tap } from "../tap/Tap";
import { Caption } from "../type/Caption";
import { Type } from "../type/Type";

type Props = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

export const Toggle = ({ label, hint, value, onChange }: Props): ReactNode => (
  <Tap
    role="switch"
    label={label}
    accessibilityHint={hint}
    aria-checked={value}
    onPress={() => onChange(!value)}
    className="flex-row items-center gap-3 py-1"
  >
    <View className="flex-1">
      <Type>{label}</Type>
      <Caption>{hint}</Caption>
    </View>
    <View className={`w-14 border-2 p-0.5 ${value ? "items-end border-accent" : "border-line"}`}>
      <View className={`h-6 w-6 items-center justify-center ${value ? "bg-accent" : "bg-line"}`}>
        {value && <Icon name="check" tone="ground" size={16} />}
      </View>
    </View>
  </Tap>
);
