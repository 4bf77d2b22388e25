import {
  EPINEPHRINE,
  REARREST,
  ROSC,
  buildCase,
  createDose,
  createRhythm,
  createShock,
} from '../../test/case-builder';
import { describeCasePlot, getCasePlot } from './case-plot';

test('plots rhythm, shock and epinephrine always, and another drug only if it was given', () => {
  const arrestCase = buildCase([
    [41, createShock()],
    [162, createShock()],
    [200, createDose('lidocaine', 100)],
  ]);

  expect(getCasePlot(arrestCase, 300).series).toMatchObject([
    { label: 'Rhythm', timesSec: [] },
    { label: 'Shock', timesSec: [41, 162] },
    { label: 'Epinephrine', timesSec: [] },
    { label: 'Lidocaine', timesSec: [200] },
  ]);
});

test('each ROSC that ended in a re-arrest is an interval', () => {
  const arrestCase = buildCase([
    [100, ROSC],
    [160, REARREST],
    [300, ROSC],
    [420, REARREST],
    [500, ROSC],
  ]);

  expect(getCasePlot(arrestCase, 500).roscIntervals).toEqual([
    { startSec: 100, endSec: 160 },
    { startSec: 300, endSec: 420 },
  ]);
});

test.each([
  [0, [0, 1]],
  [360, [0, 2, 4, 6]],
  [788, [0, 5, 10]],
  [4500, [0, 15, 30, 45, 60, 75]],
  [30_000, [0, 120, 240, 360, 480]],
])('a case of %i s has ticks at %j minutes', (durationSec, expectedTicksMinutes) => {
  expect(getCasePlot(buildCase(), durationSec).ticksMinutes).toEqual(expectedTicksMinutes);
});

test('the text alternative names every series and interval', () => {
  const arrestCase = buildCase([
    [32, createRhythm('pea')],
    [70, EPINEPHRINE],
    [150, createRhythm('organized'), ROSC],
    [200, REARREST],
  ]);

  expect(describeCasePlot(getCasePlot(arrestCase, 300))).toBe(
    'Chart of the case. Rhythm: 2 times, 00:32 to 02:30. Shock: none. Epinephrine: once, after 01:10. ROSC 02:30 to 03:20, then pulse lost.',
  );
});
