import type { Drug } from './case-event';
import type { PatientType } from './patient';

// Every dose and energy value of the app. docs/clinical-rules.md lists them with their sources.

export interface WeightBasedDoseRule {
  mgPerKg: number;
  /** The upper end of a range. It is shown and never prefilled. */
  upperMgPerKg?: number;
  maxMg?: number;
}

export type DoseRule = { fixedMg: number } | WeightBasedDoseRule;

interface DrugRules {
  /** The rules for dose 1, dose 2 and so on. */
  sequences: Record<PatientType, readonly DoseRule[]>;
  /** Whether the first rule applies to every dose. Otherwise later doses have no suggestion. */
  isRepeated: boolean;
  doseDecimalPlaces: number;
  mgPerMl: number;
}

export const ADULT_FIRST_DOSE_RULES = {
  epinephrine: { fixedMg: 1 },
  amiodarone: { fixedMg: 300 },
  lidocaine: { mgPerKg: 1, upperMgPerKg: 1.5 },
} satisfies Record<Drug, DoseRule>;

export const DRUG_RULES: Record<Drug, DrugRules> = {
  epinephrine: {
    sequences: {
      adult: [ADULT_FIRST_DOSE_RULES.epinephrine],
      pediatric: [{ mgPerKg: 0.01, maxMg: 1 }],
    },
    isRepeated: true,
    doseDecimalPlaces: 2,
    mgPerMl: 0.1,
  },
  amiodarone: {
    sequences: {
      adult: [ADULT_FIRST_DOSE_RULES.amiodarone, { fixedMg: 150 }],
      pediatric: [
        { mgPerKg: 5, maxMg: 300 },
        { mgPerKg: 5, maxMg: 150 },
        { mgPerKg: 5, maxMg: 150 },
      ],
    },
    isRepeated: false,
    doseDecimalPlaces: 1,
    mgPerMl: 50,
  },
  lidocaine: {
    sequences: {
      adult: [ADULT_FIRST_DOSE_RULES.lidocaine, { mgPerKg: 0.5, upperMgPerKg: 0.75 }],
      pediatric: [{ mgPerKg: 1 }, { mgPerKg: 1 }],
    },
    isRepeated: false,
    doseDecimalPlaces: 1,
    mgPerMl: 20,
  },
};

export const ANTIARRHYTHMICS = ['amiodarone', 'lidocaine'] as const;

export const VOLUME_DECIMAL_PLACES = 2;
export const EXACT_DOSE_DECIMAL_PLACES = 3;
/** If rounding moves a dose by more than this percentage, the exact dose is offered too. */
export const MAX_ROUNDING_ERROR_PERCENT = 10;
/** An amount this many times above or below the suggestion gets a caution. */
export const CAUTION_FACTOR = 2;
/** Without a weight, a dose above the first dose for this adult gets a caution. It is never suggested. */
export const CAUTION_REFERENCE_KG = 100;

export const PEDIATRIC_JOULES_PER_KG = {
  first: 2,
  subsequent: 4,
  presets: [2, 4, 6, 8, 10],
} as const;
export const ADULT_JOULES = { min: 120, max: 360, presets: [120, 150, 200, 300, 360] } as const;
