import { MISSING_VALUE_TEXT, formatElapsed } from '@/domain/formatting';
import { calculatePercent } from '@/domain/statistics';
import type { MedianTime, Proportion } from '@/domain/statistics';

export function formatMedianTime({ medianSec }: MedianTime): string {
  return medianSec === null ? MISSING_VALUE_TEXT : formatElapsed(medianSec);
}

export function formatPercent(proportion: Proportion): string {
  const percent = calculatePercent(proportion);
  return percent === null ? MISSING_VALUE_TEXT : `${percent}%`;
}

export function formatFraction({ matchCount, caseCount }: Proportion): string {
  return `${matchCount} of ${caseCount}`;
}
