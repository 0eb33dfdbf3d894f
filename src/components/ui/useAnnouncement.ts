import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak message each time it changes. iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    // Queued, so that a later message does not cut off a prompt to call.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
