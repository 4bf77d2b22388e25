import type { ReactNode } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import type { ArrestCase } from '@/domain/arrest-case';
import { DRUG_LABELS } from '@/domain/labels';
import {
  describeDoseTotal,
  getAntiarrhythmicTotals,
  getCurrentAntiarrhythmic,
} from '@/domain/treatment-queries';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { useOverlays } from '@/hooks/useOverlays';

import { DrugLogButton } from './DrugLogButton';
import { DrugSheet } from './DrugSheet';
import { TreatmentCaption, TreatmentRow } from './TreatmentRow';
import { TREATMENT_ICONS } from './treatment-icons';

export function AntiarrhythmicRow({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { openSheet } = useOverlays();
  const drug = getCurrentAntiarrhythmic(arrestCase);
  const totals = getAntiarrhythmicTotals(arrestCase);
  const openDrugSheet = (): void => openSheet(<DrugSheet arrestCase={arrestCase} drug={drug} />);

  return (
    <TreatmentRow
      badge={<IconBadge {...TREATMENT_ICONS[drug]} />}
      title="Amiodarone/Lidocaine"
      titleVariant="headingSmall"
      height={useLiveLayout().treatmentRowHeight}
      onOpenSheet={openDrugSheet}
      testID="open-antiarrhythmic"
      logButton={
        <DrugLogButton
          arrestCase={arrestCase}
          drug={drug}
          loggedCount={totals.reduce((sum, { doseCount }) => sum + doseCount, 0)}
          caption={DRUG_LABELS[drug]}
          onOpenSheet={openDrugSheet}
          testID="log-antiarrhythmic"
        />
      }
    >
      {totals.length === 0 && <TreatmentCaption>None given</TreatmentCaption>}
      {totals.map((total) => (
        <TreatmentCaption key={total.drug}>{describeDoseTotal(total)}</TreatmentCaption>
      ))}
    </TreatmentRow>
  );
}
