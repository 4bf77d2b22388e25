import type { ReactNode } from 'react';

import { FormField, NUMBER_FIELD_PROPS } from '@/components/ui/FormField';
import { LabeledRow } from '@/components/ui/LabeledRow';
import { Segments, createSegmentOptions } from '@/components/ui/Segments';
import { PATIENT_TYPE_LABELS, createPatient } from '@/domain/patient';
import type { PatientType } from '@/domain/patient';
import { createPatientInput } from '@/domain/patient-input';
import type { PatientForm } from '@/hooks/usePatientForm';

import { PediatricWeightFields } from './PediatricWeightFields';

const PATIENT_TYPE_OPTIONS = createSegmentOptions(PATIENT_TYPE_LABELS);

interface PatientFieldsProps {
  patientForm: PatientForm;
  autoFocus?: boolean;
}

export function PatientFields({ patientForm, autoFocus = false }: PatientFieldsProps): ReactNode {
  const { form, input } = patientForm;

  function changePatientType(patientType: PatientType): void {
    // The weight is cleared: it was entered for a different kind of patient.
    if (patientType !== input.patientType)
      form.reset(createPatientInput(createPatient(patientType)));
  }

  return (
    <>
      <Segments
        label="Patient type"
        options={PATIENT_TYPE_OPTIONS}
        value={input.patientType}
        onChange={changePatientType}
      />
      {input.patientType === 'pediatric' ? (
        <PediatricWeightFields patientForm={patientForm} autoFocus={autoFocus} />
      ) : (
        <LabeledRow label="Weight">
          <FormField
            {...NUMBER_FIELD_PROPS}
            control={form.control}
            name="weightText"
            label="Weight in kilograms"
            isLabelHidden
            placeholder="Optional, for lidocaine"
            unit="kg"
            testID="weight-input"
          />
        </LabeledRow>
      )}
    </>
  );
}
