import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText, MaxFontScaleContext } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ArrestCase } from '@/domain/arrest-case';
import { getLastEnteredEvent } from '@/domain/case-queries';
import { undoEventGroup } from '@/domain/event-commands';
import { getTimelineItems } from '@/domain/event-description';
import { useCaseActions } from '@/hooks/useCaseActions';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { usePressLock } from '@/hooks/usePressLock';
import { useUnsavedEventIds } from '@/hooks/useUnsavedEventIds';
import { SPACING } from '@/theme';

import { TimelineRow } from './TimelineRow';

/** The events of the active case, newest first, with Undo on the one entered last. */
export function LiveTimeline({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { timelineRowHeight: rowHeight, maxFontScale } = useLiveLayout();
  const { runCommand } = useCaseActions(arrestCase.id);
  const { isLocked, runLocked } = usePressLock();
  const unsavedEventIds = useUnsavedEventIds();
  const listRef = useRef<FlatList>(null);
  const items = useMemo(() => getTimelineItems(arrestCase).reverse(), [arrestCase]);
  const lastEntered = getLastEnteredEvent(arrestCase);

  const scrollToLastEntered = useEffectEvent(() => {
    const index = items.findIndex(({ event }) => event === lastEntered);
    listRef.current?.scrollToOffset({ offset: Math.max(0, index) * rowHeight, animated: false });
  });
  useEffect(() => scrollToLastEntered(), [lastEntered]);

  return (
    <Card style={styles.card}>
      <MaxFontScaleContext value={maxFontScale}>
        <FlatList
          ref={listRef}
          data={items}
          keyExtractor={({ event }) => event.id}
          getItemLayout={(_items, index) => ({
            length: rowHeight,
            offset: index * rowHeight,
            index,
          })}
          windowSize={5}
          contentContainerStyle={styles.list}
          ListEmptyComponent={EmptyTimeline}
          renderItem={({ item }) => (
            <TimelineRow
              {...item}
              caseId={arrestCase.id}
              height={rowHeight}
              isUnsaved={unsavedEventIds.includes(item.event.id)}
              action={
                item.event === lastEntered && (
                  <UndoButton
                    isLocked={isLocked}
                    onPress={() => runLocked(() => runCommand(undoEventGroup(item.event.groupId)))}
                  />
                )
              }
            />
          )}
        />
      </MaxFontScaleContext>
    </Card>
  );
}

function UndoButton({ isLocked, onPress }: { isLocked: boolean; onPress: () => void }): ReactNode {
  const color = isLocked ? 'neutral' : 'accent';
  return (
    <Touchable disabled={isLocked} onPress={onPress} style={styles.undoButton} testID="undo-event">
      <Icon icon={Undo2} color={color} size="small" />
      <AppText variant="bodyStrong" color={color}>
        Undo
      </AppText>
    </Touchable>
  );
}

function EmptyTimeline(): ReactNode {
  return (
    <View style={styles.empty}>
      <AppText variant="bodySmall" color="neutral" isCentered>
        Each entry appears here with its time.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  list: { flexGrow: 1 },
  empty: { flex: 1, justifyContent: 'center' },
  undoButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
});
