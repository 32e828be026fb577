import type { ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { Icon } from "../icon/Icon";
import { Tap } from "../tap/Tap";
import { Type } from "../type/Type";
import { Field } from "./Field";

type Props = {
  label: string;
  value: string | null | undefined;
  placeholder?: string;
  hint?: string | false;
  error?: string;
  /** A second line under the value. */
  children?: ReactNode;
  onPress: () => void;
};

/** A field whose value is chosen in a sheet. */
export const Select = ({ value, placeholder, children, onPress, ...field }: Props): ReactNode => (
  <Field {...field}>
    <Tap
      label={`${field.label}: ${value || placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`flex-row items-center gap-2 border-2 p-3 ${field.error ? "border-warning" : "border-line"}`}
    >
      <View className="flex-1 gap-1">
        <Type tone={value ? "text" : "muted"}>{value || placeholder}</Type>
        {children}
      </View>
      <Icon name="right" size={16} />
    </Tap>
  </Field>
);
