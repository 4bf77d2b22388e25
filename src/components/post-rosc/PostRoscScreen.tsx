import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteSheet } from '@/components/sheets/NoteSheet';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Screen } from '@/components/ui/Screen';
import type { ArrestCase } from '@/domain/arrest-case';
import { closeAfterRosc } from '@/domain/case-commands';
import { getEndEvent } from '@/domain/case-queries';
import { undoEventGroup } from '@/domain/event-commands';
import { useCaseActions } from '@/hooks/useCaseActions';
import { useCloseCase } from '@/hooks/useCaseNavigation';
import { useOverlays } from '@/hooks/useOverlays';
import { SPACING } from '@/theme';

import { Checklist } from './Checklist';
import { HandoverSummary } from './HandoverSummary';
import { RoscHeader } from './RoscHeader';

export function PostRoscScreen({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { logNow, runCommand } = useCaseActions(arrestCase.id);
  const closeCase = useCloseCase(arrestCase.id);
  const { openSheet } = useOverlays();
  const roscEvent = getEndEvent(arrestCase);
  if (!roscEvent) return null;

  const actionProps = { variant: 'secondary', size: 'regular', style: styles.action } as const;
  return (
    <Screen
      header={
        <>
          <RoscHeader arrestCase={arrestCase} roscAtMs={roscEvent.atMs} />
          <Button
            variant="criticalOutline"
            label="Pulse lost · resume CPR"
            onPress={() => logNow({ type: 'rearrest' })}
          />
        </>
      }
      footer={
        <>
          <View style={styles.actions}>
            <Button
              {...actionProps}
              icon={History}
              label="Timeline"
              onPress={() => router.navigate('/live/timeline')}
            />
            <Button
              {...actionProps}
              icon={NotebookPen}
              label="Note"
              onPress={() => openSheet(<NoteSheet arrestCase={arrestCase} />)}
            />
            <Button
              {...actionProps}
              label="Undo ROSC"
              onPress={() => runCommand(undoEventGroup(roscEvent.groupId))}
            />
          </View>
          <Button label="Save" onPress={() => closeCase(closeAfterRosc())} />
        </>
      }
    >
      <FormScrollView>
        <HandoverSummary arrestCase={arrestCase} />
        <Checklist arrestCase={arrestCase} />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
