import { createContext, use, useEffect } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { createStyleHook } from '@/providers/ThemeProvider';
import type { OverlayStore } from '@/stores/overlay-store';
import { MOTION } from '@/theme';

import { PressGuard } from './PressGuard';

const IsClosingContext = createContext(false);

/** Animates from 0 to 1 when the caller mounts, and back to 0 when its overlay closes. */
export function useOverlayProgress(): SharedValue<number> {
  const isClosing = use(IsClosingContext);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, { duration: MOTION.durationMs }));
  }, [isClosing, progress]);
  return progress;
}

function Backdrop(): ReactNode {
  const styles = useStyles();
  const progress = useOverlayProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]} />;
}

interface OverlayHostProps {
  store: OverlayStore;
  /** The content below the overlay. It is hidden from screen readers while the overlay is open. */
  children: ReactNode;
}

/** Renders an overlay in the root view. Native modals are not used: stacked ones can freeze the UI. */
export function OverlayHost({ store, children }: OverlayHostProps): ReactNode {
  const styles = useStyles();
  const overlay = useStore(store, (state) => state.overlay);
  const isClosing = overlay?.isClosing ?? false;

  useEffect(() => {
    if (isClosing) Keyboard.dismiss();
  }, [isClosing]);

  return (
    <View style={styles.layer}>
      <View collapsable={false} aria-hidden={overlay !== null && !isClosing} style={styles.layer}>
        {children}
      </View>
      {overlay && (
        <IsClosingContext value={isClosing}>
          <Backdrop />
          <PressGuard
            key={overlay.id}
            isBlocked={isClosing}
            aria-hidden={isClosing}
            style={[StyleSheet.absoluteFill, styles.overlay]}
          >
            {overlay.content}
          </PressGuard>
        </IsClosingContext>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  layer: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  overlay: { overflow: 'hidden' },
}));
