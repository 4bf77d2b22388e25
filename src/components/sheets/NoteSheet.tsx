import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormField } from '@/components/ui/FormField';
import type { ArrestCase } from '@/domain/arrest-case';
import type { CaseEvent } from '@/domain/case-event';
import { TEXT_LIMITS, createRequiredTextSchema } from '@/domain/input-schemas';
import { useEventForm } from '@/hooks/useEventForm';

import { EventSheet } from './EventSheet';

const noteFormSchema = z.object({
  text: createRequiredTextSchema(TEXT_LIMITS.note, 'Type the note first.'),
});

interface NoteSheetProps {
  arrestCase: ArrestCase;
  event?: CaseEvent<'note'>;
}

export function NoteSheet({ arrestCase, event }: NoteSheetProps): ReactNode {
  // Typing takes a while, so a note is timed at the moment its sheet opened.
  const eventForm = useEventForm(arrestCase, event, { isTimedAtOpening: true });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: event?.detail.text ?? '' },
  });

  return (
    <EventSheet
      eventForm={eventForm}
      title="Note"
      confirmLabel="Log note"
      hasTimeField={event !== undefined}
      isDirty={formState.isDirty}
      onConfirm={handleSubmit(({ text }) => eventForm.submitEvent({ type: 'note', text }))}
    >
      <FormField
        control={control}
        name="text"
        label="Note text"
        isLabelHidden
        placeholder="What happened?"
        multiline
        autoFocus={!event}
        characterLimit={TEXT_LIMITS.note}
        style={styles.input}
      />
    </EventSheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 104 },
});
