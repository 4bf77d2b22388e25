import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { useStores } from '@/providers/AppProvider';
import { FONT_ASSETS } from '@/theme';

/** Holds the splash screen until fonts and stored state are loaded, then hosts the overlays. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const { dialogStore, hydrationStore, sheetStore } = useStores();
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const isHydrating = useStore(hydrationStore, (state) => state.status === 'loading');
  const isReady = (hasFonts || fontError !== null) && !isHydrating;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <OverlayHost store={dialogStore}>
          <OverlayHost store={sheetStore}>{children}</OverlayHost>
        </OverlayHost>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
