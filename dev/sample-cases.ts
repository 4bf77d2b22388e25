import { createCase } from '@/domain/arrest-case';
import type { ArrestCase } from '@/domain/arrest-case';
import { closeAfterRosc, setChecklistItem, setLabel } from '@/domain/case-commands';
import { isShockableRhythm } from '@/domain/case-event';
import type { Drug, EventDetail, Rhythm } from '@/domain/case-event';
import { CAUSE_CODES } from '@/domain/causes';
import type { CaseCommand } from '@/domain/command';
import { logEvents } from '@/domain/event-commands';
import { createPatient } from '@/domain/patient';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getDefaultRoute, suggestNextDose, suggestNextShock } from '@/domain/treatment-queries';

import { createRandom } from './random';
import type { Random } from './random';

const DAY_MS = 86_400_000;
const FIRST_RHYTHMS: readonly Rhythm[] = ['vf', 'vf', 'pvt', 'pea', 'pea', 'asystole', 'asystole'];
const LABELS = [
  'Ward 4',
  'Emergency department',
  'Intensive care',
  'Simulation training',
  '',
  '',
  '',
];

/** Returns `count` closed cases, spread over the `dayCount` days before `nowMs`. */
export function generateClosedCases(
  seed: number,
  count: number,
  dayCount: number,
  nowMs: number,
): ArrestCase[] {
  const random = createRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const startedAtMs = nowMs - random.getInteger(DAY_MS / 12, dayCount * DAY_MS);
    const recorder = createRecorder(`sample-${seed}-${index}`, startedAtMs, random);
    const rhythm = random.pickItem(FIRST_RHYTHMS);
    const hasRosc = random.getInteger(0, 99) < 55;
    const cycleCount = hasRosc ? random.getInteger(2, 7) : random.getInteger(8, 14);
    for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex += 1) {
      recordCycle(recorder, cycleIndex, cycleIndex < 7 ? rhythm : 'asystole', random);
    }
    recordOutcome(recorder, hasRosc);
    recorder.runAfter(0, setLabel(random.pickItem(LABELS)));
    return recorder.getCase();
  });
}

/** Returns an active case with exactly `eventCount` events, the last of them at `nowMs`. */
export function generateActiveCase(seed: number, eventCount: number, nowMs: number): ArrestCase {
  const random = createRandom(seed);
  const recorder = createRecorder(`active-${seed}`, 0, random);
  for (let cycleIndex = 0; recorder.getCase().events.length < eventCount; cycleIndex += 1) {
    recordCycle(recorder, cycleIndex, random.pickItem(FIRST_RHYTHMS), random);
  }
  const events = recorder.getCase().events.slice(0, eventCount);
  const startedAtMs = nowMs - (events.at(-1)?.atMs ?? 0);
  return {
    ...recorder.getCase(),
    createdAtMs: startedAtMs,
    startedAtMs,
    events: events.map((event) => ({ ...event, atMs: event.atMs + startedAtMs })),
  };
}

/** Runs the app's own commands on a case, against a simulated clock. */
interface Recorder {
  getCase: () => ArrestCase;
  runAfter: (delaySec: number, command: CaseCommand) => void;
  logAfter: (delaySec: number, ...details: EventDetail[]) => void;
}

function createRecorder(caseId: string, startedAtMs: number, random: Random): Recorder {
  const isPediatric = random.getInteger(0, 3) === 0;
  const patient = isPediatric
    ? createPatient('pediatric', random.getInteger(5, 40))
    : createPatient('adult');
  let arrestCase = createCase(caseId, patient, startedAtMs);
  let nowMs = startedAtMs;
  let idCount = 0;

  function runAfter(delaySec: number, command: CaseCommand): void {
    nowMs += delaySec * 1000;
    const result = command(arrestCase, { nowMs, createId: () => `${caseId}-${(idCount += 1)}` });
    if (!result.isOk) throw new Error(`Command rejected for case ${caseId}: ${result.message}`);
    arrestCase = result.value;
  }

  return {
    getCase: () => arrestCase,
    runAfter,
    logAfter: (delaySec, ...details) => runAfter(delaySec, logEvents(details)),
  };
}

function recordCycle(
  { getCase, logAfter }: Recorder,
  cycleIndex: number,
  rhythm: Rhythm,
  random: Random,
): void {
  const isShockable = isShockableRhythm(rhythm);

  function logDose(drug: Drug): void {
    const { doseMg } = suggestNextDose(getCase(), drug);
    logAfter(random.getInteger(10, 40), {
      type: 'drug',
      drug,
      doseMg,
      route: getDefaultRoute(getCase()),
    });
  }

  logAfter(cycleIndex === 0 ? random.getInteger(15, 170) : random.getInteger(80, 100), {
    type: 'rhythm',
    rhythm,
  });
  if (isShockable) {
    const { joules } = suggestNextShock(getCase(), DEFAULT_SETTINGS.adultShockJoules);
    logAfter(random.getInteger(4, 12), { type: 'shock', joules });
  }
  if (cycleIndex === 0) {
    logAfter(random.getInteger(15, 70), {
      type: 'procedure',
      procedure: random.pickItem(['iv', 'io'] as const),
    });
  }
  if (cycleIndex % 2 === 1) logDose('epinephrine');
  if (isShockable && (cycleIndex === 2 || cycleIndex === 4)) logDose('amiodarone');
  if (cycleIndex === 2) {
    logAfter(15, { type: 'procedure', procedure: 'intubation' });
    logAfter(5, { type: 'cause', code: 'hypoxia', status: 'treated' });
    logAfter(5, { type: 'cause', code: 'hypoxia', note: 'Tube confirmed by capnography' });
  }
  if (cycleIndex > 2 && cycleIndex % 2 === 0) {
    const status = random.pickItem(['suspected', 'ruled_out'] as const);
    logAfter(15, { type: 'cause', code: random.pickItem(CAUSE_CODES), status });
  }
}

function recordOutcome({ logAfter, runAfter }: Recorder, hasRosc: boolean): void {
  if (!hasRosc) {
    logAfter(90, { type: 'terminate' });
    return;
  }
  logAfter(90, { type: 'rhythm', rhythm: 'organized' }, { type: 'rosc' });
  for (const key of ['airway_oxygen', 'blood_pressure', 'ecg', 'glucose'] as const) {
    runAfter(45, setChecklistItem(key, true));
  }
  runAfter(30, closeAfterRosc());
}
