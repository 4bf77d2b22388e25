import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CauseSummary } from '@/components/causes/CauseSummary';
import { RowCard } from '@/components/ui/Card';
import type { ArrestCase } from '@/domain/arrest-case';
import { getCauseAssessments } from '@/domain/case-queries';
import { H_CAUSE_CODES } from '@/domain/causes';
import { describeEventDetail } from '@/domain/event-description';

/** The final status and note of each cause. They are corrected through their timeline events. */
export function CauseReview({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const rows = getCauseAssessments(arrestCase).map((assessment) => (
    <View
      key={assessment.code}
      accessible
      role="group"
      aria-label={describeEventDetail({ type: 'cause', ...assessment })}
    >
      <CauseSummary {...assessment} />
    </View>
  ));
  return (
    <>
      <RowCard>{rows.slice(0, H_CAUSE_CODES.length)}</RowCard>
      <RowCard>{rows.slice(H_CAUSE_CODES.length)}</RowCard>
    </>
  );
}
