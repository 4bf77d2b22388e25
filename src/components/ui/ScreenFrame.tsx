import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/providers/ThemeProvider';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme';

import { PressGuard } from './PressGuard';

export interface ScreenFrameProps {
  /** The tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** The background, safe area, readable width and double-tap guard of every screen. */
export function ScreenFrame({ hasTabBar = false, children }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingTop = Math.max(insets.top, SPACING.sm);
  const paddingBottom = hasTabBar ? 0 : Math.max(insets.bottom, SPACING.sm);
  return (
    <View role="main" style={[styles.background, { paddingTop, paddingBottom }]}>
      <PressGuard style={styles.column}>{children}</PressGuard>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
