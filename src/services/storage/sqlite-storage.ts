import { readActiveCase, readCase } from './case-reads';
import { eraseCase, writeCaseChange } from './case-writes';
import { readCaseSummaries, readClosedCaseCount, readClosedCasePage } from './closed-case-reads';
import type { OpenConnection } from './connection';
import { createOperationRunner } from './operation-runner';
import { readSettings, writeSettings } from './settings-table';
import type { Storage } from './storage';

/** `openConnection` is called by the first operation, and by the first one after each failure. */
export function createSqliteStorage(openConnection: OpenConnection): Storage {
  const runOperation = createOperationRunner(openConnection);
  return {
    loadSettings: () => runOperation(readSettings),
    saveSettings: (patch) => runOperation((connection) => writeSettings(connection, patch)),
    loadCase: (caseId) => runOperation((connection) => readCase(connection, caseId)),
    loadActiveCase: () => runOperation(readActiveCase),
    saveCase: (change) => runOperation((connection) => writeCaseChange(connection, change)),
    deleteCase: (caseId) => runOperation((connection) => eraseCase(connection, caseId)),
    countClosedCases: () => runOperation(readClosedCaseCount),
    listClosedCases: (limit, cursor) =>
      runOperation((connection) => readClosedCasePage(connection, limit, cursor)),
    listCaseSummaries: () => runOperation(readCaseSummaries),
  };
}
