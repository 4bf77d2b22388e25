import Pause from 'lucide-react-native/icons/pause';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MetronomeSheet } from '@/components/sheets/MetronomeSheet';
import { usePauseRemainingSec } from '@/hooks/useCaseTimers';
import { useOverlays } from '@/hooks/useOverlays';
import { useSettings } from '@/hooks/useSettings';
import { useStores } from '@/providers/AppProvider';

import { TileButton } from './TileButton';

export function MetronomeToggle(): ReactNode {
  const { isMuted, toggleMute } = useStore(useStores().metronomeStore);
  const { metronomeBpm } = useSettings().settings;
  const pauseRemainingSec = usePauseRemainingSec();
  const { openSheet } = useOverlays();
  const openRateSheet = (): void => openSheet(<MetronomeSheet />);

  const switchProps = {
    role: 'switch',
    'aria-checked': !isMuted,
    'aria-label': `Metronome, ${metronomeBpm} per minute`,
    accessibilityActions: [{ name: 'adjust_rate', label: 'Adjust rate' }],
    onAccessibilityAction: openRateSheet,
    onLongPress: openRateSheet,
    onPress: toggleMute,
  } as const;

  if (pauseRemainingSec !== null) {
    return (
      <TileButton
        {...switchProps}
        icon={Pause}
        color="critical"
        label={`CPR in ${pauseRemainingSec} s`}
      />
    );
  }
  if (isMuted) {
    return (
      <TileButton
        {...switchProps}
        icon={VolumeX}
        color="neutral"
        label={`Muted · ${metronomeBpm}`}
      />
    );
  }
  return <TileButton {...switchProps} icon={Volume2} label={`${metronomeBpm}/min`} />;
}
