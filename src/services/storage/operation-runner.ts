import type { Connection, OpenConnection } from './connection';
import { applyMigrations, readSupportedVersion } from './migrations';

type Operation<Value> = (connection: Connection) => Promise<Value>;
type RunOperation = <Value>(operation: Operation<Value>) => Promise<Value>;

async function initializeConnection(connection: Connection): Promise<void> {
  await connection.execAsync('PRAGMA busy_timeout = 2000');
  // The version check precedes journal_mode, which writes to the file.
  const storedVersion = await readSupportedVersion(connection);
  await connection.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA fullfsync = ON;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
    PRAGMA temp_store = MEMORY;
  `);
  await applyMigrations(connection, storedVersion);
}

/**
 * Returns a function that runs operations one at a time, in call order, on a lazily opened
 * connection. Any failure drops the connection, because on Android one can fail permanently.
 */
export function createOperationRunner(openConnection: OpenConnection): RunOperation {
  let connection: Connection | null = null;
  let previousOperation: Promise<unknown> = Promise.resolve();

  async function executeOperation<Value>(operation: Operation<Value>): Promise<Value> {
    try {
      if (!connection) {
        connection = await openConnection();
        await initializeConnection(connection);
      }
      return await operation(connection);
    } catch (error) {
      await connection?.closeAsync().catch(() => undefined);
      connection = null;
      throw error;
    }
  }

  return (operation) => {
    const result = previousOperation.then(() => executeOperation(operation));
    previousOperation = result.catch(() => undefined);
    return result;
  };
}
