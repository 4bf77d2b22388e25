import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { WeightBanner } from '@/components/patient/WeightBanner';
import { EventSheet } from '@/components/sheets/EventSheet';
import { FormField, LARGE_NUMBER_FIELD_PROPS, NUMBER_FIELD_PROPS } from '@/components/ui/FormField';
import { LabeledRow } from '@/components/ui/LabeledRow';
import { Pill } from '@/components/ui/Pill';
import { Segments, createSegmentOptions } from '@/components/ui/Segments';
import type { ArrestCase } from '@/domain/arrest-case';
import type { CaseEvent, Drug, EventDetail, Route } from '@/domain/case-event';
import { getPatient } from '@/domain/case-queries';
import {
  createDrugInput,
  createLoggedDrugInput,
  drugInputSchema,
  getInputPatient,
  getUpdatedDoseText,
  hasAdultWeightField,
} from '@/domain/drug-input';
import type { DrugInput } from '@/domain/drug-input';
import { doseInputSchema } from '@/domain/input-schemas';
import { DRUG_LABELS, ROUTE_LABELS } from '@/domain/labels';
import { isSamePatient } from '@/domain/patient';
import { getNextDoseNumber } from '@/domain/treatment-queries';
import { useEventForm } from '@/hooks/useEventForm';

import { DoseGuidance } from './DoseGuidance';
import { OtherDrugFields } from './OtherDrugFields';
import { PriorDoses } from './PriorDoses';
import { getConfirmLabel } from './confirm-label';
import { TREATMENT_ICONS } from './treatment-icons';
import { useWeightStep } from './useWeightStep';

const DRUG_OPTIONS = createSegmentOptions({ ...DRUG_LABELS, other: 'Other' });
const ROUTE_OPTIONS = createSegmentOptions(ROUTE_LABELS);

interface DrugSheetProps {
  arrestCase: ArrestCase;
  /** The drug that is selected at first. */
  drug: DrugInput['drug'];
  event?: CaseEvent<'drug'>;
}

export function DrugSheet({ arrestCase, drug: initialDrug, event }: DrugSheetProps): ReactNode {
  const eventForm = useEventForm(arrestCase, event);
  const { priorCase, submitEvent } = eventForm;
  const initialInput = event
    ? createLoggedDrugInput(priorCase, event.detail)
    : createDrugInput(priorCase, initialDrug);
  const { control, formState, handleSubmit, setValue, getValues, reset } = useForm({
    resolver: zodResolver(drugInputSchema),
    mode: 'onTouched',
    defaultValues: initialInput,
  });
  const input = useWatch({ control, compute: (values) => values });
  const { drug, route, doseText } = input;
  const doseMg = drug === 'other' ? undefined : doseInputSchema.safeParse(doseText).data;

  function setDoseText(text: string): void {
    setValue('doseText', text, { shouldValidate: true });
  }

  function updateDose(change: Partial<DrugInput>): void {
    setDoseText(getUpdatedDoseText(priorCase, getValues(), { ...getValues(), ...change }));
  }

  // A logged dose is a record, so a suggestion replaces it only for a different drug.
  function selectDrug(nextDrug: DrugInput['drug']): void {
    if (nextDrug === drug) return;
    if (nextDrug === event?.detail.drug) setDoseText(initialInput.doseText);
    else updateDose({ drug: nextDrug });
    setValue('drug', nextDrug);
  }

  function selectRoute(nextRoute: Route): void {
    if (!event) updateDose({ route: nextRoute });
    setValue('route', nextRoute);
  }

  function submitDose(detail: EventDetail): void {
    const patient = getInputPatient(priorCase, getValues());
    if (isSamePatient(patient, getPatient(priorCase))) submitEvent(detail);
    else submitEvent({ type: 'patient', patient }, detail);
  }

  const { weightSheet, openWeightSheet } = useWeightStep(eventForm, (updatedCase) =>
    reset(createDrugInput(updatedCase, drug, route)),
  );

  if (weightSheet) return weightSheet;
  return (
    <EventSheet
      eventForm={eventForm}
      title={drug === 'other' ? 'Other drug' : DRUG_LABELS[drug]}
      accessory={drug !== 'other' && <DoseNumberPill priorCase={priorCase} drug={drug} />}
      isDirty={formState.isDirty}
      confirmLabel={getConfirmLabel(doseMg, 'mg', route === 'other' ? '' : ROUTE_LABELS[route])}
      onConfirm={handleSubmit(submitDose)}
    >
      <Segments label="Drug" options={DRUG_OPTIONS} value={drug} onChange={selectDrug} />
      {!event && hasAdultWeightField(priorCase, input) && (
        <LabeledRow label="Weight">
          <FormField
            {...NUMBER_FIELD_PROPS}
            control={control}
            name="adultWeightText"
            label="Weight in kilograms"
            isLabelHidden
            placeholder="Optional"
            unit="kg"
            onBeforeChange={(adultWeightText) => updateDose({ adultWeightText })}
            testID="weight-input"
          />
        </LabeledRow>
      )}
      {drug === 'other' ? (
        <OtherDrugFields control={control} />
      ) : (
        <>
          <FormField
            {...LARGE_NUMBER_FIELD_PROPS}
            control={control}
            name="doseText"
            label="Dose in milligrams"
            unit="mg"
            testID="dose-input"
          />
          <DoseGuidance
            priorCase={priorCase}
            input={input}
            drug={drug}
            doseMg={doseMg ?? null}
            onSelectDose={setDoseText}
          />
          {!event && <PriorDoses arrestCase={arrestCase} drug={drug} />}
          {!event && doseText === '' && (
            <WeightBanner arrestCase={priorCase} onPress={openWeightSheet} />
          )}
        </>
      )}
      <LabeledRow label="Route">
        <Segments label="Route" options={ROUTE_OPTIONS} value={route} onChange={selectRoute} />
      </LabeledRow>
    </EventSheet>
  );
}

function DoseNumberPill({ priorCase, drug }: { priorCase: ArrestCase; drug: Drug }): ReactNode {
  const patientLabel = getPatient(priorCase).patientType === 'adult' ? 'adult' : 'child';
  return (
    <Pill
      color={TREATMENT_ICONS[drug].color}
      label={`Dose ${getNextDoseNumber(priorCase, drug)} · ${patientLabel}`}
    />
  );
}
