import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Footnote } from '@/components/ui/Footnote';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Touchable } from '@/components/ui/Touchable';
import type { ArrestCase } from '@/domain/arrest-case';
import { setChecklistItem } from '@/domain/case-commands';
import { getChecklistItems } from '@/domain/post-rosc';
import type { ChecklistItem } from '@/domain/post-rosc';
import { useCaseActions } from '@/hooks/useCaseActions';
import { usePressLock } from '@/hooks/usePressLock';
import { SPACING } from '@/theme';

import { ChecklistRow } from './ChecklistRow';

export function Checklist({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const items = getChecklistItems(arrestCase);
  const doneCount = items.filter(({ doneAtMs }) => doneAtMs !== null).length;

  return (
    <>
      <SectionLabel>{`Follow-up · ${doneCount} of ${items.length}`}</SectionLabel>
      <RowCard>
        {items.map((item) => (
          <View key={item.key} style={styles.row}>
            <ChecklistCheckbox caseId={arrestCase.id} item={item} />
            {item.key === 'cause_review' && (
              <View style={styles.link}>
                <IconButton
                  icon={ListChecks}
                  label="Hs & Ts"
                  onPress={() => router.navigate('/live/causes')}
                />
              </View>
            )}
          </View>
        ))}
      </RowCard>
      <Footnote>Suggested targets: check local protocol.</Footnote>
    </>
  );
}

function ChecklistCheckbox({ caseId, item }: { caseId: string; item: ChecklistItem }): ReactNode {
  const { runCommand } = useCaseActions(caseId);
  const { runLocked } = usePressLock();
  const isDone = item.doneAtMs !== null;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      onPress={() => runLocked(() => runCommand(setChecklistItem(item.key, !isDone)))}
      style={styles.checkbox}
    >
      <ChecklistRow item={item} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
  link: { marginRight: SPACING.sm },
});
