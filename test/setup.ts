import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Reanimated's mock returns a new shared value on every render, unlike the library.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = jest.requireActual('react');
  const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
  const { useSharedValue: createSharedValue } = reanimatedMock;
  return {
    ...reanimatedMock,
    useSharedValue: (initialValue) => useState(() => createSharedValue(initialValue))[0],
  };
});
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// Jest has no layout. This is the measurement mock of FlashList's `jestSetup`, which cannot be
// imported: in 2.0.2 it also replaces `FlashList` with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ ...measureViewport(), height: 100 }),
  };
});
