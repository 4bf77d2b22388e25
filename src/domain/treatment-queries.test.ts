import { buildCase, createDose, createProcedure } from '../../test/case-builder';
import {
  describeDoseTotal,
  getAntiarrhythmicTotals,
  getCurrentAntiarrhythmic,
  getDefaultRoute,
} from './treatment-queries';

const buildCaseWith = (details) => buildCase(details.map((detail, index) => [index, detail]));
const describeTotals = (details) =>
  getAntiarrhythmicTotals(buildCaseWith(details)).map(describeDoseTotal);

test.each([
  ['nothing', [], 'iv'],
  ['IO access', [createProcedure('io')], 'io'],
  ['IO access, then an IV dose', [createProcedure('io'), createDose('epinephrine', 1, 'iv')], 'iv'],
  [
    'an IO dose, then another route',
    [createDose('epinephrine', 1, 'io'), createDose('epinephrine', 2, 'other')],
    'io',
  ],
])('selects the default route after %s', (_description, details, expectedRoute) => {
  expect(getDefaultRoute(buildCaseWith(details))).toBe(expectedRoute);
});

test('offers the antiarrhythmic that was used last', () => {
  const arrestCase = buildCaseWith([createDose('amiodarone', 300), createDose('lidocaine', 80)]);

  expect(getCurrentAntiarrhythmic(arrestCase)).toBe('lidocaine');
});

test('totals each antiarrhythmic without a floating-point tail', () => {
  const doses = [
    createDose('lidocaine', 0.1),
    createDose('lidocaine', 0.2),
    createDose('amiodarone', 300),
  ];

  expect(describeTotals(doses)).toEqual(['Amiodarone 300 mg given', 'Lidocaine 0.3 mg given']);
});

test('counts doses in place of a total if an amount was not recorded', () => {
  expect(describeTotals([createDose('amiodarone', 300), createDose('amiodarone', null)])).toEqual([
    'Amiodarone 2 doses given',
  ]);
});
