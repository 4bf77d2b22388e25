import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UrgencyBackground } from '@/components/live/UrgencyBackground';
import { getUrgencyColor } from '@/components/live/urgency-colors';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import type { ArrestCase } from '@/domain/arrest-case';
import { describeVolume } from '@/domain/dosing';
import type { DoseSuggestion } from '@/domain/dosing';
import { formatElapsed } from '@/domain/formatting';
import { ROUTE_LABELS } from '@/domain/labels';
import type { Urgency } from '@/domain/timers';
import { getDefaultRoute, getNextDoseNumber, suggestNextDose } from '@/domain/treatment-queries';
import { useEpinephrineState } from '@/hooks/useCaseTimers';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { useOverlays } from '@/hooks/useOverlays';
import { RADIUS, SPACING } from '@/theme';

import { DrugLogButton } from './DrugLogButton';
import { DrugSheet } from './DrugSheet';
import { TreatmentCaption, TreatmentRow } from './TreatmentRow';
import { TREATMENT_ICONS } from './treatment-icons';

const URGENCY_LABELS: Record<Urgency, string> = {
  normal: 'ago',
  warning: 'Due',
  critical: 'Overdue',
};

/** Returns the volume of each dose that the button offers, or the formula if it offers none. */
function describePreparation({ doseMg, exactDoseMg, formulaText }: DoseSuggestion): string {
  const dosesMg = [doseMg, exactDoseMg].filter((value) => value !== null);
  return dosesMg.length > 0 ? describeVolume('epinephrine', ...dosesMg) : (formulaText ?? '');
}

export function EpinephrineRow({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { openSheet } = useOverlays();
  const suggestion = suggestNextDose(arrestCase, 'epinephrine');
  const doseNumber = getNextDoseNumber(arrestCase, 'epinephrine');
  const openDrugSheet = (): void =>
    openSheet(<DrugSheet arrestCase={arrestCase} drug="epinephrine" />);

  return (
    <TreatmentRow
      badge={<EpinephrineBadge arrestCase={arrestCase} />}
      title="Epinephrine"
      height={useLiveLayout().epinephrineRowHeight}
      highlight={<EpinephrineHighlight arrestCase={arrestCase} />}
      onOpenSheet={openDrugSheet}
      testID="open-epinephrine"
      logButton={
        <DrugLogButton
          arrestCase={arrestCase}
          drug="epinephrine"
          loggedCount={doseNumber - 1}
          caption={`Dose ${doseNumber} · ${ROUTE_LABELS[getDefaultRoute(arrestCase)]}`}
          onOpenSheet={openDrugSheet}
          testID="log-epinephrine"
        />
      }
    >
      <EpinephrineTime arrestCase={arrestCase} />
      <TreatmentCaption>{describePreparation(suggestion)}</TreatmentCaption>
    </TreatmentRow>
  );
}

function EpinephrineHighlight({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const urgency = useEpinephrineState(arrestCase)?.urgency ?? 'normal';
  return (
    <UrgencyBackground
      urgency={urgency}
      style={[styles.highlight, urgency !== 'normal' && styles.dueHighlight]}
      testID="epinephrine-background"
    />
  );
}

function EpinephrineBadge({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const urgency = useEpinephrineState(arrestCase)?.urgency;
  if (urgency === 'critical') return <IconBadge icon={TriangleAlert} color="critical" />;
  if (urgency === 'warning') return <IconBadge icon={BellRing} color="warning" />;
  return <IconBadge {...TREATMENT_ICONS.epinephrine} />;
}

function EpinephrineTime({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const state = useEpinephrineState(arrestCase);
  if (!state) {
    return (
      <AppText variant="digitsSmall" color="neutral" testID="epinephrine-time">
        None given
      </AppText>
    );
  }
  return (
    <View style={styles.timeRow}>
      <AppText
        variant="digits"
        color={getUrgencyColor(state.urgency, 'primary')}
        testID="epinephrine-time"
      >
        {formatElapsed(state.elapsedSec)}
      </AppText>
      <AppText variant="label" color={getUrgencyColor(state.urgency, 'neutral')}>
        {URGENCY_LABELS[state.urgency]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: { borderRadius: RADIUS.card, borderWidth: 1 },
  dueHighlight: { borderWidth: 2 },
  timeRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs + SPACING.xxs },
});
