const MEGABYTE = 1024 * 1024;

/** What every server takes and gives. Limits that an operator can change are server settings. */
export const WIRE_LIMITS = {
  changesPerPush: 1000,
  pushBytes: 8 * MEGABYTE,
  rowsPerPull: 5000,
  /** A page ends with the row that passes this size. */
  pullBytes: 2 * MEGABYTE,
  pullWaitSeconds: 55,
  imageBytes: 10 * MEGABYTE,
  imagePixels: 50_000_000,
  minPasswordLength: 8,
  maxPasswordLength: 128,
  supportTextLength: 5000,
  accessTokenSeconds: 15 * 60,
} as const;
