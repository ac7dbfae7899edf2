import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say a text when it appears or changes. iOS ignores `aria-live` and the alert role. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
