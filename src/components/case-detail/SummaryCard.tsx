import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTCOME_COLORS } from '@/components/history/outcome-colors';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import type { Rhythm } from '@/domain/case-event';
import type { CaseListItem } from '@/domain/case-summary';
import { OUTCOME_LABELS, RHYTHM_LABELS } from '@/domain/labels';
import { describePatient } from '@/domain/patient';
import { useOverlays } from '@/hooks/useOverlays';
import { SPACING } from '@/theme';

import { EditCaseSheet } from './EditCaseSheet';

interface SummaryCardProps {
  listItem: CaseListItem;
  firstRhythm: Rhythm | null;
}

export function SummaryCard({ listItem, firstRhythm }: SummaryCardProps): ReactNode {
  const { openSheet } = useOverlays();
  const { label, outcome, patient } = listItem;
  const rhythmText = firstRhythm
    ? `first rhythm ${RHYTHM_LABELS[firstRhythm]}`
    : 'no rhythm logged';

  return (
    <Card>
      <Touchable
        onPress={() => openSheet(<EditCaseSheet listItem={listItem} />)}
        accessibilityHint="Edits the label and the outcome"
        style={styles.content}
        testID="edit-case"
      >
        <View style={styles.text}>
          <AppText variant="heading" color={label === null ? 'accent' : 'primary'}>
            {label ?? 'Add a label'}
          </AppText>
          <AppText variant="caption" color="neutral">
            {describePatient(patient)} · {rhythmText}
          </AppText>
        </View>
        <View style={styles.outcome}>
          <Pill label={OUTCOME_LABELS[outcome]} color={OUTCOME_COLORS[outcome]} />
          <Icon icon={Pencil} color="neutral" />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  text: { flexGrow: 1, flexBasis: '55%', gap: SPACING.xxs },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
