import type { Drug } from './case-event';
import {
  DRUG_RULES,
  EXACT_DOSE_DECIMAL_PLACES,
  MAX_ROUNDING_ERROR_PERCENT,
  VOLUME_DECIMAL_PLACES,
} from './clinical-constants';
import type { WeightBasedDoseRule } from './clinical-constants';
import { differsByMoreThan, divideByConcentration, multiplyByWeight } from './dose-arithmetic';
import { MAX_DECIMAL_PLACES, formatAmount, formatNumber } from './formatting';
import { formatWeight } from './patient';
import type { Patient } from './patient';

export interface DoseSuggestion {
  /** `null` if there is no suggestion; `missingReason` then says why. */
  doseMg: number | null;
  missingReason: 'weight_unknown' | 'sequence_complete' | null;
  isCapped: boolean;
  /** The dose to 0.001 mg, if rounding moved `doseMg` too far from it. */
  exactDoseMg: number | null;
  /** The volume of `doseMg` with its concentration: "2 mL of 0.1 mg/mL". */
  volumeText: string | null;
  /** "0.01 mg/kg"; `null` unless the dose depends on weight. */
  rateText: string | null;
  /** "0.01 mg/kg × 20 kg", or "0.01 mg/kg, max 1 mg" if the weight is unknown. */
  formulaText: string | null;
}

const EMPTY_SUGGESTION: DoseSuggestion = {
  doseMg: null,
  missingReason: null,
  isCapped: false,
  exactDoseMg: null,
  volumeText: null,
  rateText: null,
  formulaText: null,
};

/** Returns the suggestion for the patient's `doseNumber`-th dose of `drug`, counted from 1. */
export function calculateDose(drug: Drug, patient: Patient, doseNumber: number): DoseSuggestion {
  const { sequences, isRepeated } = DRUG_RULES[drug];
  const rule = sequences[patient.patientType][isRepeated ? 0 : doseNumber - 1];
  if (!rule) return { ...EMPTY_SUGGESTION, missingReason: 'sequence_complete' };
  if ('mgPerKg' in rule) return calculateWeightBasedDose(drug, rule, patient);
  return {
    ...EMPTY_SUGGESTION,
    doseMg: rule.fixedMg,
    volumeText: describeVolume(drug, rule.fixedMg),
  };
}

/** Returns the volume of each of `dosesMg`, always with the concentration. */
export function describeVolume(drug: Drug, ...dosesMg: number[]): string {
  const { mgPerMl } = DRUG_RULES[drug];
  const volumesMl = dosesMg.map((doseMg) =>
    divideByConcentration(doseMg, mgPerMl, VOLUME_DECIMAL_PLACES),
  );
  const volumeTexts = volumesMl.map((volumeMl) =>
    volumeMl === 0 ? 'Under 0.01' : formatNumber(volumeMl),
  );
  return `${volumeTexts.join(' or ')} mL of ${mgPerMl} mg/mL`;
}

function calculateWeightBasedDose(
  drug: Drug,
  { mgPerKg, upperMgPerKg, maxMg }: WeightBasedDoseRule,
  { weightKg, isWeightEstimated }: Patient,
): DoseSuggestion {
  const rateText = upperMgPerKg ? `${mgPerKg}–${upperMgPerKg} mg/kg` : `${mgPerKg} mg/kg`;
  if (weightKg === null) {
    const formulaText = maxMg ? `${rateText}, max ${formatAmount(maxMg, 'mg')}` : rateText;
    return { ...EMPTY_SUGGESTION, missingReason: 'weight_unknown', rateText, formulaText };
  }

  const { doseDecimalPlaces } = DRUG_RULES[drug];
  const roundedMg = multiplyByWeight(mgPerKg, weightKg, doseDecimalPlaces);
  const doseMg = Math.min(roundedMg, maxMg ?? Infinity);
  const rangeText = upperMgPerKg
    ? ` = ${doseMg}–${multiplyByWeight(upperMgPerKg, weightKg, doseDecimalPlaces)} mg`
    : '';
  const unroundedMg = multiplyByWeight(mgPerKg, weightKg, MAX_DECIMAL_PLACES);
  return {
    doseMg,
    missingReason: null,
    isCapped: doseMg < roundedMg,
    exactDoseMg: differsByMoreThan(roundedMg, unroundedMg, MAX_ROUNDING_ERROR_PERCENT)
      ? multiplyByWeight(mgPerKg, weightKg, EXACT_DOSE_DECIMAL_PLACES)
      : null,
    volumeText: describeVolume(drug, doseMg),
    rateText,
    formulaText: `${rateText} × ${formatWeight(weightKg, isWeightEstimated)}${rangeText}`,
  };
}
