import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { logEvents } from '@/domain/event-commands';
import { FORMAT_VERSION } from '@/services/storage/migrations';

import { EPINEPHRINE } from '../case-builder';
import { saveCommand } from './case-helpers';
import { createTestDatabase } from './test-database';

const FORMAT_VERSIONS = Array.from({ length: FORMAT_VERSION }, (_value, index) => index + 1);

const readFixture = (name) => readFileSync(join(__dirname, 'fixtures', name), 'utf8');

describe.each(FORMAT_VERSIONS)('a database in format %i', (version) => {
  const expected = JSON.parse(readFixture(`format-${version}.expected.json`));
  let storage;
  beforeEach(async () => {
    const database = createTestDatabase();
    await database.executeSql(readFixture(`format-${version}.sql`));
    storage = database.storage;
  });

  test('keeps its settings', async () => {
    expect(await storage.loadSettings()).toEqual(expected.settings);
  });

  test.each(expected.cases)('opens its $status case whole', async (expectedCase) => {
    expect(await storage.loadCase(expectedCase.id)).toEqual(expectedCase);
  });

  test('keeps its History', async () => {
    expect(await storage.listClosedCases(10, null)).toEqual(expected.listItems);
  });

  test('keeps its summaries', async () => {
    expect(new Set(await storage.listCaseSummaries())).toEqual(new Set(expected.summaries));
  });

  test('resumes its active case', async () => {
    const activeCase = await storage.loadActiveCase();

    const nextCase = await saveCommand(storage, activeCase, logEvents([EPINEPHRINE]));

    expect(await storage.loadActiveCase()).toEqual(nextCase);
  });
});
