import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { canDeleteEvent, deleteEvent } from '@/domain/event-commands';
import { formatElapsed } from '@/domain/formatting';
import { getElapsedSec } from '@/domain/timers';
import { useCaseActions } from '@/hooks/useCaseActions';
import type { EventForm } from '@/hooks/useEventForm';
import { useOverlays } from '@/hooks/useOverlays';

import { TimeField } from './TimeField';

const TIME_STEPS_SEC = [-60, -10, 10, 60];

interface EventSheetProps {
  eventForm: EventForm;
  title: string;
  /** Shown beside the title of a new event. An edited event has Delete there. */
  accessory?: ReactNode;
  /** For a new event. An edited event has "Save changes". */
  confirmLabel?: string;
  hasTimeField?: boolean;
  isDirty?: boolean;
  onConfirm: () => void;
  children?: ReactNode;
}

/** The sheet around a form that logs or edits an event: its time, Confirm and Delete. */
export function EventSheet({
  eventForm: { arrestCase, event, timeInput },
  title,
  accessory,
  confirmLabel = 'Confirm',
  hasTimeField = true,
  isDirty,
  onConfirm,
  children,
}: EventSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      accessory={
        event
          ? canDeleteEvent(event) && <DeleteButton caseId={arrestCase.id} eventId={event.id} />
          : accessory
      }
      confirmAction={{ label: event ? 'Save changes' : confirmLabel, onPress: onConfirm }}
      isDirty={isDirty || timeInput.isDirty}
    >
      {children}
      {hasTimeField && (
        <TimeField
          label="Time"
          prompt="Now"
          timeInput={timeInput}
          stepsSec={TIME_STEPS_SEC}
          describeTime={(atMs) =>
            atMs < arrestCase.startedAtMs - 1000
              ? 'Before the arrest began'
              : `${formatElapsed(getElapsedSec(arrestCase.startedAtMs, atMs))} into the arrest`
          }
        />
      )}
    </Sheet>
  );
}

function DeleteButton({ caseId, eventId }: { caseId: string; eventId: string }): ReactNode {
  const { runCommand } = useCaseActions(caseId);
  const { closeSheet } = useOverlays();
  return (
    <Button
      variant="criticalOutline"
      size="regular"
      icon={Trash2}
      label="Delete"
      onPress={() => {
        if (closeSheet()) runCommand(deleteEvent(eventId));
      }}
    />
  );
}
