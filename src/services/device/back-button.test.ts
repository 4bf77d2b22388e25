import { BackHandler } from 'react-native';

import { createBackButton } from './back-button';

test('calls the listener and consumes the press', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  createBackButton().subscribeToPress(listener);
  const [, handlePress] = addEventListener.mock.lastCall;

  expect(handlePress()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('releases the back button on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce(subscription);

  createBackButton().subscribeToPress(jest.fn())();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
