import type { AppDriver } from '../support/app-driver';
import type { Tour } from './tour';

async function openStatistics(app: AppDriver, options: Parameters<AppDriver['addClosedCases']>[0]) {
  await app.launchToHome();
  await app.addClosedCases(options);
  await app.openTab('Statistics');
  await app.getByTestId('rosc-rate').waitFor();
}

/** Shows thousands of cases without the minutes that storing them would take. */
async function repeatSummaries(app: AppDriver, repeatCount: number) {
  await app.page.evaluate(async (count) => {
    const { storage } = globalThis.devTools.services;
    const summaries = await storage.listCaseSummaries();
    storage.listCaseSummaries = async () => Array(count).fill(summaries).flat();
  }, repeatCount);
}

async function scrollToHeading(app: AppDriver, name: string) {
  await app.getControl(name, 'heading').evaluate((element) => element.scrollIntoView());
}

export const STATISTICS_TOURS: Record<string, Tour> = {
  async statistics(app, inspectState) {
    await openStatistics(app, { seed: 1, count: 24, dayCount: 155 });
    await inspectState('figures');
    await scrollToHeading(app, 'Charts');
    await inspectState('first-charts');
    await scrollToHeading(app, 'Time to first epinephrine');
    await inspectState('last-charts');
    await app.pressButton(/^Date range/);
    await inspectState('date-ranges');
    await app.selectOption('Custom');
    await inspectState('calendar');
    await app.pressButton('Previous year');
    await app.getControl('Thursday, January 22, 2026', 'checkbox').click();
    await app.getControl('Tuesday, January 6, 2026', 'checkbox').click();
    await inspectState('custom-range');
    await app.pressButton('Apply');
    await inspectState('no-match');
  },

  async 'statistics-few'(app, inspectState) {
    await openStatistics(app, { seed: 3, count: 2, dayCount: 5 });
    await inspectState('figures');
    await scrollToHeading(app, 'Charts');
    await inspectState('charts');
  },

  async 'statistics-many'(app, inspectState) {
    await app.launchToHome();
    await app.addClosedCases({ seed: 2, count: 62, dayCount: 3000 });
    await app.getControl('Adult arrest').waitFor();
    await repeatSummaries(app, 81);
    await app.openTab('Statistics');
    await inspectState('figures');
    await scrollToHeading(app, 'Charts');
    await inspectState('by-year');
    await app.pressButton(/^Date range/);
    await app.selectOption('Last 12 months');
    await scrollToHeading(app, 'Charts');
    await inspectState('by-month');
  },

  async 'statistics-empty'(app, inspectState) {
    await app.launchToHome();
    await app.waitForTransitions();
    await app.setStorageFaults({ areReadsFailing: true });
    await app.openTab('Statistics');
    await inspectState('error');
    await app.setStorageFaults({ areReadsFailing: false });
    await app.pressButton('Try again');
    await inspectState('no-cases');
    await app.openTab('Home');
    await app.pressButton('Adult arrest');
    await app.getByTestId('cycle-time').waitFor();
    await app.page.goBack();
    await app.openTab('Statistics');
    await inspectState('active-case');
  },
};
