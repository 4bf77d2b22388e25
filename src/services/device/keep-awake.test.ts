import {
  deactivateKeepAwake,
  keepAwakeState,
  resetKeepAwakeMock,
} from '../../../test/library-mocks/expo-keep-awake';
import { createKeepAwake } from './keep-awake';

jest.mock('expo-keep-awake', () =>
  jest.requireActual('../../../test/library-mocks/expo-keep-awake'),
);
jest.useFakeTimers();

const keepAwake = createKeepAwake();

async function setKeepAwake(isEnabled) {
  keepAwake.setKeepAwake(isEnabled);
  await jest.runAllTimersAsync();
}

beforeEach(resetKeepAwakeMock);

test('keeps the screen on while enabled', async () => {
  await setKeepAwake(true);

  expect(keepAwakeState.isScreenKeptOn).toBe(true);
});

test('releases the lock when it is disabled before activation has finished', async () => {
  keepAwake.setKeepAwake(true);
  await setKeepAwake(false);

  expect(keepAwakeState.isScreenKeptOn).toBe(false);
});

test('sets the window flag again for a recreated activity', async () => {
  await setKeepAwake(true);
  keepAwakeState.isScreenKeptOn = false;

  await setKeepAwake(true);

  expect(keepAwakeState.isScreenKeptOn).toBe(true);
});

test('takes the lock after an earlier call failed without an activity', async () => {
  keepAwakeState.hasActivity = false;
  await setKeepAwake(true);

  keepAwakeState.hasActivity = true;
  await setKeepAwake(true);

  expect(keepAwakeState.isScreenKeptOn).toBe(true);
});

test('takes the lock when releasing it first is rejected', async () => {
  deactivateKeepAwake.mockRejectedValueOnce(new Error('The wake lock has not activated yet'));

  await setKeepAwake(true);

  expect(keepAwakeState.isScreenKeptOn).toBe(true);
});
