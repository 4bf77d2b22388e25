import { z } from 'zod';

export const METRONOME_BPM_RANGE = { min: 100, max: 120, step: 1 } as const;
export const EPINEPHRINE_INTERVAL_SEC_RANGE = { min: 180, max: 300, step: 30 } as const;
export const ADULT_SHOCK_JOULES_OPTIONS = [120, 150, 200, 360] as const;

const epinephrineIntervalSchema = z
  .int()
  .min(EPINEPHRINE_INTERVAL_SEC_RANGE.min)
  .max(EPINEPHRINE_INTERVAL_SEC_RANGE.max)
  .multipleOf(EPINEPHRINE_INTERVAL_SEC_RANGE.step);

export const settingsSchema = z.object({
  metronomeBpm: z.int().min(METRONOME_BPM_RANGE.min).max(METRONOME_BPM_RANGE.max),
  epiReminderSec: epinephrineIntervalSchema,
  epiMaxSec: epinephrineIntervalSchema,
  adultShockJoules: z.literal(ADULT_SHOCK_JOULES_OPTIONS),
  soundOn: z.boolean(),
  vibrationOn: z.boolean(),
  diagnosticsConsent: z.boolean(),
  disclaimerAcceptedAtMs: z.number().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  metronomeBpm: 110,
  epiReminderSec: 240,
  epiMaxSec: 300,
  adultShockJoules: 200,
  soundOn: true,
  vibrationOn: true,
  diagnosticsConsent: false,
  disclaimerAcceptedAtMs: null,
};

/** Returns `patch`, extended with a raised `epiMaxSec` if `epiReminderSec` would exceed it. */
export function completeSettingsPatch(
  settings: Settings,
  patch: Partial<Settings>,
): Partial<Settings> {
  const { epiReminderSec, epiMaxSec } = settingsSchema.parse({ ...settings, ...patch });
  return epiReminderSec > epiMaxSec ? { ...patch, epiMaxSec: epiReminderSec } : patch;
}
