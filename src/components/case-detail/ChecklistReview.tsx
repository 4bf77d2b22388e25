import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChecklistRow } from '@/components/post-rosc/ChecklistRow';
import { Card, RowCard } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Footnote';
import type { ArrestCase } from '@/domain/arrest-case';
import { getEvents } from '@/domain/case-queries';
import { formatClockTime } from '@/domain/formatting';
import { getChecklistItems } from '@/domain/post-rosc';
import type { ChecklistItem } from '@/domain/post-rosc';

function describeChecklistItem({ title, target, doneAtMs }: ChecklistItem): string {
  const status = doneAtMs === null ? 'not ticked' : `ticked at ${formatClockTime(doneAtMs)}`;
  return `${title}: ${status}. ${target}`;
}

/** The post-ROSC checklist as it was saved. It is read-only, since a tick records the current time. */
export function ChecklistReview({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const items = getChecklistItems(arrestCase);
  const doneCount = items.filter(({ doneAtMs }) => doneAtMs !== null).length;

  // A case whose outcome was corrected to Terminated has ticks but no ROSC event.
  if (doneCount === 0 && getEvents(arrestCase, 'rosc').length === 0) {
    return (
      <Card>
        <ListRow
          leading={<IconBadge icon={ListChecks} color="neutral" />}
          title="No follow-up checklist"
          subtitle="The checklist opens after ROSC. None was logged in this case."
        />
      </Card>
    );
  }

  return (
    <>
      <RowCard>
        {items.map((item) => (
          <View key={item.key} accessible role="group" aria-label={describeChecklistItem(item)}>
            <ChecklistRow item={item} />
          </View>
        ))}
      </RowCard>
      {getEvents(arrestCase, 'rosc').length > 1 && (
        <Footnote>These ticks are from after the last ROSC.</Footnote>
      )}
      <Footnote>{`${doneCount} of ${items.length} ticked. Suggested targets: check local protocol.`}</Footnote>
    </>
  );
}
