import {
  createDateRange,
  formatDateRange,
  formatIsoDay,
  getTimeInterval,
  resolveDateFilter,
} from './date-range';

test.each([
  ['last_30_days', '2027-01-09', '2026-12-11'],
  ['last_6_months', '2027-01-09', '2026-07-10'],
  ['last_6_months', '2026-08-31', '2026-03-01'],
  ['last_12_months', '2027-01-09', '2026-01-10'],
  ['last_12_months', '2028-02-29', '2027-03-01'],
])('%s on %s begins on %s', (preset, today, firstDay) => {
  expect(resolveDateFilter(preset, today)).toEqual({ firstDay, lastDay: today });
});

test('all time has no range', () => {
  expect(resolveDateFilter('all_time', '2027-01-09')).toBeNull();
});

test('orders a reversed pair of days', () => {
  expect(createDateRange('2027-01-09', '2026-12-30')).toEqual({
    firstDay: '2026-12-30',
    lastDay: '2027-01-09',
  });
});

test('a timestamp belongs to its local day, not its UTC day', () => {
  expect(formatIsoDay(Date.parse('2027-01-09T23:30:00-05:00'))).toBe('2027-01-09');
});

test('the interval covers all 25 hours of the day on which daylight saving time ends', () => {
  expect(getTimeInterval(createDateRange('2026-11-01', '2026-11-01'))).toEqual({
    startMs: Date.parse('2026-11-01T00:00:00.000-04:00'),
    endMs: Date.parse('2026-11-01T23:59:59.999-05:00'),
  });
});

test.each([
  ['2027-01-09', '2027-01-09', 'Jan 9, 2027'],
  ['2027-01-02', '2027-01-09', 'Jan 2 – Jan 9, 2027'],
  ['2026-12-11', '2027-01-09', 'Dec 11, 2026 – Jan 9, 2027'],
])('formats %s to %s as "%s"', (firstDay, lastDay, expectedText) => {
  expect(formatDateRange({ firstDay, lastDay })).toBe(expectedText);
});
