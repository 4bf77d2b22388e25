import { getCaseChange } from '@/domain/case-change';
import { moveStart, setChecklistItem, setLabel } from '@/domain/case-commands';
import { deleteEvent, editEvent, logEvents } from '@/domain/event-commands';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import {
  EPINEPHRINE,
  ROSC,
  START_MS,
  TERMINATE,
  applyCommand,
  buildCase,
  createChild,
  createNote,
  createRhythm,
  createShock,
  getTimestampMs,
} from '../case-builder';
import { createInMemoryStorage } from '../fakes/in-memory-storage';
import { buildClosedCase, getIds, saveCommand, saveNewCases } from './case-helpers';
import { createTestDatabase } from './test-database';

describe.each([
  ['SQLite storage', () => createTestDatabase().storage],
  ['in-memory storage', createInMemoryStorage],
])('%s', (_name, createStorage) => {
  let storage;
  beforeEach(() => {
    storage = createStorage();
  });

  test('returns the default settings when none are stored', async () => {
    expect(await storage.loadSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test('stores every setting', async () => {
    const settings = {
      metronomeBpm: 120,
      epiReminderSec: 180,
      epiMaxSec: 210,
      adultShockJoules: 360,
      soundOn: false,
      vibrationOn: false,
      diagnosticsConsent: true,
      disclaimerAcceptedAtMs: START_MS + 1,
    };
    await storage.saveSettings(settings);

    expect(await storage.loadSettings()).toEqual(settings);
  });

  test.each([{}, { soundOn: false }])('the patch %j keeps the other settings', async (patch) => {
    await storage.saveSettings({ metronomeBpm: 100 });
    await storage.saveSettings(patch);

    expect(await storage.loadSettings()).toMatchObject({ metronomeBpm: 100, ...patch });
  });

  test('raises an epinephrine limit that is below the reminder', async () => {
    await storage.saveSettings({ epiMaxSec: 180 });

    expect(await storage.loadSettings()).toMatchObject({ epiReminderSec: 240, epiMaxSec: 240 });
  });

  test.each([
    ['a logged event', () => logEvents([createShock()], getTimestampMs(5))],
    ['an edited event', (eventId) => editEvent(eventId, { atMs: getTimestampMs(20) })],
    ['a deleted event', (eventId) => deleteEvent(eventId)],
    ['a moved start', () => moveStart(getTimestampMs(-360))],
    ['a checklist item', () => setChecklistItem('ecg', true)],
  ])('stores %s', async (_description, createCommand) => {
    const arrestCase = buildCase([[10, EPINEPHRINE]], { patient: createChild(7.5) });
    await saveNewCases(storage, arrestCase);

    const nextCase = await saveCommand(storage, arrestCase, createCommand(arrestCase.events[0].id));

    expect(await storage.loadCase(arrestCase.id)).toEqual(nextCase);
  });

  test('acknowledging an alert keeps the order of the fired alerts', async () => {
    const alert = { alertType: 'epinephrine_limit', deadlineAtMs: START_MS, isAcknowledged: false };
    const laterAlert = { ...alert, alertType: 'cycle_end' };
    const arrestCase = { ...buildCase(), firedAlerts: [alert, laterAlert] };
    const firedAlerts = [{ ...alert, isAcknowledged: true }, laterAlert];
    await saveNewCases(storage, arrestCase);

    await storage.saveCase(getCaseChange(arrestCase, { ...arrestCase, firedAlerts }));

    expect((await storage.loadActiveCase()).firedAlerts).toEqual(firedAlerts);
  });

  test.each(['007', '1e3', 'null', '👩🏽‍⚕️ 心', `O'Neil "B" \\n ?; --`, ' one\r\n\ttwo\n'])(
    'stores the text %j as typed',
    async (text) => {
      const arrestCase = applyCommand(buildCase([[5, createNote(text)]]), setLabel(text), 6);
      await saveNewCases(storage, arrestCase);

      expect(await storage.loadActiveCase()).toEqual(arrestCase);
    },
  );

  test('a repeated write changes nothing', async () => {
    const arrestCase = buildCase([[10, createRhythm('vf'), createShock()]]);
    await saveNewCases(storage, arrestCase, arrestCase);

    expect(await storage.loadActiveCase()).toEqual(arrestCase);
  });

  test('runs concurrent operations in call order', async () => {
    const arrestCase = buildCase([[10, EPINEPHRINE]]);

    const [, caseAfterSave, , caseAfterDelete] = await Promise.all([
      storage.saveCase(getCaseChange(null, arrestCase)),
      storage.loadCase(arrestCase.id),
      storage.deleteCase(arrestCase.id),
      storage.loadCase(arrestCase.id),
    ]);

    expect([caseAfterSave, caseAfterDelete]).toEqual([arrestCase, null]);
  });

  test('has no active case when all are closed', async () => {
    await saveNewCases(storage, buildClosedCase());

    expect(await storage.loadActiveCase()).toBeNull();
  });

  test('returns an older active case only after the newer one is closed', async () => {
    const olderCase = buildCase();
    const newerCase = buildCase([], { startedAtMs: getTimestampMs(60) });
    await saveNewCases(storage, newerCase, olderCase);
    expect(await storage.loadActiveCase()).toEqual(newerCase);

    await saveCommand(storage, newerCase, logEvents([TERMINATE]));

    expect(await storage.loadActiveCase()).toEqual(olderCase);
  });

  test('deleting a case, even twice, removes that case only', async () => {
    const [deletedCase, remainingCase] = [buildClosedCase(), buildClosedCase()];
    await saveNewCases(storage, deletedCase, remainingCase);

    await storage.deleteCase(deletedCase.id);
    await storage.deleteCase(deletedCase.id);

    expect(await storage.countClosedCases()).toBe(1);
    expect(await storage.loadCase(remainingCase.id)).toEqual(remainingCase);
  });

  test('a case waiting on Post-ROSC is not closed', async () => {
    await saveNewCases(storage, buildCase([[60, ROSC]]));

    expect(await storage.countClosedCases()).toBe(0);
    expect(await storage.listClosedCases(10, null)).toEqual([]);
    expect(await storage.listCaseSummaries()).toEqual([]);
  });

  test('lists a closed case with its current patient', async () => {
    const patient = { ...createChild(6.5), isWeightEstimated: true };
    const arrestCase = buildClosedCase([[5, { type: 'patient', patient }]], { id: 'a' });
    await saveNewCases(storage, { ...arrestCase, label: 'ICU' });

    expect(await storage.listClosedCases(10, null)).toEqual([
      { id: 'a', patient, startedAtMs: START_MS, durationSec: 600, outcome: 'rosc', label: 'ICU' },
    ]);
  });

  test('summarizes a closed case', async () => {
    const entries = [
      [20, createRhythm('vf'), createShock()],
      [150, createShock(), EPINEPHRINE],
      [400, TERMINATE],
    ];
    await saveNewCases(storage, buildCase(entries, { startedAtMs: START_MS + 123 }));

    expect(await storage.listCaseSummaries()).toEqual([
      {
        patientType: 'adult',
        startedAtMs: START_MS + 123,
        durationSec: 400,
        outcome: 'terminated',
        firstRhythm: 'vf',
        firstShockSec: 20,
        firstEpinephrineSec: 150,
        shockCount: 2,
      },
    ]);
  });

  describe('pagination', () => {
    beforeEach(() => {
      const arrestCases = Object.entries({ a: 60, b: 0, c: 0, d: -60 }).map(([id, offsetSec]) =>
        buildClosedCase([], { id, startedAtMs: getTimestampMs(offsetSec) }),
      );
      return saveNewCases(storage, ...arrestCases);
    });

    test('returns each case once, newest first, across equal start times', async () => {
      const firstPage = await storage.listClosedCases(2, null);
      const secondPage = await storage.listClosedCases(2, firstPage[1]);

      expect(getIds(firstPage)).toEqual(['a', 'c']);
      expect(getIds(secondPage)).toEqual(['b', 'd']);
    });

    test("continues after the cursor's case is deleted", async () => {
      const [, cursor] = await storage.listClosedCases(2, null);
      await storage.deleteCase(cursor.id);

      expect(getIds(await storage.listClosedCases(2, cursor))).toEqual(['b', 'd']);
    });
  });
});
