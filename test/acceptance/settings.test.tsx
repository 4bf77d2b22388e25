import { act, screen } from '@testing-library/react-native';

import { DISCLAIMER_TEXT } from '@/domain/labels';
import { createAudio } from '@/services/device/audio';
import { LIGHT_COLORS } from '@/theme';

import {
  advanceTime,
  enterText,
  getButton,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  pressTestId,
  restartApp,
  selectOption,
  tapElement,
} from '../app-driver';
import { measureClickIntervalsMs } from '../click-onsets';
import { getMetronomePlayer, resetAudioMock } from '../library-mocks/expo-audio';

jest.mock('expo-audio', () => jest.requireActual('../library-mocks/expo-audio'));

const getSwitch = (name) => screen.getByRole('switch', { name });
const toggleSwitch = (name) => pressElement(getSwitch(name));

async function openSettings(options) {
  const services = await launchApp(options);
  await openTab('Settings');
  return services;
}

async function pressRepeatedly(name, pressCount) {
  for (let index = 0; index < pressCount; index += 1) await tapElement(getButton(name));
}

async function pressOnHome(name) {
  await openTab('Home');
  await pressButton(name);
}

describe('with the reminder set to 4:00 and the limit to 5:00 in Settings', () => {
  /** Runs every timer on time but renders only at the end, which keeps minutes of CPR quick. */
  function runTimersUntil(timestampMs) {
    return act(() => jest.advanceTimersByTimeAsync(timestampMs - Date.now()));
  }

  async function logEpinephrine() {
    const services = await openSettings({ settings: { epiReminderSec: 180, epiMaxSec: 270 } });
    await pressRepeatedly('Increase epinephrine reminder', 2);
    await pressButton('Increase epinephrine upper limit');
    await pressOnHome('Adult arrest');
    const doseAtMs = Date.now();
    await pressTestId('log-epinephrine');
    await runTimersUntil(doseAtMs + 121_000);
    await pressButton('Not now');
    return { ...services, doseAtMs };
  }

  function expectTileColor(backgroundColor) {
    expect(screen.getByTestId('epinephrine-background')).toHaveStyle({ backgroundColor });
  }

  test('acceptance 3: the tile turns amber with a tone at 4 min', async () => {
    const { audio, doseAtMs } = await logEpinephrine();
    await runTimersUntil(doseAtMs + 239_000);
    expectTileColor(LIGHT_COLORS.surface);

    await runTimersUntil(doseAtMs + 240_000);

    expectTileColor(LIGHT_COLORS.tint.warning);
    expect(audio.playedTones).toEqual(['cycle_end', 'epinephrine_reminder']);
  });

  test('acceptance 3: the tile turns red with a tone at 5 min', async () => {
    const { audio, doseAtMs } = await logEpinephrine();
    await runTimersUntil(doseAtMs + 299_000);
    expectTileColor(LIGHT_COLORS.tint.warning);

    await runTimersUntil(doseAtMs + 300_000);

    expectTileColor(LIGHT_COLORS.tint.critical);
    expect(audio.playedTones).toEqual(['cycle_end', 'epinephrine_reminder', 'epinephrine_limit']);
  });
});

describe('with the metronome set to 120 in Settings', () => {
  async function startMetronome() {
    resetAudioMock();
    await openSettings({ audio: createAudio(Promise.resolve()) });
    await pressRepeatedly('Increase metronome rate', 10);
    await pressOnHome('Adult arrest');
    return getMetronomePlayer();
  }

  test('acceptance 6: a looped track ticks every 500 ms (±20 ms)', async () => {
    const player = await startMetronome();

    const intervalsMs = measureClickIntervalsMs(player.source);

    expect(player).toMatchObject({ playing: true, loop: true, volume: 1 });
    expect(intervalsMs).toHaveLength(60);
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(480);
    expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(520);
  });

  test('acceptance 6: no beat needs a call from JavaScript', async () => {
    const player = await startMetronome();
    const { nativeCallCount } = player;

    await advanceTime(10);

    expect(player).toMatchObject({ playing: true, nativeCallCount });
  });
});

test.each([
  [100, 'Decrease metronome rate'],
  [120, 'Increase metronome rate'],
])('the metronome rate stops at %i', async (metronomeBpm, buttonName) => {
  await openSettings({ settings: { metronomeBpm } });

  expect(getButton(buttonName)).toBeDisabled();
});

test('raising the reminder above the limit raises the limit', async () => {
  await openSettings({ settings: { epiReminderSec: 210, epiMaxSec: 210 } });

  await pressButton('Increase epinephrine reminder');

  expect(screen.getAllByText('4:00')).toHaveLength(2);
});

test('the limit cannot be lowered below the reminder', async () => {
  await openSettings();

  await pressRepeatedly('Decrease epinephrine upper limit', 2);

  expect(getButton('Decrease epinephrine upper limit')).toBeDisabled();
});

test('diagnostics consent is off by default', async () => {
  await openSettings();

  expect(getSwitch('Anonymous diagnostics')).not.toBeChecked();
});

test.each([
  ['Sound', { soundOn: false }],
  ['Vibration', { vibrationOn: false }],
  ['Anonymous diagnostics', { diagnosticsConsent: true }],
])('the switch "%s" saves %j at once', async (name, expectedSettings) => {
  const { storage } = await openSettings();

  await toggleSwitch(name);

  expect(await storage.loadSettings()).toMatchObject(expectedSettings);
});

async function selectAdultEnergy(label) {
  await pressButton(/^Adult shock energy/);
  await selectOption(label);
  await pressButton('Done');
}

test('every setting survives a restart', async () => {
  const services = await openSettings();
  await pressButton('Decrease metronome rate');
  await selectAdultEnergy('360 J');
  await pressButton('Decrease epinephrine reminder');
  await pressButton('Decrease epinephrine upper limit');
  for (const name of ['Sound', 'Vibration', 'Anonymous diagnostics']) await toggleSwitch(name);

  await restartApp(services);
  await openTab('Settings');

  for (const text of ['109', '360 J', '3:30', '4:30']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(getSwitch('Sound')).not.toBeChecked();
  expect(getSwitch('Vibration')).not.toBeChecked();
  expect(getSwitch('Anonymous diagnostics')).toBeChecked();
});

test('the adult energy becomes the shock suggestion for an adult', async () => {
  await openSettings();
  await selectAdultEnergy('150 J');

  await pressOnHome('Adult arrest');

  expect(screen.getByTestId('log-shock')).toHaveTextContent(/150 J/);
});

test('the adult energy caps the shock suggestion for a child', async () => {
  await openSettings();
  await selectAdultEnergy('120 J');

  await pressOnHome('Pediatric arrest');
  await enterText('Weight in kilograms', '70');
  await pressButton(/^Start/);

  expect(screen.getByTestId('log-shock')).toHaveTextContent(/120 J/);
});

test('About states the disclaimer, the source of the values and where cases exist', async () => {
  await openSettings();

  await pressButton('About and disclaimer');

  expect(screen.getByText(DISCLAIMER_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/2025 guidelines at second hand. No clinician/)).toBeOnTheScreen();
  expect(screen.getByText(/not in backups/)).toBeOnTheScreen();
});
