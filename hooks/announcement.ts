import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Sends `text` to the screen reader on mount and on each change. `aria-live` cannot do this: iOS
 * has no live regions, and Android ignores the prop on a Text.
 */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
