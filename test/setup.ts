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
