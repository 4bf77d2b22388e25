import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import type { ArrestCase } from '@/domain/arrest-case';
import { getPhase } from '@/domain/case-queries';
import { formatCountdown, formatElapsed } from '@/domain/formatting';
import { useActiveCase } from '@/hooks/useActiveCase';
import { useCycleState, useEpinephrineState, useTotalSec } from '@/hooks/useCaseTimers';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { SPACING } from '@/theme';

import { getUrgencyColor } from './urgency-colors';

/** Keeps the three timers in sight where the live screen is covered. Empty outside CPR. */
export function TimerStrip(): ReactNode {
  const activeCase = useActiveCase();
  const { maxFontScale } = useLiveLayout();
  if (!activeCase || getPhase(activeCase) !== 'cpr') return null;
  return (
    <MaxFontScaleContext value={maxFontScale}>
      <TimerPills activeCase={activeCase} />
    </MaxFontScaleContext>
  );
}

function TimerPills({ activeCase }: { activeCase: ArrestCase }): ReactNode {
  const totalSec = useTotalSec(activeCase);
  const cycle = useCycleState(activeCase);
  const epinephrine = useEpinephrineState(activeCase);
  return (
    <View style={styles.strip}>
      <Pill label={`Total ${formatElapsed(totalSec)}`} />
      <Pill
        label={`Cycle ${formatCountdown(cycle.remainingSec)}`}
        color={getUrgencyColor(cycle.urgency, 'neutral')}
      />
      <Pill
        label={`Epinephrine ${epinephrine ? formatElapsed(epinephrine.elapsedSec) : 'none'}`}
        color={getUrgencyColor(epinephrine?.urgency, 'neutral')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
});
