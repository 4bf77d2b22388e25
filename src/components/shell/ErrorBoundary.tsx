import { router } from 'expo-router';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useActiveCase } from '@/hooks/useActiveCase';
import { getActiveCasePath } from '@/hooks/useCaseNavigation';
import { useStores } from '@/providers/AppProvider';

/** Every route exports this. The case, its timers and its alerts live outside React and go on. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { diagnostics, dialogStore, sheetStore } = useStores();
  const activeCase = useActiveCase();

  useEffect(() => {
    void diagnostics.send('screen_crashed', {});
  }, [diagnostics]);

  function recoverScreen(): void {
    // An overlay may have caused the error, and would cause it again.
    sheetStore.getState().removeOverlay();
    dialogStore.getState().removeOverlay();
    void retry();
    router.navigate(activeCase ? getActiveCasePath(activeCase) : '/');
  }

  return (
    <ScreenFrame>
      <FormScrollView>
        <EmptyState
          icon={TriangleAlert}
          color="critical"
          title="This screen stopped working"
          message={
            activeCase
              ? 'Your case is still open, with all its entries.'
              : 'Your saved cases are not affected.'
          }
          action={{
            label: activeCase ? 'Back to the case' : 'Back to Home',
            onPress: recoverScreen,
          }}
        />
      </FormScrollView>
    </ScreenFrame>
  );
}
