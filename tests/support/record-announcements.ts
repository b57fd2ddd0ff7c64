import { AccessibilityInfo } from 'react-native';

/** Returns an array that receives each screen reader announcement from now on. */
export function recordAnnouncements() {
  const messages = [];
  for (const methodName of ['announceForAccessibility', 'announceForAccessibilityWithOptions']) {
    jest.spyOn(AccessibilityInfo, methodName).mockImplementation((text) => messages.push(text));
  }
  return messages;
}
