import { checklistKeySchema } from './arrest-case';
import type { ArrestCase, ChecklistKey } from './arrest-case';
import { getCauseAssessments, getPatient } from './case-queries';
import { CAUSE_LABELS } from './causes';
import type { PatientType } from './patient';

export interface ChecklistItem {
  key: ChecklistKey;
  title: string;
  target: string;
  doneAtMs: number | null;
}

const CHECKLIST_TITLES: Record<ChecklistKey, string> = {
  airway_oxygen: 'Airway and oxygen',
  blood_pressure: 'Blood pressure',
  ecg: '12-lead ECG',
  temperature: 'Temperature control',
  glucose: 'Glucose',
  cause_review: 'Cause review',
};

const TARGETS: Record<PatientType, Record<Exclude<ChecklistKey, 'cause_review'>, string>> = {
  adult: {
    airway_oxygen: 'SpO₂ 90–98%, PaCO₂ 35–45 mm Hg',
    blood_pressure: 'MAP at least 65 mm Hg',
    ecg: 'As soon as possible',
    temperature: '32–37.5 °C if unresponsive',
    glucose: '70–180 mg/dL (3.9–10 mmol/L)',
  },
  pediatric: {
    airway_oxygen: 'SpO₂ 94–99%; avoid high and low PaCO₂',
    blood_pressure: 'Systolic and MAP above the 10th percentile for age',
    ecg: 'As soon as possible',
    temperature: 'Not above 37.5 °C',
    glucose: 'Check, and treat hypoglycemia',
  },
};

function describeSuspectedCauses(arrestCase: ArrestCase): string {
  const labels = getCauseAssessments(arrestCase)
    .filter(({ status }) => status === 'suspected')
    .map(({ code }) => CAUSE_LABELS[code].toLowerCase());
  return labels.length > 0 ? `Suspected: ${labels.join('; ')}` : 'No cause marked as suspected';
}

export function getChecklistItems(arrestCase: ArrestCase): ChecklistItem[] {
  const targets = TARGETS[getPatient(arrestCase).patientType];
  return checklistKeySchema.options.map((key) => ({
    key,
    title: CHECKLIST_TITLES[key],
    target: key === 'cause_review' ? describeSuspectedCauses(arrestCase) : targets[key],
    doneAtMs: arrestCase.checklistDoneAtMs[key] ?? null,
  }));
}
