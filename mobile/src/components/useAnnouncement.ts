import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no live regions, so words that appear must be handed to VoiceOver. */
export function useAnnouncement(words: string | undefined): void {
  useEffect(() => {
    if (words && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
