import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices, useStores } from '@/providers/AppProvider';

import { useResumeCase } from './useCaseNavigation';

/** Opens the active case when a notification is tapped, unless one of its screens is open. */
export function useNotificationTap(): void {
  const { notifications } = useServices();
  const { caseStore } = useStores();
  const resumeCase = useResumeCase();
  const [rootSegment] = useSegments();

  const handleTap = useEffectEvent(() => {
    const { activeCase } = caseStore.getState();
    if (activeCase && rootSegment !== 'live') resumeCase(activeCase);
  });
  useEffect(() => notifications.subscribeToTap(() => handleTap()), [notifications]);
}
