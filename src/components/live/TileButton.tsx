import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { TouchableProps } from '@/components/ui/Touchable';
import { createStyleHook, useColors } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';
import type { ColorRole } from '@/theme';

interface TileButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: LucideIcon;
  label: string;
  /** Tints the button while it is in an unusual state. */
  color?: ColorRole;
}

/** A button with its icon above its label. Siblings share the width of their row equally. */
export function TileButton({ icon, label, color, ...touchableProps }: TileButtonProps): ReactNode {
  const styles = useStyles();
  const { tint } = useColors();
  return (
    <Touchable
      style={[styles.button, color && { backgroundColor: tint[color] }]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} />
      <View style={styles.label}>
        <AppText variant="micro" color={color} isCentered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.xxs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The same height for one line and two keeps the icons of a row level.
  label: { flexGrow: 1, maxHeight: '48%', justifyContent: 'center' },
}));
