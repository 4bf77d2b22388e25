import { z } from 'zod';

/** Parses ISO 8601 UTC text to epoch milliseconds. */
export const timestampSchema = z.iso.datetime().transform((text) => Date.parse(text));

/** Parses SQLite's 0 or 1 to a boolean. */
export const flagSchema = z.literal([0, 1]).transform((value) => value === 1);

export const countSchema = z.int().nonnegative();

/** Returns ISO 8601 UTC text, which sorts chronologically, or `null` for `null`. */
export function serializeTimestamp(timestampMs: number | null): string | null {
  return timestampMs === null ? null : new Date(timestampMs).toISOString();
}
