import { buildSummaries, buildSummariesAt, buildSummary } from '../../test/summary-builder';
import { calculatePercent, calculateStatistics, filterSummaries } from './statistics';

describe('calculateStatistics', () => {
  test('returns null for one case', () => {
    expect(calculateStatistics([buildSummary()])).toBeNull();
  });

  test('counts the cases with ROSC among all cases', () => {
    const summaries = buildSummaries('outcome', ['rosc', 'terminated', 'rosc']);

    expect(calculateStatistics(summaries).rosc).toEqual({ matchCount: 2, caseCount: 3 });
  });

  test('the median of an odd count is the middle value in numeric order', () => {
    const summaries = buildSummaries('durationSec', [1000, 90, 200]);

    expect(calculateStatistics(summaries).duration).toEqual({ medianSec: 200, caseCount: 3 });
  });

  test('the median of an even count is the mean of the two middle values', () => {
    const summaries = buildSummaries('durationSec', [1000, 90, 300, 200]);

    expect(calculateStatistics(summaries).duration).toEqual({ medianSec: 250, caseCount: 4 });
  });

  test('rounds a median to a whole second', () => {
    const summaries = buildSummaries('durationSec', [60, 61]);

    expect(calculateStatistics(summaries).duration.medianSec).toBe(61);
  });

  test('a median leaves out the cases without the event', () => {
    const summaries = buildSummaries('firstEpinephrineSec', [null, 180, null, 240]);

    expect(calculateStatistics(summaries).firstEpinephrine).toEqual({
      medianSec: 210,
      caseCount: 2,
    });
  });

  test('a median includes an event at 00:00', () => {
    const summaries = buildSummaries('firstShockSec', [0, 40]);

    expect(calculateStatistics(summaries).firstShock).toEqual({ medianSec: 20, caseCount: 2 });
  });

  test('a median is null if no case has the event', () => {
    const summaries = buildSummaries('firstShockSec', [null, null]);

    expect(calculateStatistics(summaries).firstShock).toEqual({ medianSec: null, caseCount: 0 });
  });

  test('shocks per case is the mean over all cases, shocked or not', () => {
    expect(calculateStatistics(buildSummaries('shockCount', [0, 1, 4])).shocksPerCase).toBe(1.7);
  });

  test.each([
    ['vf', 120, 1, 1],
    ['pvt', 0, 1, 1],
    ['vf', 121, 0, 1],
    ['vf', null, 0, 1],
    ['pea', 60, 0, 0],
    [null, 60, 0, 0],
  ])(
    'first rhythm %s with firstShockSec %s counts as %i of %i within the target',
    (firstRhythm, firstShockSec, matchCount, caseCount) => {
      const summaries = [buildSummary(), buildSummary({ firstRhythm, firstShockSec })];

      expect(calculateStatistics(summaries).shockWithinTarget).toEqual({ matchCount, caseCount });
    },
  );

  test.each([
    ['pea', 300, 1, 1],
    ['asystole', 45, 1, 1],
    ['pea', 301, 0, 1],
    ['asystole', null, 0, 1],
    ['vf', 60, 0, 0],
    ['organized', 60, 0, 0],
  ])(
    'first rhythm %s with firstEpinephrineSec %s counts as %i of %i within the target',
    (firstRhythm, firstEpinephrineSec, matchCount, caseCount) => {
      const summaries = [buildSummary(), buildSummary({ firstRhythm, firstEpinephrineSec })];

      expect(calculateStatistics(summaries).epinephrineWithinTarget).toEqual({
        matchCount,
        caseCount,
      });
    },
  );
});

test.each([
  [0, 0, null],
  [0, 3, 0],
  [13, 24, 54],
  [3, 3, 100],
  [1, 1000, 1],
  [999, 1000, 99],
])('the percentage of %i in %i is %s', (matchCount, caseCount, expectedPercent) => {
  expect(calculatePercent({ matchCount, caseCount })).toBe(expectedPercent);
});

describe('filterSummaries', () => {
  test.each([
    ['all', 3],
    ['adult', 2],
    ['pediatric', 1],
  ])('patientFilter %s keeps %i of two adults and a child', (patientFilter, expectedCount) => {
    const summaries = buildSummaries('patientType', ['adult', 'pediatric', 'adult']);

    expect(filterSummaries(summaries, { patientFilter, dateRange: null })).toHaveLength(
      expectedCount,
    );
  });

  test.each([
    ['2026-11-30T23:59:59.999', 0],
    ['2026-12-01T00:00', 1],
    ['2026-12-31T23:59', 1],
    ['2026-12-31T23:59:59.999', 1],
    ['2027-01-01T00:00', 0],
  ])('a case at %s counts as %i in December', (localTime, expectedCount) => {
    const filter = {
      patientFilter: 'all',
      dateRange: { firstDay: '2026-12-01', lastDay: '2026-12-31' },
    };

    expect(filterSummaries(buildSummariesAt(localTime), filter)).toHaveLength(expectedCount);
  });
});
