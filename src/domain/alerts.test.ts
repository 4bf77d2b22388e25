import { EPINEPHRINE, ROSC, buildCase, getTimestampMs } from '../../test/case-builder';
import { getAlertSchedule } from './alerts';
import { DEFAULT_SETTINGS } from './settings';

test('schedules only the cycle end before the first dose', () => {
  expect(getAlertSchedule(buildCase(), DEFAULT_SETTINGS)).toEqual([
    { alertType: 'cycle_end', deadlineAtMs: getTimestampMs(120) },
  ]);
});

test('schedules the reminder and the limit from the last dose', () => {
  const schedule = getAlertSchedule(
    buildCase([
      [10, EPINEPHRINE],
      [50, EPINEPHRINE],
    ]),
    DEFAULT_SETTINGS,
  );

  expect(schedule.slice(1)).toEqual([
    { alertType: 'epinephrine_limit', deadlineAtMs: getTimestampMs(350) },
    { alertType: 'epinephrine_reminder', deadlineAtMs: getTimestampMs(290) },
  ]);
});

test('a reminder equal to the limit is scheduled once, as the limit', () => {
  const schedule = getAlertSchedule(buildCase([[0, EPINEPHRINE]]), {
    epiReminderSec: 300,
    epiMaxSec: 300,
  });

  expect(schedule.map(({ alertType }) => alertType)).toEqual(['cycle_end', 'epinephrine_limit']);
});

test('schedules nothing after ROSC', () => {
  expect(
    getAlertSchedule(
      buildCase([
        [0, EPINEPHRINE],
        [10, ROSC],
      ]),
      DEFAULT_SETTINGS,
    ),
  ).toEqual([]);
});
