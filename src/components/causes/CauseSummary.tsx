import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { CAUSE_LABELS, CAUSE_STATUS_LABELS } from '@/domain/causes';
import type { CauseAssessment, CauseStatus } from '@/domain/causes';
import type { ColorRole } from '@/theme';

const STATUS_COLORS: Record<CauseStatus, ColorRole> = {
  not_assessed: 'neutral',
  suspected: 'warning',
  ruled_out: 'accent',
  treated: 'success',
};

/** A cause with its note and status. */
export function CauseSummary({
  code,
  status,
  note,
}: Omit<CauseAssessment, 'updatedAtMs'>): ReactNode {
  return (
    <ListRow
      title={CAUSE_LABELS[code]}
      subtitle={note}
      trailing={<Pill label={CAUSE_STATUS_LABELS[status]} color={STATUS_COLORS[status]} />}
    />
  );
}
