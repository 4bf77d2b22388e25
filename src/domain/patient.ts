import { z } from 'zod';

import { formatAmount } from './formatting';

export const patientTypeSchema = z.enum(['adult', 'pediatric']);
export type PatientType = z.infer<typeof patientTypeSchema>;

export const patientSchema = z.object({
  patientType: patientTypeSchema,
  /** `null` when the weight is unknown. No weight is ever assumed. */
  weightKg: z.number().positive().nullable(),
  isWeightEstimated: z.boolean(),
});
export type Patient = z.infer<typeof patientSchema>;

export const PATIENT_TYPE_LABELS: Record<PatientType, string> = {
  adult: 'Adult',
  pediatric: 'Pediatric',
};

export function createPatient(patientType: PatientType, weightKg: number | null = null): Patient {
  return { patientType, weightKg, isWeightEstimated: false };
}

/** Returns "7 kg" or "6.5 kg (estimated)". */
export function formatWeight(weightKg: number, isWeightEstimated: boolean): string {
  return `${formatAmount(weightKg, 'kg')}${isWeightEstimated ? ' (estimated)' : ''}`;
}

/** Returns "Adult", "Pediatric · 7 kg" or "Pediatric · weight unknown". */
export function describePatient({ patientType, weightKg, isWeightEstimated }: Patient): string {
  const typeLabel = PATIENT_TYPE_LABELS[patientType];
  if (weightKg !== null) return `${typeLabel} · ${formatWeight(weightKg, isWeightEstimated)}`;
  return patientType === 'pediatric' ? `${typeLabel} · weight unknown` : typeLabel;
}

export function isSamePatient(left: Patient, right: Patient): boolean {
  return (
    left.patientType === right.patientType &&
    left.weightKg === right.weightKg &&
    left.isWeightEstimated === right.isWeightEstimated
  );
}

/** Whether the patient is a child for whom no dose or energy can be calculated. */
export function isWeightNeeded({ patientType, weightKg }: Patient): boolean {
  return patientType === 'pediatric' && weightKg === null;
}
