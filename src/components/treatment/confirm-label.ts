import { formatAmount } from '@/domain/formatting';
import type { Unit } from '@/domain/formatting';

/** Names what Confirm logs. `amount` is `null` for an empty field and `undefined` for an invalid one. */
export function getConfirmLabel(
  amount: number | null | undefined,
  unit: Unit,
  suffix = '',
): string {
  if (amount === undefined) return 'Confirm';
  if (amount === null) return 'Confirm, no amount';
  return `Confirm ${formatAmount(amount, unit)} ${suffix}`.trim();
}
