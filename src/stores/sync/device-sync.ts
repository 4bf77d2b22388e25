import { getAlertSchedule } from '@/domain/alerts';
import type { Alert, ArrestCase } from '@/domain/arrest-case';
import { getPhase } from '@/domain/case-queries';
import type { AlertPreferences, MetronomeOutput } from '@/services/device/interfaces';
import type { Services } from '@/services/services';

import type { Stores } from '../stores';
import { createAlertSync } from './alert-sync';

const MAX_SYNC_DELAY_MS = 1000;

/** What the phone should be doing for the current state of the app. */
interface DeviceOutputs {
  metronome: MetronomeOutput | null;
  notifications: { alerts: Alert[]; preferences: AlertPreferences };
  isKeptAwake: boolean;
}

/**
 * The one subscriber that keeps alerts, the metronome, notifications and keep-awake in step with
 * the active case. It runs outside React, so none of them depends on the visible screen.
 */
export function startDeviceSync(stores: Stores, services: Services): void {
  const { caseStore, deviceStore, hydrationStore, metronomeStore, settingsStore } = stores;
  const { audio, clock, keepAwake, notifications } = services;
  const syncAlerts = createAlertSync(stores);
  let hasSeenCase = false;
  let appliedOutputs: DeviceOutputs | null = null;
  let deadlineTimeout: ReturnType<typeof setTimeout> | undefined;

  function getOutputs(activeCase: ArrestCase | null, schedule: readonly Alert[]): DeviceOutputs {
    const { metronomeBpm, soundOn, vibrationOn } = settingsStore.getState().settings;
    const { caseId, isMuted, pauseEndsAtMs } = metronomeStore.getState();
    const isRunning = activeCase?.id === caseId && getPhase(activeCase) === 'cpr';
    const alerts = schedule.map((alert) => ({
      ...alert,
      deadlineAtMs: alert.deadlineAtMs - clock.getOffsetMs(),
    }));
    return {
      metronome: isRunning
        ? { bpm: metronomeBpm, isMuted: isMuted || pauseEndsAtMs !== null }
        : null,
      notifications: { alerts, preferences: { soundOn, vibrationOn } },
      isKeptAwake: activeCase !== null,
    };
  }

  function applyOutputs(outputs: DeviceOutputs): void {
    const previousOutputs = appliedOutputs;
    appliedOutputs = outputs;
    const hasChanged = (key: keyof DeviceOutputs): boolean =>
      JSON.stringify(outputs[key]) !== JSON.stringify(previousOutputs?.[key]);

    if (hasChanged('metronome')) audio.setMetronome(outputs.metronome);
    if (hasChanged('isKeptAwake')) keepAwake.setKeepAwake(outputs.isKeptAwake);
    if (hasChanged('notifications')) {
      const { alerts, preferences } = outputs.notifications;
      void notifications.replaceSchedule(alerts, preferences);
    }
  }

  function scheduleNextSync(deadlinesMs: readonly number[], nowMs: number): void {
    clearTimeout(deadlineTimeout);
    const futureDeadlinesMs = deadlinesMs.filter((deadlineMs) => deadlineMs > nowMs);
    if (futureDeadlinesMs.length === 0) return;
    // Capped, because a timeout does not notice when the system clock jumps forward.
    const delayMs = Math.min(Math.min(...futureDeadlinesMs) - nowMs, MAX_SYNC_DELAY_MS);
    deadlineTimeout = setTimeout(syncDevice, delayMs);
  }

  function syncDevice(): void {
    const { activeCase } = caseStore.getState();
    // Storage may hold an active case, whose scheduled notifications must not be cancelled.
    if (!activeCase && !hasSeenCase && hydrationStore.getState().status !== 'loaded') return;
    hasSeenCase ||= activeCase !== null;

    const nowMs = clock.getNowMs();
    const { pauseEndsAtMs, endPause } = metronomeStore.getState();
    const schedule = activeCase
      ? getAlertSchedule(activeCase, settingsStore.getState().settings)
      : [];
    const isCprRunning = schedule.length > 0;
    if (pauseEndsAtMs !== null && (pauseEndsAtMs <= nowMs || !isCprRunning)) {
      // The store change calls this function again.
      endPause();
      return;
    }

    syncAlerts(activeCase, schedule, nowMs);
    applyOutputs(getOutputs(activeCase, schedule));
    scheduleNextSync([pauseEndsAtMs ?? 0, ...schedule.map((alert) => alert.deadlineAtMs)], nowMs);
  }

  for (const store of [caseStore, settingsStore, metronomeStore, hydrationStore]) {
    store.subscribe(syncDevice);
  }
  // Android suspends JavaScript timers in the background, but playback progress still arrives.
  audio.subscribeToProgress(syncDevice);
  deviceStore.subscribe((state, previousState) => {
    const hasReturned = state.isInForeground && !previousState.isInForeground;
    // The system may have stopped playback, or dropped the wake lock or the notifications.
    if (hasReturned || state.notificationPermission !== previousState.notificationPermission) {
      appliedOutputs = null;
      syncDevice();
    }
  });
}
