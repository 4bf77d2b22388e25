import { z } from 'zod';

import type { CaseEvent } from './case-event';
import type { Patient } from './patient';

export const outcomeSchema = z.enum(['rosc', 'terminated']);
export type Outcome = z.infer<typeof outcomeSchema>;

export const caseStatusSchema = z.enum(['active', ...outcomeSchema.options]);
export type CaseStatus = z.infer<typeof caseStatusSchema>;

export const checklistKeySchema = z.enum([
  'airway_oxygen',
  'blood_pressure',
  'ecg',
  'temperature',
  'glucose',
  'cause_review',
]);
export type ChecklistKey = z.infer<typeof checklistKeySchema>;

export const alertTypeSchema = z.enum(['cycle_end', 'epinephrine_limit', 'epinephrine_reminder']);
export type AlertType = z.infer<typeof alertTypeSchema>;

export interface Alert {
  alertType: AlertType;
  deadlineAtMs: number;
}

export interface FiredAlert extends Alert {
  /** `false` while the alert is listed as missed. */
  isAcknowledged: boolean;
}

/** An immutable case. Timers, counts and the current patient are derived from `events`. */
export interface ArrestCase {
  id: string;
  /** Stays `active` after ROSC until the case is saved. */
  status: CaseStatus;
  /** When the case was started in the app. */
  createdAtMs: number;
  /** When the arrest began. */
  startedAtMs: number;
  initialPatient: Patient;
  label: string | null;
  /** In the order of `sortEvents`. */
  events: readonly CaseEvent[];
  /** When each post-ROSC item was ticked; `null` or absent when it is not. */
  checklistDoneAtMs: Partial<Record<ChecklistKey, number | null>>;
  firedAlerts: readonly FiredAlert[];
}

export function createCase(id: string, initialPatient: Patient, nowMs: number): ArrestCase {
  return {
    id,
    status: 'active',
    createdAtMs: nowMs,
    startedAtMs: nowMs,
    initialPatient,
    label: null,
    events: [],
    checklistDoneAtMs: {},
    firedAlerts: [],
  };
}
