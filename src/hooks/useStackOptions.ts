import type { NativeStackNavigationOptions } from 'expo-router';

import { useColors } from '@/providers/ThemeProvider';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    contentStyle: { backgroundColor: useColors().background },
    // Only a swipe from the edge goes back, so that a glove sliding over a button does not.
    fullScreenGestureEnabled: false,
  };
}
