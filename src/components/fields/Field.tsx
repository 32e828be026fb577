import type { ReactNode } from "react";
import { View } from "react-native";
import { Caption } from "../type/Caption";
import { Warning } from "../type/Warning";

type Props = { label: string; hint?: string | false; error?: string; children: ReactNode };

/** A control with its label above, and its error or hint below. */
export const Field = ({ label, hint, error, children }: Props): ReactNode => (
  <View className="gap-1">
    <Caption>{label}</Caption>
    {children}
    {error ? <Warning>{error}</Warning> : <Caption>{hint}</Caption>}
  </View>
);
