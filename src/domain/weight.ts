import type { PatientType } from './patient';

export const WEIGHT_RANGES_KG: Record<PatientType, { min: number; max: number }> = {
  pediatric: { min: 0.5, max: 150 },
  adult: { min: 20, max: 350 },
};

/** Below this weight the patient may be newly born, which these rules do not cover. */
export const NEWBORN_NOTICE_BELOW_KG = 5;
const ADULT_SIZE_FROM_KG = 60;

export const TAPE_ZONES = [
  { color: 'gray', label: 'Gray', minKg: 3, maxKg: 5 },
  { color: 'pink', label: 'Pink', minKg: 6, maxKg: 7 },
  { color: 'red', label: 'Red', minKg: 8, maxKg: 9 },
  { color: 'purple', label: 'Purple', minKg: 10, maxKg: 11 },
  { color: 'yellow', label: 'Yellow', minKg: 12, maxKg: 14 },
  { color: 'white', label: 'White', minKg: 15, maxKg: 18 },
  { color: 'blue', label: 'Blue', minKg: 19, maxKg: 23 },
  { color: 'orange', label: 'Orange', minKg: 24, maxKg: 29 },
  { color: 'green', label: 'Green', minKg: 30, maxKg: 36 },
] as const;
export type TapeZone = (typeof TAPE_ZONES)[number];

const TYPICAL_WEIGHTS = [
  { weightKg: 3.5, description: 'a newborn' },
  { weightKg: 5, description: 'a 3-month-old' },
  { weightKg: 7, description: 'a 6-month-old' },
  { weightKg: 10, description: 'a 1-year-old' },
  { weightKg: 12, description: 'a 2-year-old' },
  { weightKg: 14, description: 'a 3-year-old' },
  { weightKg: 16, description: 'a 4-year-old' },
  { weightKg: 18, description: 'a 5-year-old' },
  { weightKg: 20, description: 'a 6-year-old' },
  { weightKg: 23, description: 'a 7-year-old' },
  { weightKg: 26, description: 'an 8-year-old' },
  { weightKg: 30, description: 'a 10-year-old' },
  { weightKg: 38, description: 'a 12-year-old' },
  { weightKg: 50, description: 'a 14-year-old' },
];

export function estimateWeightKg({ minKg, maxKg }: TapeZone): number {
  return (minKg + maxKg) / 2;
}

/** Names the age with the nearest typical weight, which exposes pounds typed as kilograms. */
export function describeTypicalAge(weightKg: number): string {
  if (weightKg >= ADULT_SIZE_FROM_KG) return 'This is adult size.';
  const nearest = TYPICAL_WEIGHTS.reduce((best, candidate) =>
    Math.abs(candidate.weightKg - weightKg) < Math.abs(best.weightKg - weightKg) ? candidate : best,
  );
  return `Typical of ${nearest.description}.`;
}
