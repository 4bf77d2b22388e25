import type { z } from 'zod';

import { DEFAULT_SETTINGS, completeSettingsPatch, settingsSchema } from '@/domain/settings';
import type { Settings } from '@/domain/settings';

import { flagSchema, serializeTimestamp, timestampSchema } from './column-values';
import type { Connection, SqlValue } from './connection';
import { upsertRows } from './upsert';
import type { Table } from './upsert';

interface Column<Value> {
  name: string;
  schema: z.ZodType<Value>;
  serializeValue: (value: Value) => SqlValue;
}

const SETTINGS_TABLE: Table = { name: 'settings', keyColumns: ['id'] };
const SETTINGS_ROW_ID = 1;
const SETTING_KEYS = settingsSchema.keyof().options;

const { shape } = settingsSchema;
const COLUMNS: { [Key in keyof Settings]: Column<Settings[Key]> } = {
  metronomeBpm: defineIntegerColumn('metronome_bpm', shape.metronomeBpm),
  epiReminderSec: defineIntegerColumn('epi_reminder_sec', shape.epiReminderSec),
  epiMaxSec: defineIntegerColumn('epi_max_sec', shape.epiMaxSec),
  adultShockJoules: defineIntegerColumn('adult_shock_joules', shape.adultShockJoules),
  soundOn: defineIntegerColumn('sound_on', flagSchema),
  vibrationOn: defineIntegerColumn('vibration_on', flagSchema),
  diagnosticsConsent: defineIntegerColumn('diagnostics_consent', flagSchema),
  disclaimerAcceptedAtMs: {
    name: 'disclaimer_accepted_at',
    schema: timestampSchema,
    serializeValue: serializeTimestamp,
  },
};

export async function readSettings(connection: Connection): Promise<Settings> {
  const row = await connection.getFirstAsync('SELECT * FROM settings WHERE id = ?', [
    SETTINGS_ROW_ID,
  ]);
  const entries = SETTING_KEYS.map((key) => {
    const { name, schema } = COLUMNS[key];
    return [key, schema.safeParse(row?.[name]).data ?? DEFAULT_SETTINGS[key]];
  });
  const settings = settingsSchema.parse(Object.fromEntries(entries));
  // A default reminder can exceed a stored upper limit.
  return { ...settings, ...completeSettingsPatch(settings, {}) };
}

export async function writeSettings(
  connection: Connection,
  patch: Partial<Settings>,
): Promise<void> {
  const entries = SETTING_KEYS.flatMap((key) => {
    const value = patch[key];
    return value === undefined ? [] : [serializeSetting(key, value)];
  });
  if (entries.length === 0) return;
  const row = { id: SETTINGS_ROW_ID, ...Object.fromEntries(entries) };
  await upsertRows(connection, SETTINGS_TABLE, [row]);
}

function defineIntegerColumn<Value>(name: string, schema: z.ZodType<Value>): Column<Value> {
  return { name, schema, serializeValue: Number };
}

function serializeSetting<Key extends keyof Settings>(
  key: Key,
  value: Settings[Key],
): [columnName: string, value: SqlValue] {
  return [COLUMNS[key].name, COLUMNS[key].serializeValue(value)];
}
