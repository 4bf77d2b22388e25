import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, useColors } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';
import type { ColorRole } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorRole;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Fills the body of a screen that has nothing to show, or that failed. */
export function EmptyState({
  icon,
  color = 'accent',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { tint } = useColors();
  return (
    <View style={styles.container}>
      <View style={styles.outerRing}>
        <View style={[styles.disc, { backgroundColor: tint[color] }]}>
          <Icon icon={icon} color={color} size="hero" />
        </View>
      </View>
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="bodySmall" color="neutral" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  outerRing: {
    padding: SPACING.lg + SPACING.xs,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  disc: { padding: SPACING.xl, borderRadius: RADIUS.pill },
  action: { marginTop: SPACING.lg, minWidth: 200 },
}));
