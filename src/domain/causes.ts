import { z } from 'zod';

export const H_CAUSE_CODES = [
  'hypovolemia',
  'hypoxia',
  'hydrogen_ion',
  'hypo_hyperkalemia',
  'hypothermia',
] as const;
const T_CAUSE_CODES = [
  'tension_pneumothorax',
  'tamponade',
  'toxins',
  'thrombosis_pulmonary',
  'thrombosis_coronary',
] as const;
export const CAUSE_CODES = [...H_CAUSE_CODES, ...T_CAUSE_CODES] as const;
export type CauseCode = (typeof CAUSE_CODES)[number];

const CAUSE_STATUSES = ['not_assessed', 'suspected', 'ruled_out', 'treated'] as const;
export type CauseStatus = (typeof CAUSE_STATUSES)[number];

export const causeCodeSchema = z.enum(CAUSE_CODES);
export const causeStatusSchema = z.enum(CAUSE_STATUSES);

export interface CauseAssessment {
  code: CauseCode;
  status: CauseStatus;
  note: string;
  /** `null` while the cause has no event. */
  updatedAtMs: number | null;
}

export const CAUSE_LABELS: Record<CauseCode, string> = {
  hypovolemia: 'Hypovolemia',
  hypoxia: 'Hypoxia',
  hydrogen_ion: 'Hydrogen ion (acidosis)',
  hypo_hyperkalemia: 'Hypo-/hyperkalemia',
  hypothermia: 'Hypothermia',
  tension_pneumothorax: 'Tension pneumothorax',
  tamponade: 'Tamponade',
  toxins: 'Toxins',
  thrombosis_pulmonary: 'Thrombosis, pulmonary',
  thrombosis_coronary: 'Thrombosis, coronary',
};

export const CAUSE_STATUS_LABELS: Record<CauseStatus, string> = {
  not_assessed: 'Not assessed',
  suspected: 'Suspected',
  ruled_out: 'Ruled out',
  treated: 'Treated',
};
