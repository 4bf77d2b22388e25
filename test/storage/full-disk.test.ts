import { logEvents } from '@/domain/event-commands';
import { createWriteQueue } from '@/services/storage/write-queue';

import { EPINEPHRINE, applyCommand, buildCase } from '../case-builder';
import { enqueueCaseChange, saveNewCases } from './case-helpers';
import { createLimitedDisk } from './full-disk';

jest.useFakeTimers();

async function logDoseOnFullDisk() {
  const disk = await createLimitedDisk();
  const writeQueue = createWriteQueue(disk.storage);
  const storedCase = buildCase();
  const dosedCase = applyCommand(storedCase, logEvents([EPINEPHRINE]), 30);
  await saveNewCases(disk.storage, storedCase);

  disk.fillDisk();
  enqueueCaseChange(writeQueue, storedCase, dosedCase);
  await writeQueue.getState().flushWrites();
  return { ...disk, writeQueue, storedCase, dosedCase };
}

test('a write to a full disk rejects with SQLITE_FULL', async () => {
  const { storage, fillDisk } = await createLimitedDisk();

  fillDisk();

  await expect(saveNewCases(storage, buildCase())).rejects.toMatchObject({ code: 'SQLITE_FULL' });
});

test('a full disk sets hasFailed', async () => {
  const { writeQueue } = await logDoseOnFullDisk();

  expect(writeQueue.getState().hasFailed).toBe(true);
});

test('the stored case stays readable and unchanged on a full disk', async () => {
  const { storage, storedCase } = await logDoseOnFullDisk();

  expect(await storage.loadActiveCase()).toEqual(storedCase);
});

test('the retry succeeds once there is room', async () => {
  const { storage, freeDisk, writeQueue, dosedCase } = await logDoseOnFullDisk();

  freeDisk();
  await writeQueue.getState().flushWrites();

  expect(writeQueue.getState().hasFailed).toBe(false);
  expect(await storage.loadActiveCase()).toEqual(dosedCase);
});
