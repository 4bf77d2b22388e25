import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme';

interface TreatmentRowProps {
  badge: ReactNode;
  title: string;
  titleVariant?: 'heading' | 'headingSmall';
  height: number;
  /** Drawn over the card and behind the content. */
  highlight?: ReactNode;
  logButton: ReactNode;
  onOpenSheet: () => void;
  testID: string;
  children: ReactNode;
}

/** A row with two targets: the left one opens the sheet, and `logButton` logs at once. */
export function TreatmentRow({
  badge,
  title,
  titleVariant = 'heading',
  height,
  highlight,
  logButton,
  onOpenSheet,
  testID,
  children,
}: TreatmentRowProps): ReactNode {
  return (
    <View style={[styles.row, { height }]}>
      <Card style={StyleSheet.absoluteFill} />
      {highlight}
      <Touchable onPress={onOpenSheet} style={styles.sheetTarget} testID={testID}>
        {badge}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant={titleVariant} shrinksToFit style={styles.title}>
              {title}
            </AppText>
            <Icon icon={ChevronRight} color="neutral" size="small" />
          </View>
          {children}
        </View>
      </Touchable>
      {logButton}
    </View>
  );
}

export function TreatmentCaption({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="caption" color="neutral" shrinksToFit>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: SPACING.xs },
  sheetTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs + SPACING.xxs,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
