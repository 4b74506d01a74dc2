import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver or TalkBack read each new `text`. A browser uses `aria-live` instead, which iOS
 * lacks and which React Native drops from a Text or a list on Android.
 */
export function useAnnouncement(text: string | null | undefined) {
  useEffect(() => {
    if (text && Platform.OS !== 'web') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
