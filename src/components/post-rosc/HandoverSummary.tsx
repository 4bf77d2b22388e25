import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { PatientSheet } from '@/components/patient/PatientSheet';
import { PATIENT_ICONS } from '@/components/patient/patient-icons';
import { Card } from '@/components/ui/Card';
import { FigureRow, FigureTile } from '@/components/ui/FigureTile';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import type { ArrestCase } from '@/domain/arrest-case';
import { getDoses, getEvents, getPatient } from '@/domain/case-queries';
import { describeEventDetail } from '@/domain/event-description';
import { formatAmount, formatClockTime, formatNumber } from '@/domain/formatting';
import { DRUG_LABELS } from '@/domain/labels';
import { describePatient } from '@/domain/patient';
import { getAntiarrhythmicTotals } from '@/domain/treatment-queries';
import { useOverlays } from '@/hooks/useOverlays';

function describeLastShock(joules: number | null | undefined): string {
  if (joules === undefined) return 'none given';
  return joules === null ? 'given' : `last ${formatAmount(joules, 'J')}`;
}

function describeOtherTreatment(arrestCase: ArrestCase): string {
  const descriptions = getEvents(arrestCase, 'procedure', 'drug')
    .filter(({ detail }) => detail.type === 'procedure' || detail.drug === 'other')
    .map(({ detail }) => describeEventDetail(detail));
  return descriptions.join(' · ') || 'No procedures logged';
}

/** What the leader reads out at handover. */
export function HandoverSummary({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { openSheet } = useOverlays();
  const patient = getPatient(arrestCase);
  const shocks = getEvents(arrestCase, 'shock');
  const epinephrineDoses = getDoses(arrestCase, 'epinephrine');
  const lastDose = epinephrineDoses.at(-1);
  const totals = getAntiarrhythmicTotals(arrestCase);

  return (
    <>
      <FigureRow>
        <FigureTile
          label="Shocks"
          value={String(shocks.length)}
          caption={describeLastShock(shocks.at(-1)?.detail.joules)}
        />
        <FigureTile
          label="Epinephrine"
          value={String(epinephrineDoses.length)}
          caption={lastDose ? `last at ${formatClockTime(lastDose.atMs)}` : 'none given'}
        />
        {totals.map(({ drug, doseCount, totalMg }) => (
          <FigureTile
            key={drug}
            label={DRUG_LABELS[drug]}
            value={formatNumber(totalMg ?? doseCount)}
            caption={totalMg === null ? 'given, total unknown' : 'mg in total'}
          />
        ))}
      </FigureRow>
      <Card>
        <Touchable
          onPress={() => openSheet(<PatientSheet arrestCase={arrestCase} />)}
          testID="open-patient"
        >
          <ListRow
            leading={<IconBadge icon={PATIENT_ICONS[patient.patientType]} color="neutral" />}
            title={describePatient(patient)}
            subtitle={describeOtherTreatment(arrestCase)}
            trailing={<Icon icon={ChevronRight} color="neutral" size="small" />}
          />
        </Touchable>
      </Card>
    </>
  );
}
