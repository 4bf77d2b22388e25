import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProvider } from '@/providers/AppProvider';
import type { Services } from '@/services/services';
import { startApp } from '@/stores/start-app';

/** Starts the app on `services`. The release entry and the dev entry differ only in those. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const stores = startApp(services);

  registerRootComponent(function App(): ReactNode {
    return (
      <AppProvider services={services} stores={stores}>
        <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />
      </AppProvider>
    );
  });
}
