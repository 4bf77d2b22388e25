import { createWriteQueue } from './write-queue';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const createDeletion = (caseId) => ({ operation: 'delete_case', caseId });

let storage;
let listeners;
let writeQueue;
beforeEach(() => {
  storage = { saveCase: jest.fn(), deleteCase: jest.fn(), saveSettings: jest.fn() };
  listeners = { onCommit: jest.fn(), onFailure: jest.fn() };
  writeQueue = createWriteQueue(storage, listeners);
});

function enqueueDeletions(...caseIds) {
  for (const caseId of caseIds) writeQueue.getState().enqueueWrite(createDeletion(caseId));
  return jest.advanceTimersByTimeAsync(0);
}

const getAttemptedIds = () => storage.deleteCase.mock.calls.flat();

test.each([
  ['saveCase', { operation: 'save_case', change: 'argument' }],
  ['deleteCase', { operation: 'delete_case', caseId: 'argument' }],
  ['saveSettings', { operation: 'save_settings', patch: 'argument' }],
])('calls %s as soon as its write is enqueued', (method, write) => {
  writeQueue.getState().enqueueWrite(write);

  expect(storage[method]).toHaveBeenCalledWith('argument');
});

test('starts no write while another is in progress', async () => {
  storage.deleteCase.mockReturnValue(new Promise(() => undefined));

  await enqueueDeletions('a', 'b');

  expect(getAttemptedIds()).toEqual(['a']);
});

test('reports each commit in order', async () => {
  await enqueueDeletions('a', 'b');

  expect(listeners.onCommit.mock.calls.flat()).toEqual(['a', 'b'].map(createDeletion));
});

test('commits a write that a listener enqueues once, after the earlier ones', async () => {
  listeners.onCommit.mockImplementationOnce(() =>
    writeQueue.getState().enqueueWrite(createDeletion('c')),
  );

  await enqueueDeletions('a', 'b');

  expect(getAttemptedIds()).toEqual(['a', 'b', 'c']);
});

test('flushWrites waits for the writes already in progress', async () => {
  const { enqueueWrite, flushWrites } = writeQueue.getState();
  for (const caseId of ['a', 'b', 'c']) enqueueWrite(createDeletion(caseId));

  await flushWrites();

  expect(writeQueue.getState().pendingWrites).toEqual([]);
});

describe('after a failed write', () => {
  beforeEach(() => {
    storage.deleteCase.mockRejectedValue(new Error('injected failure'));
    return enqueueDeletions('a', 'b');
  });

  test('keeps the write, and later ones behind it', () => {
    expect(getAttemptedIds()).toEqual(['a']);
    expect(writeQueue.getState().pendingWrites).toEqual(['a', 'b'].map(createDeletion));
  });

  test('doubles the retry delay from 1 s up to 15 s', async () => {
    const delaysMs = [];
    for (let retryIndex = 0; retryIndex < 6; retryIndex += 1) {
      const previousMs = jest.now();
      await jest.runOnlyPendingTimersAsync();
      delaysMs.push(jest.now() - previousMs);
    }

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
  });

  test('resets the retry delay after a commit', async () => {
    storage.deleteCase.mockResolvedValueOnce(undefined);

    await jest.advanceTimersByTimeAsync(2000);

    expect(getAttemptedIds()).toEqual(['a', 'a', 'b', 'b']);
  });

  test('reports the failure once, not for its retries', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listeners.onFailure.mock.calls).toEqual([[createDeletion('a')]]);
  });

  test('keeps hasFailed until the queue is empty', async () => {
    const states = [];
    writeQueue.subscribe(({ pendingWrites, hasFailed }) =>
      states.push([pendingWrites.length, hasFailed]),
    );
    storage.deleteCase.mockResolvedValue(undefined);

    await jest.advanceTimersByTimeAsync(1000);

    expect(states).toEqual([
      [1, true],
      [0, false],
    ]);
  });

  test('flushWrites replaces the scheduled retry', async () => {
    storage.deleteCase.mockResolvedValue(undefined);

    await writeQueue.getState().flushWrites();

    expect(getAttemptedIds()).toEqual(['a', 'a', 'b']);
    expect(jest.getTimerCount()).toBe(0);
  });
});
