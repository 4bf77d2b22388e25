import type { ReactNode } from 'react';

import { Segments, createSegmentOptions } from '@/components/ui/Segments';
import { CAUSE_STATUS_LABELS } from '@/domain/causes';
import type { CauseStatus } from '@/domain/causes';

const STATUS_OPTIONS = createSegmentOptions(CAUSE_STATUS_LABELS);

interface CauseStatusSegmentsProps {
  value: CauseStatus;
  onChange: (status: CauseStatus) => void;
}

export function CauseStatusSegments(props: CauseStatusSegmentsProps): ReactNode {
  return <Segments label="Status" options={STATUS_OPTIONS} {...props} />;
}
