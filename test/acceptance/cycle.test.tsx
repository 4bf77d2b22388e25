import { screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/theme';

import {
  advanceTime,
  advanceTo,
  confirmSheet,
  enterText,
  getButton,
  getTimelineDescriptions,
  pressButton,
  pressTestId,
  resumeCase,
  startAdultCase,
  tapElement,
} from '../app-driver';
import { createNote } from '../case-builder';

const queryRhythmSheet = () => screen.queryByRole('heading', { name: 'Rhythm check' });
const resumeNearCycleEnd = (options) => resumeCase([[115, createNote('Earlier entry')]], options);

test('acceptance 2: one tap starts the total timer and the countdown from 2:00', async () => {
  await startAdultCase();
  expect(screen.getByTestId('cycle-time')).toHaveTextContent('2:00');

  await advanceTo(7);

  expect(screen.getByTestId('elapsed-time')).toHaveTextContent('00:07');
  expect(screen.getByTestId('cycle-time')).toHaveTextContent('1:53');
});

test('acceptance 2: at 0:00 a tone plays and the rhythm sheet opens', async () => {
  const { audio, vibrator } = await startAdultCase();
  await advanceTo(119.9);
  expect(audio.playedTones).toEqual([]);

  await advanceTo(120);

  expect(audio.playedTones).toEqual(['cycle_end']);
  expect(vibrator.vibrateForAlert).toHaveBeenCalledTimes(1);
  expect(queryRhythmSheet()).toBeOnTheScreen();
});

test('the ring turns amber at 0:15', async () => {
  await resumeCase([[100, createNote('Earlier entry')]]);

  await advanceTo(105);

  expect(screen.getByRole('timer', { name: 'Cycle 1, 0:15 left, Get ready' })).toBeOnTheScreen();
  expect(screen.getByTestId('cycle-background')).toHaveStyle({
    backgroundColor: LIGHT_COLORS.tint.warning,
  });
});

test('an overdue ring is red and counts the overdue time', async () => {
  await resumeNearCycleEnd();
  await advanceTo(122);
  await pressButton('Not now');

  await advanceTo(134);

  expect(screen.getByText('Overdue 0:14')).toBeOnTheScreen();
  expect(screen.getByTestId('cycle-background')).toHaveStyle({
    backgroundColor: LIGHT_COLORS.tint.critical,
  });
});

test('a rhythm sheet that was open as the cycle ended does not reopen after "Not now"', async () => {
  await resumeNearCycleEnd();
  await pressButton('Rhythm check');
  await advanceTo(122);

  await pressButton('Not now');
  await advanceTime(3);

  expect(queryRhythmSheet()).toBeNull();
});

test('a due rhythm check and its shock take two taps', async () => {
  await resumeNearCycleEnd();
  await advanceTo(122);

  await pressButton('VF');
  await confirmSheet();

  expect(getTimelineDescriptions()).toEqual(['Shock 1 · 200 J', 'Rhythm: VF', 'Earlier entry']);
});

test('a rhythm check and its shock take three taps in mid-cycle', async () => {
  await startAdultCase();

  await pressButton('Rhythm check');
  await pressButton('pVT');
  await confirmSheet();

  expect(getTimelineDescriptions()).toEqual(['Shock 1 · 200 J', 'Rhythm: pVT']);
});

test('a shockable rhythm gives the defibrillation alert', async () => {
  const { audio, vibrator } = await startAdultCase();

  await pressButton('Rhythm check');
  await pressButton('VF');

  expect(audio.playedTones).toEqual(['shockable_rhythm']);
  expect(vibrator.vibrateForAlert).toHaveBeenCalledTimes(1);
});

test('a shockable rhythm logged just after its shock asks for no second shock', async () => {
  const { audio } = await startAdultCase();
  await pressTestId('log-shock');

  await pressButton('Rhythm check');
  await pressButton('VF');

  expect(screen.queryByTestId('energy-input')).toBeNull();
  expect(audio.playedTones).toEqual([]);
});

test('an organized rhythm without a pulse is logged as PEA', async () => {
  await startAdultCase();

  await pressButton('Rhythm check');
  await pressButton('Organized rhythm');
  await pressButton('No');

  expect(getTimelineDescriptions()).toEqual(['Rhythm: PEA']);
});

test('"Restart cycle" starts the next cycle', async () => {
  await resumeNearCycleEnd();

  await pressButton('Restart cycle');

  expect(screen.getByRole('timer', { name: /^Cycle 2, 2:00 left/ })).toBeOnTheScreen();
});

test('undoing a rhythm check returns the previous cycle', async () => {
  await resumeCase([[60, createNote('Earlier entry')]]);
  await pressButton('Rhythm check');
  await pressButton('Asystole');
  await advanceTo(65);

  await pressTestId('undo-event');

  expect(screen.getByRole('timer', { name: /^Cycle 1, 0:55 left/ })).toBeOnTheScreen();
});

test('the rhythm sheet ignores a tap that lands as it opens', async () => {
  const { storage } = await resumeNearCycleEnd();
  await advanceTo(120);

  await tapElement(getButton('Asystole'));

  expect((await storage.loadActiveCase()).events).toHaveLength(1);
});

test('with sound off the cycle end vibrates and opens the sheet without a tone', async () => {
  const { audio, vibrator } = await resumeNearCycleEnd({ settings: { soundOn: false } });

  await advanceTo(120);

  expect(audio.playedTones).toEqual([]);
  expect(vibrator.vibrateForAlert).toHaveBeenCalledTimes(1);
  expect(queryRhythmSheet()).toBeOnTheScreen();
});

test('the cycle end is announced to a screen reader', async () => {
  const { screenReader } = await resumeNearCycleEnd();

  await advanceTo(120);

  expect(screenReader.announceMessage.mock.calls).toEqual([['Rhythm check due.']]);
});

describe('when the cycle ends while a note is half typed', () => {
  async function typeNoteUntilCycleEnd() {
    const services = await resumeNearCycleEnd();
    await pressButton('Note');
    await enterText('Note text', 'Family info');
    await advanceTo(120);
    return services;
  }

  test('the tone plays and the text stays', async () => {
    const { audio } = await typeNoteUntilCycleEnd();

    expect(audio.playedTones).toEqual(['cycle_end']);
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Family info');
  });

  test('the rhythm sheet opens after the note is logged', async () => {
    await typeNoteUntilCycleEnd();

    await confirmSheet();

    expect(queryRhythmSheet()).toBeOnTheScreen();
  });

  test('the deferred rhythm sheet does not mute the metronome', async () => {
    const { audio } = await typeNoteUntilCycleEnd();

    await confirmSheet();

    expect(audio.metronome.isMuted).toBe(false);
  });
});

test('a shock confirmed after its cycle has ended does not answer the next VF', async () => {
  await startAdultCase();
  await pressButton('Rhythm check');
  await pressButton('VF');
  await advanceTo(125);
  await confirmSheet();
  await advanceTime(1);

  await pressButton('VF');

  expect(screen.getByRole('heading', { name: 'Shock 2' })).toBeOnTheScreen();
});
