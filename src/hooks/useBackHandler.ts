import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/providers/AppProvider';

/** Consumes Android's back action while mounted. The most recently mounted caller receives it. */
export function useBackHandler(onBack: () => void): void {
  const { backButton } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => backButton.subscribeToPress(() => handleBack()), [backButton]);
}
