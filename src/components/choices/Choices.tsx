import type { ReactNode } from "react";
import { View } from "react-native";
import { Tap } from "../tap/Tap";
import { Type } from "../type/Type";

export type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** One choice among a few, side by side. */
export const Choices = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode => (
  <View role="radiogroup" aria-label={label} className="flex-row flex-wrap border-2 border-line">
    {options.map((option) => {
      const chosen = option.value === value;
      return (
        <Tap
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={chosen}
          onPress={() => onChange(option.value)}
          className={`max-w-full grow items-center justify-center px-1.5 ${chosen ? "bg-accent" : ""}`}
        >
          <Type size="small" strong={chosen} tone={chosen ? "ground" : "text"}>
            {option.label}
          </Type>
        </Tap>
      );
    })}
  </View>
);
