import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/ui/FieldMessage';
import { Pill } from '@/components/ui/Pill';
import type { ArrestCase } from '@/domain/arrest-case';
import type { Drug } from '@/domain/case-event';
import { getDoses } from '@/domain/case-queries';
import { getElapsedSec } from '@/domain/timers';
import {
  describeDoseTotal,
  getAntiarrhythmicTotals,
  isRecentDose,
} from '@/domain/treatment-queries';
import { useServices } from '@/providers/AppProvider';
import { SPACING } from '@/theme';

/** What was given before: a dose of `drug` in the last minute, and the antiarrhythmic totals. */
export function PriorDoses({
  arrestCase,
  drug,
}: {
  arrestCase: ArrestCase;
  drug: Drug;
}): ReactNode {
  const { clock } = useServices();
  // Read once: a message that ticked would be announced to a screen reader every second.
  const [openedAtMs] = useState(() => clock.getNowMs());
  const lastDose = getDoses(arrestCase, drug).at(-1);
  const totals = drug === 'epinephrine' ? [] : getAntiarrhythmicTotals(arrestCase);

  return (
    <>
      {lastDose && isRecentDose(lastDose.atMs, openedAtMs) && (
        <FieldMessage
          color="warning"
          message={`Last dose given ${getElapsedSec(lastDose.atMs, openedAtMs)} s ago`}
        />
      )}
      {totals.length > 0 && (
        <View style={styles.totals}>
          {totals.map((total) => (
            <Pill key={total.drug} label={describeDoseTotal(total)} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
