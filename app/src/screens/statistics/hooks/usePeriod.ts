import {
  daySchema,
  lastDayOfSpan,
  periodAround,
  rangePeriod,
  twelveMonthsAround,
  type DataExtent,
  type Day,
  type Period,
} from '@meters/core';
import { useMemo } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { useToday } from '@/lib/today';
import { definePreference } from '@/stores/preferences';

const viewSchema = z.enum(['month', 'year', 'recent', 'billing', 'dates']);

/** `recent` is the twelve months up to the last reading. */
export type PeriodView = z.output<typeof viewSchema>;

export const periodView = definePreference<PeriodView>('statistics-period', viewSchema, 'year');
export const billingStart = definePreference('statistics-billing-start', daySchema.nullable(), null);
export const twoDates = definePreference(
  'statistics-dates',
  z.object({ first: daySchema, last: daySchema }).nullable(),
  null,
);

/** A day of the period that the user stepped to. With none, the period follows the readings or the calendar. */
const usePickedDay = create<Day | null>(() => null);

export function showLatest(view: PeriodView): void {
  usePickedDay.setState(null, true);
  periodView.remember(view);
}

export interface PeriodChoice {
  view: PeriodView;
  period: Period;
  /** How far periods can be chosen. */
  extent: DataExtent;
  show: (period: Period) => void;
}

/** The period on show. Months open on today's, as Home does, and the others on the latest day of use. */
export function usePeriod(data: DataExtent): PeriodChoice {
  const view = periodView.useValue();
  const start = billingStart.useValue();
  const dates = twoDates.useValue();
  const today = useToday();
  const picked = usePickedDay();

  const latest = view === 'month' || data.lastUsed > today ? today : data.lastUsed;
  const extent = { ...data, lastRead: latest > data.lastRead ? latest : data.lastRead };
  const day = picked === null || picked > extent.lastRead ? latest : picked < data.first ? data.first : picked;
  const { kind, from, to } =
    view === 'month' || view === 'year'
      ? periodAround(view, day)
      : view === 'dates' && dates
        ? rangePeriod(dates.first, dates.last)
        : twelveMonthsAround((view === 'billing' && start) || data.lastRead, day);
  const period = useMemo(() => ({ kind, from, to }), [kind, from, to]);

  function show(next: Period): void {
    if (next.kind !== 'range') periodView.remember(next.kind);
    else if (view === 'dates') twoDates.remember({ first: next.from, last: lastDayOfSpan(next) });
    usePickedDay.setState(next.from > latest ? next.from : next.to > latest ? null : lastDayOfSpan(next), true);
  }
  return { view, period, extent, show };
}
