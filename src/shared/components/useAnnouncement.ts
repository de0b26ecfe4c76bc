import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Makes the screen reader say `text` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
