import type { ReactNode } from 'react';

import { LiveScreen } from '@/components/live/LiveScreen';
import { useActiveCase } from '@/hooks/useActiveCase';

export { ErrorBoundary } from '@/components/shell/ErrorBoundary';

export default function LiveRoute(): ReactNode {
  const activeCase = useActiveCase();
  return activeCase && <LiveScreen arrestCase={activeCase} />;
}
