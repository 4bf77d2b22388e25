import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { ArrestCase } from '@/domain/arrest-case';
import { openActiveCase } from '@/hooks/useCaseNavigation';

/** Opens the active case with Home below it. A plain `Redirect` would leave History there. */
export function ActiveCaseRedirect({ activeCase }: { activeCase: ArrestCase }): null {
  useFocusEffect(useCallback(() => openActiveCase(activeCase), [activeCase]));
  return null;
}
