import { useIsFocused } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EndIdleCaseSheet } from '@/components/sheets/EndCaseSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { getMissedAlerts } from '@/domain/alerts';
import type { ArrestCase } from '@/domain/arrest-case';
import { closeAfterRosc } from '@/domain/case-commands';
import { getPatient, getPhase } from '@/domain/case-queries';
import { formatCount, formatElapsed } from '@/domain/formatting';
import { PATIENT_TYPE_LABELS } from '@/domain/patient';
import { getTotalSec, isCaseIdle } from '@/domain/timers';
import { useActiveCase } from '@/hooks/useActiveCase';
import { useCloseCase, useResumeCase } from '@/hooks/useCaseNavigation';
import { useCycleState, useEpinephrineState } from '@/hooks/useCaseTimers';
import { useNowMs } from '@/hooks/useNowMs';
import { useOverlays } from '@/hooks/useOverlays';
import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

/** Returns the most urgent fact about the case, so that a tone heard on a tab has a visible cause. */
function useCaseStatusText(activeCase: ArrestCase): string | null {
  const cycle = useCycleState(activeCase);
  const epinephrine = useEpinephrineState(activeCase);
  const missedCount = getMissedAlerts(activeCase).length;
  if (getPhase(activeCase) === 'post_rosc') return 'ROSC';
  if (missedCount > 0) return formatCount(missedCount, 'missed alert');
  if (cycle.urgency === 'critical') return 'rhythm check due';
  return epinephrine && epinephrine.urgency !== 'normal' ? 'epinephrine due' : null;
}

/** The way back to the active case, and the way to close one that was left open. Empty without one. */
export function ResumeBanner(): ReactNode {
  const activeCase = useActiveCase();
  // Tabs stay mounted below the live screen, where their timers need not tick.
  return useIsFocused() && activeCase && <ActiveCaseBanner activeCase={activeCase} />;
}

function ActiveCaseBanner({ activeCase }: { activeCase: ArrestCase }): ReactNode {
  const styles = useStyles();
  const { openSheet } = useOverlays();
  const resumeCase = useResumeCase();
  const closeCase = useCloseCase(activeCase.id);
  const nowMs = useNowMs(activeCase.startedAtMs);
  const details = [
    PATIENT_TYPE_LABELS[getPatient(activeCase).patientType],
    useCaseStatusText(activeCase),
  ];
  const hasRosc = getPhase(activeCase) === 'post_rosc';
  const isIdle = isCaseIdle(activeCase, nowMs);
  const actionProps = { variant: 'secondary', size: 'regular', style: styles.action } as const;

  return (
    <View style={styles.banner}>
      <Touchable onPress={() => resumeCase(activeCase)} style={styles.resumeTarget}>
        <View style={[styles.dot, hasRosc && styles.roscDot]} />
        <View style={styles.text}>
          <AppText variant="heading" color="inverse">
            Resume active case
          </AppText>
          <AppText variant="caption" color="inverse">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <AppText variant="digitsSmall" color="inverse">
          {formatElapsed(getTotalSec(activeCase, nowMs))}
        </AppText>
        <Icon icon={ChevronRight} color="inverse" />
      </Touchable>
      {isIdle && hasRosc && (
        <Button {...actionProps} label="Save" onPress={() => closeCase(closeAfterRosc())} />
      )}
      {isIdle && !hasRosc && (
        <Button
          {...actionProps}
          label="End case"
          onPress={() => openSheet(<EndIdleCaseSheet arrestCase={activeCase} />)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ foreground }) => ({
  banner: { borderRadius: RADIUS.card, backgroundColor: foreground.primary },
  resumeTarget: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  dot: {
    width: 10,
    height: 10,
    marginRight: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: foreground.critical,
  },
  roscDot: { backgroundColor: foreground.success },
  text: { flex: 1 },
  action: { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm },
}));
