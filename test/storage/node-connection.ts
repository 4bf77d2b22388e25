import Database from 'better-sqlite3';

import type { Connection } from '@/services/storage/connection';

/** Adapts better-sqlite3 to the connection type that expo-sqlite provides on the phone. */
export function createNodeConnection(filePath: string): Connection {
  const database = new Database(filePath);
  // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
  database.pragma('foreign_keys = OFF');
  return {
    execAsync: async (sql) => {
      database.exec(sql);
    },
    runAsync: async (sql, parameters) => database.prepare(sql).run(...parameters),
    getAllAsync: async (sql, parameters) => database.prepare(sql).all(...parameters),
    getFirstAsync: async (sql, parameters) => database.prepare(sql).get(...parameters) ?? null,
    closeAsync: async () => {
      database.close();
    },
  };
}
