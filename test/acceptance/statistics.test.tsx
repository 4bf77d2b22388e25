import { screen } from '@testing-library/react-native';

import { useCaseSummaries } from '@/hooks/useCaseSummaries';

import {
  advanceTime,
  confirmDialog,
  confirmSheet,
  getButton,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  pressTestId,
  selectOption,
} from '../app-driver';
import {
  EPINEPHRINE,
  REARREST,
  ROSC,
  TERMINATE,
  buildCase,
  createChild,
  createRhythm,
  createShock,
} from '../case-builder';
import { buildClosedCase } from '../storage/case-helpers';

// The screen calls this hook once per render, so the spy counts its renders.
jest.mock('@/hooks/useCaseSummaries', () => ({
  useCaseSummaries: jest.fn(jest.requireActual('@/hooks/useCaseSummaries').useCaseSummaries),
}));

const ROSC_CASE = buildClosedCase(
  [
    [30, createRhythm('vf')],
    [41, createShock()],
    [170, createShock()],
    [200, EPINEPHRINE],
    [290, createShock()],
  ],
  { startedAtMs: Date.parse('2027-01-02T23:59') },
);
const TERMINATED_CASE = buildCase(
  [
    [20, createRhythm('asystole')],
    [320, EPINEPHRINE],
    [1500, TERMINATE],
  ],
  { startedAtMs: Date.parse('2026-12-28T09:20') },
);
const TWO_CASES = [ROSC_CASE, TERMINATED_CASE];
/** Two children with ROSC and no treatment, a year before the other cases. */
const PEDIATRIC_CASES = ['2026-01-05T08:00', '2026-01-06T08:00'].map((localTime) =>
  buildClosedCase([], { patient: createChild(20), startedAtMs: Date.parse(localTime) }),
);
const FOUR_CASES = [...TWO_CASES, ...PEDIATRIC_CASES];

const getDay = (name) => screen.getByRole('checkbox', { name });
const selectDay = (name) => pressElement(getDay(name));

function expectFigure(label) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

async function openStatistics(cases) {
  await launchApp({ cases });
  await openTab('Statistics');
}

async function selectDateRange(name) {
  await pressButton(/^Date range/);
  await selectOption(name);
}

test('acceptance 11: one ROSC and one termination give a ROSC rate of 50%', async () => {
  await openStatistics(TWO_CASES);

  expect(screen.getByTestId('rosc-rate')).toHaveTextContent('50%');
});

test('acceptance 12: a deleted case disappears from History and Statistics', async () => {
  await openStatistics(FOUR_CASES);
  expectFigure('ROSC rate: 75%, 3 of 4');
  await openTab('History');
  expect(screen.getByText(/Jan 2 /)).toBeOnTheScreen();
  await pressElement(screen.getAllByTestId('history-case')[0]);

  await pressButton('Delete case');
  await confirmDialog();

  expect(screen.getAllByTestId('history-case')).toHaveLength(3);
  expect(screen.queryByText(/Jan 2 /)).toBeNull();
  await openTab('Statistics');
  expectFigure('ROSC rate: 67%, 2 of 3');
});

test('every figure names the number of cases that it rests on', async () => {
  await openStatistics(FOUR_CASES);

  expectFigure('Total cases: 4, closed');
  expectFigure('Shocks/case: 0.8, 4 cases');
  expectFigure('Duration: 10:00, 4 cases');
  expectFigure('First shock: 00:41, 1 case');
  expectFigure('Epinephrine: 04:20, first, 2 cases');
  expectFigure('First shock within 2 min: 100%, 1 of 1 with VF or pVT first');
  expectFigure('Epinephrine within 5 min: 0%, 0 of 1 with PEA or asystole first');
});

test('a figure with no cases shows a dash', async () => {
  await openStatistics(PEDIATRIC_CASES);

  expectFigure('First shock: –, 0 cases');
  expectFigure('First shock within 2 min: –, No cases with VF or pVT first');
});

