import { z } from 'zod';

import type { ArrestCase } from './arrest-case';
import { routeSchema } from './case-event';
import type { CaseEvent, Drug, Route } from './case-event';
import { getPatient } from './case-queries';
import { calculateDose } from './dosing';
import type { DoseSuggestion } from './dosing';
import { formatInputValue } from './formatting';
import {
  TEXT_LIMITS,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createWeightInputSchema,
  doseInputSchema,
} from './input-schemas';
import { createPatient } from './patient';
import type { Patient } from './patient';
import { getDefaultRoute, getNextDoseNumber } from './treatment-queries';

type DrugDetail = CaseEvent<'drug'>['detail'];

/** The fields of the drug form. Those that do not apply to `drug` are ignored. */
export interface DrugInput {
  drug: Drug | 'other';
  route: Route;
  doseText: string;
  adultWeightText: string;
  name: string;
  amountText: string;
}

const adultWeightSchema = createWeightInputSchema('adult');

const applicableFieldsSchema = z.discriminatedUnion('drug', [
  z.object({
    drug: z.enum(['epinephrine', 'amiodarone']),
    route: routeSchema,
    doseText: doseInputSchema,
  }),
  z.object({
    drug: z.literal('lidocaine'),
    route: routeSchema,
    doseText: doseInputSchema,
    adultWeightText: adultWeightSchema,
  }),
  z.object({
    drug: z.literal('other'),
    route: routeSchema,
    name: createRequiredTextSchema(TEXT_LIMITS.name, 'Choose a drug or type its name.'),
    amountText: createOptionalTextSchema(TEXT_LIMITS.name),
  }),
]);

export const drugInputSchema = z
  .custom<DrugInput>()
  .transform((input): z.input<typeof applicableFieldsSchema> => input)
  .pipe(applicableFieldsSchema)
  .transform((input): DrugDetail =>
    input.drug === 'other'
      ? { type: 'drug', ...input }
      : { type: 'drug', drug: input.drug, route: input.route, doseMg: input.doseText },
  );

/** Returns the form for a new dose of `drug`, prefilled with its suggestion. */
export function createDrugInput(
  arrestCase: ArrestCase,
  drug: DrugInput['drug'],
  route: Route = getDefaultRoute(arrestCase),
): DrugInput {
  const { patientType, weightKg } = getPatient(arrestCase);
  const input = {
    drug,
    route,
    doseText: '',
    adultWeightText: patientType === 'adult' ? formatInputValue(weightKg) : '',
    name: '',
    amountText: '',
  };
  return { ...input, doseText: getPrefilledDoseText(arrestCase, input) };
}

/** Returns the form for editing a logged dose. */
export function createLoggedDrugInput(arrestCase: ArrestCase, detail: DrugDetail): DrugInput {
  const input = createDrugInput(arrestCase, detail.drug, detail.route);
  return detail.drug === 'other'
    ? { ...input, name: detail.name, amountText: detail.amountText }
    : { ...input, doseText: formatInputValue(detail.doseMg) };
}

export function hasAdultWeightField(arrestCase: ArrestCase, { drug }: DrugInput): boolean {
  return drug === 'lidocaine' && getPatient(arrestCase).patientType === 'adult';
}

/** Returns the patient with the adult weight typed in the form. An invalid weight is unknown. */
export function getInputPatient(arrestCase: ArrestCase, input: DrugInput): Patient {
  return hasAdultWeightField(arrestCase, input)
    ? createPatient('adult', adultWeightSchema.safeParse(input.adultWeightText).data ?? null)
    : getPatient(arrestCase);
}

export function getInputSuggestion(
  arrestCase: ArrestCase,
  input: DrugInput,
  drug: Drug,
): DoseSuggestion {
  return calculateDose(
    drug,
    getInputPatient(arrestCase, input),
    getNextDoseNumber(arrestCase, drug),
  );
}

/**
 * Returns the dose text after a change of drug, route or weight. A suggested dose follows the
 * change. A typed dose is kept, unless the drug changes.
 */
export function getUpdatedDoseText(
  arrestCase: ArrestCase,
  previousInput: DrugInput,
  nextInput: DrugInput,
): string {
  const { doseText } = previousInput;
  const isOutdatedSuggestion =
    getSuggestedDoseTexts(arrestCase, previousInput).includes(doseText) &&
    !getSuggestedDoseTexts(arrestCase, nextInput).includes(doseText);
  return isOutdatedSuggestion || nextInput.drug !== previousInput.drug
    ? getPrefilledDoseText(arrestCase, nextInput)
    : doseText;
}

function getPrefilledDoseText(arrestCase: ArrestCase, input: DrugInput): string {
  return getSuggestedDoseTexts(arrestCase, input)[0];
}

/** Returns the prefilled text, then the exact dose if one is offered. Suggestions hold for IV and IO only. */
function getSuggestedDoseTexts(arrestCase: ArrestCase, input: DrugInput): [string, ...string[]] {
  if (input.drug === 'other' || input.route === 'other') return [''];
  const { doseMg, exactDoseMg } = getInputSuggestion(arrestCase, input, input.drug);
  return [formatInputValue(doseMg), formatInputValue(exactDoseMg ?? doseMg)];
}
