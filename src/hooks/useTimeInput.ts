import { useState } from 'react';

import { parseClockTimeInput } from '@/domain/clock-time-input';
import { formatClockTime } from '@/domain/formatting';
import type { Result } from '@/domain/result';
import { useServices } from '@/providers/AppProvider';

export interface TimeInput {
  /** `null` means "now". */
  initialMs: number | null;
  /** `null` until `startEditing` is called. */
  text: string | null;
  /** The parsed `text`; `null` until `startEditing` is called. */
  result: Result<number> | null;
  error: string | undefined;
  isDirty: boolean;
  /** `fromMs` defaults to `initialMs`. */
  startEditing: (fromMs?: number) => void;
  setText: (text: string) => void;
  shiftTime: (offsetSec: number) => void;
  setError: (message: string) => void;
}

interface TimeDraft {
  text: string;
  /** Decides the day of the typed time. */
  referenceMs: number;
}

/** The state of a `TimeField`. */
export function useTimeInput(initialMs: number | null, isInitiallyEditing = false): TimeInput {
  const { clock } = useServices();
  const [draft, setDraft] = useState(() => (isInitiallyEditing ? createDraft() : null));
  const [error, setError] = useState<string>();
  const [isDirty, setDirty] = useState(false);
  const result = draft && parseClockTimeInput(draft.text, draft.referenceMs);

  function createDraft(referenceMs = initialMs ?? clock.getNowMs()): TimeDraft {
    return { text: formatClockTime(referenceMs), referenceMs };
  }

  function changeDraft(nextDraft: TimeDraft): void {
    setDraft(nextDraft);
    setDirty(true);
    setError(undefined);
  }

  return {
    initialMs,
    text: draft?.text ?? null,
    result,
    error,
    setError,
    isDirty,
    startEditing: (fromMs) => setDraft(createDraft(fromMs)),
    setText(text) {
      changeDraft({ ...createDraft(draft?.referenceMs), text });
    },
    shiftTime(offsetSec) {
      if (!draft) return;
      changeDraft(
        createDraft((result?.isOk ? result.value : draft.referenceMs) + offsetSec * 1000),
      );
    },
  };
}
