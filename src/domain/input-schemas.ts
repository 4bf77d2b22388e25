import { z } from 'zod';

import { parseDecimalInput } from './decimal-input';
import type { InputUnit } from './decimal-input';
import type { PatientType } from './patient';
import { WEIGHT_RANGES_KG } from './weight';

/** Parses typed text to a number, or to `null` if the text is empty. */
export type NumberInputSchema = z.ZodType<number | null, string>;

export const TEXT_LIMITS = { label: 80, name: 120, note: 2000 } as const;

function createNumberInputSchema(
  unit: InputUnit,
  { min = 0, max }: { min?: number; max: number },
  rangeMessage: string,
): NumberInputSchema {
  return z
    .string()
    .transform((text, context) => {
      const result = parseDecimalInput(text, unit);
      if (result.isOk) return result.value;
      context.addIssue(result.message);
      return z.NEVER;
    })
    .pipe(z.number(rangeMessage).min(min, rangeMessage).max(max, rangeMessage).nullable());
}

// An amount is refused only beyond any real value: the app never blocks a dose.
export const doseInputSchema = createNumberInputSchema(
  'mg',
  { max: 100_000 },
  'Enter a dose of at most 100,000 mg.',
);
export const energyInputSchema = createNumberInputSchema(
  'J',
  { max: 1000 },
  'Enter an energy of at most 1,000 J.',
);

export function createWeightInputSchema(patientType: PatientType): NumberInputSchema {
  const range = WEIGHT_RANGES_KG[patientType];
  const rangeMessage = `Enter a weight between ${range.min} and ${range.max} kg.`;
  return createNumberInputSchema('kg', range, rangeMessage);
}

/** Accepts any text up to `maxLength` characters, unchanged. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, `Shorten this to ${maxLength} characters or fewer.`);
}

/** Like `createOptionalTextSchema`, but rejects blank text with `blankMessage`. */
export function createRequiredTextSchema(maxLength: number, blankMessage: string): z.ZodString {
  return createOptionalTextSchema(maxLength).regex(/\S/, blankMessage);
}
