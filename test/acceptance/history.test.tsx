import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { closeAfterRosc } from '@/domain/case-commands';

import {
  advanceTime,
  confirmDialog,
  getButton,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
  runInApp,
} from '../app-driver';
import { ROSC, START_MS, TERMINATE, applyCommand, buildCase, createChild } from '../case-builder';
import { createTestServices } from '../fakes/test-services';

const DAY_MS = 86_400_000;
const getCards = () => screen.queryAllByTestId('history-case');

/** Returns one terminated case per day, newest first, labelled "Case 1", "Case 2" and so on. */
function buildDailyCases(caseCount) {
  return Array.from({ length: caseCount }, (_, index) => ({
    ...buildCase([[600, TERMINATE]], { startedAtMs: START_MS - (index + 1) * DAY_MS }),
    label: `Case ${index + 1}`,
  }));
}

async function launchWithReadSpies(cases) {
  const { storage } = createTestServices();
  for (const methodName of [
    'loadCase',
    'countClosedCases',
    'listClosedCases',
    'listCaseSummaries',
  ]) {
    jest.spyOn(storage, methodName);
  }
  return launchApp({ cases, storage });
}

async function openHistory(cases) {
  const services = await launchWithReadSpies(cases);
  await openTab('History');
  return services;
}

async function scrollHistory(offsetY) {
  const nativeEvent = { contentOffset: { x: 0, y: offsetY } };
  await runInApp(() => fireEvent.scroll(screen.getByTestId('history-list'), { nativeEvent }));
  await advanceTime(1);
}

const swipeCard = (card) => runInApp(() => fireEvent(card, 'swipeableOpenStartDrag'));

async function deleteCard(card) {
  await swipeCard(card);
  await pressButton('Delete');
  await confirmDialog();
}

async function terminateNewCase() {
  await openTab('Home');
  await pressButton('Adult arrest');
  await pressButton('End case');
  await pressButton('Terminated');
  await confirmDialog();
}

test('acceptance 1: a fresh install shows the disclaimer, then Home and an empty History', async () => {
  await renderApp();
  expect(screen.getByText(/does not replace training/)).toBeOnTheScreen();

  await pressButton('I understand');
  expect(getButton('Adult arrest')).toBeOnTheScreen();

  await openTab('History');
  expect(screen.getByText('No saved cases yet.')).toBeOnTheScreen();
});

describe('the list', () => {
  test('a card shows the date, outcome, label, patient and duration', async () => {
    const roscCase = buildCase([[572, ROSC]], {
      patient: createChild(7),
      startedAtMs: START_MS - DAY_MS,
    });

    await openHistory([{ ...applyCommand(roscCase, closeAfterRosc(), 600), label: 'Ward 4' }]);

    expect(
      getButton('Fri, Jan 8 · 14:00, ROSC, Ward 4, Pediatric · 7 kg, duration 09:32'),
    ).toHaveTextContent(/Fri, Jan 8 · 14:00.*ROSC.*Ward 4.*Pediatric · 7 kg.*09:32/);
  });

  test('cases are listed newest first under their months', async () => {
    const cases = buildDailyCases(10);

    await openHistory([cases[1], cases[9], cases[0]]);

    const texts = screen.getAllByText(/^Case \d+$| \d{4}$/).map(({ props }) => props.children);
    expect(texts).toEqual(['January 2027', 'Case 1', 'Case 2', 'December 2026', 'Case 10']);
  });

  test('the active case is not listed', async () => {
    await openHistory([buildCase(), ...buildDailyCases(1)]);

    expect(getCards()).toHaveLength(1);
    expect(screen.getByText('1 saved case')).toBeOnTheScreen();
  });

  test('a newly closed case is in view even if the list was scrolled', async () => {
    await openHistory(buildDailyCases(29));
    await scrollHistory(2000);

    await terminateNewCase();
    await pressButton('Back');

    expect(getCards()[0]).toHaveTextContent(/Sat, Jan 9 · 14:00/);
  });
});

