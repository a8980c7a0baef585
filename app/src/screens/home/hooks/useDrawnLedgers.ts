import { buildPending, isPending, type Ledger } from '@meters/core';
import { useEffect, useReducer } from 'react';
import { afterPaint } from '@/lib/next-paint';

const CARDS_IN_VIEW = 1;
const MS_BETWEEN_PAINTS = 15;

function buildSome(ledgers: readonly Ledger[]): void {
  const end = performance.now() + MS_BETWEEN_PAINTS;
  for (const ledger of ledgers) if (performance.now() < end) buildPending(ledger);
}

/**
 * The meters whose cards Home draws. After a launch, those below the fold are built a few at a time with a paint in
 * between, so that a tap is answered however long the history is.
 */
export function useDrawnLedgers(ledgers: readonly Ledger[]): Ledger[] {
  const [paints, countPaint] = useReducer((count: number) => count + 1, 0);
  const active = ledgers.filter(({ meter }) => !meter.archived);
  const drawn = active.findIndex((ledger, index) => index >= CARDS_IN_VIEW && (paints === 0 || isPending(ledger)));
  const isComplete = drawn < 0 && !ledgers.some(isPending);
  useEffect(() => {
    if (isComplete) return undefined;
    return afterPaint(() => {
      buildSome(ledgers);
      countPaint();
    });
  }, [ledgers, isComplete, paints]);
  return drawn < 0 ? active : active.slice(0, drawn);
}
