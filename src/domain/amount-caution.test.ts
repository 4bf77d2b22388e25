import { ADULT, createChild } from '../../test/case-builder';
import { getDoseCaution, getEnergyCaution } from './amount-caution';
import { calculateDose } from './dosing';
import { calculateShockEnergy } from './shock-energy';

test.each([
  ['epinephrine', 0.7, 7, '10 × the suggested dose'],
  ['epinephrine', 0.14, 7, '2 × the suggested dose'],
  ['epinephrine', 0.13, 7, null],
  ['epinephrine', 0.036, 7, null],
  ['epinephrine', 0.035, 7, '50% of the suggested dose'],
  ['epinephrine', 0.005, 0.5, null],
  ['epinephrine', 1, null, null],
  ['epinephrine', 1.1, null, 'Above the adult first dose of 1 mg'],
  ['amiodarone', 301, null, 'Above the adult first dose of 300 mg'],
  ['lidocaine', 150, null, null],
  ['lidocaine', 151, null, 'Above the first dose for a 100 kg adult'],
])(
  '%s %d mg for a child of %s kg gets the caution %j',
  (drug, doseMg, weightKg, expectedCaution) => {
    const suggestion = calculateDose(drug, createChild(weightKg), 1);

    expect(getDoseCaution(drug, doseMg, suggestion, weightKg)).toBe(expectedCaution);
  },
);

test.each([
  [20, 'an adult', ADULT, '10% of the suggested energy'],
  [360, 'an adult', ADULT, null],
  [200, 'a 10 kg child', createChild(10), '10 × the suggested energy'],
  [201, 'a child of unknown weight', createChild(null), 'Above the adult energy of 200 J'],
])(
  '%d J for %s is compared with the suggestion',
  (joules, _description, patient, expectedCaution) => {
    expect(getEnergyCaution(joules, calculateShockEnergy(patient, [], 200), 200)).toBe(
      expectedCaution,
    );
  },
);
