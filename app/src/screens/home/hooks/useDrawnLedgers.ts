import { buildPending, isPending, type Ledger } from '@meters/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer } from 'react';
import { afterPaint } from '@/lib/next-paint';

const CARDS_IN_VIEW = 1;
const STEP_MS = 15;

function buildSome(ledgers: readonly Ledger[]): void {
  const end = performance.now() + STEP_MS;
  for (const ledger of ledgers) if (performance.now() < end) buildPending(ledger);
}

/**
 * The meters whose cards Home draws. After a launch, those below the fold are built a few at a time and only while
 * Home is in front, so that a tap is answered however long the history is.
 */
export function useDrawnLedgers(ledgers: readonly Ledger[]): Ledger[] {
  const [steps, countStep] = useReducer((count: number) => count + 1, 0);
  const active = ledgers.filter(({ meter }) => !meter.archived);
  const drawn = active.findIndex((ledger, index) => index >= CARDS_IN_VIEW && (steps === 0 || isPending(ledger)));
  const isComplete = drawn < 0 && !ledgers.some(isPending);
  useFocusEffect(
    useCallback(() => {
      if (isComplete) return undefined;
      function step(): void {
        buildSome(ledgers);
        countStep();
      }
      if (steps === 0) return afterPaint(step);
      const timer = setTimeout(step);
      return () => clearTimeout(timer);
    }, [ledgers, isComplete, steps]),
  );
  return drawn < 0 ? active : active.slice(0, drawn);
}
