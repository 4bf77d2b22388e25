import { BackHandler } from 'react-native';

import type { BackButton } from './interfaces';

export function createBackButton(): BackButton {
  return {
    subscribeToPress(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
