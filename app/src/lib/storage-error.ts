/** `refused` is for a storage that does not say why, as MMKV never does. */
export type StorageProblem = 'full' | 'closed' | 'other-tab' | 'refused';

export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    readonly problem: StorageProblem,
    cause?: unknown,
  ) {
    super(`The device's storage failed: ${problem}.`, { cause });
  }
}

const BROWSER_PROBLEMS: Record<string, StorageProblem> = { QuotaExceededError: 'full', InvalidStateError: 'closed' };

/** For whatever a write to the device's storage throws. */
export const asStorageError = (error: unknown): StorageError =>
  error instanceof StorageError
    ? error
    : new StorageError((error instanceof Error && BROWSER_PROBLEMS[error.name]) || 'refused', error);
