import { includesAlert, recordFiredAlerts } from '@/domain/alerts';
import type { Alert, ArrestCase } from '@/domain/arrest-case';

import type { Stores } from '../stores';

/** An alert detected later than this was due while the app was suspended or closed. */
const ON_TIME_TOLERANCE_MS = 2000;

export function isAlertLate({ deadlineAtMs }: Alert, nowMs: number): boolean {
  return nowMs - deadlineAtMs > ON_TIME_TOLERANCE_MS;
}

type AlertSync = (activeCase: ArrestCase | null, schedule: readonly Alert[], nowMs: number) => void;

/** Returns a function that fires each due alert of `schedule` exactly once. */
export function createAlertSync(stores: Stores): AlertSync {
  const { caseStore, deviceStore, feedback, rhythmPromptStore } = stores;
  let previous: { caseId: string; schedule: readonly Alert[] } | null = null;

  function signalAlerts(alerts: readonly Alert[], nowMs: number): void {
    if (alerts.length === 0) return;
    const tones = alerts.map(({ alertType }) => alertType);
    const hasLateAlert = alerts.some((alert) => isAlertLate(alert, nowMs));
    feedback.signalAlert(hasLateAlert ? tones.slice(0, 1) : tones);

    const cycleAlert = alerts.find(({ alertType }) => alertType === 'cycle_end');
    if (cycleAlert) rhythmPromptStore.getState().setPendingAlert(cycleAlert);
  }

  return (activeCase, schedule, nowMs) => {
    const { pendingAlert, setPendingAlert } = rhythmPromptStore.getState();
    if (pendingAlert && !includesAlert(schedule, pendingAlert)) setPendingAlert(null);
    if (!activeCase) {
      previous &&= { ...previous, schedule };
      return;
    }

    // A case that was just loaded has no previous schedule: all its deadlines passed on their own.
    const previousSchedule = previous?.caseId === activeCase.id ? previous.schedule : schedule;
    previous = { caseId: activeCase.id, schedule };
    const dueAlerts = schedule.filter(
      (alert) => alert.deadlineAtMs <= nowMs && !includesAlert(activeCase.firedAlerts, alert),
    );
    if (dueAlerts.length === 0) return;

    // A deadline that an edit, an undo or a setting moved into the past is recorded silently.
    const elapsedAlerts = dueAlerts.filter((alert) => includesAlert(previousSchedule, alert));
    const missedAlerts = elapsedAlerts.filter(
      (alert) => !deviceStore.getState().isInForeground || isAlertLate(alert, nowMs),
    );
    const firedAlerts = dueAlerts.map((alert) => ({
      ...alert,
      isAcknowledged: !missedAlerts.includes(alert),
    }));
    caseStore.getState().applyCommand(activeCase.id, recordFiredAlerts(firedAlerts));
    // A deadline that passed after a ROSC or termination fires when a re-arrest or undo resumes CPR.
    const hasCprResumed = previousSchedule.length === 0;
    signalAlerts(hasCprResumed ? dueAlerts : elapsedAlerts, nowMs);
  };
}
