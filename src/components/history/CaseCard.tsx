import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PATIENT_ICONS } from '@/components/patient/patient-icons';
import { DeleteCaseDialog } from '@/components/sheets/DeleteCaseDialog';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Touchable } from '@/components/ui/Touchable';
import { formatCaseTitle } from '@/domain/case-history';
import type { CaseListItem } from '@/domain/case-summary';
import { formatElapsed } from '@/domain/formatting';
import { OUTCOME_LABELS } from '@/domain/labels';
import { describePatient } from '@/domain/patient';
import { useOverlays } from '@/hooks/useOverlays';
import { createStyleHook, useColors } from '@/providers/ThemeProvider';
import { SPACING } from '@/theme';

import { OUTCOME_COLORS } from './outcome-colors';

interface CaseCardProps {
  item: CaseListItem;
  isUnsaved: boolean;
}

function describeCard({ item, isUnsaved }: CaseCardProps): string {
  const parts = [
    formatCaseTitle(item.startedAtMs),
    OUTCOME_LABELS[item.outcome],
    item.label,
    describePatient(item.patient),
    `duration ${formatElapsed(item.durationSec)}`,
    isUnsaved && 'unsaved',
  ];
  return parts.filter(Boolean).join(', ');
}

/** One saved case. A tap opens it, and a swipe offers Delete. */
export const CaseCard = memo(function CaseCard({ item, isUnsaved }: CaseCardProps): ReactNode {
  const styles = useStyles();
  const { foreground } = useColors();
  const { openDialog } = useOverlays();
  const { id, patient, outcome, label } = item;

  return (
    <Card style={styles.card}>
      {/* The key keeps a recycled row from passing its open Delete button to another case. */}
      <SwipeToDelete key={id} onDelete={() => openDialog(<DeleteCaseDialog caseId={id} />)}>
        <View style={styles.row}>
          <View
            style={[styles.outcomeBar, { backgroundColor: foreground[OUTCOME_COLORS[outcome]] }]}
          />
          <Touchable
            onPress={() => router.navigate(`/case/${id}`)}
            aria-label={describeCard({ item, isUnsaved })}
            accessibilityHint="Opens this case"
            style={styles.content}
            testID="history-case"
          >
            <View style={styles.titleRow}>
              <AppText variant="heading">{formatCaseTitle(item.startedAtMs)}</AppText>
              <Pill label={OUTCOME_LABELS[outcome]} color={OUTCOME_COLORS[outcome]} />
            </View>
            {label !== null && (
              <AppText variant="bodySmall" color="neutral">
                {label}
              </AppText>
            )}
            <View style={styles.pills}>
              <Pill icon={PATIENT_ICONS[patient.patientType]} label={describePatient(patient)} />
              <Pill icon={Timer} label={formatElapsed(item.durationSec)} />
              {isUnsaved && <Pill icon={RefreshCw} color="critical" label="Unsaved" />}
            </View>
          </Touchable>
        </View>
      </SwipeToDelete>
    </Card>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  outcomeBar: { width: SPACING.xs },
  content: { flex: 1, padding: SPACING.md, paddingLeft: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
}));
