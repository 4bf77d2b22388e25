import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTo,
  enterText,
  getTimelineDescriptions,
  pressButton,
  resumeCase,
  runInApp,
  selectOption,
  suspendApp,
} from '../app-driver';
import { createChild, createNote } from '../case-builder';

const NEAR_CYCLE_END = [[115, createNote('Earlier entry')]];
const queryRhythmSheet = () => screen.queryByRole('heading', { name: 'Rhythm check' });
const blurNote = () => runInApp(() => fireEvent(screen.getByLabelText('Note on hypoxia'), 'blur'));

async function openHypoxia(entries, options) {
  const services = await resumeCase(entries, options);
  await pressButton('Hs & Ts');
  await pressButton(/^Hypoxia/);
  return services;
}

test('lists ten causes, none assessed at first', async () => {
  await resumeCase();

  await pressButton('Hs & Ts');

  expect(screen.getAllByText('Not assessed')).toHaveLength(10);
});

test('selecting a status twice logs one event', async () => {
  await openHypoxia();

  await selectOption('Suspected');
  await selectOption('Suspected');
  await pressButton('Back');

  expect(getTimelineDescriptions()).toEqual(['Hypoxia: suspected']);
});

test('a finished note logs one event, not one per keystroke', async () => {
  await openHypoxia();

  await enterText('Note on hypoxia', 'Tube');
  await enterText('Note on hypoxia', 'Tube checked');
  await blurNote();
  await pressButton('Back');

  expect(getTimelineDescriptions()).toEqual(['Hypoxia: Tube checked']);
});

test('an unfinished note is kept when the screen is left', async () => {
  await openHypoxia();
  await enterText('Note on hypoxia', 'Tube che');

  await pressButton('Back');

  expect(getTimelineDescriptions()).toEqual(['Hypoxia: Tube che']);
});

test('an unfinished note is stored when the app goes to the background', async () => {
  const { appLifecycle, storage } = await openHypoxia();
  await enterText('Note on hypoxia', 'Tube che');

  await runInApp(() => appLifecycle.setForeground(false));

  expect((await storage.loadActiveCase()).events).toMatchObject([{ detail: { note: 'Tube che' } }]);
});

test('the timers stay visible', async () => {
  await openHypoxia();

  await advanceTo(10);

  expect(screen.getByText('Total 00:10')).toBeOnTheScreen();
  expect(screen.getByText('Cycle 1:50')).toBeOnTheScreen();
});

test('the cycle end sounds and opens the rhythm sheet here', async () => {
  const { audio } = await openHypoxia(NEAR_CYCLE_END);

  await advanceTo(120);

  expect(audio.playedTones).toEqual(['cycle_end']);
  expect(queryRhythmSheet()).toBeOnTheScreen();
});

test('the rhythm sheet waits until a note is finished', async () => {
  await openHypoxia(NEAR_CYCLE_END);
  await enterText('Note on hypoxia', 'Tube che');
  await advanceTo(125);
  expect(queryRhythmSheet()).toBeNull();

  await blurNote();

  expect(queryRhythmSheet()).toBeOnTheScreen();
});

test('a ROSC logged here leads to Post-ROSC', async () => {
  await openHypoxia(NEAR_CYCLE_END);
  await advanceTo(122);

  await pressButton('Organized rhythm');
  await pressButton('Yes');

  expect(screen.getByText('ROSC at 14:02:02')).toBeOnTheScreen();
});

test('reminds of glucose for a child', async () => {
  await openHypoxia([], { patient: createChild(7) });

  expect(screen.getByText('Also check glucose')).toBeOnTheScreen();
});

test('missed alerts are listed here', async () => {
  const services = await openHypoxia();
  await suspendApp(services, 200);

  await pressButton('Not now');

  expect(screen.getByText('Missed: rhythm check at 14:02:00')).toBeOnTheScreen();
});
