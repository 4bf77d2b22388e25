import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

import { Card } from './Card';
import { EmptyState } from './EmptyState';

const SKELETON_TITLE_WIDTHS = ['60%', '45%', '55%'] as const;

/** Skeleton cards, shown while saved cases are read. */
export function LoadingState(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <View style={[styles.bar, { width }]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </View>
  );
}

export function LoadErrorState({
  title,
  onRetry,
}: {
  title: string;
  onRetry: () => void;
}): ReactNode {
  return (
    <EmptyState
      icon={Database}
      color="critical"
      title={title}
      message="Nothing was deleted. If trying again does not help, restart the app."
      action={{ label: 'Try again', onPress: () => onRetry() }}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { gap: SPACING.sm },
  card: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  bar: { width: '30%', height: 16, borderRadius: RADIUS.chip, backgroundColor: colors.fill },
}));
