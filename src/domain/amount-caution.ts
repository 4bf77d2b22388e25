import type { Drug } from './case-event';
import { ADULT_FIRST_DOSE_RULES, CAUTION_FACTOR, DRUG_RULES } from './clinical-constants';
import { multiplyByWeight } from './dose-arithmetic';
import type { DoseSuggestion } from './dosing';
import { formatAmount, formatNumber } from './formatting';
import type { EnergySuggestion } from './shock-energy';
import { WEIGHT_RANGES_KG } from './weight';

// A caution is inline text, or `null` if the amount is plausible. It never blocks the entry.

export function getDoseCaution(
  drug: Drug,
  doseMg: number,
  suggestion: DoseSuggestion,
  weightKg: number | null,
): string | null {
  if (doseMg === suggestion.exactDoseMg) return null;
  if (suggestion.doseMg !== null) return compareWithSuggestion(doseMg, suggestion.doseMg, 'dose');

  const rule = ADULT_FIRST_DOSE_RULES[drug];
  if ('fixedMg' in rule) {
    return doseMg > rule.fixedMg
      ? `Above the adult first dose of ${formatAmount(rule.fixedMg, 'mg')}`
      : null;
  }
  // With no weight, only a dose that is too high for every accepted weight gets the caution.
  const limitKg = weightKg ?? WEIGHT_RANGES_KG.adult.max;
  return doseMg > multiplyByWeight(rule.upperMgPerKg, limitKg, DRUG_RULES[drug].doseDecimalPlaces)
    ? `Above the adult first dose of ${rule.upperMgPerKg} mg/kg`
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
