import { z } from 'zod';

import { causeCodeSchema, causeStatusSchema } from './causes';
import { patientSchema } from './patient';

export const rhythmSchema = z.enum(['vf', 'pvt', 'pea', 'asystole', 'organized']);
export type Rhythm = z.infer<typeof rhythmSchema>;

/** The drugs that have dose rules. Any other drug is logged by name. */
export const drugSchema = z.enum(['epinephrine', 'amiodarone', 'lidocaine']);
export type Drug = z.infer<typeof drugSchema>;

export const routeSchema = z.enum(['iv', 'io', 'other']);
export type Route = z.infer<typeof routeSchema>;

export const procedureSchema = z.enum([
  'intubation',
  'supraglottic_airway',
  'io',
  'iv',
  'capnography',
  'mechanical_cpr',
]);
export type Procedure = z.infer<typeof procedureSchema>;

/** `null` means that the amount was not recorded. */
const amountSchema = z.number().positive().nullable();

export const eventDetailSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('rhythm'), rhythm: rhythmSchema }),
  z.object({ type: z.literal('shock'), joules: amountSchema }),
  z.discriminatedUnion('drug', [
    z.object({
      type: z.literal('drug'),
      drug: drugSchema,
      doseMg: amountSchema,
      route: routeSchema,
    }),
    z.object({
      type: z.literal('drug'),
      drug: z.literal('other'),
      name: z.string(),
      amountText: z.string(),
      route: routeSchema,
    }),
  ]),
  z.discriminatedUnion('procedure', [
    z.object({ type: z.literal('procedure'), procedure: procedureSchema }),
    z.object({ type: z.literal('procedure'), procedure: z.literal('other'), name: z.string() }),
  ]),
  // A cause event holds only the fields that it changes, so deleting it reverts exactly those.
  z.object({
    type: z.literal('cause'),
    code: causeCodeSchema,
    status: causeStatusSchema.optional(),
    note: z.string().optional(),
  }),
  z.object({ type: z.literal('note'), text: z.string() }),
  z.object({ type: z.literal('patient'), patient: patientSchema }),
  z.object({ type: z.literal('cycle') }),
  z.object({ type: z.literal('rosc') }),
  z.object({ type: z.literal('rearrest') }),
  z.object({ type: z.literal('terminate') }),
]);
export type EventDetail = z.infer<typeof eventDetailSchema>;

/** `unreadable` represents a stored row that failed validation. It is never written. */
type LoadedEventDetail = EventDetail | { type: 'unreadable' };
export type EventType = LoadedEventDetail['type'];
type EventDetailsByType = { [Detail in LoadedEventDetail as Detail['type']]: Detail };

export interface CaseEvent<Type extends EventType = EventType> {
  id: string;
  /** Shared by the events that one tap logged. They are undone together. */
  groupId: string;
  /** Insertion order within the case. */
  sequence: number;
  atMs: number;
  editedAtMs: number | null;
  detail: EventDetailsByType[Type];
}

/** The event types that stop or resume CPR. */
export const PHASE_EVENT_TYPES = ['rosc', 'rearrest', 'terminate'] as const;

export function hasEventType<Type extends EventType>(
  event: CaseEvent,
  ...types: readonly Type[]
): event is CaseEvent<Type> {
  return types.some((type) => type === event.detail.type);
}

/** Orders events by time, then by insertion order. */
export function sortEvents(events: readonly CaseEvent[]): CaseEvent[] {
  return [...events].sort(
    (left, right) => left.atMs - right.atMs || left.sequence - right.sequence,
  );
}

export function isShockableRhythm(rhythm: Rhythm | null): boolean {
  return rhythm === 'vf' || rhythm === 'pvt';
}
