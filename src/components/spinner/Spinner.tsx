import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { COLORS } from "../../theme";

type Props = { label: string; className: string };

export const Spinner = ({ label, className }: Props): ReactNode => (
  <ActivityIndicator accessible accessibilityLabel={label} color={COLORS.accent} className={className} />
);
