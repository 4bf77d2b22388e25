import type { ReactNode } from 'react';

import { DosePreview } from '@/components/patient/DosePreview';
import { PediatricWeightFields } from '@/components/patient/PediatricWeightFields';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { createPatient, formatWeight } from '@/domain/patient';
import { NEWBORN_NOTICE_BELOW_KG } from '@/domain/weight';
import { useStartCase } from '@/hooks/useCaseNavigation';
import { usePatientForm } from '@/hooks/usePatientForm';

export { ErrorBoundary } from '@/components/shell/ErrorBoundary';

const CHILD_OF_UNKNOWN_WEIGHT = createPatient('pediatric');

export default function PediatricSetupRoute(): ReactNode {
  const startCase = useStartCase();
  const patientForm = usePatientForm(CHILD_OF_UNKNOWN_WEIGHT);
  const patient = patientForm.patient ?? CHILD_OF_UNKNOWN_WEIGHT;
  const { weightKg, isWeightEstimated } = patient;

  return (
    <Screen
      header={<StackHeader title="Pediatric arrest" backPath="/" />}
      footer={
        <>
          <Button
            variant="accent"
            label={
              weightKg === null ? 'Start' : `Start · ${formatWeight(weightKg, isWeightEstimated)}`
            }
            disabled={weightKg === null}
            onPress={() => startCase(patient)}
          />
          <Button
            variant="secondary"
            label="Weight unknown · start now"
            onPress={() => startCase(CHILD_OF_UNKNOWN_WEIGHT)}
          />
        </>
      }
    >
      <FormScrollView>
        <PediatricWeightFields patientForm={patientForm} autoFocus />
        {weightKg !== null && weightKg < NEWBORN_NOTICE_BELOW_KG && (
          <FieldMessage color="warning" message="Not for resuscitation at birth." />
        )}
        <DosePreview patient={patient} />
      </FormScrollView>
    </Screen>
  );
}
