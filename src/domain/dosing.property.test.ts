import fc from 'fast-check';

import { createChild } from '../../test/case-builder';
import { calculateDose } from './dosing';
import { formatAmount } from './formatting';
import { calculateShockEnergy, getEnergyPresets } from './shock-energy';

fc.configureGlobal({ seed: 20270109, numRuns: 2000 });

const weightKgArbitrary = fc.integer({ min: 500, max: 150_000 }).map((grams) => grams / 1000);
const adultJoulesArbitrary = fc.constantFrom(120, 150, 200, 360);
const previousJoulesArbitrary = fc.array(fc.integer({ min: 1, max: 1000 }), { maxLength: 2 });
const doseArbitrary = fc.constantFrom(
  { drug: 'epinephrine', doseNumber: 1, maxMg: 1 },
  { drug: 'amiodarone', doseNumber: 1, maxMg: 300 },
  { drug: 'amiodarone', doseNumber: 2, maxMg: 150 },
  { drug: 'amiodarone', doseNumber: 3, maxMg: 150 },
  { drug: 'lidocaine', doseNumber: 1, maxMg: 150 },
  { drug: 'lidocaine', doseNumber: 2, maxMg: 150 },
);

test('every dose is above 0 and within its cap', () => {
  fc.assert(
    fc.property(weightKgArbitrary, doseArbitrary, (weightKg, { drug, doseNumber, maxMg }) => {
      const { doseMg } = calculateDose(drug, createChild(weightKg), doseNumber);

      expect(doseMg).toBeGreaterThan(0);
      expect(doseMg).toBeLessThanOrEqual(maxMg);
    }),
  );
});

test('no energy or preset exceeds the adult energy or 10 J/kg', () => {
  fc.assert(
    fc.property(
      weightKgArbitrary,
      previousJoulesArbitrary,
      adultJoulesArbitrary,
      (weightKg, previousJoules, adultJoules) => {
        const child = createChild(weightKg);
        const energies = [
          calculateShockEnergy(child, previousJoules, adultJoules),
          ...getEnergyPresets(child, adultJoules),
        ];

        expect(Math.max(...energies.map(({ joules }) => joules))).toBeLessThanOrEqual(
          Math.min(adultJoules, Math.round(weightKg * 10)),
        );
      },
    ),
  );
});

const weightPairArbitrary = fc
  .tuple(fc.integer({ min: 500, max: 149_000 }), fc.integer({ min: 1, max: 1000 }))
  .map(([grams, extraGrams]) =>
    [grams, grams + extraGrams].map((value) => createChild(value / 1000)),
  );

test('a heavier child never gets a lower dose', () => {
  fc.assert(
    fc.property(weightPairArbitrary, doseArbitrary, (children, { drug, doseNumber }) => {
      const [lighterMg, heavierMg] = children.map(
        (child) => calculateDose(drug, child, doseNumber).doseMg,
      );

      expect(heavierMg).toBeGreaterThanOrEqual(lighterMg);
    }),
  );
});

test('a heavier child never gets a lower energy', () => {
  fc.assert(
    fc.property(
      weightPairArbitrary,
      previousJoulesArbitrary,
      adultJoulesArbitrary,
      (children, previousJoules, adultJoules) => {
        const [lighterJoules, heavierJoules] = children.map(
          (child) => calculateShockEnergy(child, previousJoules, adultJoules).joules,
        );

        expect(heavierJoules).toBeGreaterThanOrEqual(lighterJoules);
      },
    ),
  );
});

test('no displayed number has a trailing zero, a missing leading zero or a floating-point tail', () => {
  fc.assert(
    fc.property(weightKgArbitrary, doseArbitrary, (weightKg, { drug, doseNumber }) => {
      const dose = calculateDose(drug, createChild(weightKg), doseNumber);
      const shock = calculateShockEnergy(createChild(weightKg), [], 200);
      const amounts = [dose.doseMg, dose.exactDoseMg ?? dose.doseMg].map((doseMg) =>
        formatAmount(doseMg, 'mg'),
      );
      const text = [
        ...amounts,
        dose.volumeText,
        dose.formulaText,
        formatAmount(shock.joules, 'J'),
        shock.formulaText,
      ].join(' ');

      for (const numberText of text.match(/[\d.]+/g)) {
        expect(numberText).toMatch(/^(0|[1-9]\d*)(\.\d{0,2}[1-9])?$/);
      }
    }),
  );
});
