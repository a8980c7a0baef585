import { lastDayOfSpan, periodAround, type DataExtent, type Day, type Period, type PeriodKind } from '@meters/core';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { definePreference } from '@/stores/preferences';

const periodKind = definePreference<PeriodKind>('statistics-period', z.enum(['month', 'year']), 'year');

export interface PeriodChoice {
  period: Period;
  show: (period: Period) => void;
  setKind: (kind: PeriodKind) => void;
}

/** The period on show. It follows the latest day of use until the user picks another, and stays within the data. */
export function usePeriod({ first, lastUsed, lastRead }: DataExtent): PeriodChoice {
  const kind = periodKind.useValue();
  const [picked, setPicked] = useState<Day | null>(null);
  const day = picked === null || picked > lastRead ? lastUsed : picked < first ? first : picked;
  const { from } = periodAround(kind, day);
  const period = useMemo(() => periodAround(kind, from), [kind, from]);

  function show(next: Period): void {
    if (next.from > lastUsed) setPicked(next.from);
    else setPicked(next.to > lastUsed ? null : lastDayOfSpan(next));
  }
  return { period, show, setKind: periodKind.remember };
}
