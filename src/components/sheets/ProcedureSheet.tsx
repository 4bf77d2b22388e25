import { zodResolver } from '@hookform/resolvers/zod';
import type { LucideIcon } from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Bone from 'lucide-react-native/icons/bone';
import Cog from 'lucide-react-native/icons/cog';
import Droplet from 'lucide-react-native/icons/droplet';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/ui/FormField';
import { IconBadge } from '@/components/ui/IconBadge';
import { OptionCard, OptionGrid } from '@/components/ui/OptionCard';
import type { ArrestCase } from '@/domain/arrest-case';
import { procedureSchema } from '@/domain/case-event';
import type { CaseEvent, Procedure } from '@/domain/case-event';
import {
  TEXT_LIMITS,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '@/domain/input-schemas';
import { PROCEDURE_LABELS } from '@/domain/labels';
import { useEventForm } from '@/hooks/useEventForm';

import { EventSheet } from './EventSheet';

export type ProcedureGroup = 'airway' | 'access' | 'other';

const GROUPS: Record<ProcedureGroup, { title: string; procedures: Procedure[] }> = {
  airway: { title: 'Airway', procedures: ['intubation', 'supraglottic_airway', 'capnography'] },
  access: { title: 'IV/IO access', procedures: ['iv', 'io'] },
  other: { title: 'Procedure', procedures: ['capnography', 'mechanical_cpr'] },
};

const PROCEDURE_ICONS: Record<Procedure, LucideIcon> = {
  intubation: Wind,
  supraglottic_airway: Wind,
  io: Bone,
  iv: Droplet,
  capnography: AudioWaveform,
  mechanical_cpr: Cog,
};

const requiredNameSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.name, 'Choose a procedure or type its name.'),
});
const optionalNameSchema = z.object({ name: createOptionalTextSchema(TEXT_LIMITS.name) });

interface ProcedureSheetProps {
  arrestCase: ArrestCase;
  /** The presets that are listed first. */
  group: ProcedureGroup;
  event?: CaseEvent<'procedure'>;
}

export function ProcedureSheet({ arrestCase, group, event }: ProcedureSheetProps): ReactNode {
  const eventForm = useEventForm(arrestCase, event);
  const { title, procedures } = GROUPS[group];
  const isEditingPreset = event !== undefined && event.detail.procedure !== 'other';
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(isEditingPreset ? optionalNameSchema : requiredNameSchema),
    defaultValues: { name: event?.detail.procedure === 'other' ? event.detail.name : '' },
  });

  function submitName({ name }: { name: string }): void {
    // Only an edited preset can have a blank name. It stays that preset.
    if (name.trim() === '') eventForm.submitEvent();
    else eventForm.submitEvent({ type: 'procedure', procedure: 'other', name });
  }

  return (
    <EventSheet
      eventForm={eventForm}
      title={title}
      isDirty={formState.isDirty}
      onConfirm={handleSubmit(submitName)}
    >
      <OptionGrid>
        {[...new Set([...procedures, ...procedureSchema.options])].map((procedure) => (
          <OptionCard
            key={procedure}
            title={PROCEDURE_LABELS[procedure]}
            leading={
              <IconBadge
                icon={PROCEDURE_ICONS[procedure]}
                color={!event && procedures.includes(procedure) ? 'accent' : 'neutral'}
              />
            }
            isSelected={event && event.detail.procedure === procedure}
            onPress={() => eventForm.submitEvent({ type: 'procedure', procedure })}
          />
        ))}
      </OptionGrid>
      <FormField
        control={control}
        name="name"
        label="Procedure name"
        isLabelHidden
        placeholder="Or type another"
        characterLimit={TEXT_LIMITS.name}
      />
    </EventSheet>
  );
}
