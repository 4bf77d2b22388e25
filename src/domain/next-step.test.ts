import {
  CYCLE_RESTART,
  EPINEPHRINE,
  REARREST,
  ROSC,
  buildCase,
  createChild,
  createDose,
  createProcedure,
  createRhythm,
  createShock,
  getTimestampMs,
} from '../../test/case-builder';
import { getNextStep } from './next-step';
import { DEFAULT_SETTINGS } from './settings';

const VF = createRhythm('vf');
const PEA = createRhythm('pea');
const SHOCK = createShock();
const AMIODARONE = createDose('amiodarone', 300);

/** Returns the cue at `elapsedSec`, from the entries made until then. */
function getCue(entries, elapsedSec, patient) {
  const arrestCase = buildCase(
    entries.filter(([entrySec]) => entrySec <= elapsedSec),
    { patient },
  );
  return getNextStep(arrestCase, DEFAULT_SETTINGS, getTimestampMs(elapsedSec)).text;
}

describe('VF, then PEA, then VF', () => {
  const entries = [
    [10, VF],
    [15, SHOCK],
    [130, VF],
    [135, SHOCK],
    [150, EPINEPHRINE],
    [250, PEA],
    [370, VF],
    [375, SHOCK],
    [395, EPINEPHRINE],
    [400, AMIODARONE],
  ];

  test.each([
    [0, 'Check rhythm'],
    [10, 'Shock'],
    [15, 'CPR 30:2'],
    [114, 'CPR 30:2'],
    [115, 'Prepare for rhythm check'],
    [130, 'Shock'],
    [135, 'Epinephrine due'],
    [150, 'CPR 30:2'],
    [250, 'CPR 30:2'],
    [370, 'Shock'],
    [375, 'Consider antiarrhythmic'],
    [390, 'Epinephrine due'],
    [395, 'Consider antiarrhythmic'],
    [400, 'CPR 30:2'],
    [490, 'Check rhythm'],
  ])('at %d s the cue is "%s"', (elapsedSec, expectedCue) => {
    expect(getCue(entries, elapsedSec)).toBe(expectedCue);
  });
});

describe('AED shocks with no rhythm logged', () => {
  const entries = [
    [10, SHOCK],
    [20, SHOCK],
    [30, EPINEPHRINE],
    [40, SHOCK],
    [50, AMIODARONE],
    [60, SHOCK],
    [70, SHOCK],
    [80, AMIODARONE],
  ];

  test.each([
    [10, 'CPR 30:2'],
    [20, 'Epinephrine due'],
    [40, 'Consider antiarrhythmic'],
    [60, 'CPR 30:2'],
    [70, 'Consider antiarrhythmic'],
    [80, 'CPR 30:2'],
  ])('at %d s the cue is "%s"', (elapsedSec, expectedCue) => {
    expect(getCue(entries, elapsedSec)).toBe(expectedCue);
  });
});

test.each([
  [30, 'CPR 30:2'],
  [31, 'Shock'],
])('a shock %d s before its rhythm gives "%s"', (gapSec, expectedCue) => {
  expect(
    getCue(
      [
        [10, SHOCK],
        [10 + gapSec, VF],
      ],
      50,
    ),
  ).toBe(expectedCue);
});

test('an unshocked VF from an earlier cycle does not ask for a shock', () => {
  expect(
    getCue(
      [
        [10, VF],
        [20, CYCLE_RESTART],
      ],
      20,
    ),
  ).toBe('CPR 30:2');
});

test('an unshocked VF gives way to the rhythm check when its cycle is over', () => {
  expect(getCue([[10, VF]], 130)).toBe('Check rhythm');
});

test('a non-shockable rhythm makes the first epinephrine due', () => {
  expect(getCue([[10, PEA]], 10)).toBe('Epinephrine due');
});

test('no antiarrhythmic is cued while the latest rhythm is not shockable', () => {
  expect(
    getCue(
      [
        [1, SHOCK],
        [2, SHOCK],
        [3, SHOCK],
        [4, EPINEPHRINE],
        [50, PEA],
      ],
      50,
    ),
  ).toBe('CPR 30:2');
});

test('a re-arrest asks for a new rhythm', () => {
  expect(
    getCue(
      [
        [10, VF],
        [15, SHOCK],
        [60, ROSC],
        [200, REARREST],
      ],
      200,
    ),
  ).toBe('Check rhythm');
});

test('a shock from before a re-arrest does not answer the VF after it', () => {
  expect(
    getCue(
      [
        [10, SHOCK],
        [20, ROSC],
        [30, REARREST],
        [35, VF],
      ],
      35,
    ),
  ).toBe('Shock');
});

test('a slow pulse in a child counts as non-shockable', () => {
  expect(getCue([[10, createRhythm('organized')]], 10, createChild(7))).toBe('Epinephrine due');
});

test.each([
  ['an intubated adult', undefined, 'intubation', '1 breath every 6 s'],
  ['a child', createChild(7), 'io', 'CPR 15:2 (2 rescuers)'],
  [
    'a child with a supraglottic airway',
    createChild(7),
    'supraglottic_airway',
    '1 breath every 2–3 s',
  ],
])('gives the ventilation cue for %s', (_description, patient, procedure, expectedCue) => {
  expect(
    getCue(
      [
        [10, SHOCK],
        [20, createProcedure(procedure)],
      ],
      20,
      patient,
    ),
  ).toBe(expectedCue);
});
