import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read each new `text`. iOS lacks the live regions that do this elsewhere. */
export function useAnnouncement(text: string | null) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (text && isFocused && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [isFocused, text]);
}
