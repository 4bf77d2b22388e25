import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { NoteSheet } from '@/components/sheets/NoteSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow, RowButton } from '@/components/ui/ButtonRow';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Screen } from '@/components/ui/Screen';
import type { ArrestCase } from '@/domain/arrest-case';
import { closeAfterRosc } from '@/domain/case-commands';
import { getEndEvent } from '@/domain/case-queries';
import { undoEventGroup } from '@/domain/event-commands';
import { useCaseActions } from '@/hooks/useCaseActions';
import { useCloseCase } from '@/hooks/useCaseNavigation';
import { useOverlays } from '@/hooks/useOverlays';

import { Checklist } from './Checklist';
import { HandoverSummary } from './HandoverSummary';
import { RoscHeader } from './RoscHeader';

export function PostRoscScreen({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { logNow, runCommand } = useCaseActions(arrestCase.id);
  const closeCase = useCloseCase(arrestCase.id);
  const { openSheet } = useOverlays();
  const roscEvent = getEndEvent(arrestCase);
  if (!roscEvent) return null;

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
          <ButtonRow>
            <RowButton
              icon={History}
              label="Timeline"
              onPress={() => router.navigate('/live/timeline')}
            />
            <RowButton
              icon={NotebookPen}
              label="Note"
              onPress={() => openSheet(<NoteSheet arrestCase={arrestCase} />)}
            />
            <RowButton
              label="Undo ROSC"
              onPress={() => runCommand(undoEventGroup(roscEvent.groupId))}
            />
          </ButtonRow>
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
