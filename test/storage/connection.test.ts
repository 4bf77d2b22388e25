import { readFileSync, writeFileSync } from 'node:fs';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { FORMAT_VERSION } from '@/services/storage/migrations';
import { createSqliteStorage } from '@/services/storage/sqlite-storage';

import { EPINEPHRINE, buildCase } from '../case-builder';
import { saveNewCases } from './case-helpers';
import { createTestDatabase, interceptStatements } from './test-database';

let database;
beforeEach(() => {
  database = createTestDatabase();
});

/** Creates storage whose first connection rejects the statements that match `sqlPattern`. */
function createFailingStorage(sqlPattern, overrides = {}) {
  const openConnection = jest.fn(database.openConnection).mockImplementationOnce(async () => {
    const connection = { ...(await database.openConnection()), ...overrides };
    return interceptStatements(connection, ({ sql }, executeStatement) => {
      if (sqlPattern.test(sql)) throw new Error(`injected failure: ${sql}`);
      return executeStatement();
    });
  });
  return createSqliteStorage(openConnection);
}

test('opens no connection before the first operation', () => {
  expect(database.connections).toHaveLength(0);
});

test('shares one connection between operations', async () => {
  await Promise.all([database.storage.loadSettings(), database.storage.loadActiveCase()]);

  expect(database.connections).toHaveLength(1);
});

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['fullfsync', 1],
  ['foreign_keys', 1],
  ['secure_delete', 1],
  ['temp_store', 2],
  ['busy_timeout', 2000],
  ['user_version', FORMAT_VERSION],
])('sets PRAGMA %s to %s', async (pragma, expectedValue) => {
  await database.storage.loadSettings();

  const row = await database.connections[0].getFirstAsync(`PRAGMA ${pragma}`, []);

  expect(Object.values(row)).toEqual([expectedValue]);
});

test('opens the database again after a failed open', async () => {
  const storage = createSqliteStorage(
    jest.fn(database.openConnection).mockRejectedValueOnce(new Error('injected failure')),
  );

  await expect(storage.loadSettings()).rejects.toThrow('injected failure');
  expect(await storage.loadSettings()).toEqual(DEFAULT_SETTINGS);
});

test('repeats an interrupted migration', async () => {
  const storage = createFailingStorage(/user_version =/);

  await expect(storage.loadSettings()).rejects.toThrow('injected failure');
  expect(await storage.loadSettings()).toEqual(DEFAULT_SETTINGS);
});

test('closes the connection after a failed read', async () => {
  const closeAsync = jest.fn().mockResolvedValue(undefined);

  await expect(createFailingStorage(/SELECT/, { closeAsync }).loadSettings()).rejects.toThrow();

  expect(closeAsync).toHaveBeenCalledTimes(1);
});

test('retries a write on a new connection when the failed one cannot be closed', async () => {
  const closeAsync = jest.fn().mockRejectedValue(new Error('close failed'));
  const storage = createFailingStorage(/COMMIT/, { closeAsync });
  const arrestCase = buildCase([[10, EPINEPHRINE]]);
  await expect(saveNewCases(storage, arrestCase)).rejects.toThrow('injected failure');

  await saveNewCases(storage, arrestCase);

  expect(await storage.loadActiveCase()).toEqual(arrestCase);
});

test('a write that fails midway stores nothing', async () => {
  const storage = createFailingStorage(/INSERT INTO events/);

  await expect(saveNewCases(storage, buildCase([[10, EPINEPHRINE]]))).rejects.toThrow();

  expect(await storage.loadActiveCase()).toBeNull();
});

test('keeps the first error when ROLLBACK fails too', async () => {
  const storage = createFailingStorage(/INSERT INTO cases|ROLLBACK/);

  await expect(saveNewCases(storage, buildCase())).rejects.toThrow('INSERT INTO cases');
});

test('refuses a newer format without changing the file', async () => {
  await database.executeSql(`PRAGMA user_version = ${FORMAT_VERSION + 1}`);
  const originalBytes = readFileSync(database.filePath);

  await expect(saveNewCases(database.storage, buildCase())).rejects.toThrow('user_version');

  expect(readFileSync(database.filePath)).toEqual(originalBytes);
});

test('refuses a file that is not a database without changing it', async () => {
  const originalText = 'not a database '.repeat(100);
  writeFileSync(database.filePath, originalText);

  await expect(database.storage.loadSettings()).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });

  expect(readFileSync(database.filePath, 'utf8')).toBe(originalText);
});
