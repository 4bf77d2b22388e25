import { Stack } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RhythmPrompt } from '@/components/live/RhythmPrompt';
import { getPhase } from '@/domain/case-queries';
import { useStackOptions } from '@/hooks/useStackOptions';
import { useStores } from '@/providers/AppProvider';

/** The screens of the active case. Its phase decides which of them exist. */
export default function LiveLayout(): ReactNode {
  const { caseStore, metronomeStore } = useStores();
  const caseId = useStore(caseStore, ({ activeCase }) => activeCase?.id);
  const hasRosc = useStore(
    caseStore,
    ({ activeCase }) => activeCase !== null && getPhase(activeCase) === 'post_rosc',
  );

  useEffect(() => {
    if (caseId) metronomeStore.getState().startMetronome(caseId);
  }, [caseId, metronomeStore]);

  return (
    <>
      <RhythmPrompt />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={!hasRosc}>
          <Stack.Screen name="index" options={{ animation: 'none' }} />
        </Stack.Protected>
        <Stack.Protected guard={hasRosc}>
          <Stack.Screen name="post-rosc" options={{ animation: 'none' }} />
          <Stack.Screen name="timeline" />
        </Stack.Protected>
        <Stack.Screen name="causes" />
      </Stack>
    </>
  );
}
