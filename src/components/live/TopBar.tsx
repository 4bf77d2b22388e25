import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EndCaseSheet } from '@/components/sheets/EndCaseSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { ArrestCase } from '@/domain/arrest-case';
import { formatElapsed } from '@/domain/formatting';
import { useTotalSec } from '@/hooks/useCaseTimers';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { useOverlays } from '@/hooks/useOverlays';
import { SPACING } from '@/theme';

import { PatientButton } from './PatientButton';

export function TopBar({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { openSheet } = useOverlays();
  return (
    <View style={[styles.bar, { height: useLiveLayout().topBarHeight }]}>
      <TotalTime arrestCase={arrestCase} />
      <PatientButton arrestCase={arrestCase} />
      <Button
        variant="secondary"
        size="regular"
        label="End case"
        onPress={() => openSheet(<EndCaseSheet caseId={arrestCase.id} />)}
      />
    </View>
  );
}

function TotalTime({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const totalTime = formatElapsed(useTotalSec(arrestCase));
  return (
    <View accessible role="timer" aria-label={`Total time ${totalTime}`} style={styles.totalTime}>
      <AppText variant="overline" color="neutral">
        Total time
      </AppText>
      <AppText variant="digitsMedium" shrinksToFit testID="elapsed-time">
        {totalTime}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + SPACING.xxs },
  totalTime: { flex: 1 },
});
