import { screen } from '@testing-library/react-native';

import * as causeRowModule from '@/components/causes/CauseRow';
import * as noteSheetModule from '@/components/sheets/NoteSheet';

import {
  advanceTime,
  confirmDialog,
  confirmSheet,
  enterText,
  getButton,
  getTimelineDescriptions,
  launchApp,
  pressButton,
  pressTestId,
  renderApp,
  runInApp,
  startAdultCase,
} from '../app-driver';
import { START_MS, buildCase, createNote } from '../case-builder';
import { createTestServices, storeCases } from '../fakes/test-services';
import { createLimitedDisk } from '../storage/full-disk';

const UNSAVED_TOAST = 'Not saved — retry';
const loadEventTypes = async (storage) =>
  (await storage.loadActiveCase()).events.map(({ detail }) => detail.type);

afterEach(() => jest.restoreAllMocks());

/** Presses `buttonName` while a component throws on render. */
async function crashComponent(componentModule, componentName, buttonName) {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const componentSpy = jest.spyOn(componentModule, componentName).mockImplementation(() => {
    throw new Error('Render failed for the patient in bed 4');
  });
  await pressButton(buttonName);
  componentSpy.mockRestore();
}

describe('while writes fail', () => {
  async function logWithFailingWrites() {
    const { storage } = await startAdultCase();
    storage.faults.areWritesFailing = true;
    await pressTestId('log-shock');
    await pressTestId('log-epinephrine');
    return storage;
  }

  test('entries stay on the timeline, marked as unsaved', async () => {
    await logWithFailingWrites();

    expect(getTimelineDescriptions()).toEqual([
      'Epinephrine 1 mg IV · unsaved',
      'Shock 1 · 200 J · unsaved',
    ]);
  });

  test('the toast does not time out', async () => {
    await logWithFailingWrites();

    await advanceTime(40);

    expect(getButton(UNSAVED_TOAST)).toBeOnTheScreen();
  });

  test('the entries are saved in order, without a tap, once storage recovers', async () => {
    const storage = await logWithFailingWrites();

    storage.faults.areWritesFailing = false;
    await advanceTime(15);

    expect(await loadEventTypes(storage)).toEqual(['shock', 'drug']);
    expect(screen.queryByText(UNSAVED_TOAST)).toBeNull();
  });
});

test('a full disk gives the toast, whose retry succeeds once there is room', async () => {
  const { storage, fillDisk, freeDisk } = await createLimitedDisk();
  await startAdultCase({ storage });
  fillDisk();
  await pressTestId('log-shock');

  freeDisk();
  await pressButton(UNSAVED_TOAST);

  expect(await loadEventTypes(storage)).toEqual(['shock']);
});

describe('if the database cannot be opened at launch', () => {
  async function launchWithoutDatabase(cases = []) {
    const services = createTestServices();
    await services.storage.saveSettings({ disclaimerAcceptedAtMs: 1, metronomeBpm: 104 });
    await storeCases(services.storage, cases);
    const setFailing = (isFailing) =>
      Object.assign(services.storage.faults, {
        areReadsFailing: isFailing,
        areWritesFailing: isFailing,
      });
    setFailing(true);
    await renderApp(services);
    return { ...services, recoverStorage: () => setFailing(false) };
  }

  async function runCaseUntilRecovery(cases) {
    const services = await launchWithoutDatabase(cases);
    await pressButton('I understand');
    await pressButton('Adult arrest');
    await pressTestId('log-shock');
    services.recoverStorage();
    await pressButton(UNSAVED_TOAST);
    return services;
  }

  test('Retry opens the stored data', async () => {
    const { recoverStorage } = await launchWithoutDatabase([buildCase()]);
    recoverStorage();

    await pressButton(/Saved data cannot be opened/);

    expect(getButton(/Resume active case/)).toBeOnTheScreen();
  });

  test('a case still runs, and is stored on recovery', async () => {
    const { storage } = await runCaseUntilRecovery();

    expect(await loadEventTypes(storage)).toEqual(['shock']);
  });

  test('the stored settings apply again on recovery', async () => {
    const { audio } = await runCaseUntilRecovery();

    expect(audio.metronome.bpm).toBe(104);
  });

  test('an older active case is offered after the current one is closed', async () => {
    await runCaseUntilRecovery([
      buildCase([[10, createNote('Older case')]], { startedAtMs: START_MS - 60_000 }),
    ]);
    await pressButton('End case');
    await pressButton('Terminated');
    await confirmDialog();
    await pressButton('Back');

    await pressButton(/Resume active case/);

    expect(getTimelineDescriptions()).toEqual(['Older case']);
  });
});

describe('an error boundary leads back to the running case', () => {
  test.each([
    ['a screen', causeRowModule, 'CauseRow', 'Hs & Ts'],
    ['a sheet', noteSheetModule, 'NoteSheet', 'Note'],
  ])('after %s crashes', async (_description, componentModule, componentName, buttonName) => {
    await startAdultCase();
    await pressTestId('log-shock');
    await crashComponent(componentModule, componentName, buttonName);

    await pressButton('Back to the case');

    expect(getTimelineDescriptions()).toEqual(['Shock 1 · 200 J']);
  });
});

describe('diagnostics', () => {
  async function causeEveryEvent(settings) {
    const { audio, diagnostics, storage } = await startAdultCase({ settings });
    storage.faults.areWritesFailing = true;
    await pressButton('Note');
    await enterText('Note text', 'Patient in bed 4');
    await confirmSheet();
    await runInApp(() => audio.emitFailure(true));
    await crashComponent(causeRowModule, 'CauseRow', 'Hs & Ts');
    return diagnostics.sentEvents;
  }

  test('nothing is sent by default', async () => {
    expect(await causeEveryEvent({})).toEqual([]);
  });

  test('with consent the four events are sent, without case content', async () => {
    expect(await causeEveryEvent({ diagnosticsConsent: true })).toEqual([
      { eventName: 'app_started', props: {} },
      { eventName: 'storage_write_failed', props: { operation: 'save_case' } },
      { eventName: 'audio_load_failed', props: {} },
      { eventName: 'screen_crashed', props: {} },
    ]);
  });

  test.each([
    ['failed', () => Promise.reject(new Error('Send refused'))],
    ['slow', () => new Promise(() => undefined)],
  ])('a %s send is dropped without a retry', async (_description, sendEvent) => {
    const send = jest.fn(sendEvent);
    await launchApp({ settings: { diagnosticsConsent: true }, diagnostics: { send } });

    await advanceTime(30);

    expect(send).toHaveBeenCalledTimes(1);
    expect(getButton('Adult arrest')).toBeEnabled();
  });
});
