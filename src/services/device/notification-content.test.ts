import { buildContent } from './notification-content';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/library-mocks/expo-notifications'),
);

test('marks a notification as time-sensitive', () => {
  const content = buildContent('cycle_end', { soundOn: true, vibrationOn: true });

  expect(content.interruptionLevel).toBe('timeSensitive');
});

test.each([
  [{ soundOn: true, vibrationOn: true }, 'epinephrine_limit.wav'],
  [{ soundOn: true, vibrationOn: false }, 'epinephrine_limit.wav'],
  [{ soundOn: false, vibrationOn: true }, 'silence.wav'],
  [{ soundOn: false, vibrationOn: false }, false],
])('with %j the sound is %s', (preferences, expectedSound) => {
  expect(buildContent('epinephrine_limit', preferences).sound).toBe(expectedSound);
});

test('keeps the vibration pattern when sound is off', () => {
  const content = buildContent('cycle_end', { soundOn: false, vibrationOn: true });

  expect(content.vibrate).toEqual([0, 400, 200, 400, 200, 400]);
});

test('omits the vibration pattern when vibration is off', () => {
  const content = buildContent('cycle_end', { soundOn: true, vibrationOn: false });

  expect(content).not.toHaveProperty('vibrate');
});
