import { ADULT, createChild } from '../../test/case-builder';
import { calculateShockEnergy, getEnergyPresets } from './shock-energy';

test.each([
  [20, [40, 80, 80]],
  [60, [120, 200, 200]],
  [120, [200, 200, 200]],
  [3.25, [7, 13, 13]],
  [0.5, [1, 2, 2]],
])(
  'the first three shocks for %d kg are %j J, whatever was given before',
  (weightKg, expectedJoules) => {
    const joules = [[], [150], [150, 360]].map(
      (previousJoules) => calculateShockEnergy(createChild(weightKg), previousJoules, 200).joules,
    );

    expect(joules).toEqual(expectedJoules);
  },
);

test('caps a pediatric shock at the adult energy', () => {
  expect(calculateShockEnergy(createChild(40), [80], 150)).toMatchObject({
    joules: 150,
    isCapped: true,
  });
});

test('gives the formula and its maximum in place of an energy for an unknown weight', () => {
  expect(calculateShockEnergy(createChild(null), [], 200)).toMatchObject({
    joules: null,
    formulaText: '2 J/kg, max 200 J',
  });
});

test.each([
  [[], 150],
  [[120], 120],
  [[200, 360], 360],
  [[119], 150],
  [[361], 150],
  [[360, null], 150],
])(
  'an adult shock after %j is %d J when the setting is 150 J',
  (previousJoules, expectedJoules) => {
    expect(calculateShockEnergy(ADULT, previousJoules, 150).joules).toBe(expectedJoules);
  },
);

test('offers the five adult presets', () => {
  expect(getEnergyPresets(ADULT, 200).map(({ joules }) => joules)).toEqual([
    120, 150, 200, 300, 360,
  ]);
});

test('offers pediatric presets up to the cap, once each', () => {
  expect(getEnergyPresets(createChild(40), 200)).toEqual([
    { joules: 80, caption: '2 J/kg' },
    { joules: 160, caption: '4 J/kg' },
    { joules: 200, caption: 'max' },
  ]);
});

test('offers no presets for an unknown weight', () => {
  expect(getEnergyPresets(createChild(null), 200)).toEqual([]);
});
