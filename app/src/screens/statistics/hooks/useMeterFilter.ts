import { UTILITIES, type Ledger } from '@meters/core';
import { useMemo } from 'react';
import { z } from 'zod';
import { definePreference } from '@/stores/preferences';

const filterSchema = z.union([z.literal('all'), z.enum(UTILITIES), z.array(z.string())]);

/** Every meter, one utility, or the ids of chosen meters. */
export type MeterFilter = z.output<typeof filterSchema>;

export const meterFilter = definePreference<MeterFilter>('statistics-meters', filterSchema, 'all');

/** A filter that matches nothing, as after a deletion or in another household, shows every meter. */
export function useMeterFilter(all: readonly Ledger[]): { filter: MeterFilter; ledgers: readonly Ledger[] } {
  const filter = meterFilter.useValue();
  return useMemo(() => {
    const ledgers = all.filter(({ meter }) =>
      Array.isArray(filter) ? filter.includes(meter.id) : meter.utility === filter,
    );
    return ledgers.length > 0 ? { filter, ledgers } : { filter: 'all', ledgers: all };
  }, [all, filter]);
}
