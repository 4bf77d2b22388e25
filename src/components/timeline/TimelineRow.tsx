import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TREATMENT_ICONS } from '@/components/treatment/treatment-icons';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Touchable } from '@/components/ui/Touchable';
import type { CaseEvent } from '@/domain/case-event';
import { canDeleteEvent, deleteEvent } from '@/domain/event-commands';
import type { TimelineItem } from '@/domain/event-description';
import { formatClockTime, formatElapsed } from '@/domain/formatting';
import { useCaseActions } from '@/hooks/useCaseActions';
import { useOverlays } from '@/hooks/useOverlays';
import { useStores } from '@/providers/AppProvider';
import { createStyleHook, useColors } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';
import type { ColorRole } from '@/theme';

import { EventEditor } from './EventEditor';

interface TimelineRowProps extends TimelineItem {
  caseId: string;
  isUnsaved: boolean;
  /** Limits the text to two lines. Without it the row grows to show all of it. */
  height?: number;
  /** A second target, in place of the chevron. */
  action?: ReactNode;
}

function getEventColor({ detail }: CaseEvent): ColorRole {
  if (detail.type === 'shock') return TREATMENT_ICONS.shock.color;
  if (detail.type === 'drug' && detail.drug !== 'other') return TREATMENT_ICONS[detail.drug].color;
  if (detail.type === 'rosc') return 'success';
  return detail.type === 'rearrest' ? 'critical' : 'neutral';
}

/** One event. A tap opens the form that logged it, and a swipe offers Delete. */
export const TimelineRow = memo(function TimelineRow({
  caseId,
  event,
  description,
  elapsedSec,
  isUnsaved,
  height,
  action,
}: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const { foreground } = useColors();
  const { caseStore } = useStores();
  const { runCommand } = useCaseActions(caseId);
  const { openSheet } = useOverlays();

  function openEditor(): void {
    // Read at the tap: as a prop, the case would render every row again for each new event.
    const arrestCase = caseStore.getState().findCase(caseId);
    if (arrestCase) openSheet(<EventEditor arrestCase={arrestCase} event={event} />);
  }

  const row = (
    <View style={[styles.row, { height }]}>
      <Touchable
        onPress={openEditor}
        accessibilityHint="Edits this entry"
        style={[styles.entry, !height && styles.growingEntry]}
        testID="timeline-event"
      >
        <View>
          <AppText variant="headingSmall" style={styles.time}>
            {formatElapsed(elapsedSec)}
          </AppText>
          <AppText variant="caption" color="neutral" style={styles.time}>
            {formatClockTime(event.atMs)}
          </AppText>
        </View>
        {isUnsaved ? (
          <Icon icon={CircleAlert} color="critical" size="small" />
        ) : (
          <View style={[styles.dot, { backgroundColor: foreground[getEventColor(event)] }]} />
        )}
        <AppText
          variant="bodyStrong"
          numberOfLines={height ? 2 : undefined}
          style={styles.description}
        >
          {description}
          {isUnsaved && (
            <AppText variant="captionStrong" color="critical">
              {' ·\u00a0unsaved'}
            </AppText>
          )}
          {event.editedAtMs !== null && (
            <AppText variant="caption" color="neutral">
              {' ·\u00a0edited'}
            </AppText>
          )}
        </AppText>
        {!action && <Icon icon={ChevronRight} color="neutral" size="small" />}
      </Touchable>
      {action}
    </View>
  );

  if (!canDeleteEvent(event)) return row;
  return <SwipeToDelete onDelete={() => runCommand(deleteEvent(event.id))}>{row}</SwipeToDelete>;
});

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    paddingRight: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingLeft: SPACING.md,
  },
  growingEntry: { paddingVertical: SPACING.sm },
  time: { fontVariant: ['tabular-nums'] },
  dot: { width: 8, height: 8, margin: SPACING.xs, borderRadius: RADIUS.pill },
  description: { flex: 1 },
}));
