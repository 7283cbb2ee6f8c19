import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsCovered } from './useIsCovered';

/** Has the screen reader speak `text` when it changes, unless the app is locked. */
export function useAnnouncement(text: string | null | undefined): void {
  const isCovered = useIsCovered();
  useEffect(() => {
    if (text && !isCovered) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, isCovered]);
}
