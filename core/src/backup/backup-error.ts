export type BackupProblem = 'not-a-backup' | 'damaged' | 'newer' | 'too-large';

export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly problem: BackupProblem,
    cause?: unknown,
  ) {
    super(`The backup cannot be used: ${problem}.`, { cause });
  }
}

/** Unpacked sizes. A zip file without its 64-bit extension holds little more than `bytes` and `files`. */
export const BACKUP_LIMITS = { bytes: 4e9, files: 60_000, rowBytes: 100e6, fileBytes: 60e6 } as const;
