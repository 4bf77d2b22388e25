// Resumes the active case in the file `process.argv[2]` and logs a rhythm and a note per write
// until it is killed. After each commit it prints the number of events in the case.
import { randomUUID } from 'node:crypto';
import { writeSync } from 'node:fs';

import { getCaseChange } from '@/domain/case-change';
import { logEvents } from '@/domain/event-commands';
import { createSqliteStorage } from '@/services/storage/sqlite-storage';

import { START_MS, buildCase, createNote, createRhythm } from '../case-builder';
import { createNodeConnection } from './node-connection';

const STDOUT_DESCRIPTOR = 1;

async function writeUntilKilled(filePath) {
  const storage = createSqliteStorage(async () => createNodeConnection(filePath));
  let storedCase = await storage.loadActiveCase();
  for (;;) {
    const command = logEvents([createRhythm('vf'), createNote('text '.repeat(400))]);
    const { value } = command(storedCase ?? buildCase(), { nowMs: START_MS, createId: randomUUID });
    await storage.saveCase(getCaseChange(storedCase, value));
    storedCase = value;
    // Synchronous, so that no acknowledgement is still buffered when the process is killed.
    writeSync(STDOUT_DESCRIPTOR, `${storedCase.events.length}\n`);
  }
}

void writeUntilKilled(process.argv[2]);
