import { format } from 'date-fns/format';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { TimelineRow } from '@/components/timeline/TimelineRow';
import { Footnote } from '@/components/ui/Footnote';
import { Segments, createSegmentOptions } from '@/components/ui/Segments';
import type { ArrestCase } from '@/domain/arrest-case';
import { getCasePlot } from '@/domain/case-plot';
import { getFirstRhythm } from '@/domain/case-queries';
import type { CaseListItem } from '@/domain/case-summary';
import { getTimelineItems } from '@/domain/event-description';
import { formatClockTime } from '@/domain/formatting';
import { useUnsavedEventIds } from '@/hooks/useUnsavedEventIds';
import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

import { CaseFigures } from './CaseFigures';
import { CauseReview } from './CauseReview';
import { ChecklistReview } from './ChecklistReview';
import { StripPlot } from './StripPlot';
import { SummaryCard } from './SummaryCard';

const SECTION_LABELS = { timeline: 'Timeline', causes: 'Hs & Ts', checklist: 'Checklist' };
const SECTION_OPTIONS = createSegmentOptions(SECTION_LABELS);

interface CaseReviewProps {
  arrestCase: ArrestCase;
  listItem: CaseListItem;
}

function describeStart(startedAtMs: number): string {
  return `The arrest began on ${format(startedAtMs, 'MMM d, yyyy')} at ${formatClockTime(startedAtMs)}.`;
}

/** A closed case as one virtualized list, whose rows are the timeline. */
export function CaseReview({ arrestCase, listItem }: CaseReviewProps): ReactNode {
  const styles = useStyles();
  const unsavedEventIds = useUnsavedEventIds();
  const [section, setSection] = useState<keyof typeof SECTION_LABELS>('timeline');
  const items = useMemo(() => getTimelineItems(arrestCase), [arrestCase]);

  return (
    <FlatList
      data={section === 'timeline' ? items : []}
      keyExtractor={({ event }) => event.id}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.cards}>
          <SummaryCard listItem={listItem} firstRhythm={getFirstRhythm(arrestCase)} />
          <CaseFigures arrestCase={arrestCase} listItem={listItem} />
          <StripPlot plot={getCasePlot(arrestCase, listItem.durationSec)} />
          <Segments
            label="Section"
            options={SECTION_OPTIONS}
            value={section}
            onChange={setSection}
          />
        </View>
      }
      renderItem={({ item, index }) => {
        const isLast = index === items.length - 1;
        return (
          <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
            <View style={isLast && styles.clippedDivider}>
              <TimelineRow
                {...item}
                caseId={arrestCase.id}
                isUnsaved={unsavedEventIds.includes(item.event.id)}
              />
            </View>
          </View>
        );
      }}
      ListFooterComponent={
        <View style={styles.cards}>
          {section === 'timeline' && <Footnote>{describeStart(arrestCase.startedAtMs)}</Footnote>}
          {section === 'causes' && <CauseReview arrestCase={arrestCase} />}
          {section === 'checklist' && <ChecklistReview arrestCase={arrestCase} />}
        </View>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  cards: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  // The rows have no common parent, so each draws its part of the card's outline.
  row: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  clippedDivider: { marginBottom: -1 },
}));
