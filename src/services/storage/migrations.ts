import { z } from 'zod';

import { runTransaction } from './connection';
import type { Connection } from './connection';

// No table has a CHECK constraint: a write that can never succeed would block the write queue.
const CREATE_INITIAL_TABLES = `
CREATE TABLE cases (
  id TEXT PRIMARY KEY,
  created_at TEXT NOT NULL,
  initial_patient_type TEXT NOT NULL,
  initial_weight_kg REAL,
  is_initial_weight_estimated INTEGER NOT NULL,
  status TEXT NOT NULL,
  started_at TEXT NOT NULL,
  label TEXT,
  patient_type TEXT NOT NULL,
  weight_kg REAL,
  is_weight_estimated INTEGER NOT NULL,
  ended_at TEXT,
  rosc_at TEXT,
  cycle_count INTEGER NOT NULL,
  last_epi_at TEXT,
  duration_sec INTEGER,
  first_rhythm TEXT,
  first_shock_sec INTEGER,
  first_epinephrine_sec INTEGER,
  shock_count INTEGER NOT NULL,
  resolved_status TEXT GENERATED ALWAYS AS (
    CASE
      WHEN status IN ('active', 'rosc', 'terminated') THEN status
      WHEN ended_at IS NULL THEN 'active'
      WHEN rosc_at IS NULL THEN 'terminated'
      ELSE 'rosc'
    END
  ) STORED
) STRICT;
CREATE INDEX active_cases_by_creation ON cases (created_at, id) WHERE resolved_status = 'active';
CREATE INDEX closed_cases_by_start ON cases (started_at, id) WHERE resolved_status <> 'active';

CREATE TABLE events (
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  group_id TEXT NOT NULL,
  sequence INTEGER NOT NULL,
  type TEXT NOT NULL,
  at TEXT NOT NULL,
  elapsed_sec INTEGER NOT NULL,
  edited_at TEXT,
  detail TEXT NOT NULL,
  PRIMARY KEY (case_id, id)
) STRICT;

CREATE TABLE cause_statuses (
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  code TEXT NOT NULL,
  status TEXT NOT NULL,
  note TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (case_id, code)
) STRICT;

CREATE TABLE post_rosc_items (
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  key TEXT NOT NULL,
  is_done INTEGER NOT NULL,
  done_at TEXT,
  PRIMARY KEY (case_id, key)
) STRICT;

CREATE TABLE fired_alerts (
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  alert_type TEXT NOT NULL,
  deadline_at TEXT NOT NULL,
  is_acknowledged INTEGER NOT NULL,
  PRIMARY KEY (case_id, alert_type, deadline_at)
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY,
  metronome_bpm INTEGER,
  epi_reminder_sec INTEGER,
  epi_max_sec INTEGER,
  adult_shock_joules INTEGER,
  sound_on INTEGER,
  vibration_on INTEGER,
  diagnostics_consent INTEGER,
  disclaimer_accepted_at TEXT
) STRICT;
`;

/** The entry at index N upgrades format N to N + 1. Append only: never edit a released entry. */
const MIGRATIONS: readonly string[] = [CREATE_INITIAL_TABLES];

export const FORMAT_VERSION = MIGRATIONS.length;

/** Returns `user_version`, which is 0 for a new file. Throws if this build cannot read it. */
export async function readSupportedVersion(connection: Connection): Promise<number> {
  const row = await connection.getFirstAsync('PRAGMA user_version', []);
  const version = z.int().parse(row?.user_version);
  if (version < 0 || version > FORMAT_VERSION) {
    throw new RangeError(
      `user_version must be between 0 and ${FORMAT_VERSION}, received ${version}`,
    );
  }
  return version;
}

/** Applies each migration after `storedVersion` in its own transaction. */
export async function applyMigrations(
  connection: Connection,
  storedVersion: number,
): Promise<void> {
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(connection, async () => {
      await connection.execAsync(sql);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
