import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import {
  FIRST_EPINEPHRINE_TARGET_SEC,
  FIRST_SHOCK_TARGET_SEC,
  calculatePercent,
} from '@/domain/statistics';
import type { Proportion, Statistics } from '@/domain/statistics';
import { createStyleHook, useColors } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';
import type { ColorRole } from '@/theme';

import { formatFraction, formatPercent } from './figure-text';

/** The two measures by first rhythm. */
export function TargetCard({ statistics }: { statistics: Statistics }): ReactNode {
  return (
    <RowCard>
      <TargetRow
        title={`First shock within ${FIRST_SHOCK_TARGET_SEC / 60} min`}
        rhythmText="VF or pVT"
        color="accent"
        proportion={statistics.shockWithinTarget}
      />
      <TargetRow
        title={`Epinephrine within ${FIRST_EPINEPHRINE_TARGET_SEC / 60} min`}
        rhythmText="PEA or asystole"
        color="epinephrine"
        proportion={statistics.epinephrineWithinTarget}
      />
    </RowCard>
  );
}

interface TargetRowProps {
  title: string;
  rhythmText: string;
  color: ColorRole;
  proportion: Proportion;
}

function TargetRow({ title, rhythmText, color, proportion }: TargetRowProps): ReactNode {
  const styles = useStyles();
  const { foreground } = useColors();
  const percentText = formatPercent(proportion);
  const countText = proportion.caseCount === 0 ? 'No cases' : formatFraction(proportion);
  const subtitle = `${countText} with ${rhythmText} first`;
  const width = `${calculatePercent(proportion) ?? 0}%` as const;
  return (
    <View accessible role="group" aria-label={`${title}: ${percentText}, ${subtitle}`}>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<AppText variant="digitsSmall">{percentText}</AppText>}
      />
      <View style={styles.track}>
        <View style={[styles.bar, { width, backgroundColor: foreground[color] }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  bar: { height: 6, borderRadius: RADIUS.pill },
}));
