import { clampWithinSecond, parseClockTimeInput } from './clock-time-input';

const REFERENCE_MS = Date.parse('2027-01-09T14:10:00-05:00');

test.each([
  ['14:05:30', '14:05:30'],
  ['140530', '14:05:30'],
  ['14.05.30', '14:05:30'],
  ['14,05,30', '14:05:30'],
  [' 14 05 30 ', '14:05:30'],
  ['2:05:30 PM', '14:05:30'],
  ['14:05', '14:05:00'],
  ['1405', '14:05:00'],
  ['14h05', '14:05:00'],
  ['905', '09:05:00'],
  ['90530', '09:05:30'],
  ['12:30pm', '12:30:00'],
])('reads %j as %s', (text, expectedTime) => {
  expect(parseClockTimeInput(text, REFERENCE_MS).value).toBe(
    Date.parse(`2027-01-09T${expectedTime}-05:00`),
  );
});

test.each([
  ['', 'Enter a 24-hour time, such as 14:05:30.'],
  ['14', 'Enter a 24-hour time, such as 14:05:30.'],
  ['14:5', 'Enter a 24-hour time, such as 14:05:30.'],
  ['24:00', 'The hour must be 23 or less.'],
  ['14:05 pm', 'The hour must be 12 or less.'],
  ['14:60', 'Minutes and seconds must be 59 or less.'],
])('rejects %j with "%s"', (text, expectedMessage) => {
  expect(parseClockTimeInput(text, REFERENCE_MS).message).toBe(expectedMessage);
});

test.each([
  ['midnight', '23:58:00', '2027-01-10T00:03:00-05:00', '2027-01-09T23:58:00-05:00'],
  [
    'the start of daylight saving time',
    '01:58:00',
    '2027-03-14T03:03:00-04:00',
    '2027-03-14T01:58:00-05:00',
  ],
  [
    'the end of daylight saving time',
    '01:58:00',
    '2026-11-01T01:03:00-05:00',
    '2026-11-01T01:58:00-04:00',
  ],
])('takes the nearest time across %s', (_description, text, reference, expectedTime) => {
  expect(parseClockTimeInput(text, Date.parse(reference)).value).toBe(Date.parse(expectedTime));
});

test('returns the reference itself for its own clock time', () => {
  expect(parseClockTimeInput('14:10:00', REFERENCE_MS + 731).value).toBe(REFERENCE_MS + 731);
});

test.each([
  [1200, 1600],
  [9900, 9300],
  [900, 900],
  [5000, 5000],
])('clamps %d ms to %d ms for bounds of 1600 and 9300 ms', (timestampMs, expectedMs) => {
  expect(clampWithinSecond(timestampMs, 1600, 9300)).toBe(expectedMs);
});
