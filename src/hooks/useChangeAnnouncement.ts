import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` whenever it changes, but not on mount. For content that a
 * Previous or Next button replaces while the focus stays on the button.
 */
export function useChangeAnnouncement(message: string | null): void {
  const previousMessage = useRef(message);

  useEffect(() => {
    if (message && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [message]);
}
