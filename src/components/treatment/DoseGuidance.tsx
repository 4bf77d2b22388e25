import type { ReactNode } from 'react';

import { FieldMessage } from '@/components/ui/FieldMessage';
import { Segments } from '@/components/ui/Segments';
import { getDoseCaution } from '@/domain/amount-caution';
import type { ArrestCase } from '@/domain/arrest-case';
import type { Drug, Route } from '@/domain/case-event';
import { describeVolume } from '@/domain/dosing';
import type { DoseSuggestion } from '@/domain/dosing';
import { getInputPatient, getInputSuggestion } from '@/domain/drug-input';
import type { DrugInput } from '@/domain/drug-input';
import { formatAmount, formatInputValue } from '@/domain/formatting';

import { SuggestionPanel } from './SuggestionPanel';

interface DoseGuidanceProps {
  priorCase: ArrestCase;
  input: DrugInput;
  drug: Drug;
  /** The dose in the field; `null` if it is empty or invalid. */
  doseMg: number | null;
  onSelectDose: (doseText: string) => void;
}

function describeSuggestion(
  { doseMg, missingReason, isCapped, formulaText }: DoseSuggestion,
  route: Route,
): { summary: string; basis: string | null } {
  if (route === 'other') return { summary: 'No suggestion', basis: 'Doses are for IV and IO only' };
  if (doseMg !== null) {
    const summary = `${formatAmount(doseMg, 'mg')} ${isCapped ? '· maximum dose' : 'suggested'}`;
    return { summary, basis: formulaText };
  }
  return missingReason === 'weight_unknown' && formulaText
    ? { summary: formulaText, basis: 'Weight unknown' }
    : { summary: 'No suggestion', basis: 'The usual doses have been given' };
}

/** The caution, the exact dose and the volume for the amount in the dose field. */
export function DoseGuidance({
  priorCase,
  input,
  drug,
  doseMg,
  onSelectDose,
}: DoseGuidanceProps): ReactNode {
  const suggestion = getInputSuggestion(priorCase, input, drug);
  const { summary, basis } = describeSuggestion(suggestion, input.route);
  const { weightKg } = getInputPatient(priorCase, input);
  const applicableSuggestion = input.route === 'other' ? null : suggestion;
  const caution =
    doseMg === null ? null : getDoseCaution(drug, doseMg, applicableSuggestion, weightKg);

  return (
    <>
      {caution && <FieldMessage color="warning" message={caution} />}
      {suggestion.doseMg !== null && suggestion.exactDoseMg !== null && input.route !== 'other' && (
        <Segments
          label="Dose precision"
          options={[
            {
              value: suggestion.doseMg,
              label: formatAmount(suggestion.doseMg, 'mg'),
              caption: 'rounded',
            },
            {
              value: suggestion.exactDoseMg,
              label: formatAmount(suggestion.exactDoseMg, 'mg'),
              caption: 'exact',
            },
          ]}
          value={doseMg}
          onChange={(selectedMg) => onSelectDose(formatInputValue(selectedMg))}
        />
      )}
      {doseMg === null ? (
        <SuggestionPanel treatment={drug} headline={summary} details={[basis]} />
      ) : (
        <SuggestionPanel
          treatment={drug}
          headline={describeVolume(drug, doseMg)}
          details={[summary, basis]}
        />
      )}
    </>
  );
}