test('each chart has a text alternative with its counts', async () => {
  await openStatistics(TWO_CASES);

  expectFigure(/^Cases by month.*December 2026: 1 case. January 2027: 1 case$/);
  expectFigure('Outcomes. ROSC: 1 case. Terminated: 1 case');
  expectFigure(/^Shocks per case. No shock: 1 case.*3 shocks: 1 case/);
  expectFigure(/^Time to first epinephrine.*3 to 5 minutes: 1 case. 5 to 7 minutes: 1 case/);
});

test('an active case is left out', async () => {
  await openStatistics([...TWO_CASES, buildCase()]);

  expectFigure('Total cases: 2, closed');
});

test('a case with a re-arrest counts once, with its final outcome', async () => {
  const entries = [
    [200, ROSC],
    [300, REARREST],
    [900, TERMINATE],
  ];

  await openStatistics([
    ROSC_CASE,
    buildCase(entries, { startedAtMs: Date.parse('2027-01-04T10:00') }),
  ]);

  expectFigure('ROSC rate: 50%, 1 of 2');
});

test('one case shows "Not enough cases."', async () => {
  await openStatistics([ROSC_CASE]);

  expect(screen.getByText('Not enough cases.')).toBeOnTheScreen();
});

test('the patient type filters the cases', async () => {
  await openStatistics(FOUR_CASES);

  await selectOption('Pediatric');

  expectFigure('ROSC rate: 100%, 2 of 2');
});

test('the filters stay usable when too few cases match them', async () => {
  await openStatistics(TWO_CASES);
  await selectOption('Pediatric');
  expect(screen.getByText('Not enough cases.')).toBeOnTheScreen();

  await selectOption('Adult');

  expectFigure('Total cases: 2, closed');
});

test('a preset date range leaves out older cases', async () => {
  await openStatistics(FOUR_CASES);

  await selectDateRange('Last 30 days');

  expectFigure('ROSC rate: 50%, 1 of 2');
});

describe('a custom date range', () => {
  beforeEach(async () => {
    await openStatistics(FOUR_CASES);
    await selectDateRange('Custom');
  });

  test('includes a case at 23:59 on its last day', async () => {
    await pressButton('Previous month');
    await selectDay('Monday, December 28, 2026');
    await pressButton('Next month');
    await selectDay('Saturday, January 2, 2027');
    await confirmSheet();

    expectFigure('ROSC rate: 50%, 1 of 2');
  });

  test('can be selected backward, across years', async () => {
    await selectDay('Friday, January 1, 2027');
    await pressButton('Previous year');
    await selectDay('Monday, January 5, 2026');
    await confirmSheet();

    expect(screen.getByText('Jan 5, 2026 – Jan 1, 2027')).toBeOnTheScreen();
    expectFigure('ROSC rate: 67%, 2 of 3');
  });

  test('cannot end after today', () => {
    expect(getDay('Saturday, January 9, 2027')).toBeEnabled();
    expect(getDay('Sunday, January 10, 2027')).toBeDisabled();
    expect(getButton('Next month')).toBeDisabled();
  });
});

test('a pending read shows the loading state', async () => {
  const { storage } = await launchApp();
  jest.spyOn(storage, 'listCaseSummaries').mockReturnValue(new Promise(() => {}));

  await openTab('Statistics');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const { storage } = await launchApp({ cases: TWO_CASES });
  storage.faults.areReadsFailing = true;
  await openTab('Statistics');
  storage.faults.areReadsFailing = false;

  await pressButton('Try again');

  expectFigure('Total cases: 2, closed');
});

test('opening and filtering take one read', async () => {
  const { storage } = await launchApp({ cases: FOUR_CASES });
  const listCaseSummaries = jest.spyOn(storage, 'listCaseSummaries');

  await openTab('Statistics');
  await selectOption('Adult');
  await selectDateRange('Last 6 months');

  expect(listCaseSummaries).toHaveBeenCalledTimes(1);
});

test('the live screen does not render Statistics below it', async () => {
  await openStatistics([...TWO_CASES, buildCase()]);
  await pressButton(/Resume active case/);
  expect(useCaseSummaries).toHaveBeenCalled();
  useCaseSummaries.mockClear();

  await pressTestId('log-epinephrine');
  await advanceTime(2);

  expect(screen.getByTestId('rosc-rate', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(useCaseSummaries).not.toHaveBeenCalled();
});
