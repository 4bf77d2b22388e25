import type { Outcome } from '@/domain/arrest-case';
import type { ColorRole } from '@/theme';

export const OUTCOME_COLORS: Record<Outcome, ColorRole> = {
  rosc: 'success',
  terminated: 'neutral',
};
