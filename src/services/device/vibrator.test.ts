import { Platform, Vibration } from 'react-native';
import { impactAsync, notificationAsync } from '../../../test/library-mocks/expo-haptics';
import { createVibrator } from './vibrator';

jest.mock('expo-haptics', () => jest.requireActual('../../../test/library-mocks/expo-haptics'));
jest.useFakeTimers();

const vibrator = createVibrator();

async function vibrateForAlert() {
  vibrator.vibrateForAlert();
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('gives one heavy impact for an entry', () => {
  vibrator.vibrateForEntry();

  expect(impactAsync.mock.calls).toEqual([['heavy']]);
});

test("gives three pulses for an alert, in the platform's pattern format", async () => {
  const expectedPatternMs = Platform.select({
    ios: [0, 600, 600],
    android: [0, 400, 200, 400, 200, 400],
  });

  await vibrateForAlert();

  expect(Vibration.vibrate.mock.calls).toEqual([[expectedPatternMs]]);
});

test('holds the pattern back until the haptic call has settled', async () => {
  notificationAsync.mockReturnValueOnce(new Promise(() => {}));

  await vibrateForAlert();

  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

test('vibrates for an alert when haptics are unavailable', async () => {
  notificationAsync.mockRejectedValueOnce(new Error('Haptics.notificationAsync is not available'));

  await vibrateForAlert();

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});
