import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message on a phone. A browser ignores this and reads the `alert` or `status` role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