describe('reads', () => {
  test('Home reads no saved case', async () => {
    const { storage } = await launchWithReadSpies(buildDailyCases(3));

    expect(storage.loadCase).not.toHaveBeenCalled();
    expect(storage.countClosedCases).not.toHaveBeenCalled();
    expect(storage.listClosedCases).not.toHaveBeenCalled();
    expect(storage.listCaseSummaries).not.toHaveBeenCalled();
  });

  test('History opens with one page and no events', async () => {
    const { storage } = await openHistory(buildDailyCases(70));

    expect(storage.listClosedCases.mock.calls).toEqual([[30, null]]);
    expect(storage.loadCase).not.toHaveBeenCalled();
  });

  test('the count includes the cases that are not loaded', async () => {
    await openHistory(buildDailyCases(70));

    expect(screen.getByText('70 saved cases')).toBeOnTheScreen();
  });

  test('scrolling to the end loads the next page', async () => {
    await openHistory(buildDailyCases(35));

    await scrollHistory(2300);
    await scrollHistory(2800);

    expect(screen.getByText('Case 35')).toBeOnTheScreen();
  });

  test('a tap on the live screen does not render History', async () => {
    await openHistory(buildDailyCases(3));
    await openTab('Home');
    await pressButton('Adult arrest');
    const getListProps = () => screen.getByTestId('history-list', { hidden: true }).props;
    const previousProps = getListProps();

    await pressTestId('log-epinephrine');

    // Any render creates a new props object.
    expect(getListProps() === previousProps).toBe(true);
  });

  test('a tap on the live screen does not refetch History', async () => {
    const { storage } = await openHistory(buildDailyCases(3));
    await openTab('Home');
    await pressButton('Adult arrest');

    await pressTestId('log-epinephrine');

    expect(storage.listClosedCases).toHaveBeenCalledTimes(1);
  });

  test('a failed read can be retried', async () => {
    const { storage } = await launchApp({ cases: buildDailyCases(2) });
    storage.faults.areReadsFailing = true;
    await openTab('History');
    expect(screen.getByText('History could not be loaded')).toBeOnTheScreen();

    storage.faults.areReadsFailing = false;
    await pressButton('Try again');

    expect(getCards()).toHaveLength(2);
  });

  test('a failed next page can be retried below the loaded cases', async () => {
    const { storage } = await openHistory(buildDailyCases(31));
    storage.faults.areReadsFailing = true;
    await scrollHistory(2300);
    expect(screen.getByText('Case 30')).toBeOnTheScreen();

    storage.faults.areReadsFailing = false;
    await pressButton(/Some cases could not be loaded/);

    expect(screen.getByText('Case 31')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('acceptance 12: a case deleted in Case detail disappears from History', async () => {
    await openHistory(buildDailyCases(2));
    await pressElement(getCards()[0]);

    await pressButton('Delete case');
    await confirmDialog();

    expect(screen.getByTestId('history-case')).toHaveTextContent(/Case 2/);
  });

  test('a swipe and a confirmation erase the case', async () => {
    const cases = buildDailyCases(1);
    const { storage } = await openHistory(cases);

    await deleteCard(getCards()[0]);

    expect(screen.getByText('No saved cases yet.')).toBeOnTheScreen();
    expect(await storage.loadCase(cases[0].id)).toBeNull();
  });

  test('declining the confirmation keeps the case', async () => {
    await openHistory(buildDailyCases(1));
    await swipeCard(getCards()[0]);
    await pressButton('Delete');

    await pressButton('Keep case');

    expect(getCards()).toHaveLength(1);
  });

  test('a recycled row does not offer Delete on another case', async () => {
    await openHistory(buildDailyCases(29));
    await swipeCard(getCards()[0]);

    await scrollHistory(1800);

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('a deleted case stays hidden between the commit and the refetch', async () => {
    const { storage } = await openHistory(buildDailyCases(2));
    storage.listClosedCases.mockReturnValue(new Promise(() => undefined));

    await deleteCard(getCards()[1]);

    expect(screen.getByTestId('history-case')).toHaveTextContent(/Case 1/);
    expect(screen.getByText('1 saved case')).toBeOnTheScreen();
  });
});

describe('a case closed while writes fail', () => {
  async function openHistoryWithUnsavedCase() {
    const services = await launchApp();
    services.storage.faults.areWritesFailing = true;
    await terminateNewCase();
    await pressButton('Back');
    return services;
  }

  test('is listed as unsaved', async () => {
    await openHistoryWithUnsavedCase();

    expect(screen.getByTestId('history-case')).toHaveTextContent(/Unsaved/);
  });

  test('still opens after its cache entry has expired', async () => {
    await openHistoryWithUnsavedCase();
    await advanceTime(301);

    await pressTestId('history-case');

    expect(screen.getByTestId('timeline-event')).toHaveTextContent(
      /Resuscitation terminated · unsaved/,
    );
  });

  test('is listed once, without the mark, after the retry succeeds', async () => {
    const { storage } = await openHistoryWithUnsavedCase();

    storage.faults.areWritesFailing = false;
    await pressButton('Not saved — retry');

    expect(screen.getByTestId('history-case')).not.toHaveTextContent(/Unsaved/);
    expect(screen.getByText('1 saved case')).toBeOnTheScreen();
  });
});

test('a case whose termination is undone leaves History', async () => {
  await launchApp();
  await terminateNewCase();

  await pressButton('Undo');
  await runInApp(() => router.back());
  await openTab('History');

  expect(screen.getByText('No saved cases yet.')).toBeOnTheScreen();
});
