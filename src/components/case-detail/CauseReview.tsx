import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CauseCards } from '@/components/causes/CauseCards';
import { CauseSummary } from '@/components/causes/CauseSummary';
import type { ArrestCase } from '@/domain/arrest-case';
import { getCauseAssessments } from '@/domain/case-queries';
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
  return <CauseCards rows={rows} />;
}
