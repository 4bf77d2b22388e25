import type { Drug } from './case-event';
import {
  ADULT_FIRST_DOSE_RULES,
  CAUTION_FACTOR,
  CAUTION_REFERENCE_KG,
  DRUG_RULES,
} from './clinical-constants';
import { multiplyByWeight } from './dose-arithmetic';
import type { DoseSuggestion } from './dosing';
import { formatAmount, formatNumber } from './formatting';
import type { EnergySuggestion } from './shock-energy';

// A caution is inline text, or `null` if the amount is plausible. It never blocks the entry.

export function getDoseCaution(
  drug: Drug,
  doseMg: number,
  suggestion: DoseSuggestion | null,
  weightKg: number | null,
): string | null {
  if (doseMg === suggestion?.exactDoseMg) return null;
  if (suggestion?.doseMg) return compareWithSuggestion(doseMg, suggestion.doseMg, 'dose');

  const rule = ADULT_FIRST_DOSE_RULES[drug];
  if ('fixedMg' in rule) {
    return doseMg > rule.fixedMg
      ? `Above the adult first dose of ${formatAmount(rule.fixedMg, 'mg')}`
      : null;
  }
  const { doseDecimalPlaces } = DRUG_RULES[drug];
  if (weightKg !== null) {
    return doseMg > multiplyByWeight(rule.upperMgPerKg, weightKg, doseDecimalPlaces)
      ? `Above the adult first dose of ${rule.upperMgPerKg} mg/kg`
      : null;
  }
  return doseMg > multiplyByWeight(rule.upperMgPerKg, CAUTION_REFERENCE_KG, doseDecimalPlaces)
    ? `Above the first dose for a ${formatAmount(CAUTION_REFERENCE_KG, 'kg')} adult`
    : null;
}

export function getEnergyCaution(
  joules: number,
  suggestion: EnergySuggestion,
  adultShockJoules: number,
): string | null {
  if (suggestion.joules !== null) return compareWithSuggestion(joules, suggestion.joules, 'energy');
  return joules > adultShockJoules
    ? `Above the adult energy of ${formatAmount(adultShockJoules, 'J')}`
    : null;
}

function compareWithSuggestion(
  amount: number,
  suggestedAmount: number,
  noun: string,
): string | null {
  const ratio = amount / suggestedAmount;
  if (ratio >= CAUTION_FACTOR) return `${Number(ratio.toFixed(1))} × the suggested ${noun}`;
  if (ratio > 1 / CAUTION_FACTOR) return null;
  return `${formatNumber(Number((ratio * 100).toPrecision(2)))}% of the suggested ${noun}`;
}
