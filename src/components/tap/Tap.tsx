import type { ReactNode, Ref } from "react";
import { Pressable, type PressableProps, type View } from "react-native";

type Props = PressableProps & {
  /** Needed where the control holds no text of its own. */
  label?: string;
  ref?: Ref<View>;
};

/** What every control is built on: a role, a label, a 48 px target and a pressed state. */
export const Tap = ({ label, role = "button", disabled, className = "", ...rest }: Props): ReactNode => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    className={`min-h-12 min-w-12 active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
    {...rest}
  />
);
