import { ADULT_JOULES, PEDIATRIC_JOULES_PER_KG } from './clinical-constants';
import { multiplyByWeight } from './dose-arithmetic';
import { formatAmount } from './formatting';
import { formatWeight } from './patient';
import type { Patient } from './patient';

export interface EnergySuggestion {
  /** `null` if the energy depends on a weight that is unknown. */
  joules: number | null;
  isCapped: boolean;
  /** "2 J/kg"; `null` for an adult. */
  rateText: string | null;
  /** "2 J/kg × 20 kg", "2 J/kg, max 200 J" or "Same as the last shock". */
  formulaText: string;
}

export interface EnergyPreset {
  joules: number;
  /** "6 J/kg", or "max" at the cap; `null` for an adult. */
  caption: string | null;
}

/** `previousJoules` holds the energy of each earlier shock, `null` where it was not recorded. */
export function calculateShockEnergy(
  patient: Patient,
  previousJoules: readonly (number | null)[],
  adultShockJoules: number,
): EnergySuggestion {
  if (patient.patientType === 'adult') {
    return calculateAdultEnergy(previousJoules.at(-1) ?? null, adultShockJoules);
  }
  // The previous energy is ignored: it may come from an AED or from a wrong weight.
  const { first, subsequent } = PEDIATRIC_JOULES_PER_KG;
  const joulesPerKg = previousJoules.length === 0 ? first : subsequent;
  return calculatePediatricEnergy(joulesPerKg, patient, adultShockJoules);
}

/** Returns distinct energies in ascending order; none for a child of unknown weight. */
export function getEnergyPresets(patient: Patient, adultShockJoules: number): EnergyPreset[] {
  if (patient.patientType === 'adult') {
    return ADULT_JOULES.presets.map((joules) => ({ joules, caption: null }));
  }
  const presets: EnergyPreset[] = [];
  for (const joulesPerKg of PEDIATRIC_JOULES_PER_KG.presets) {
    const { joules, isCapped, rateText } = calculatePediatricEnergy(
      joulesPerKg,
      patient,
      adultShockJoules,
    );
    if (joules === null || joules === presets.at(-1)?.joules) continue;
    presets.push({ joules, caption: isCapped ? 'max' : rateText });
  }
  return presets;
}

function calculateAdultEnergy(
  lastJoules: number | null,
  adultShockJoules: number,
): EnergySuggestion {
  const isRepeatable =
    lastJoules !== null && lastJoules >= ADULT_JOULES.min && lastJoules <= ADULT_JOULES.max;
  return {
    joules: isRepeatable ? lastJoules : adultShockJoules,
    isCapped: false,
    rateText: null,
    formulaText: isRepeatable ? 'Same as the last shock' : 'Adult energy from Settings',
  };
}

function calculatePediatricEnergy(
  joulesPerKg: number,
  { weightKg, isWeightEstimated }: Patient,
  maxJoules: number,
): EnergySuggestion {
  const rateText = `${joulesPerKg} J/kg`;
  if (weightKg === null) {
    const formulaText = `${rateText}, max ${formatAmount(maxJoules, 'J')}`;
    return { joules: null, isCapped: false, rateText, formulaText };
  }
  const uncappedJoules = multiplyByWeight(joulesPerKg, weightKg, 0);
  return {
    joules: Math.min(uncappedJoules, maxJoules),
    isCapped: uncappedJoules > maxJoules,
    rateText,
    formulaText: `${rateText} × ${formatWeight(weightKg, isWeightEstimated)}`,
  };
}
