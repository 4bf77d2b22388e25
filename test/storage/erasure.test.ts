import fc from 'fast-check';

import { combineCommands, setChecklistItem, setLabel } from '@/domain/case-commands';
import { editEvent } from '@/domain/event-commands';
import { createSqliteStorage } from '@/services/storage/sqlite-storage';

import { START_MS, buildCase, createNote } from '../case-builder';
import { buildClosedCase, saveCommand, saveNewCases } from './case-helpers';
import { createTestDatabase, interceptStatements } from './test-database';

const MARKER = 'private-text';

const getCaseMarker = (caseIndex) => `<${MARKER}-${caseIndex}>`;

/** The IDs are fixed, so the page layout does not depend on which tests ran before. */
function buildCaseWithNotes(repeatCounts, caseIndex) {
  const entries = repeatCounts.map((count) => [
    10,
    createNote(getCaseMarker(caseIndex).repeat(count)),
  ]);
  const arrestCase = buildCase(entries, { id: `case-${caseIndex}` });
  const events = arrestCase.events.map((event) => ({
    ...event,
    id: `${event.sequence}`,
    groupId: `${event.sequence}`,
  }));
  return { ...arrestCase, events };
}

test("a deleted case's notes, label and ID are not in the database files", async () => {
  const { storage, findFilesContaining } = createTestDatabase();
  const entries = [
    [10, createNote(MARKER)],
    [20, createNote(`${'心'.repeat(1900)}${MARKER}`)],
    [30, { type: 'cause', code: 'toxins', note: MARKER }],
  ];
  const firedAlerts = [{ alertType: 'cycle_end', deadlineAtMs: START_MS, isAcknowledged: true }];
  const arrestCase = { ...buildClosedCase(entries, { id: MARKER }), firedAlerts };
  await saveNewCases(storage, buildClosedCase(), arrestCase);
  const editNote = editEvent(arrestCase.events[0].id, { detail: createNote('edited') });
  await saveCommand(
    storage,
    arrestCase,
    combineCommands(editNote, setLabel(MARKER), setChecklistItem('ecg', true)),
  );
  expect(findFilesContaining(MARKER)).not.toEqual([]);

  await storage.deleteCase(arrestCase.id);

  expect(findFilesContaining(MARKER)).toEqual([]);
});

test('no copy of a note remains after earlier deletions have rebalanced its pages', async () => {
  const { storage, findFilesContaining } = createTestDatabase();
  // With this seed, secure_delete and a checkpoint alone leave a copy.
  const seed = 11;
  const repeatCounts = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 5 });
  const arrestCases = fc.sample(repeatCounts, { seed, numRuns: 30 }).map(buildCaseWithNotes);
  const permutation = fc.shuffledSubarray([...arrestCases.keys()], { minLength: 30 });
  const [deletionOrder] = fc.sample(permutation, { seed, numRuns: 1 });
  await saveNewCases(storage, ...arrestCases);

  for (const caseIndex of deletionOrder) {
    await storage.deleteCase(arrestCases[caseIndex].id);

    expect(findFilesContaining(getCaseMarker(caseIndex))).toEqual([]);
  }
});

test('a deletion fails, so that it is retried, while a reader keeps the WAL in use', async () => {
  const { storage, connections, openConnection } = createTestDatabase();
  await saveNewCases(storage, buildClosedCase([], { id: 'a' }));
  await connections[0].execAsync('PRAGMA busy_timeout = 0');
  const reader = await openConnection();
  await reader.execAsync('BEGIN; SELECT * FROM cases');

  await expect(storage.deleteCase('a')).rejects.toThrow('wal_checkpoint');
});

test("a deletion still overwrites the case's rows when VACUUM fails", async () => {
  const { openConnection, findFilesContaining } = createTestDatabase();
  const storage = createSqliteStorage(async () =>
    interceptStatements(await openConnection(), ({ sql }, executeStatement) => {
      if (sql === 'VACUUM') throw new Error('injected failure');
      return executeStatement();
    }),
  );
  await saveNewCases(storage, buildClosedCase([[10, createNote(MARKER)]], { id: 'a' }));

  await storage.deleteCase('a');

  expect(findFilesContaining(MARKER)).toEqual([]);
});
