import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/providers/AppProvider';
import { createStyleHook } from '@/providers/ThemeProvider';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { PressGuard } from './PressGuard';
import { Touchable } from './Touchable';

/** Shows the toast store's message in the layout flow, so that it covers no control. */
export function Toast({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { toast, dismissToast } = useStore(useStores().toastStore);
  if (!toast) return null;

  const { id, message, action } = toast;
  return (
    <View style={[styles.toast, style]}>
      <AppText variant="label" color="inverse" numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressGuard key={id}>
          <Touchable
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="headingSmall" color="inverse" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        </PressGuard>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: colors.foreground.primary,
  },
  message: { flex: 1, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
