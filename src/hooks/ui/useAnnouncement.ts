import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces message to the screen reader on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
