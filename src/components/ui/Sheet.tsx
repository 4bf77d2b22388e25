import type { ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { TimerStrip } from '@/components/live/TimerStrip';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useOverlays } from '@/hooks/useOverlays';
import { createStyleHook } from '@/providers/ThemeProvider';
import { FIXED_AREA_MAX_FONT_SCALE, MAX_CONTENT_WIDTH, MOTION, RADIUS, SPACING } from '@/theme';

import { MaxFontScaleContext } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FormScrollView } from './FormScrollView';
import { useOverlayProgress } from './OverlayHost';
import { OverlayTitle } from './OverlayTitle';
import { PressGuard } from './PressGuard';

const DISMISS_DRAG_DISTANCE = 80;

export interface SheetProps {
  title: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  /** The main button, beside Cancel. */
  confirmAction?: { label: string; onPress: () => void };
  cancelLabel?: string;
  /** Whether dismissing the sheet would lose typed input, in which case it asks first. */
  isDirty?: boolean;
  /** Called when the user dismisses the sheet: by Cancel, the backdrop, a swipe or Android back. */
  onDismiss?: () => void;
  /** Set by a step of a form. A dismissal then calls it and leaves the sheet open. */
  onBack?: () => void;
  children: ReactNode;
}

/** The app's one bottom sheet. Open it with `openSheet`. During CPR it shows the timers. */
export function Sheet({
  title,
  accessory,
  confirmAction,
  cancelLabel = 'Cancel',
  isDirty = false,
  onDismiss,
  onBack,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeSheet, openDialog } = useOverlays();
  const progress = useOverlayProgress();
  const dragDistance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - progress.get()) * 100}%` },
      { translateY: dragDistance.get() },
    ],
  }));

  function dismissSheet(): void {
    if (onBack) onBack();
    else if (closeSheet()) onDismiss?.();
  }

  function requestDismissal(): void {
    if (!isDirty) {
      dismissSheet();
      return;
    }
    openDialog(
      <Dialog
        title="Discard what you typed?"
        message="It has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={dismissSheet}
      />,
    );
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(requestDismissal);
      dragDistance.set(withTiming(0, { duration: MOTION.durationMs }));
    });

  useBackHandler(requestDismissal);

  // The guard also covers a new step that a form renders within the same overlay.
  return (
    <PressGuard style={styles.guard}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.xs }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : requestDismissal())}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestDismissal}
          style={[styles.panel, { paddingBottom: insets.bottom + SPACING.sm }, slideStyle]}
        >
          <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header}>
                <View style={styles.handle} />
                <TimerStrip />
                <View style={styles.titleRow}>
                  <OverlayTitle title={title} variant="screenTitle" />
                  {accessory}
                </View>
              </View>
            </GestureDetector>
          </MaxFontScaleContext>
          <FormScrollView>{children}</FormScrollView>
          <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
            <View style={styles.footer}>
              <Button
                variant="secondary"
                label={cancelLabel}
                onPress={requestDismissal}
                style={!confirmAction && styles.mainButton}
              />
              {confirmAction && (
                <Button {...confirmAction} style={styles.mainButton} testID="sheet-confirm" />
              )}
            </View>
          </MaxFontScaleContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </PressGuard>
  );
}

const useStyles = createStyleHook((colors) => ({
  guard: { flex: 1 },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xxs,
  },
  footer: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  mainButton: { flex: 1 },
}));
