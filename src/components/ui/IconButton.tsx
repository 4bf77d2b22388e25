import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS } from '@/theme';
import type { ForegroundColor } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  color?: ForegroundColor;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, color, disabled, onPress }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon icon={icon} color={disabled ? 'neutral' : color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { backgroundColor: colors.fill, borderColor: colors.fill },
}));
