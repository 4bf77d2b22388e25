export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** The part of expo-sqlite's asynchronous API that storage uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  getFirstAsync(sql: string, parameters: SqlValue[]): Promise<SqlRow | null>;
  closeAsync(): Promise<void>;
}

/** Opens a new connection to the same database file on every call. */
export type OpenConnection = () => Promise<Connection>;

/**
 * Runs `executeStatements` atomically. expo-sqlite's helpers are unsuitable: one replaces the first
 * error when ROLLBACK fails, and the other opens a second connection without our pragmas.
 */
export async function runTransaction(
  connection: Connection,
  executeStatements: () => Promise<unknown>,
): Promise<void> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    await executeStatements();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as it does on a full disk.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
