import type { Dimensions } from './types';

/** The sample's receipts are lines of typewriter text, whose letters are 0.6 as wide as their size. */
export const SLIP = { columns: 26, fontSize: 30, lineHeight: 38, margin: 44, paper: '#f4f2ec' };

export const slipSize = (lineCount: number): Dimensions => ({
  width: SLIP.columns * SLIP.fontSize * 0.6 + 2 * SLIP.margin,
  height: lineCount * SLIP.lineHeight + 2 * SLIP.margin,
});
