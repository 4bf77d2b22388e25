import type { ReactNode } from 'react';

import { TimeField } from '@/components/sheets/TimeField';
import { Sheet } from '@/components/ui/Sheet';
import type { ArrestCase } from '@/domain/arrest-case';
import { changePatient, combineCommands, moveStart } from '@/domain/case-commands';
import { getPatient } from '@/domain/case-queries';
import { formatCountdown } from '@/domain/formatting';
import { formatWeight, isSamePatient, isWeightNeeded } from '@/domain/patient';
import type { Patient } from '@/domain/patient';
import { createSuccess } from '@/domain/result';
import { useCaseActions } from '@/hooks/useCaseActions';
import { useOverlays } from '@/hooks/useOverlays';
import { usePatientForm } from '@/hooks/usePatientForm';
import { useTimeInput } from '@/hooks/useTimeInput';

import { PatientFields } from './PatientFields';

const START_STEPS_SEC = [-300, -60, -10, 60];

function getConfirmLabel(patient: Patient | undefined, currentPatient: Patient): string {
  if (!patient || isSamePatient(patient, currentPatient)) return 'Confirm';
  if (patient.weightKg !== null)
    return `Use ${formatWeight(patient.weightKg, patient.isWeightEstimated)}`;
  return patient.patientType === 'adult' ? 'Use adult doses' : 'Weight unknown';
}

function describeStartShift(shiftMs: number): string {
  if (shiftMs === 0) return 'Not moved';
  return `${formatCountdown(Math.abs(shiftMs) / 1000)} ${shiftMs < 0 ? 'earlier' : 'later'}`;
}

interface PatientSheetProps {
  arrestCase: ArrestCase;
  /** As a step of a form, the sheet calls `onConfirmed` or `onBack` in place of closing. */
  onConfirmed?: (updatedCase: ArrestCase) => void;
  onBack?: () => void;
}

/** Corrects the patient type, the weight and the start of the arrest during a case. */
export function PatientSheet({ arrestCase, onConfirmed, onBack }: PatientSheetProps): ReactNode {
  const { tryCommand } = useCaseActions(arrestCase.id);
  const { closeSheet } = useOverlays();
  const currentPatient = getPatient(arrestCase);
  const patientForm = usePatientForm(currentPatient);
  const { formState, handleSubmit } = patientForm.form;
  const startInput = useTimeInput(arrestCase.startedAtMs);

  function submitPatient(patient: Patient): void {
    const start = startInput.result ?? createSuccess(arrestCase.startedAtMs);
    const result = start.isOk
      ? tryCommand(combineCommands(moveStart(start.value), changePatient(patient)))
      : start;
    if (!result.isOk) startInput.setError(result.message);
    else if (onConfirmed) onConfirmed(result.value.arrestCase);
    else closeSheet();
  }

  return (
    <Sheet
      title="Patient"
      cancelLabel={onBack ? 'Back' : 'Cancel'}
      onBack={onBack}
      isDirty={formState.isDirty || startInput.isDirty}
      confirmAction={{
        label: getConfirmLabel(patientForm.patient, currentPatient),
        onPress: handleSubmit(submitPatient),
      }}
    >
      <PatientFields patientForm={patientForm} autoFocus={isWeightNeeded(currentPatient)} />
      <TimeField
        label="Start"
        prompt="Arrest began earlier"
        timeInput={startInput}
        stepsSec={START_STEPS_SEC}
        describeTime={(startedAtMs) => describeStartShift(startedAtMs - arrestCase.startedAtMs)}
      />
    </Sheet>
  );
}
