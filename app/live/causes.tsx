import { Redirect } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { CausesScreen } from '@/components/causes/CausesScreen';
import { useActiveCase } from '@/hooks/useActiveCase';
import { getActiveCasePath } from '@/hooks/useCaseNavigation';

export { ErrorBoundary } from '@/components/shell/ErrorBoundary';

export default function CausesRoute(): ReactNode {
  const activeCase = useActiveCase();
  const casePath = activeCase && getActiveCasePath(activeCase);
  const [initialCasePath] = useState(casePath);
  // The rhythm sheet opens here too, and a ROSC logged in it leads on to Post-ROSC.
  if (casePath && casePath !== initialCasePath) return <Redirect href={casePath} />;
  return activeCase && <CausesScreen arrestCase={activeCase} />;
}
