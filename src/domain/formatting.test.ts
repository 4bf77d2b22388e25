import { formatClockTime, formatElapsed, formatNumber } from './formatting';

test.each([
  [0, '00:00'],
  [190, '03:10'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [4507, '1:15:07'],
])('formats %d s as %s', (totalSec, expectedText) => {
  expect(formatElapsed(totalSec)).toBe(expectedText);
});

test('formats a clock time in 24 hours with seconds', () => {
  expect(formatClockTime(Date.parse('2027-01-09T21:04:05-05:00'))).toBe('21:04:05');
});

test.each([
  [1, '1'],
  [0.2, '0.2'],
  [0.1 + 0.2, '0.3'],
  [0.000001, '0.000001'],
  [100_000, '100000'],
])('formats %d as %s', (value, expectedText) => {
  expect(formatNumber(value)).toBe(expectedText);
});
