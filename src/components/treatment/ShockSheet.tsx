import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { WeightBanner } from '@/components/patient/WeightBanner';
import { EventSheet } from '@/components/sheets/EventSheet';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { FormField, LARGE_NUMBER_FIELD_PROPS } from '@/components/ui/FormField';
import { Pill } from '@/components/ui/Pill';
import { Segments } from '@/components/ui/Segments';
import { getEnergyCaution } from '@/domain/amount-caution';
import type { ArrestCase } from '@/domain/arrest-case';
import { isShockableRhythm } from '@/domain/case-event';
import type { CaseEvent } from '@/domain/case-event';
import { getEvents, getLastRhythm, getPatient } from '@/domain/case-queries';
import { formatAmount, formatInputValue } from '@/domain/formatting';
import { energyInputSchema } from '@/domain/input-schemas';
import { RHYTHM_LABELS } from '@/domain/labels';
import { getEnergyPresets } from '@/domain/shock-energy';
import { suggestNextShock } from '@/domain/treatment-queries';
import { useEventForm } from '@/hooks/useEventForm';
import type { TimeInput } from '@/hooks/useTimeInput';
import { useSettings } from '@/hooks/useSettings';
import { useStores } from '@/providers/AppProvider';

import { SuggestionPanel } from './SuggestionPanel';
import { getConfirmLabel } from './confirm-label';
import { useWeightStep } from './useWeightStep';

const shockFormSchema = z.object({ joules: energyInputSchema });

interface ShockSheetProps {
  arrestCase: ArrestCase;
  event?: CaseEvent<'shock'>;
  /** The time of the shockable rhythm that opened this sheet. */
  rhythmAtMs?: number;
}

export function ShockSheet({ arrestCase, event, rhythmAtMs }: ShockSheetProps): ReactNode {
  const eventForm = useEventForm(arrestCase, event);
  const { priorCase, submitEvent, timeInput } = eventForm;
  useRhythmTimeAtCycleEnd(timeInput, rhythmAtMs);
  const { adultShockJoules } = useSettings().settings;
  const suggestion = suggestNextShock(priorCase, adultShockJoules);
  const presets = getEnergyPresets(getPatient(priorCase), adultShockJoules);
  const priorShocks = getEvents(priorCase, 'shock');
  const previousJoules = priorShocks.at(-1)?.detail.joules ?? null;
  const rhythm = getLastRhythm(priorCase);

  const initialText = formatInputValue(event ? event.detail.joules : suggestion.joules);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(shockFormSchema),
    mode: 'onTouched',
    defaultValues: { joules: initialText },
  });
  const energyText = useWatch({ control, name: 'joules' });
  const joules = energyInputSchema.safeParse(energyText).data;
  const caution = joules ? getEnergyCaution(joules, suggestion, adultShockJoules) : null;

  function setEnergy(nextJoules: number | null): void {
    setValue('joules', formatInputValue(nextJoules), { shouldValidate: true });
  }

  const { weightSheet, openWeightSheet } = useWeightStep(eventForm, (updatedCase) =>
    setEnergy(suggestNextShock(updatedCase, adultShockJoules).joules),
  );

  if (weightSheet) return weightSheet;
  return (
    <EventSheet
      eventForm={eventForm}
      title={`Shock ${priorShocks.length + 1}`}
      accessory={
        rhythm &&
        isShockableRhythm(rhythm) && (
          <Pill color="accent" label={`${RHYTHM_LABELS[rhythm]} · shockable`} />
        )
      }
      isDirty={energyText !== initialText && !presets.some((preset) => preset.joules === joules)}
      confirmLabel={getConfirmLabel(joules, 'J')}
      onConfirm={handleSubmit((values) => submitEvent({ type: 'shock', ...values }))}
    >
      <FormField
        {...LARGE_NUMBER_FIELD_PROPS}
        control={control}
        name="joules"
        label="Energy in joules"
        unit="J"
        testID="energy-input"
      />
      {caution && <FieldMessage color="warning" message={caution} />}
      {presets.length > 1 && (
        <Segments
          label="Energy presets"
          options={presets.map((preset) => ({
            value: preset.joules,
            label: formatAmount(preset.joules, 'J'),
            caption: preset.caption,
          }))}
          value={joules ?? null}
          onChange={setEnergy}
        />
      )}
      <SuggestionPanel
        treatment="shock"
        headline={
          suggestion.joules === null
            ? suggestion.formulaText
            : `${formatAmount(suggestion.joules, 'J')} ${suggestion.isCapped ? '· maximum energy' : 'suggested'}`
        }
        details={[
          suggestion.joules === null ? 'Weight unknown' : suggestion.formulaText,
          previousJoules !== null &&
            previousJoules !== suggestion.joules &&
            `previous shock ${formatAmount(previousJoules, 'J')}`,
        ]}
      />
      {!event && energyText === '' && (
        <WeightBanner arrestCase={priorCase} onPress={openWeightSheet} />
      )}
    </EventSheet>
  );
}

/**
 * Replaces "Now" with `rhythmAtMs` if the sheet is still open when the cycle ends. Logged as now,
 * the shock would count as the answer to the next rhythm and suppress its defibrillation alert.
 */
function useRhythmTimeAtCycleEnd(timeInput: TimeInput, rhythmAtMs: number | undefined): void {
  const { rhythmPromptStore } = useStores();
  const handlePromptChange = useEffectEvent(() => {
    const hasCycleEnded = rhythmPromptStore.getState().pendingAlert !== null;
    if (hasCycleEnded && rhythmAtMs && timeInput.text === null) timeInput.startEditing(rhythmAtMs);
  });
  useEffect(() => rhythmPromptStore.subscribe(() => handlePromptChange()), [rhythmPromptStore]);
}
