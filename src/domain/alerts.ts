import type { Alert, AlertType, ArrestCase, FiredAlert } from './arrest-case';
import { getLastEpinephrineAtMs, getPhase } from './case-queries';
import type { CaseCommand } from './command';
import { formatClockTime } from './formatting';
import { ALERT_LABELS } from './labels';
import { createSuccess } from './result';
import { CYCLE_LENGTH_SEC, getCycleStartedAtMs } from './timers';
import type { EpinephrineIntervals } from './timers';

function createAlert(alertType: AlertType, fromMs: number, delaySec: number): Alert {
  return { alertType, deadlineAtMs: fromMs + delaySec * 1000 };
}

export function includesAlert(
  alerts: readonly Alert[],
  { alertType, deadlineAtMs }: Alert,
): boolean {
  return alerts.some(
    (alert) => alert.alertType === alertType && alert.deadlineAtMs === deadlineAtMs,
  );
}

/**
 * Returns the current deadlines, past and future, most urgent type first. In-app alerts and
 * notifications both follow this schedule.
 */
export function getAlertSchedule(
  arrestCase: ArrestCase,
  { epiReminderSec, epiMaxSec }: EpinephrineIntervals,
): Alert[] {
  if (getPhase(arrestCase) !== 'cpr') return [];
  const alerts = [createAlert('cycle_end', getCycleStartedAtMs(arrestCase), CYCLE_LENGTH_SEC)];
  const lastDoseAtMs = getLastEpinephrineAtMs(arrestCase);
  if (lastDoseAtMs === null) return alerts;

  alerts.push(createAlert('epinephrine_limit', lastDoseAtMs, epiMaxSec));
  if (epiReminderSec < epiMaxSec) {
    alerts.push(createAlert('epinephrine_reminder', lastDoseAtMs, epiReminderSec));
  }
  return alerts;
}

/** Returns the alerts that the user has not seen, oldest first. */
export function getMissedAlerts(arrestCase: ArrestCase): FiredAlert[] {
  return arrestCase.firedAlerts
    .filter(({ isAcknowledged }) => !isAcknowledged)
    .sort((left, right) => left.deadlineAtMs - right.deadlineAtMs);
}

/** Returns "Rhythm check at 14:10:58". */
export function describeAlert({ alertType, deadlineAtMs }: Alert): string {
  return `${ALERT_LABELS[alertType]} at ${formatClockTime(deadlineAtMs)}`;
}

export function describeMissedAlerts(alerts: readonly Alert[]): string {
  return `Missed: ${alerts.map(describeAlert).join(', ').toLowerCase()}`;
}

/** Records alerts so that they do not fire again, also after a restart. */
export function recordFiredAlerts(alerts: readonly FiredAlert[]): CaseCommand {
  return (arrestCase) =>
    createSuccess({ ...arrestCase, firedAlerts: [...arrestCase.firedAlerts, ...alerts] });
}

export function acknowledgeMissedAlerts(): CaseCommand {
  return (arrestCase) =>
    createSuccess({
      ...arrestCase,
      firedAlerts: arrestCase.firedAlerts.map((alert) =>
        alert.isAcknowledged ? alert : { ...alert, isAcknowledged: true },
      ),
    });
}
