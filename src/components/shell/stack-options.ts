import type { NativeStackNavigationOptions } from 'expo-router';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // Only a swipe from the edge goes back, so that a glove sliding over a button does not.
  fullScreenGestureEnabled: false,
};
