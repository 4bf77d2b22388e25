import { useFonts } from 'expo-font';
import { DefaultTheme, SplashScreen, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { useStores } from '@/providers/AppProvider';
import { useColors } from '@/providers/ThemeProvider';
import { FONT_ASSETS } from '@/theme';

/** Holds the splash screen until fonts and stored state are loaded, then hosts the overlays. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const { dialogStore, hydrationStore, sheetStore } = useStores();
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const isHydrating = useStore(hydrationStore, (state) => state.status === 'loading');
  const isReady = (hasFonts || fontError !== null) && !isHydrating;
  // The navigators paint these colors behind screens, where they show during a transition.
  const { background, surface: card, border } = useColors();
  const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background, card, border },
  };

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <OverlayHost store={dialogStore}>
          <OverlayHost store={sheetStore}>
            <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
          </OverlayHost>
        </OverlayHost>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
