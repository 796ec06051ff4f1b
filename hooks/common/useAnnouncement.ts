import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Announces `message` to screen readers whenever it changes. With `high` priority, VoiceOver
 * finishes it even when a screen transition moves the focus.
 */
export function useAnnouncement(message: string | undefined, priority?: 'high'): void {
  useEffect(() => {
    if (!message) return;
    if (priority && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, priority]);
}
