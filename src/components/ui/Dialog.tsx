import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useOverlays } from '@/hooks/useOverlays';
import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { useOverlayProgress } from './OverlayHost';
import { OverlayTitle } from './OverlayTitle';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. Open it with `openDialog`; both answers close it. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { closeDialog } = useOverlays();
  const progress = useOverlayProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackHandler(closeDialog);
  useEffect(() => Keyboard.dismiss(), []);

  function confirmAction(): void {
    if (closeDialog()) onConfirm();
  }

  return (
    <View style={styles.container}>
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={closeDialog}
        style={[styles.panel, fadeStyle]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <OverlayTitle title={title} variant="title" />
          <AppText color="neutral" style={styles.message}>
            {message}
          </AppText>
          <Button
            variant="critical"
            label={confirmLabel}
            onPress={confirmAction}
            testID="dialog-confirm"
          />
          <Button variant="secondary" label={cancelLabel} onPress={closeDialog} />
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  panel: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
}));
