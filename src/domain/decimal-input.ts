import { MAX_DECIMAL_PLACES, formatNumber } from './formatting';
import { createFailure, createSuccess } from './result';
import type { Result } from './result';

export type InputUnit = 'kg' | 'mg' | 'J';

const UNIT_RULES: Record<InputUnit, { name: string; spellings: RegExp; decimalPlaces: number }> = {
  kg: { name: 'kilograms', spellings: /^(kg|kilo|kilogram)s?\.?$/i, decimalPlaces: 3 },
  mg: {
    name: 'milligrams',
    spellings: /^(mg|milligram)s?\.?$/i,
    decimalPlaces: MAX_DECIMAL_PLACES,
  },
  J: { name: 'joules', spellings: /^(j|joules?)\.?$/i, decimalPlaces: MAX_DECIMAL_PLACES },
};

/** Maps what other keyboards type (full-width and Arabic-Indic digits) to ASCII, and trims. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u200b\u200e\u200f]/g, '')
    .trim();
}

function findNumberError(numberText: string, unit: InputUnit): string | null {
  if (/^[-−–]/.test(numberText)) return 'Enter a number above 0, without a minus sign.';
  if (/\s/.test(numberText)) return 'Remove the space inside the number.';
  if (!/^[\d.,]+$/.test(numberText)) return 'Use only digits and a decimal point.';
  if (/[.,].*[.,]/.test(numberText)) return 'Use only one decimal point.';
  // No weight reaches 1,000 kg, so a comma in a weight is always a decimal separator.
  if (unit !== 'kg' && /^[1-9]\d{0,2},\d{3}$/.test(numberText)) {
    const asDecimal = formatNumber(Number(numberText.replace(',', '.')));
    return `The comma is unclear. Enter ${asDecimal} or ${numberText.replace(',', '')}.`;
  }
  return null;
}

/** Parses a positive number with an optional `unit` suffix. Empty text is `null`, never 0. */
export function parseDecimalInput(text: string, unit: InputUnit): Result<number | null> {
  const input = normalizeDigits(text);
  if (input === '') return createSuccess(null);
  if (!/\d/.test(input)) return createFailure('Enter a number, using digits.');

  const { name, spellings, decimalPlaces } = UNIT_RULES[unit];
  const typedUnit = /[a-zµμ]\D*$/i.exec(input)?.[0] ?? '';
  if (typedUnit && !spellings.test(typedUnit)) {
    return createFailure(`Enter ${name} (${unit}), not “${typedUnit}”.`);
  }

  const numberText = input.slice(0, input.length - typedUnit.length).trim();
  const message = findNumberError(numberText, unit);
  if (message) return createFailure(message);

  const value = Number(numberText.replace(',', '.'));
  if (value === 0) return createFailure('Enter a number above 0.');
  if (Number(value.toFixed(decimalPlaces)) !== value) {
    return createFailure(`Use at most ${decimalPlaces} decimal places.`);
  }
  return createSuccess(value);
}
