import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function queueAnnouncement(message: string): void {
  // Without `queue`, which only iOS has, a toast and an unlock in one commit interrupt each other.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces `message` to screen readers on mount and on change. Null announces nothing. */
export function useAnnouncement(message: string | null): void {
  // The effects of a tab run again each time it regains focus.
  const announcedMessage = useRef<string | null>(null);
  useEffect(() => {
    if (message !== null && message !== announcedMessage.current) queueAnnouncement(message);
    announcedMessage.current = message;
  }, [message]);
}

/** Announces each change of `text`. `aria-live` has no effect on iOS or on Text. */
export function useChangeAnnouncement(text: string): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}
