import type { ReactNode } from "react";
import { View } from "react-native";
import type { Option } from "../choices/Choices";
import { Icon } from "../icon/Icon";
import { List } from "../list/List";
import { Tap } from "../tap/Tap";
import { Type } from "../type/Type";
import { Sheet } from "./Sheet";

type Props<Value> = {
  title: string;
  options: readonly (Option<Value> & { picture?: ReactNode })[];
  value: Value;
  onPick: (value: Value) => void;
  onClose: () => void;
};

export const OptionSheet = <Value,>({ options, value, onPick, ...sheet }: Props<Value>): ReactNode => (
  <Sheet {...sheet}>
    <List
      rows={options}
      keyOf={(option) => option.label}
      row={(option) => (
        <Tap
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => {
            sheet.onClose();
            onPick(option.value);
          }}
          className="flex-row items-center gap-3 border-b border-briar py-2"
        >
          {option.picture}
          <View className="flex-1">
            <Type tone={option.value === value ? "accent" : "text"}>{option.label}</Type>
          </View>
          {option.value === value && <Icon name="check" tone="accent" />}
        </Tap>
      )}
    />
  </Sheet>
);
