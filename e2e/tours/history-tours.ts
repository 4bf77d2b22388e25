import { getCaseChange } from '@/domain/case-change';

import {
  EPINEPHRINE,
  REARREST,
  ROSC,
  START_MS,
  TERMINATE,
  buildCase,
  createDose,
  createNote,
  createRhythm,
  createShock,
} from '../../test/case-builder';
import type { AppDriver } from '../support/app-driver';
import type { Tour } from './tour';

const CALCIUM = { type: 'drug', drug: 'other', name: 'Calcium', amountText: '', route: 'io' };
const LONG_LABEL = 'Emergency department bay 2, hypothermic drowning, transferred by air ambulance';
const LONG_NOTE =
  'Pulled from the lake by a neighbor after about ten minutes. Core temperature 27 °C on arrival; rewarming started and the ECMO team called.';

function createCycleEntries(startSec: number, cycleCount: number) {
  return Array.from({ length: cycleCount }, (_, index) => {
    const cycleSec = startSec + index * 125;
    const doseEntries = index % 2 === 1 ? [[cycleSec + 40, { ...EPINEPHRINE, doseMg: 0.17 }]] : [];
    return [[cycleSec, createRhythm('vf')], [cycleSec + 8, createShock(66)], ...doseEntries];
  }).flat();
}

/** Stores a 75-minute case with two re-arrests, every plotted drug and long text. */
async function addLongCase({ page }: AppDriver) {
  const arrestCase = buildCase(
    [
      [10, createNote(LONG_NOTE)],
      ...createCycleEntries(30, 10),
      [1200, createDose('amiodarone', 83)],
      [1280, ROSC],
      [1700, REARREST],
      ...createCycleEntries(1720, 10),
      [2900, createDose('lidocaine', 17)],
      [2970, ROSC],
      [3150, REARREST],
      [3160, CALCIUM],
      ...createCycleEntries(3170, 11),
      [4510, TERMINATE],
    ],
    {
      patient: { patientType: 'pediatric', weightKg: 16.5, isWeightEstimated: true },
      startedAtMs: START_MS - 10 * 86_400_000,
    },
  );
  await page.evaluate(
    (change) => globalThis.devTools.services.storage.saveCase(change),
    getCaseChange(null, { ...arrestCase, label: LONG_LABEL }),
  );
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

export const HISTORY_TOURS: Record<string, Tour> = {
  async history(app, inspectState) {
    await app.launchToHome();
    await app.waitForTransitions();
    await app.setStorageFaults({ areReadsFailing: true });
    await app.openTab('History');
    await inspectState('error');
    await app.setStorageFaults({ areReadsFailing: false });
    await app.pressButton('Try again');
    await inspectState('empty');
    await addLongCase(app);
    await app.addClosedCases({ seed: 7, count: 40, dayCount: 240 });
    await app.getByTestId('history-case').first().waitFor();
    await inspectState('cases');
    await app.swipeLeft(app.getByTestId('history-case').first());
    await inspectState('swiped');
    await app.pressButton('Delete');
    await inspectState('delete-dialog');
    await app.pressTestId('dialog-confirm');
    await inspectState('deleted');
  },

  async 'history-closing'(app, inspectState) {
    await app.launchToHome();
    await app.addClosedCases({ seed: 7, count: 40, dayCount: 240 });
    await app.pressButton('Adult arrest');
    await app.getByTestId('cycle-time').waitFor();
    await app.page.goBack();
    await app.openTab('History');
    await inspectState('active-case');
    await app.pressButton(/Resume active case/);
    await app.setStorageFaults({ areWritesFailing: true });
    await app.terminateCase();
    await inspectState('unsaved-detail');
    await app.selectOption('Checklist');
    await inspectState('no-checklist');
    await app.pressButton('Back');
    await inspectState('unsaved');
    await app.setStorageFaults({ areWritesFailing: false, areReadsFailing: true });
    await app.advanceUntil(app.getControl(/Some cases could not be loaded/));
    await app.getControl(/Some cases could not be loaded/).scrollIntoViewIfNeeded();
    await inspectState('page-error');
  },

  async 'case-detail'(app, inspectState) {
    await app.launchToHome();
    await app.addClosedCases({ seed: 7, count: 40, dayCount: 240 });
    await app.openTab('History');
    const roscCase = app.getByTestId('history-case').filter({ hasText: 'ROSC' }).first();
    await roscCase.waitFor();
    await app.setStorageFaults({ areReadsFailing: true });
    await roscCase.click();
    await inspectState('error');
    await app.setStorageFaults({ areReadsFailing: false });
    await app.pressButton('Try again');
    await inspectState('summary');
    await app.pressTestId('edit-case');
    await inspectState('edit');
    await app.enterText('Label', `${LONG_LABEL} at night`);
    await app.pressTestId('sheet-confirm');
    await inspectState('label-error');
    await app.enterText('Label', 'Ward 4, refractory VF');
    await app.pressTestId('sheet-confirm');
    for (const [stateName, section] of Object.entries({
      causes: 'Hs & Ts',
      checklist: 'Checklist',
    })) {
      await app.selectOption(section);
      await scrollToTop(app.getControl('Section', 'radiogroup'));
      await inspectState(stateName);
    }
    await app.page.goto('/case/unknown');
    await app.getText('Case not found').waitFor();
    await inspectState('not-found');
  },

  async 'long-case'(app, inspectState) {
    await app.launchToHome();
    await addLongCase(app);
    await app.openTab('History');
    await app.pressTestId('history-case');
    await inspectState('summary');
    await scrollToTop(app.getControl(/Chart of the case/, 'img'));
    await inspectState('timeline');
  },
};
