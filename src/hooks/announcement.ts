import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader speak a text as it appears or changes. */
export const useAnnouncement = (text: string | null | undefined | false): void => {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
};
