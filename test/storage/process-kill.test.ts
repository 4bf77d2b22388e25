import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import fc from 'fast-check';

import { createSqliteStorage } from '@/services/storage/sqlite-storage';

import { createTestDatabase } from './test-database';

/** Kills the writer `delayMs` after its first commit, and returns its acknowledged event count. */
async function runWriter(filePath, delayMs) {
  const writer = spawn(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'writer-process.ts'), filePath],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), delayMs));

  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1));
}

test('the database is intact and holds every acknowledged event after each of 20 kills', async () => {
  const { filePath, openConnection } = createTestDatabase();

  for (const delayMs of fc.sample(fc.noBias(fc.nat(30)), { seed: 1, numRuns: 20 })) {
    const acknowledgedCount = await runWriter(filePath, delayMs);

    const connection = await openConnection();
    const { events } = await createSqliteStorage(async () => connection).loadActiveCase();
    const integrityRows = await connection.getAllAsync('PRAGMA integrity_check', []);
    await connection.closeAsync();

    expect(integrityRows).toEqual([{ integrity_check: 'ok' }]);
    // The interrupted write has committed both of its events or neither.
    expect([acknowledgedCount, acknowledgedCount + 2]).toContain(events.length);
    expect(events.map(({ sequence, detail }) => `${sequence} ${detail.type}`)).toEqual(
      events.map((_event, index) => `${index + 1} ${index % 2 === 0 ? 'rhythm' : 'note'}`),
    );
  }
});
