import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { Type } from "./Type";

type Props = { children: string | null | undefined | false };

/** An error, which a screen reader speaks as it appears. */
export const Warning = ({ children }: Props): ReactNode => {
  useEffect(() => {
    if (children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return children ? (
    <Type role="alert" size="small" tone="warning">
      {children}
    </Type>
  ) : null;
};
