import { useStore } from 'zustand';

import type { ArrestCase } from '@/domain/arrest-case';
import { getLastEpinephrineAtMs } from '@/domain/case-queries';
import {
  getCycleStartedAtMs,
  getCycleState,
  getElapsedSec,
  getEpinephrineState,
  getTotalSec,
} from '@/domain/timers';
import type { CycleState, EpinephrineState } from '@/domain/timers';
import { useStores } from '@/providers/AppProvider';

import { useNowMs } from './useNowMs';
import { useSettings } from './useSettings';

// Each hook renders its caller once a second, so call it from a leaf component.

export function useTotalSec(arrestCase: ArrestCase): number {
  return getTotalSec(arrestCase, useNowMs(arrestCase.startedAtMs));
}

export function useCycleState(arrestCase: ArrestCase): CycleState {
  const cycleStartedAtMs = getCycleStartedAtMs(arrestCase);
  return getCycleState(cycleStartedAtMs, useNowMs(cycleStartedAtMs));
}

export function useEpinephrineState(arrestCase: ArrestCase): EpinephrineState | null {
  const lastDoseAtMs = getLastEpinephrineAtMs(arrestCase);
  return getEpinephrineState(lastDoseAtMs, useSettings().settings, useNowMs(lastDoseAtMs));
}

/** Returns the seconds left of the metronome's rhythm-check pause, or `null` outside one. */
export function usePauseRemainingSec(): number | null {
  const pauseEndsAtMs = useStore(useStores().metronomeStore, (state) => state.pauseEndsAtMs);
  const nowMs = useNowMs(pauseEndsAtMs);
  return pauseEndsAtMs === null ? null : getElapsedSec(nowMs, pauseEndsAtMs);
}
