import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Footnote, SectionLabel } from '@/components/ui/SectionLabel';
import { Touchable } from '@/components/ui/Touchable';
import type { ArrestCase } from '@/domain/arrest-case';
import { setChecklistItem } from '@/domain/case-commands';
import { getChecklistItems } from '@/domain/post-rosc';
import { useCaseActions } from '@/hooks/useCaseActions';
import { SPACING } from '@/theme';

import { ChecklistRow } from './ChecklistRow';

export function Checklist({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { runCommand } = useCaseActions(arrestCase.id);
  const items = getChecklistItems(arrestCase);
  const doneCount = items.filter(({ doneAtMs }) => doneAtMs !== null).length;

  return (
    <>
      <SectionLabel>{`Follow-up · ${doneCount} of ${items.length}`}</SectionLabel>
      <RowCard>
        {items.map((item) => (
          <View key={item.key} style={styles.row}>
            <Touchable
              role="checkbox"
              aria-checked={item.doneAtMs !== null}
              onPress={() => runCommand(setChecklistItem(item.key, item.doneAtMs === null))}
              style={styles.checkbox}
            >
              <ChecklistRow item={item} />
            </Touchable>
            {item.key === 'cause_review' && (
              <Button
                variant="secondary"
                size="regular"
                label="Hs & Ts"
                onPress={() => router.navigate('/live/causes')}
                style={styles.link}
              />
            )}
          </View>
        ))}
      </RowCard>
      <Footnote>Suggested targets: check local protocol.</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
  link: { marginRight: SPACING.sm },
});
