import { useState } from 'react';
import type { ReactNode } from 'react';

import { CauseEventSheet } from '@/components/causes/CauseEventSheet';
import { PatientFields } from '@/components/patient/PatientFields';
import { EventSheet } from '@/components/sheets/EventSheet';
import { NoteSheet } from '@/components/sheets/NoteSheet';
import { ProcedureSheet } from '@/components/sheets/ProcedureSheet';
import { RhythmOptions } from '@/components/sheets/RhythmOptions';
import { DrugSheet } from '@/components/treatment/DrugSheet';
import { ShockSheet } from '@/components/treatment/ShockSheet';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import type { ArrestCase } from '@/domain/arrest-case';
import type { CaseEvent, EventType } from '@/domain/case-event';
import { describeEventDetail } from '@/domain/event-description';
import { useEventForm } from '@/hooks/useEventForm';
import { usePatientForm } from '@/hooks/usePatientForm';

interface EditorProps<Type extends EventType = EventType> {
  arrestCase: ArrestCase;
  event: CaseEvent<Type>;
}

/** The sheet that edits `event`: the form that logged it, with its time and Delete. */
export function EventEditor({ arrestCase, event }: EditorProps): ReactNode {
  const { detail } = event;
  switch (detail.type) {
    case 'rhythm':
      return <RhythmEditor arrestCase={arrestCase} event={{ ...event, detail }} />;
    case 'shock':
      return <ShockSheet arrestCase={arrestCase} event={{ ...event, detail }} />;
    case 'drug':
      return <DrugSheet arrestCase={arrestCase} drug={detail.drug} event={{ ...event, detail }} />;
    case 'procedure':
      return <ProcedureSheet arrestCase={arrestCase} group="other" event={{ ...event, detail }} />;
    case 'note':
      return <NoteSheet arrestCase={arrestCase} event={{ ...event, detail }} />;
    case 'cause':
      return <CauseEventSheet arrestCase={arrestCase} event={{ ...event, detail }} />;
    case 'patient':
      return <PatientEditor arrestCase={arrestCase} event={{ ...event, detail }} />;
    case 'unreadable':
      return <UnreadableEventSheet />;
    case 'cycle':
    case 'rosc':
    case 'rearrest':
    case 'terminate':
      return <TimeEditor arrestCase={arrestCase} event={event} />;
  }
}

function TimeEditor({ arrestCase, event }: EditorProps): ReactNode {
  const eventForm = useEventForm(arrestCase, event);
  return (
    <EventSheet
      eventForm={eventForm}
      title={describeEventDetail(event.detail)}
      onConfirm={() => eventForm.submitEvent()}
    />
  );
}

function RhythmEditor({ arrestCase, event }: EditorProps<'rhythm'>): ReactNode {
  const eventForm = useEventForm(arrestCase, event);
  const [rhythm, setRhythm] = useState(event.detail.rhythm);
  return (
    <EventSheet
      eventForm={eventForm}
      title="Rhythm"
      onConfirm={() => eventForm.submitEvent({ type: 'rhythm', rhythm })}
    >
      <RhythmOptions selectedRhythm={rhythm} onSelect={setRhythm} />
    </EventSheet>
  );
}

function PatientEditor({ arrestCase, event }: EditorProps<'patient'>): ReactNode {
  const eventForm = useEventForm(arrestCase, event);
  const patientForm = usePatientForm(event.detail.patient);
  const { formState, handleSubmit } = patientForm.form;
  return (
    <EventSheet
      eventForm={eventForm}
      title="Patient"
      isDirty={formState.isDirty}
      onConfirm={handleSubmit((patient) => eventForm.submitEvent({ type: 'patient', patient }))}
    >
      <PatientFields patientForm={patientForm} />
    </EventSheet>
  );
}

function UnreadableEventSheet(): ReactNode {
  return (
    <Sheet title="Unreadable entry" cancelLabel="Close">
      <AppText color="neutral">
        This entry is damaged and cannot be shown or changed. It stays on this phone, and it is not
        counted in timers, doses or shocks.
      </AppText>
    </Sheet>
  );
}
