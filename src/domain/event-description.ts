import type { ArrestCase } from './arrest-case';
import type { CaseEvent } from './case-event';
import { CAUSE_LABELS, CAUSE_STATUS_LABELS } from './causes';
import { formatAmount } from './formatting';
import { DRUG_LABELS, PROCEDURE_LABELS, RHYTHM_LABELS, ROUTE_LABELS } from './labels';
import { formatWeight } from './patient';
import type { Patient } from './patient';
import { getElapsedSec } from './timers';

export interface TimelineItem {
  event: CaseEvent;
  description: string;
  elapsedSec: number;
}

const MISSING_AMOUNT_TEXT = 'amount not recorded';

function describeDrug(detail: CaseEvent<'drug'>['detail']): string {
  const route = detail.route === 'other' ? '(other route)' : ROUTE_LABELS[detail.route];
  if (detail.drug === 'other') {
    return [detail.name, detail.amountText, route].filter(Boolean).join(' ');
  }
  return detail.doseMg === null
    ? `${DRUG_LABELS[detail.drug]} ${route} · ${MISSING_AMOUNT_TEXT}`
    : `${DRUG_LABELS[detail.drug]} ${formatAmount(detail.doseMg, 'mg')} ${route}`;
}

function describeCause({ code, status, note }: CaseEvent<'cause'>['detail']): string {
  const changes = [status && CAUSE_STATUS_LABELS[status].toLowerCase(), note].filter(Boolean);
  return `${CAUSE_LABELS[code]}: ${changes.join(' · ') || 'note removed'}`;
}

function describePatientChange({ patientType, weightKg, isWeightEstimated }: Patient): string {
  if (weightKg !== null)
    return `Weight ${formatWeight(weightKg, isWeightEstimated)} · ${patientType}`;
  return patientType === 'adult' ? 'Adult patient' : 'Weight unknown · pediatric';
}

/** Returns the user-facing text of an event. `shockNumber` applies to shocks only. */
export function describeEventDetail(detail: CaseEvent['detail'], shockNumber?: number): string {
  switch (detail.type) {
    case 'rhythm':
      return `Rhythm: ${RHYTHM_LABELS[detail.rhythm]}`;
    case 'shock': {
      const energy =
        detail.joules === null ? MISSING_AMOUNT_TEXT : formatAmount(detail.joules, 'J');
      return `${shockNumber ? `Shock ${shockNumber}` : 'Shock'} · ${energy}`;
    }
    case 'drug':
      return describeDrug(detail);
    case 'procedure':
      return detail.procedure === 'other' ? detail.name : PROCEDURE_LABELS[detail.procedure];
    case 'cause':
      return describeCause(detail);
    case 'note':
      return detail.text;
    case 'patient':
      return describePatientChange(detail.patient);
    case 'cycle':
      return 'Cycle restarted';
    case 'rosc':
      return 'ROSC';
    case 'rearrest':
      return 'Pulse lost';
    case 'terminate':
      return 'Resuscitation terminated';
    case 'unreadable':
      return 'Unreadable entry';
  }
}

/** Returns one item per event in chronological order, with the shocks numbered. */
export function getTimelineItems({ events, startedAtMs }: ArrestCase): TimelineItem[] {
  let shockCount = 0;
  return events.map((event) => {
    if (event.detail.type === 'shock') shockCount += 1;
    return {
      event,
      description: describeEventDetail(event.detail, shockCount),
      elapsedSec: getElapsedSec(startedAtMs, event.atMs),
    };
  });
}
