import { createSqliteStorage } from '@/services/storage/sqlite-storage';

import { createTestDatabase, interceptStatements } from './test-database';

// SQLite raises a limit below the file's size to that size.
const FULL_PAGE_LIMIT = 1;
const FREE_PAGE_LIMIT = 1_000_000;

// A small row usually fits in an existing page. The trigger makes every case write need a new one.
const CREATE_PADDING = `
  CREATE TABLE padding (bytes BLOB);
  CREATE TRIGGER pad_case_write BEFORE INSERT ON cases BEGIN
    INSERT INTO padding VALUES (zeroblob(65536));
  END`;

/** Creates real SQLite storage in which `saveCase` fails with SQLITE_FULL while the disk is full. */
export async function createLimitedDisk() {
  const database = createTestDatabase();
  let pageLimit = FREE_PAGE_LIMIT;

  const storage = createSqliteStorage(async () => {
    const connection = await database.openConnection();
    return interceptStatements(connection, async (_statement, executeStatement) => {
      await connection.execAsync(`PRAGMA max_page_count = ${pageLimit}`);
      return executeStatement();
    });
  });
  await storage.loadSettings();
  await database.executeSql(CREATE_PADDING);

  return {
    storage,
    fillDisk() {
      pageLimit = FULL_PAGE_LIMIT;
    },
    freeDisk() {
      pageLimit = FREE_PAGE_LIMIT;
    },
  };
}
