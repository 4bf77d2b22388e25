import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme';

interface ValueRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  /** Without it the row is read-only. */
  onPress?: () => void;
}

export function ValueRow({ title, subtitle, value, onPress }: ValueRowProps): ReactNode {
  const row = (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <View style={styles.trailing}>
          {value ? <AppText color="neutral">{value}</AppText> : null}
          {onPress && <Icon icon={ChevronRight} color="neutral" />}
        </View>
      }
    />
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : <View accessible>{row}</View>;
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
