// Decimal operands are scaled to integers first: in binary floating point, 14.5 × 0.01 × 100 is
// 14.4999…, which would round the dose down.

const THOUSANDTHS = 1000;
const MILLIONTHS = 1_000_000;

/** Returns `numerator / denominator`, both integers, rounded half up. */
function divideHalfUp(numerator: number, denominator: number, decimalPlaces: number): number {
  const scale = 10 ** decimalPlaces;
  return Math.floor((2 * numerator * scale + denominator) / (2 * denominator)) / scale;
}

/** Returns `amountPerKg × weightKg`, rounded half up. Both have at most three decimals. */
export function multiplyByWeight(
  amountPerKg: number,
  weightKg: number,
  decimalPlaces: number,
): number {
  const product = Math.round(amountPerKg * THOUSANDTHS) * Math.round(weightKg * THOUSANDTHS);
  return divideHalfUp(product, MILLIONTHS, decimalPlaces);
}

/** Returns `doseMg / mgPerMl`, rounded half up. Both have at most six decimals. */
export function divideByConcentration(
  doseMg: number,
  mgPerMl: number,
  decimalPlaces: number,
): number {
  return divideHalfUp(
    Math.round(doseMg * MILLIONTHS),
    Math.round(mgPerMl * MILLIONTHS),
    decimalPlaces,
  );
}

/** Whether `value` is more than `percent` away from `reference`. Both have at most six decimals. */
export function differsByMoreThan(value: number, reference: number, percent: number): boolean {
  const scaledReference = Math.round(reference * MILLIONTHS);
  const scaledDifference = Math.abs(Math.round(value * MILLIONTHS) - scaledReference);
  return scaledDifference * 100 > scaledReference * percent;
}
