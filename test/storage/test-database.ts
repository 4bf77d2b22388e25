import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSqliteStorage } from '@/services/storage/sqlite-storage';

import { createNodeConnection } from './node-connection';

const STATEMENT_METHODS = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];

const cleanupFunctions = [];
afterEach(async () => {
  for (const runCleanup of cleanupFunctions.splice(0)) await runCleanup();
});

/** Routes each statement through `interceptStatement({ sql, parameters }, executeStatement)`. */
export function interceptStatements(connection, interceptStatement) {
  const methods = STATEMENT_METHODS.map((method) => [
    method,
    async (sql, parameters = []) =>
      interceptStatement({ sql, parameters }, () => connection[method](sql, parameters)),
  ]);
  return { ...connection, ...Object.fromEntries(methods) };
}

/** Creates SQLite storage on a temporary file, which is deleted after the current test. */
export function createTestDatabase() {
  const directory = mkdtempSync(join(tmpdir(), 'resustempo-'));
  const filePath = join(directory, 'resustempo.db');
  const connections = [];
  const statements = [];

  async function openConnection() {
    const connection = createNodeConnection(filePath);
    connections.push(connection);
    return connection;
  }

  const storage = createSqliteStorage(async () =>
    interceptStatements(await openConnection(), (statement, executeStatement) => {
      statements.push(statement);
      return executeStatement();
    }),
  );

  /** Returns the statements that `storage` executes during `runOperation`. */
  async function recordStatements(runOperation) {
    const firstIndex = statements.length;
    await runOperation();
    return statements.slice(firstIndex);
  }

  function runOnSeparateConnection(runOperation) {
    const connection = createNodeConnection(filePath);
    return runOperation(connection).finally(connection.closeAsync);
  }

  cleanupFunctions.push(async () => {
    await Promise.all(connections.map((connection) => connection.closeAsync()));
    rmSync(directory, { recursive: true });
  });

  return {
    filePath,
    storage,
    connections,
    openConnection,
    recordStatements,
    executeSql: (sql) => runOnSeparateConnection((connection) => connection.execAsync(sql)),
    selectRows: (sql, ...parameters) =>
      runOnSeparateConnection((connection) => connection.getAllAsync(sql, parameters)),
    findFilesContaining: (text) =>
      readdirSync(directory).filter((name) => readFileSync(join(directory, name)).includes(text)),
  };
}
