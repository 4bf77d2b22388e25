import {
  createRequiredTextSchema,
  createWeightInputSchema,
  doseInputSchema,
  energyInputSchema,
} from './input-schemas';

const getMessages = (schema, text) =>
  schema.safeParse(text).error?.issues.map(({ message }) => message);

test.each([
  ['pediatric', '0.5', 0.5],
  ['pediatric', '150', 150],
  ['adult', '20', 20],
  ['adult', '350', 350],
])('accepts the %s weight limit %s kg', (patientType, text, expectedKg) => {
  expect(createWeightInputSchema(patientType).parse(text)).toBe(expectedKg);
});

test.each([
  ['pediatric', '0.499', 'Enter a weight between 0.5 and 150 kg.'],
  ['pediatric', '151', 'Enter a weight between 0.5 and 150 kg.'],
  ['adult', '19', 'Enter a weight between 20 and 350 kg.'],
])('rejects the %s weight %s kg', (patientType, text, expectedMessage) => {
  expect(getMessages(createWeightInputSchema(patientType), text)).toEqual([expectedMessage]);
});

test('refuses a dose only above 100,000 mg', () => {
  expect(doseInputSchema.parse('100000')).toBe(100_000);
  expect(getMessages(doseInputSchema, '100001')).toEqual(['Enter a dose of at most 100,000 mg.']);
});

test('refuses an energy only above 1,000 J', () => {
  expect(energyInputSchema.parse('1000')).toBe(1000);
  expect(getMessages(energyInputSchema, '1001')).toEqual(['Enter an energy of at most 1,000 J.']);
});

test('keeps text exactly as typed', () => {
  expect(createRequiredTextSchema(80, 'Blank').parse(' 007 <b>é</b>\n')).toBe(' 007 <b>é</b>\n');
});

test('rejects text that is only white space', () => {
  expect(getMessages(createRequiredTextSchema(80, 'Blank'), ' \n')).toEqual(['Blank']);
});
