import type { ReactNode } from 'react';

import { HistoryScreen } from '@/components/history/HistoryScreen';

export { ErrorBoundary } from '@/components/shell/ErrorBoundary';

export default function HistoryRoute(): ReactNode {
  return <HistoryScreen />;
}
