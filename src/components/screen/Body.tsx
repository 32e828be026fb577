import type { ReactNode } from "react";
import { ScrollView } from "react-native";

type Props = { children: ReactNode };

/** The scrolling content of a screen that is not a list. */
export const Body = ({ children }: Props): ReactNode => (
  <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-16">
    {children}
  </ScrollView>
);
