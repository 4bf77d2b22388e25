import { AccessibilityInfo, Platform } from 'react-native';
import { createScreenReader } from './screen-reader';

if (Platform.OS === 'ios') {
  test('queues the message behind the current announcement', () => {
    createScreenReader().announceMessage('Rhythm check');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
      ['Rhythm check', { queue: true }],
    ]);
  });
} else {
  test('announces the message', () => {
    createScreenReader().announceMessage('Rhythm check');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Rhythm check']]);
  });
}

test('moves the focus to an element', () => {
  const element = {};

  createScreenReader().focusElement(element);

  expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls).toEqual([[element, 'focus']]);
});
