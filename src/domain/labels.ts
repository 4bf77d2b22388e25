import type { AlertType, Outcome } from './arrest-case';
import type { Drug, Procedure, Rhythm, Route } from './case-event';

export const RHYTHM_LABELS: Record<Rhythm, string> = {
  vf: 'VF',
  pvt: 'pVT',
  pea: 'PEA',
  asystole: 'Asystole',
  organized: 'Organized',
};

export const DRUG_LABELS: Record<Drug, string> = {
  epinephrine: 'Epinephrine',
  amiodarone: 'Amiodarone',
  lidocaine: 'Lidocaine',
};

export const ROUTE_LABELS: Record<Route, string> = { iv: 'IV', io: 'IO', other: 'Other' };

export const PROCEDURE_LABELS: Record<Procedure, string> = {
  intubation: 'Intubation',
  supraglottic_airway: 'Supraglottic airway',
  io: 'IO access',
  iv: 'IV access',
  capnography: 'Capnography',
  mechanical_cpr: 'Mechanical CPR',
};

export const OUTCOME_LABELS: Record<Outcome, string> = { rosc: 'ROSC', terminated: 'Terminated' };

export const ALERT_LABELS: Record<AlertType, string> = {
  cycle_end: 'Rhythm check',
  epinephrine_reminder: 'Epinephrine reminder',
  epinephrine_limit: 'Epinephrine limit',
};

export const DISCLAIMER_TEXT =
  'ResusTempo keeps time and keeps the record. It does not replace training, local protocols, clinical judgment or qualified staff.';
