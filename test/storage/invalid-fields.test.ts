import { DEFAULT_SETTINGS } from '@/domain/settings';

import {
  ADULT,
  START_MS,
  TERMINATE,
  buildCase,
  createChild,
  getTimestampMs,
} from '../case-builder';
import { buildClosedCase, getIds, saveNewCases } from './case-helpers';
import { createTestDatabase } from './test-database';

let storage;
let executeSql;
beforeEach(() => {
  ({ storage, executeSql } = createTestDatabase());
});

test.each([
  [`initial_patient_type = 'invalid'`, { ...ADULT, weightKg: 80 }, createChild(null)],
  ['initial_weight_kg = -20', createChild(20), createChild(null)],
  ['is_initial_weight_estimated = 2', createChild(20), createChild(null)],
  ['initial_weight_kg = 0', { ...ADULT, weightKg: 80 }, ADULT],
])('a case with %s opens with unknown weight', async (assignment, patient, expectedPatient) => {
  await saveNewCases(storage, buildCase([], { patient }));
  await executeSql(`UPDATE cases SET ${assignment}`);

  expect((await storage.loadActiveCase()).initialPatient).toEqual(expectedPatient);
});

test.each(['created_at', 'started_at', 'ended_at', 'patient_type', 'first_rhythm'])(
  'a case with an invalid %s opens whole',
  async (column) => {
    const arrestCase = buildClosedCase();
    await saveNewCases(storage, arrestCase);
    await executeSql(`UPDATE cases SET ${column} = 'invalid'`);

    expect(await storage.loadCase(arrestCase.id)).toEqual(arrestCase);
  },
);

test.each([buildCase(), buildClosedCase(), buildCase([[60, TERMINATE]])])(
  'an invalid status is recovered as $status',
  async (arrestCase) => {
    await saveNewCases(storage, arrestCase);
    await executeSql(`UPDATE cases SET status = 'invalid'`);

    expect(await storage.loadCase(arrestCase.id)).toEqual(arrestCase);
  },
);

test('an invalid checklist row is skipped', async () => {
  const checklistDoneAtMs = { ecg: START_MS, glucose: START_MS };
  await saveNewCases(storage, { ...buildCase(), checklistDoneAtMs });
  await executeSql(`UPDATE post_rosc_items SET done_at = 'invalid' WHERE key = 'ecg'`);

  expect((await storage.loadActiveCase()).checklistDoneAtMs).toEqual({ glucose: START_MS });
});

test('an invalid alert row is skipped', async () => {
  const firedAlerts = [{ alertType: 'cycle_end', deadlineAtMs: START_MS, isAcknowledged: true }];
  await saveNewCases(storage, { ...buildCase([], { id: 'a' }), firedAlerts });
  await executeSql(`INSERT INTO fired_alerts VALUES ('a', 'unknown', 'invalid', 0)`);

  expect((await storage.loadActiveCase()).firedAlerts).toEqual(firedAlerts);
});

test.each(['metronome_bpm = 500', 'diagnostics_consent = 2', `disclaimer_accepted_at = 'invalid'`])(
  'only that setting takes its default when %s',
  async (assignment) => {
    await storage.saveSettings({ soundOn: false });
    await executeSql(`UPDATE settings SET ${assignment}`);

    expect(await storage.loadSettings()).toEqual({ ...DEFAULT_SETTINGS, soundOn: false });
  },
);

describe.each([`started_at = 'invalid'`, `patient_type = 'invalid'`, 'duration_sec = NULL'])(
  'a closed case with %s',
  (assignment) => {
    beforeEach(async () => {
      const arrestCases = ['a', 'b', 'c'].map((id, index) =>
        buildClosedCase([], { id, startedAtMs: getTimestampMs(index) }),
      );
      await saveNewCases(storage, ...arrestCases);
      await executeSql(`UPDATE cases SET ${assignment} WHERE id = 'b'`);
    });

    test('hides no case from History, even as a cursor', async () => {
      const [firstItem] = await storage.listClosedCases(1, null);
      const remainingItems = await storage.listClosedCases(10, firstItem);

      expect(getIds([firstItem, ...remainingItems]).sort()).toEqual(['a', 'b', 'c']);
    });

    test('is the only case left out of the summaries', async () => {
      expect(await storage.listCaseSummaries()).toHaveLength(2);
    });
  },
);
