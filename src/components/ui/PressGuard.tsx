import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { PRESS_GUARD_MS } from '@/stores/overlay-store';

interface PressGuardProps extends ViewProps {
  isBlocked?: boolean;
}

/**
 * Absorbs presses for its first 400 ms, and while `isBlocked`. New controls therefore never receive
 * a tap that was meant for what they replaced.
 */
export function PressGuard({ isBlocked = false, style, ...viewProps }: PressGuardProps): ReactNode {
  const [isNew, setNew] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setNew(false), PRESS_GUARD_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View
      collapsable={false}
      style={[style, (isNew || isBlocked) && styles.blocked]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'box-only' },
});
