import { Stack } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RhythmPrompt } from '@/components/live/RhythmPrompt';
import { STACK_OPTIONS } from '@/components/shell/stack-options';
import { getPhase } from '@/domain/case-queries';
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
      <Stack screenOptions={STACK_OPTIONS}>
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
