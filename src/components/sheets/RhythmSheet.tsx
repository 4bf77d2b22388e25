import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { ShockSheet } from '@/components/treatment/ShockSheet';
import { MaxFontScaleContext } from '@/components/ui/AppText';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { IconBadge } from '@/components/ui/IconBadge';
import { OptionCard } from '@/components/ui/OptionCard';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { describeMissedAlerts, getMissedAlerts } from '@/domain/alerts';
import type { ArrestCase } from '@/domain/arrest-case';
import { isShockableRhythm } from '@/domain/case-event';
import type { EventDetail, Rhythm } from '@/domain/case-event';
import { getPatient } from '@/domain/case-queries';
import { getCycleStartedAtMs } from '@/domain/timers';
import { hasShockForRhythm } from '@/domain/treatment-queries';
import { useActiveCase } from '@/hooks/useActiveCase';
import { useCaseActions } from '@/hooks/useCaseActions';
import { usePauseRemainingSec } from '@/hooks/useCaseTimers';
import { useOverlays } from '@/hooks/useOverlays';
import { usePressLock } from '@/hooks/usePressLock';
import { useServices, useStores } from '@/providers/AppProvider';
import { FIXED_AREA_MAX_FONT_SCALE } from '@/theme';

import { RhythmOptions } from './RhythmOptions';

export function RhythmSheet({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { clock } = useServices();
  const { feedback } = useStores();
  const { logNow } = useCaseActions(arrestCase.id);
  const { openSheet, closeSheet } = useOverlays();
  const { runLocked } = usePressLock();

  function selectRhythm(rhythm: Rhythm): void {
    if (rhythm === 'organized') {
      openSheet(<PulseSheet arrestCase={arrestCase} />);
      return;
    }
    const updatedCase = logNow({ type: 'rhythm', rhythm });
    const rhythmAtMs = clock.getNowMs();
    if (updatedCase && isShockableRhythm(rhythm) && !hasShockForRhythm(updatedCase, rhythmAtMs)) {
      feedback.signalAlert(['shockable_rhythm']);
      openSheet(<ShockSheet arrestCase={updatedCase} rhythmAtMs={rhythmAtMs} />);
    } else {
      closeSheet();
    }
  }

  return (
    <RhythmCheckStep title="Rhythm check">
      <MissedAlerts sinceMs={getCycleStartedAtMs(arrestCase)} />
      <RhythmOptions onSelect={(rhythm) => runLocked(() => selectRhythm(rhythm))} />
    </RhythmCheckStep>
  );
}

/** The sheet covers the banner that lists missed alerts, so it repeats those of its cycle. */
function MissedAlerts({ sinceMs }: { sinceMs: number }): ReactNode {
  const activeCase = useActiveCase();
  if (!activeCase) return null;
  const alerts = getMissedAlerts(activeCase).filter(({ deadlineAtMs }) => deadlineAtMs > sinceMs);
  return (
    alerts.length > 0 && <FieldMessage color="critical" message={describeMissedAlerts(alerts)} />
  );
}

function PulseSheet({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { logNow } = useCaseActions(arrestCase.id);
  const { closeSheet } = useOverlays();
  const isPediatric = getPatient(arrestCase).patientType === 'pediatric';

  function submitAnswer(...details: EventDetail[]): void {
    if (closeSheet()) logNow(...details);
  }

  return (
    <RhythmCheckStep title="Pulse present?">
      {isPediatric && (
        <FieldMessage color="warning" message="Under 60/min with poor perfusion: continue CPR" />
      )}
      <OptionCard
        isLarge
        title="Yes"
        subtitle="Logs ROSC and stops the timers"
        leading={<IconBadge icon={HeartPulse} color="success" />}
        onPress={() => submitAnswer({ type: 'rhythm', rhythm: 'organized' }, { type: 'rosc' })}
      />
      {isPediatric && (
        <OptionCard
          isLarge
          title="Slow pulse · continue CPR"
          subtitle="Logs the rhythm, without ROSC"
          leading={<IconBadge icon={Heart} color="warning" />}
          onPress={() => submitAnswer({ type: 'rhythm', rhythm: 'organized' })}
        />
      )}
      <OptionCard
        isLarge
        title="No"
        subtitle="Logs PEA. Continue CPR"
        leading={<IconBadge icon={HeartOff} color="critical" />}
        onPress={() => submitAnswer({ type: 'rhythm', rhythm: 'pea' })}
      />
    </RhythmCheckStep>
  );
}

function RhythmCheckStep({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { metronomeStore, rhythmPromptStore } = useStores();

  function postponeCheck(): void {
    metronomeStore.getState().endPause();
    // The cycle may have ended while this sheet was open, which must not reopen it.
    rhythmPromptStore.getState().setPendingAlert(null);
  }

  return (
    <Sheet
      title={title}
      accessory={<PauseCountdown />}
      cancelLabel="Not now"
      onDismiss={postponeCheck}
    >
      {/* Every answer has to be in reach without scrolling. */}
      <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </Sheet>
  );
}

function PauseCountdown(): ReactNode {
  const remainingSec = usePauseRemainingSec();
  return (
    remainingSec !== null && <Pill color="critical" label={`Resume CPR in ${remainingSec} s`} />
  );
}
