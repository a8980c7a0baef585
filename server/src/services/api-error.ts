import type { ApiErrorCode } from '@meters/core';

/** A refusal that the caller is told about. Any other error is answered with a plain 500. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export const accountGone = (): ApiError => new ApiError('account-gone', 'This account no longer exists.');
