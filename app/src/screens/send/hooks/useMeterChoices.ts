import { doubtAboutSending, findEntry, type Meter, type MessageReading, type SendDoubt } from '@meters/core';
import { useMemo, useState } from 'react';
import { useToday } from '@/lib/today';
import type { StackParams } from '@/navigation/routes';
import { useHousehold } from '@/stores/household';
import { useRows } from '@/stores/shown-rows';
import { messageReading } from '../../templates/hooks/useMessage';

export interface MeterChoice {
  meter: Meter;
  /** None before the meter's first reading. */
  reading: MessageReading | undefined;
  doubt: SendDoubt | null;
  chosen: boolean;
  choose: (chosen: boolean) => void;
}

/**
 * The meters that Send offers. The reading that it was opened from starts out chosen. So do the new readings of the
 * meters that it was opened for, or else of the shown household.
 */
export function useMeterChoices({ meterIds, readingId }: NonNullable<StackParams['Send']>): MeterChoice[] {
  const households = useRows((rows) => rows.households);
  const ledgers = useRows((rows) => rows.ledgers);
  const shownHouseholdId = useHousehold()?.id;
  const today = useToday();
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  const opening = useMemo(
    () => (readingId ? [...ledgers.values()].flatMap((ledger) => findEntry(ledger, readingId) ?? [])[0] : undefined),
    [ledgers, readingId],
  );

  const isOpening = ({ id }: Meter): boolean => id === opening?.reading.meterId;
  const live = [...ledgers.values()].filter(({ meter }) => !meter.archived || isOpening(meter));
  const named = live.filter(({ meter }) => isOpening(meter) || meterIds?.includes(meter.id));
  const householdIds = named.length > 0 ? named.map(({ meter }) => meter.householdId) : [shownHouseholdId];

  return live
    .filter(({ meter }) => householdIds.includes(meter.householdId))
    .map((ledger) => {
      const { meter } = ledger;
      const reading = messageReading(households, ledger, isOpening(meter) ? opening : undefined);
      const doubt = reading ? doubtAboutSending(reading.entry, today) : null;
      const isAskedFor = named.length === 0 || named.includes(ledger);
      const wanted = toggled[meter.id] ?? (isOpening(meter) || (isAskedFor && !doubt));
      return {
        meter,
        reading,
        doubt,
        chosen: wanted && reading !== undefined,
        choose: (chosen) => setToggled((before) => ({ ...before, [meter.id]: chosen })),
      };
    });
}
