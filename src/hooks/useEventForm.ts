import { useRef, useState } from 'react';

import type { ArrestCase } from '@/domain/arrest-case';
import type { CaseEvent, EventDetail } from '@/domain/case-event';
import { getEndedAtMs, getSuggestionBasis } from '@/domain/case-queries';
import { clampWithinSecond } from '@/domain/clock-time-input';
import { editEvent, logEvents } from '@/domain/event-commands';
import { useServices } from '@/providers/AppProvider';

import { useCaseActions } from './useCaseActions';
import { useOverlays } from './useOverlays';
import { useTimeInput } from './useTimeInput';
import type { TimeInput } from './useTimeInput';

export interface EventForm {
  arrestCase: ArrestCase;
  setArrestCase: (updatedCase: ArrestCase) => void;
  /** The case as it was before this event, on which suggestions are based. */
  priorCase: ArrestCase;
  /** The event being edited; `undefined` for a new one. */
  event: CaseEvent | undefined;
  timeInput: TimeInput;
  /**
   * Logs `details` at the chosen time, or saves the last of them to the edited event, and closes
   * the sheet. A rejection is shown at the time field and leaves the form as it is.
   */
  submitEvent: (...details: EventDetail[]) => void;
}

/** After ROSC, forgotten treatment cannot be logged as "now", so its time starts just before ROSC. */
function getLateEntryTimeMs(arrestCase: ArrestCase): number | null {
  const endedAtMs = getEndedAtMs(arrestCase);
  return endedAtMs === null ? null : Math.max(arrestCase.startedAtMs, endedAtMs - 1000);
}

/** What the forms that log an event and the forms that edit one have in common. */
export function useEventForm(
  initialCase: ArrestCase,
  event?: CaseEvent,
  { isTimedAtOpening = false } = {},
): EventForm {
  // A snapshot, so that the sheet does not change to the next dose while it closes.
  const [arrestCase, setArrestCase] = useState(initialCase);
  const { clock } = useServices();
  const { tryCommand } = useCaseActions(arrestCase.id);
  const { closeSheet } = useOverlays();
  const initialMs = event?.atMs ?? (isTimedAtOpening ? null : getLateEntryTimeMs(arrestCase));
  const timeInput = useTimeInput(initialMs, initialMs !== null || isTimedAtOpening);
  // Validation is asynchronous, so both taps of a double tap can reach `submitEvent`.
  const isSubmittedRef = useRef(false);

  function submitEvent(...details: EventDetail[]): void {
    if (isSubmittedRef.current) return;
    const time = timeInput.result;
    if (time && !time.isOk) {
      timeInput.setError(time.message);
      return;
    }

    const latestMs = getEndedAtMs(arrestCase) ?? clock.getNowMs();
    const atMs =
      time && time.value !== event?.atMs
        ? clampWithinSecond(time.value, arrestCase.startedAtMs, latestMs)
        : undefined;
    const result = tryCommand(
      event ? editEvent(event.id, { atMs, detail: details.at(-1) }) : logEvents(details, atMs),
    );
    isSubmittedRef.current = result.isOk;
    if (result.isOk) closeSheet();
    else timeInput.setError(result.message);
  }

  const priorCase = event ? getSuggestionBasis(arrestCase, event.id) : arrestCase;
  return { arrestCase, setArrestCase, priorCase, event, timeInput, submitEvent };
}
