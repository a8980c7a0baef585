import { findEntry, type Meter, type MessageReading } from '@meters/core';
import { useMemo, useState } from 'react';
import type { StackParams } from '@/navigation/routes';
import { useHousehold } from '@/stores/household';
import { useRows } from '@/stores/shown-rows';
import { messageReading } from '../../templates/hooks/useMessage';

export interface MeterChoice {
  meter: Meter;
  /** None before the meter's first reading. */
  reading: MessageReading | undefined;
  chosen: boolean;
  choose: (chosen: boolean) => void;
}

/** The meters that Send offers. Those that it was opened for start out chosen, or else all of the shown household. */
export function useMeterChoices({ meterIds, readingId }: NonNullable<StackParams['Send']>): MeterChoice[] {
  const households = useRows((rows) => rows.households);
  const ledgers = useRows((rows) => rows.ledgers);
  const shownHouseholdId = useHousehold()?.id;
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
      const wanted = toggled[meter.id] ?? (named.length === 0 || named.includes(ledger));
      return {
        meter,
        reading,
        chosen: wanted && reading !== undefined,
        choose: (chosen) => setToggled((before) => ({ ...before, [meter.id]: chosen })),
      };
    });
}
