import { AccessibilityInfo, Platform } from 'react-native';
import type { ScreenReader } from './interfaces';

export function createScreenReader(): ScreenReader {
  return {
    announceMessage(message) {
      if (Platform.OS === 'ios') {
        // Without `queue`, the second of two coinciding alerts interrupts the first.
        AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
      } else {
        AccessibilityInfo.announceForAccessibility(message);
      }
    },
    focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
