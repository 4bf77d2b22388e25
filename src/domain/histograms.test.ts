import { buildSummaries, buildSummariesAt } from '../../test/summary-builder';
import {
  countByFirstEpinephrine,
  countByOutcome,
  countByPeriod,
  countByShocks,
} from './histograms';

const formatBins = (bins) =>
  bins.map(({ label, caseCount }) => `${label}: ${caseCount}`).join(', ');

test('all time shows six months even if the cases span fewer', () => {
  const { bins } = countByPeriod(buildSummariesAt('2027-01-09T14:00', '2026-11-02T08:00'), null);

  expect(formatBins(bins)).toBe('Aug: 0, Sep: 0, Oct: 0, Nov: 1, Dec: 0, Jan: 1');
});

test('months change at local midnight', () => {
  const { bins } = countByPeriod(buildSummariesAt('2026-12-31T23:59', '2027-01-01T00:00'), null);

  expect(formatBins(bins.slice(-2))).toBe('Dec: 1, Jan: 1');
});

test('a date range shows each of its months', () => {
  const dateRange = { firstDay: '2026-10-15', lastDay: '2026-12-02' };

  const { bins } = countByPeriod(buildSummariesAt('2026-11-02T08:00'), dateRange);

  expect(formatBins(bins)).toBe('Oct: 0, Nov: 1, Dec: 0');
});

test('the labels of 24 months include the year', () => {
  const { bins } = countByPeriod(buildSummariesAt('2025-02-01T08:00', '2027-01-09T14:00'), null);

  expect(formatBins([bins[0], bins[12], bins[23]])).toBe('Feb 2025: 1, Feb 2026: 0, Jan 2027: 1');
});

test('25 months are counted by year', () => {
  const { bins } = countByPeriod(buildSummariesAt('2025-01-31T08:00', '2027-01-09T14:00'), null);

  expect(formatBins(bins)).toBe('2025: 1, 2026: 0, 2027: 1');
});

test('counts the cases per outcome', () => {
  const bins = countByOutcome(buildSummaries('outcome', ['terminated', 'rosc', 'terminated']));

  expect(formatBins(bins)).toBe('ROSC: 1, Terminated: 2');
});

test('five or more shocks share one bin', () => {
  const bins = countByShocks(buildSummaries('shockCount', [0, 1, 1, 4, 5, 12]));

  expect(formatBins(bins)).toBe('0: 1, 1: 2, 2: 0, 3: 0, 4: 1, 5+: 2');
});

test('an epinephrine bin includes its upper bound', () => {
  const bins = countByFirstEpinephrine(buildSummaries('firstEpinephrineSec', [60, 300, 301, 541]));

  expect(formatBins(bins)).toBe('0–1: 1, 1–3: 0, 3–5: 1, 5–7: 1, 7–9: 0, >9: 1');
});

test('a case without epinephrine is in no epinephrine bin', () => {
  const bins = countByFirstEpinephrine(buildSummaries('firstEpinephrineSec', [null, 0]));

  expect(formatBins(bins)).toBe('0–1: 1, 1–3: 0, 3–5: 0, 5–7: 0, 7–9: 0, >9: 0');
});
