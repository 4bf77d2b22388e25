import { useState } from 'react';
import type { ReactElement } from 'react';

import { PatientSheet } from '@/components/patient/PatientSheet';
import type { ArrestCase } from '@/domain/arrest-case';
import type { EventForm } from '@/hooks/useEventForm';

interface WeightStep {
  /** While it is not `null`, the form renders this in place of its own sheet. */
  weightSheet: ReactElement | null;
  openWeightSheet: () => void;
}

/** Shows the patient sheet as a step of a drug or shock form, which keeps its state meanwhile. */
export function useWeightStep(
  { priorCase, setArrestCase }: EventForm,
  onPatientChange: (updatedCase: ArrestCase) => void,
): WeightStep {
  const [isOpen, setOpen] = useState(false);

  function applyPatientChange(updatedCase: ArrestCase): void {
    setArrestCase(updatedCase);
    onPatientChange(updatedCase);
    setOpen(false);
  }

  return {
    weightSheet: isOpen ? (
      <PatientSheet
        arrestCase={priorCase}
        onConfirmed={applyPatientChange}
        onBack={() => setOpen(false)}
      />
    ) : null,
    openWeightSheet: () => setOpen(true),
  };
}
