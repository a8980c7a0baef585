import { findEntry, listDues, type Standing } from '@meters/core';
import { useMemo } from 'react';
import { useHousehold } from '@/stores/household';
import { useRows } from '@/stores/shown-rows';

/** Every due of these readings' household, or of the chosen one. Those asked for come first, then the oldest. */
export function useDuesAround(readingIds: readonly string[] | undefined): Standing[] {
  const ledgers = useRows((rows) => rows.ledgers);
  const chosenId = useHousehold()?.id;
  return useMemo(() => {
    const all = [...ledgers.values()];
    const first = readingIds?.[0];
    const householdId = (first && all.find((ledger) => findEntry(ledger, first))?.meter.householdId) ?? chosenId;
    const asked = new Set(readingIds);
    const rank = ({ entry }: Standing): number => Number(!asked.has(entry.reading.id));
    return listDues(all.filter(({ meter }) => meter.householdId === householdId)).sort((a, b) => rank(a) - rank(b));
  }, [ledgers, chosenId, readingIds]);
}
