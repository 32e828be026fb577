import { useState, type ReactNode, type Ref } from "react";
import { Platform, TextInput, View, type TextInputProps } from "react-native";
import { COLORS } from "../../theme";
import { Type } from "../type/Type";

/** Android paints the selection in exactly the colour given, which would hide the text. */
const SELECTION =
  Platform.OS === "android"
    ? {
        selectionColor: `${COLORS.accent}66`,
        cursorColor: COLORS.accent,
        selectionHandleColor: COLORS.accent,
      }
    : { selectionColor: COLORS.accent };

export type InputProps = TextInputProps & {
  label: string;
  unit?: string;
  invalid?: boolean;
  centred?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export const Input = ({
  label,
  unit,
  invalid,
  centred,
  trailing,
  multiline,
  ...rest
}: InputProps): ReactNode => {
  const [focused, setFocused] = useState(false);
  const border = invalid ? "border-warning" : focused ? "border-accent" : "border-line";
  return (
    <View className={`flex-row items-center border-2 ${border}`}>
      <TextInput
        {...rest}
        aria-label={unit ? `${label} (${unit})` : label}
        multiline={multiline}
        textAlignVertical={multiline ? "top" : "center"}
        keyboardAppearance="dark"
        placeholderTextColor={COLORS.muted}
        {...SELECTION}
        onFocus={(event) => {
          setFocused(true);
          rest.onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
        className={`min-w-0 flex-1 ${centred ? "px-1 text-center" : "px-3"} py-2 font-regular text-input text-text web:outline-none ${multiline ? "min-h-[112px]" : "min-h-12"}`}
      />
      {unit !== undefined && (
        <Type tone="muted" className="pr-3" aria-hidden>
          {unit}
        </Type>
      )}
      {trailing}
    </View>
  );
};
