import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldMessageProps {
  /** `critical` for an error, `warning` for a caution that blocks nothing. */
  color: 'critical' | 'warning';
  message: string;
}

export function FieldMessage({ color, message }: FieldMessageProps): ReactNode {
  useAnnouncement(message);
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon icon={color === 'critical' ? CircleAlert : TriangleAlert} color={color} size="small" />
      <AppText variant="bodyStrong" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  message: { flex: 1 },
});
