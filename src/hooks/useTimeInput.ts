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
  startEditing: () => void;
  setText: (text: string) => void;
  shiftTime: (offsetSec: number) => void;
  setError: (message: string) => void;
}

/** The state of a `TimeField`. */
export function useTimeInput(initialMs: number | null, isInitiallyEditing = false): TimeInput {
  const { clock } = useServices();
  const [draft, setDraft] = useState(() => (isInitiallyEditing ? createDraft() : null));
  const [error, setError] = useState<string>();
  const result = draft && parseClockTimeInput(draft.text, draft.referenceMs);

  function createDraft(referenceMs = initialMs ?? clock.getNowMs()): {
    text: string;
    referenceMs: number;
  } {
    return { text: formatClockTime(referenceMs), referenceMs };
  }

  return {
    initialMs,
    text: draft?.text ?? null,
    result,
    error,
    setError,
    startEditing: () => setDraft(createDraft()),
    setText(text) {
      setDraft({ ...createDraft(draft?.referenceMs), text });
      setError(undefined);
    },
    shiftTime(offsetSec) {
      if (!draft) return;
      setDraft(createDraft((result?.isOk ? result.value : draft.referenceMs) + offsetSec * 1000));
      setError(undefined);
    },
  };
}
