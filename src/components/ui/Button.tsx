import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { createStyleHook } from '@/providers/ThemeProvider';
import { LARGE_TARGET_SIZE, RADIUS, SPACING } from '@/theme';
import type { ForegroundColor } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'inverse',
  accent: 'inverse',
  critical: 'inverse',
  secondary: 'primary',
  criticalOutline: 'critical',
} satisfies Record<string, ForegroundColor>;

type ButtonVariant = keyof typeof LABEL_COLORS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  size?: 'regular' | 'large';
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { disabled } = touchableProps;
  const color = disabled ? 'neutral' : LABEL_COLORS[variant];
  return (
    <Touchable
      style={[styles.button, styles[size], styles[disabled ? 'disabled' : variant], style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={color} size={size === 'large' ? 'regular' : 'small'} />}
      <AppText
        variant={size === 'large' ? 'button' : 'bodyStrong'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ foreground, surface, border, fill }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  regular: { gap: SPACING.xs + SPACING.xxs, paddingHorizontal: SPACING.md },
  large: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, minHeight: LARGE_TARGET_SIZE },
  label: { flexShrink: 1 },
  primary: { backgroundColor: foreground.primary },
  accent: { backgroundColor: foreground.accent },
  critical: { backgroundColor: foreground.critical },
  secondary: { backgroundColor: surface, borderWidth: 1, borderColor: border },
  criticalOutline: { backgroundColor: surface, borderWidth: 1, borderColor: foreground.critical },
  disabled: { backgroundColor: fill },
}));
