import type { ReactNode } from 'react';

import { RowCard } from '@/components/ui/Card';
import { H_CAUSE_CODES } from '@/domain/causes';

/** A card for the Hs and one for the Ts. `rows` is in the order of `CAUSE_CODES`. */
export function CauseCards({ rows }: { rows: readonly ReactNode[] }): ReactNode {
  return (
    <>
      <RowCard>{rows.slice(0, H_CAUSE_CODES.length)}</RowCard>
      <RowCard>{rows.slice(H_CAUSE_CODES.length)}</RowCard>
    </>
  );
}
