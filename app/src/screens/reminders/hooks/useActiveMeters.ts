import type { Meter } from '@meters/core';
import { useShallow } from 'zustand/react/shallow';
import { useRows } from '@/stores/shown-rows';

/** The meters in use, across all households. */
export const useActiveMeters = (): Meter[] =>
  useRows(
    useShallow(({ ledgers }) => [...ledgers.values()].map(({ meter }) => meter).filter(({ archived }) => !archived)),
  );
