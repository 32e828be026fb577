import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** The steps share one route, so a screen reader would not notice by itself that another has begun. */
export const useAnnouncement = (text: string): void => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
};
