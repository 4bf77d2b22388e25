import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { ArrestCase } from '@/domain/arrest-case';
import { getEvents, getFirstRhythm } from '@/domain/case-queries';
import { formatClockTime, formatCount, formatElapsed } from '@/domain/formatting';
import { RHYTHM_LABELS } from '@/domain/labels';
import { getElapsedSec } from '@/domain/timers';
import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

export function RoscHeader({
  arrestCase,
  roscAtMs,
}: {
  arrestCase: ArrestCase;
  roscAtMs: number;
}): ReactNode {
  const styles = useStyles();
  const firstRhythm = getFirstRhythm(arrestCase);
  const rearrestCount = getEvents(arrestCase, 'rearrest').length;
  const facts = [
    `Timers stopped after ${formatElapsed(getElapsedSec(arrestCase.startedAtMs, roscAtMs))}`,
    firstRhythm && `first rhythm ${RHYTHM_LABELS[firstRhythm]}`,
    rearrestCount > 0 && formatCount(rearrestCount, 're-arrest'),
  ];

  return (
    <View style={styles.header}>
      <Icon icon={HeartPulse} color="success" size="large" />
      <View style={styles.text}>
        <AppText variant="screenTitle" role="heading">
          ROSC at {formatClockTime(roscAtMs)}
        </AppText>
        <AppText variant="caption" color="neutral">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint.success,
  },
  text: { flex: 1 },
}));
