import { logError } from '@/lib/error-log';
import { StorageError, type StorageProblem } from '@/lib/storage-error';
import { ApiError, type FailureCode } from '../api/api';

/** The server's doing, the device's storage refusing a write, or a fault of the app's own. */
export type SyncProblem = FailureCode | `device-${StorageProblem}` | 'app-fault';

/** Also logs what is not the server's doing. */
export function problemOf(error: unknown): SyncProblem {
  if (error instanceof ApiError) return error.code;
  logError('sync', error);
  return error instanceof StorageError ? `device-${error.problem}` : 'app-fault';
}
