import { openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from './connection';

const DATABASE_NAME = 'resustempo.db';

export function openDatabase(): Promise<Connection> {
  // Without `useNewConnection`, expo-sqlite returns its cached connection, even a broken one.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}
