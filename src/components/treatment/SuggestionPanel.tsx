import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

import { TREATMENT_ICONS } from './treatment-icons';
import type { Treatment } from './treatment-icons';

interface SuggestionPanelProps {
  treatment: Treatment;
  headline: string;
  /** Where the suggestion comes from. Falsy entries are left out. */
  details: readonly (string | false | null)[];
}

/** Explains the amount in a dose or energy field. */
export function SuggestionPanel({ treatment, headline, details }: SuggestionPanelProps): ReactNode {
  const { icon, color } = TREATMENT_ICONS[treatment];
  const { tint } = useColors();
  return (
    <View accessible style={[styles.panel, { backgroundColor: tint[color] }]}>
      <Icon icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="title">{headline}</AppText>
        <AppText variant="caption" color="neutral">
          {[...details.filter(Boolean), 'check local protocol.'].join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
