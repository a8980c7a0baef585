/**
 * Each commit to an account gets a mark: its serial number and a random part. A device shows the last mark that it got
 * with each call, and a server that does not know the mark has gone back in time. This one stands before any commit.
 */
export const FIRST_MARK = '0';

export const serialOfMark = (mark: string): number => Number.parseInt(mark);

export const markAfter = (mark: string, random: string): string => `${serialOfMark(mark) + 1}.${random}`;
