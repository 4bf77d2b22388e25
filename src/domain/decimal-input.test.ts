import { parseDecimalInput } from './decimal-input';

test.each([
  ['7.5', 'kg', 7.5],
  ['7,5', 'kg', 7.5],
  [' 7.5 ', 'kg', 7.5],
  ['07.50', 'kg', 7.5],
  ['7.5 kg', 'kg', 7.5],
  ['7.5KG', 'kg', 7.5],
  ['7.5\u00a0kilos', 'kg', 7.5],
  ['７．５', 'kg', 7.5],
  ['٧٫٥', 'kg', 7.5],
  ['\u200b7.5\n', 'kg', 7.5],
  ['3,250', 'kg', 3.25],
  ['.5', 'mg', 0.5],
  [',5', 'mg', 0.5],
  ['20.', 'mg', 20],
  ['0,035', 'mg', 0.035],
  ['1.500', 'mg', 1.5],
  ['300mg', 'mg', 300],
  ['200 joules', 'J', 200],
])('reads %j in a %s field as %d', (text, unit, expectedValue) => {
  expect(parseDecimalInput(text, unit)).toEqual({ isOk: true, value: expectedValue });
});

test.each(['', '   '])('reads %j as unknown, not as 0', (text) => {
  expect(parseDecimalInput(text, 'mg')).toEqual({ isOk: true, value: null });
});

test.each([
  ['1,500', 'mg', 'The comma is unclear. Enter 1.5 or 1500.'],
  ['1,000', 'J', 'The comma is unclear. Enter 1 or 1000.'],
  ['15 lb', 'kg', 'Enter kilograms (kg), not “lb”.'],
  ['3500 g', 'kg', 'Enter kilograms (kg), not “g”.'],
  ['2 mL', 'mg', 'Enter milligrams (mg), not “mL”.'],
  ['70 µg', 'mg', 'Enter milligrams (mg), not “µg”.'],
  ['5 mg/kg', 'mg', 'Enter milligrams (mg), not “mg/kg”.'],
  ['1.2.3', 'mg', 'Use only one decimal point.'],
  ['1e2', 'mg', 'Use only digits and a decimal point.'],
  ['0x10', 'mg', 'Use only digits and a decimal point.'],
  ['7½', 'kg', 'Use only digits and a decimal point.'],
  ['7²', 'kg', 'Use only digits and a decimal point.'],
  ['7 5', 'kg', 'Remove the space inside the number.'],
  ['-3', 'kg', 'Enter a number above 0, without a minus sign.'],
  ['0', 'mg', 'Enter a number above 0.'],
  ['abc', 'mg', 'Enter a number, using digits.'],
  ['.', 'mg', 'Enter a number, using digits.'],
  ['7.1234', 'kg', 'Use at most 3 decimal places.'],
])('rejects %j in a %s field with "%s"', (text, unit, expectedMessage) => {
  expect(parseDecimalInput(text, unit)).toEqual({ isOk: false, message: expectedMessage });
});
