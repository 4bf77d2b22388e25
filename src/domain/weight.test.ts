import { TAPE_ZONES, describeTypicalAge, estimateWeightKg } from './weight';

test('estimates each tape zone at its midpoint', () => {
  expect(TAPE_ZONES.map(estimateWeightKg)).toEqual([4, 6.5, 8.5, 10.5, 13, 16.5, 21, 26.5, 33]);
});

test.each([
  [0.8, 'Typical of a newborn.'],
  [7, 'Typical of a 6-month-old.'],
  [21, 'Typical of a 6-year-old.'],
  [59.9, 'Typical of a 14-year-old.'],
  [60, 'This is adult size.'],
])('describes %d kg as "%s"', (weightKg, expectedText) => {
  expect(describeTypicalAge(weightKg)).toBe(expectedText);
});
