import type { Storage } from '@/services/storage/storage';

export interface StorageFaults {
  areReadsFailing: boolean;
  areWritesFailing: boolean;
}

export interface FaultyStorage extends Storage {
  faults: StorageFaults;
}

/** Passes every operation to `storage`, unless its flag in `faults` is set. */
export function createFaultyStorage(storage: Storage): FaultyStorage {
  const faults: StorageFaults = { areReadsFailing: false, areWritesFailing: false };

  function injectFault<Arguments extends unknown[], Value>(
    flag: keyof StorageFaults,
    operation: (...operands: Arguments) => Promise<Value>,
  ): typeof operation {
    return (...operands) =>
      faults[flag]
        ? Promise.reject(new Error(`Injected fault: ${flag} is true`))
        : operation(...operands);
  }

  return {
    faults,
    loadSettings: injectFault('areReadsFailing', storage.loadSettings),
    loadCase: injectFault('areReadsFailing', storage.loadCase),
    loadActiveCase: injectFault('areReadsFailing', storage.loadActiveCase),
    countClosedCases: injectFault('areReadsFailing', storage.countClosedCases),
    listClosedCases: injectFault('areReadsFailing', storage.listClosedCases),
    listCaseSummaries: injectFault('areReadsFailing', storage.listCaseSummaries),
    saveSettings: injectFault('areWritesFailing', storage.saveSettings),
    saveCase: injectFault('areWritesFailing', storage.saveCase),
    deleteCase: injectFault('areWritesFailing', storage.deleteCase),
  };
}
