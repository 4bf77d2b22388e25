import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';

import type { Patient } from '@/domain/patient';
import { createPatientInput, patientInputSchema } from '@/domain/patient-input';
import type { PatientInput } from '@/domain/patient-input';

export interface PatientForm {
  form: UseFormReturn<PatientInput, unknown, Patient>;
  input: PatientInput;
  /** The patient as entered so far; `undefined` while the weight is invalid. */
  patient: Patient | undefined;
}

export function usePatientForm(initialPatient: Patient): PatientForm {
  const form = useForm({
    resolver: zodResolver(patientInputSchema),
    // The first digit of an adult weight is always below the minimum, so it is validated on blur.
    mode: initialPatient.patientType === 'pediatric' ? 'onChange' : 'onTouched',
    defaultValues: createPatientInput(initialPatient),
  });
  const input = useWatch({ control: form.control, compute: (values) => values });
  return { form, input, patient: patientInputSchema.safeParse(input).data };
}
