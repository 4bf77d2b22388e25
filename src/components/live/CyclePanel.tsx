import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RhythmSheet } from '@/components/sheets/RhythmSheet';
import { Button } from '@/components/ui/Button';
import type { ArrestCase } from '@/domain/arrest-case';
import { useCaseActions } from '@/hooks/useCaseActions';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { useOverlays } from '@/hooks/useOverlays';
import { usePressLock } from '@/hooks/usePressLock';
import { useStores } from '@/providers/AppProvider';
import { SPACING } from '@/theme';

import { CycleRing } from './CycleRing';
import { MetronomeToggle } from './MetronomeToggle';
import { NextStepCue } from './NextStepCue';
import { TileButton } from './TileButton';

export function CyclePanel({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { metronomeStore } = useStores();
  const { openSheet } = useOverlays();
  const { isCompact, ringSize } = useLiveLayout();
  const gapStyle = { gap: isCompact ? SPACING.xs : SPACING.xs + SPACING.xxs };

  function startRhythmCheck(): void {
    metronomeStore.getState().startPause();
    openSheet(<RhythmSheet arrestCase={arrestCase} />);
  }

  return (
    <View style={styles.panel}>
      <CycleRing arrestCase={arrestCase} size={ringSize} />
      <View style={[styles.controls, gapStyle, { height: ringSize }]}>
        <NextStepCue arrestCase={arrestCase} />
        <Button
          variant="accent"
          size="regular"
          icon={Activity}
          label="Rhythm check"
          onPress={startRhythmCheck}
        />
        <View style={[styles.row, gapStyle]}>
          <MetronomeToggle />
          <RestartCycleButton caseId={arrestCase.id} />
        </View>
      </View>
    </View>
  );
}

function RestartCycleButton({ caseId }: { caseId: string }): ReactNode {
  const { logNow } = useCaseActions(caseId);
  const { isLocked, runLocked } = usePressLock();
  return (
    <TileButton
      icon={isLocked ? Check : RotateCcw}
      label={isLocked ? 'Logged' : 'Restart cycle'}
      color={isLocked ? 'success' : undefined}
      onPress={() => runLocked(() => logNow({ type: 'cycle' }))}
    />
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: SPACING.sm + SPACING.xxs },
  controls: { flex: 1 },
  row: { flexDirection: 'row' },
});
