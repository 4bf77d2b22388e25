import fc from 'fast-check';

import { createSqliteStorage } from '@/services/storage/sqlite-storage';
import { createWriteQueue } from '@/services/storage/write-queue';

import { getScenarioChanges, scenarioArbitrary } from './case-arbitraries';
import { createTestDatabase, interceptStatements } from './test-database';

jest.useFakeTimers();

/** Each failure occurs before or after the statement that follows `successCount` successful ones. */
const failuresArbitrary = fc.array(
  fc.record({ successCount: fc.nat(20), timing: fc.constantFrom('before', 'after') }),
  { minLength: 1, maxLength: 4 },
);

function createFailureInjector() {
  const failurePoints = new Set();
  let schedule = [];

  function setFailures(failures) {
    schedule = failures.flatMap(({ successCount, timing }) => [
      ...Array(successCount).fill(null),
      timing,
    ]);
  }

  async function interceptStatement({ sql }, executeStatement) {
    const timing = schedule.shift();
    if (!timing) return executeStatement();
    if (timing === 'after') await executeStatement();
    const failurePoint = `${timing} ${sql.match(/\w+/)[0]}`;
    failurePoints.add(failurePoint);
    throw new Error(`injected failure ${failurePoint}`);
  }

  return { failurePoints, setFailures, interceptStatement };
}

test('no event is lost, duplicated or reordered when writes fail at random points', async () => {
  const database = createTestDatabase();
  const { failurePoints, setFailures, interceptStatement } = createFailureInjector();
  const failingStorage = createSqliteStorage(async () =>
    interceptStatements(await database.openConnection(), interceptStatement),
  );

  // `batchSize` changes are enqueued at a time, so that writes accumulate behind a failed one.
  const property = fc.asyncProperty(
    scenarioArbitrary,
    failuresArbitrary,
    fc.integer({ min: 1, max: 5 }),
    async (scenario, failures, batchSize) => {
      const { enqueueWrite, flushWrites } = createWriteQueue(failingStorage).getState();
      const changes = getScenarioChanges(scenario);
      setFailures(failures);
      for (const [index, change] of changes.entries()) {
        enqueueWrite({ operation: 'save_case', change });
        if (index % batchSize === 0) await flushWrites();
      }
      await flushWrites();

      setFailures([]);
      await flushWrites();

      const expectedCase = changes.at(-1).arrestCase;
      expect(await database.storage.loadCase(expectedCase.id)).toEqual(expectedCase);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 1000 });

  expect([...failurePoints]).toEqual(
    expect.arrayContaining(['before BEGIN', 'after INSERT', 'before COMMIT', 'after COMMIT']),
  );
});
