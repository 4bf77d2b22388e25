import { z } from 'zod';

import { createWeightInputSchema } from './input-schemas';
import { createPatient } from './patient';
import type { Patient, PatientType } from './patient';
import { formatInputValue } from './formatting';

export interface PatientInput {
  patientType: PatientType;
  weightSource: 'typed' | 'tape';
  weightText: string;
  /** The estimate of the selected length-tape zone. */
  tapeWeightKg: number | null;
}

/** Reads only the weight of the selected source, so hidden input never decides a dose. */
export const patientInputSchema = z.custom<PatientInput>().transform((input, context): Patient => {
  const { patientType, weightSource, weightText, tapeWeightKg } = input;
  if (weightSource === 'tape') {
    return { patientType, weightKg: tapeWeightKg, isWeightEstimated: tapeWeightKg !== null };
  }
  const result = createWeightInputSchema(patientType).safeParse(weightText);
  if (result.success) return createPatient(patientType, result.data);
  for (const { message } of result.error.issues) {
    context.addIssue({ code: 'custom', message, path: ['weightText'] });
  }
  return z.NEVER;
});

export function createPatientInput({
  patientType,
  weightKg,
  isWeightEstimated,
}: Patient): PatientInput {
  if (isWeightEstimated) {
    return { patientType, weightSource: 'tape', weightText: '', tapeWeightKg: weightKg };
  }
  return {
    patientType,
    weightSource: 'typed',
    weightText: formatInputValue(weightKg),
    tapeWeightKg: null,
  };
}
