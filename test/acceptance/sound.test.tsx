import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../dev/fakes/fake-notifications';
import {
  advanceTime,
  advanceTo,
  launchApp,
  pressButton,
  pressElement,
  pressTestId,
  restartApp,
  resumeCase,
  runInApp,
  startAdultCase,
  suspendApp,
} from '../app-driver';
import { createChild, createNote } from '../case-builder';

const getMetronomeToggle = () => screen.getByRole('switch', { name: /Metronome/ });

describe('the metronome', () => {
  test('starts with the case', async () => {
    const { audio } = await startAdultCase();

    expect(audio.metronome).toEqual({ bpm: 110, isMuted: false });
  });

  test('waits for Resume after a restart', async () => {
    const { audio } = await restartApp(await startAdultCase());
    expect(audio.metronome).toBeNull();

    await pressButton(/Resume active case/);

    expect(audio.metronome).toEqual({ bpm: 110, isMuted: false });
  });

  test('starts muted with sound off', async () => {
    const { audio } = await startAdultCase({ settings: { soundOn: false } });

    expect(audio.metronome.isMuted).toBe(true);
  });

  test('can be unmuted with sound off', async () => {
    const { audio } = await startAdultCase({ settings: { soundOn: false } });

    await pressElement(getMetronomeToggle());

    expect(audio.metronome.isMuted).toBe(false);
  });

  test('changes its rate after a long press', async () => {
    const { audio } = await startAdultCase();
    await runInApp(() => fireEvent(getMetronomeToggle(), 'longPress'));
    await advanceTime(1);

    await pressButton('Increase metronome rate');

    expect(audio.metronome.bpm).toBe(111);
  });

  test('mutes for 10 s from the opening of the rhythm sheet, answered or not', async () => {
    const { audio } = await startAdultCase();
    await advanceTo(5);
    await pressButton('Rhythm check');
    await pressButton('Asystole');
    await advanceTo(14.9);
    expect(audio.metronome.isMuted).toBe(true);

    await advanceTo(15);

    expect(audio.metronome.isMuted).toBe(false);
  });

  test('counts the pause down on a sheet that opened by itself', async () => {
    await resumeCase([[115, createNote('Earlier entry')]]);
    await advanceTo(120);

    await advanceTo(123);

    expect(screen.getByText('Resume CPR in 7 s')).toBeOnTheScreen();
  });

  test('sounds again at once after "Not now"', async () => {
    const { audio } = await startAdultCase();
    await pressButton('Rhythm check');

    await pressButton('Not now');

    expect(audio.metronome.isMuted).toBe(false);
  });
});

test('an open rhythm sheet lists an alert that is then missed in the background', async () => {
  const services = await startAdultCase();
  await pressTestId('log-epinephrine');
  await advanceTo(121);

  await suspendApp(services, 130);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Missed: epinephrine reminder at 14:04:00/);
});

describe('after 5 minutes in the background', () => {
  async function returnFromBackground() {
    const services = await startAdultCase();
    await pressTestId('log-epinephrine');
    await suspendApp(services, 310);
    return services;
  }

  test('one tone plays, and the late rhythm sheet does not mute the metronome', async () => {
    const { audio } = await returnFromBackground();

    expect(audio).toMatchObject({ playedTones: ['cycle_end'], metronome: { isMuted: false } });
  });

  test('the rhythm sheet, which covers the banner, lists the missed alerts', async () => {
    await returnFromBackground();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Missed: rhythm check at 14:02:00/);
  });

  test('one banner lists the missed alerts with their times', async () => {
    await returnFromBackground();

    await pressButton('Not now');

    expect(
      screen.getByText(
        'Missed: rhythm check at 14:02:00, epinephrine reminder at 14:04:00, epinephrine limit at 14:05:00',
      ),
    ).toBeOnTheScreen();
  });

  test('acknowledged alerts stay acknowledged after a restart', async () => {
    const services = await returnFromBackground();
    await pressButton('Not now');
    await pressButton(/^Missed/);

    await restartApp(services);

    expect(screen.getByText('Adult · rhythm check due')).toBeOnTheScreen();
  });
});

describe('the warning banner', () => {
  test.each([
    [
      'silent mode',
      ({ soundStatus }) => soundStatus.toggleFlag('isSilent'),
      /^Phone is on silent\. Tones still play at media volume/,
    ],
    ['low volume', ({ soundStatus }) => soundStatus.toggleFlag('isVolumeLow'), /^Volume is low/],
    [
      'failed sound',
      ({ audio }) => audio.emitFailure(true),
      /^Sound failed\. Alerts still show and vibrate/,
    ],
  ])('names %s', async (_description, causeWarning, expectedText) => {
    const services = await startAdultCase();

    await runInApp(() => causeWarning(services));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('names concurrent warnings, most urgent first', async () => {
    const services = await resumeCase([], {
      patient: createChild(null),
      notifications: createFakeNotifications('denied'),
    });
    await runInApp(() => services.soundStatus.toggleFlag('isSilent'));

    await suspendApp(services, 200);
    await pressButton('Not now');

    expect(
      screen.getByText(
        '1 missed alert · Weight needed · Phone is on silent · Notifications are off',
      ),
    ).toBeOnTheScreen();
  });
});

test('with failed sound the cycle end still vibrates and opens the rhythm sheet', async () => {
  const { audio, vibrator } = await resumeCase([[115, createNote('Earlier entry')]]);
  await runInApp(() => audio.emitFailure(true));

  await advanceTo(120);

  expect(vibrator.vibrateForAlert).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'Rhythm check' })).toBeOnTheScreen();
});

describe('the readiness row on Home', () => {
  test('plays a test tone', async () => {
    const { audio } = await launchApp();

    await pressButton('Test alert');

    expect(audio.playedTones).toEqual(['cycle_end']);
  });

  test('is ready again after notifications are allowed in the system settings', async () => {
    const services = await launchApp({ notifications: createFakeNotifications('denied') });
    await pressButton(/Notifications are off/);

    await pressButton('Open settings');
    await suspendApp(services, 10);

    expect(screen.getByText('Alerts ready')).toBeOnTheScreen();
  });
});
