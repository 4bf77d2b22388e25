import { z } from 'zod';

import { caseStatusSchema, createCase, outcomeSchema } from '@/domain/arrest-case';
import type { ArrestCase } from '@/domain/arrest-case';
import {
  getEndEvent,
  getEndedAtMs,
  getLastEpinephrineAtMs,
  getPatient,
} from '@/domain/case-queries';
import { getCaseListItem, getTreatmentMetrics } from '@/domain/case-summary';
import type { CaseListItem } from '@/domain/case-summary';
import { createPatient, patientSchema, patientTypeSchema } from '@/domain/patient';
import type { Patient } from '@/domain/patient';
import { getCycleCount } from '@/domain/timers';

import { countSchema, flagSchema, serializeTimestamp, timestampSchema } from './column-values';
import type { SqlRow } from './connection';
import type { Table } from './upsert';

export const CASES_TABLE: Table = {
  name: 'cases',
  keyColumns: ['id'],
  immutableColumns: [
    'created_at',
    'initial_patient_type',
    'initial_weight_kg',
    'is_initial_weight_estimated',
  ],
};

/** The table definition guarantees these types, whatever the row holds. */
const typedColumnsSchema = z.object({
  id: z.string(),
  label: z.string().nullable(),
  resolved_status: caseStatusSchema,
});
const durationSecSchema = countSchema.catch(0);

export function serializeCase(arrestCase: ArrestCase): SqlRow {
  const { initialPatient } = arrestCase;
  return {
    id: arrestCase.id,
    created_at: serializeTimestamp(arrestCase.createdAtMs),
    initial_patient_type: initialPatient.patientType,
    initial_weight_kg: initialPatient.weightKg,
    is_initial_weight_estimated: Number(initialPatient.isWeightEstimated),
    status: arrestCase.status,
    started_at: serializeTimestamp(arrestCase.startedAtMs),
    label: arrestCase.label,
    ...serializeDerivedFields(arrestCase),
  };
}

function serializeDerivedFields(arrestCase: ArrestCase): SqlRow {
  const patient = getPatient(arrestCase);
  const endEvent = getEndEvent(arrestCase);
  const metrics = getTreatmentMetrics(arrestCase);
  return {
    patient_type: patient.patientType,
    weight_kg: patient.weightKg,
    is_weight_estimated: Number(patient.isWeightEstimated),
    ended_at: serializeTimestamp(getEndedAtMs(arrestCase)),
    rosc_at: endEvent?.detail.type === 'rosc' ? serializeTimestamp(endEvent.atMs) : null,
    cycle_count: getCycleCount(arrestCase),
    last_epi_at: serializeTimestamp(getLastEpinephrineAtMs(arrestCase)),
    duration_sec: getCaseListItem(arrestCase)?.durationSec ?? null,
    first_rhythm: metrics.firstRhythm,
    first_shock_sec: metrics.firstShockSec,
    first_epinephrine_sec: metrics.firstEpinephrineSec,
    shock_count: metrics.shockCount,
  };
}

/** Returns the case without its events, checklist and alerts. */
export function parseCaseRow(row: SqlRow): ArrestCase {
  const { id, label, resolved_status: status } = typedColumnsSchema.parse(row);
  const initialPatient = parsePatient(
    row.initial_patient_type,
    row.initial_weight_kg,
    row.is_initial_weight_estimated,
  );
  const createdAtMs = parseTimestamp(row.created_at, row.started_at);
  const startedAtMs = parseTimestamp(row.started_at, row.created_at);
  return { ...createCase(id, initialPatient, createdAtMs), status, startedAtMs, label };
}

export function parseCaseListRow(row: SqlRow): CaseListItem {
  const { id, label, resolved_status: status } = typedColumnsSchema.parse(row);
  return {
    id,
    patient: parseCurrentPatient(row),
    startedAtMs: parseTimestamp(row.started_at, row.created_at),
    durationSec: durationSecSchema.parse(row.duration_sec),
    outcome: outcomeSchema.parse(status),
    label,
  };
}

/** Returns the stored copy of the patient that the events gave at the last write. */
export function parseCurrentPatient(row: SqlRow): Patient {
  return parsePatient(row.patient_type, row.weight_kg, row.is_weight_estimated);
}

/**
 * An invalid weight becomes unknown. An invalid type becomes pediatric with unknown weight, the
 * only patient for whom no dose or energy is suggested.
 */
function parsePatient(type: unknown, weightKg: unknown, estimatedFlag: unknown): Patient {
  const patient = patientSchema.safeParse({
    patientType: type,
    weightKg,
    isWeightEstimated: flagSchema.safeParse(estimatedFlag).data,
  });
  return patient.data ?? createPatient(patientTypeSchema.safeParse(type).data ?? 'pediatric');
}

/** Returns the epoch, which cannot pass for a real case time, if both values are invalid. */
function parseTimestamp(value: unknown, fallbackValue: unknown): number {
  return (
    timestampSchema.safeParse(value).data ?? timestampSchema.safeParse(fallbackValue).data ?? 0
  );
}
