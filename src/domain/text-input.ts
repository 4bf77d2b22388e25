import { z } from 'zod';

export const TEXT_LIMITS = { label: 80, name: 120, note: 2000 } as const;

/** Accepts any text up to `maxLength` characters, unchanged. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, `Shorten this to ${maxLength} characters or fewer.`);
}

/** Like `createOptionalTextSchema`, but rejects blank text with `blankMessage`. */
export function createRequiredTextSchema(maxLength: number, blankMessage: string): z.ZodString {
  return createOptionalTextSchema(maxLength).regex(/\S/, blankMessage);
}
