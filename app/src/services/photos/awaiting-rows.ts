/** The attachments of a restore in progress. Their files are written before their rows, and must not be swept. */
export const awaitingRows = new Set<string>();
