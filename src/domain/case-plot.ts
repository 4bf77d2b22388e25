import type { ArrestCase } from './arrest-case';
import type { CaseEvent } from './case-event';
import { getEvents } from './case-queries';
import { formatElapsed } from './formatting';
import { DRUG_LABELS } from './labels';
import { getElapsedSec } from './timers';

const SERIES_LABELS = { rhythm: 'Rhythm', shock: 'Shock', ...DRUG_LABELS, other: 'Other drugs' };
export type SeriesKey = keyof typeof SERIES_LABELS;

/** Plotted even without events, since the absence of a shock or dose matters in a review. */
const REQUIRED_SERIES_KEYS: readonly SeriesKey[] = ['rhythm', 'shock', 'epinephrine'];
const TICK_STEPS_MINUTES = [1, 2, 5, 10, 15, 30];
const MAX_TICK_COUNT = 6;
const MIN_AXIS_SEC = 60;

export interface PlotSeries {
  key: SeriesKey;
  label: string;
  timesSec: number[];
}

/** A ROSC that ended in a re-arrest. */
export interface RoscInterval {
  startSec: number;
  endSec: number;
}

/** All times are relative to the start of the arrest. */
export interface CasePlot {
  series: PlotSeries[];
  roscIntervals: RoscInterval[];
  axisEndSec: number;
  ticksMinutes: number[];
}

function getSeriesKey({ detail }: CaseEvent<'rhythm' | 'shock' | 'drug'>): SeriesKey {
  return detail.type === 'drug' ? detail.drug : detail.type;
}

function getTicksMinutes(axisEndMinutes: number): number[] {
  const minStepMinutes = axisEndMinutes / MAX_TICK_COUNT;
  const hourlyStepMinutes = (Math.floor(minStepMinutes / 60) + 1) * 60;
  const stepMinutes = TICK_STEPS_MINUTES.find((step) => step > minStepMinutes) ?? hourlyStepMinutes;
  const tickCount = Math.floor(axisEndMinutes / stepMinutes) + 1;
  return Array.from({ length: tickCount }, (_, index) => index * stepMinutes);
}

export function getCasePlot(arrestCase: ArrestCase, durationSec: number): CasePlot {
  const getTimeSec = ({ atMs }: CaseEvent): number => getElapsedSec(arrestCase.startedAtMs, atMs);
  const plottedEvents = getEvents(arrestCase, 'rhythm', 'shock', 'drug');
  const series = (Object.keys(SERIES_LABELS) as SeriesKey[])
    .map((key) => ({
      key,
      label: SERIES_LABELS[key],
      timesSec: plottedEvents.filter((event) => getSeriesKey(event) === key).map(getTimeSec),
    }))
    .filter(({ key, timesSec }) => timesSec.length > 0 || REQUIRED_SERIES_KEYS.includes(key));

  const phaseEvents = getEvents(arrestCase, 'rosc', 'rearrest');
  const roscIntervals = phaseEvents.flatMap((event, index) => {
    const nextEvent = phaseEvents[index + 1];
    return event.detail.type === 'rosc' && nextEvent?.detail.type === 'rearrest'
      ? [{ startSec: getTimeSec(event), endSec: getTimeSec(nextEvent) }]
      : [];
  });

  const axisEndSec = Math.max(durationSec, MIN_AXIS_SEC);
  return { series, roscIntervals, axisEndSec, ticksMinutes: getTicksMinutes(axisEndSec / 60) };
}

export function describeRoscInterval({ startSec, endSec }: RoscInterval): string {
  return `ROSC ${formatElapsed(startSec)} to ${formatElapsed(endSec)}, then pulse lost`;
}

function describeSeries({ label, timesSec }: PlotSeries): string {
  const [firstSec, ...laterTimesSec] = timesSec;
  const lastSec = laterTimesSec.at(-1);
  if (firstSec === undefined) return `${label}: none`;
  if (lastSec === undefined) return `${label}: once, after ${formatElapsed(firstSec)}`;
  return `${label}: ${timesSec.length} times, ${formatElapsed(firstSec)} to ${formatElapsed(lastSec)}`;
}

/** Returns the text alternative of the plot. */
export function describeCasePlot({ series, roscIntervals }: CasePlot): string {
  const sentences = [...series.map(describeSeries), ...roscIntervals.map(describeRoscInterval)];
  return `Chart of the case. ${sentences.join('. ')}.`;
}
