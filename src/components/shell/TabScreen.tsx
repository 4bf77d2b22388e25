import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useActiveCase } from '@/hooks/useActiveCase';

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
          <ActiveCaseBanner />
        </>
      }
    >
      {children}
    </Screen>
  );
}

function ActiveCaseBanner(): ReactNode {
  const activeCase = useActiveCase();
  // Tabs stay mounted below the live screen, where their timers need not tick.
  return useIsFocused() && activeCase && <ResumeBanner activeCase={activeCase} />;
}
