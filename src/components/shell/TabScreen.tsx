import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import { ResumeBanner } from './ResumeBanner';

/** The frame of a tab. While a case is active it shows the way back to it. */
export function TabScreen({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen
      hasTabBar
      header={
        <>
          {header}
          <ResumeBanner />
        </>
      }
    >
      {children}
    </Screen>
  );
}
