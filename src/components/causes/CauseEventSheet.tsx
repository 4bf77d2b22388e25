import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EventSheet } from '@/components/sheets/EventSheet';
import { FormField } from '@/components/ui/FormField';
import type { ArrestCase } from '@/domain/arrest-case';
import type { CaseEvent } from '@/domain/case-event';
import { CAUSE_LABELS } from '@/domain/causes';
import { TEXT_LIMITS, createOptionalTextSchema } from '@/domain/input-schemas';
import { useEventForm } from '@/hooks/useEventForm';

import { CauseStatusSegments } from './CauseStatusSegments';

const causeFormSchema = z.object({ note: createOptionalTextSchema(TEXT_LIMITS.note) });

interface CauseEventSheetProps {
  arrestCase: ArrestCase;
  event: CaseEvent<'cause'>;
}

/** Edits what a cause event changed: its status or its note. */
export function CauseEventSheet({ arrestCase, event }: CauseEventSheetProps): ReactNode {
  const { detail } = event;
  const hasNote = detail.note !== undefined;
  const eventForm = useEventForm(arrestCase, event);
  const [status, setStatus] = useState(detail.status);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(causeFormSchema),
    defaultValues: { note: detail.note ?? '' },
  });

  return (
    <EventSheet
      eventForm={eventForm}
      title={CAUSE_LABELS[detail.code]}
      isDirty={formState.isDirty}
      onConfirm={handleSubmit(({ note }) =>
        eventForm.submitEvent({ ...detail, status, note: hasNote ? note : undefined }),
      )}
    >
      {status && <CauseStatusSegments value={status} onChange={setStatus} />}
      {hasNote && (
        <FormField
          control={control}
          name="note"
          label="Note"
          multiline
          characterLimit={TEXT_LIMITS.note}
        />
      )}
    </EventSheet>
  );
}
