import {
  renderMessage,
  type Entry,
  type Household,
  type Ledger,
  type MessageReading,
  type RenderedMessage,
  type Template,
} from '@meters/core';
import { zoneName } from '@/components/meter-text';
import { formatDay, formatMoney, formatValues } from '@/lib/format';
import { homeCurrency } from '@/stores/currency';
import { useRows } from '@/stores/shown-rows';

/** A meter's part in a message: the given entry, or else its latest. None before its first reading. */
export function messageReading(
  households: readonly Household[],
  ledger: Ledger,
  entry: Entry | undefined = ledger.entries.at(-1),
): MessageReading | undefined {
  const household = households.find(({ id }) => id === ledger.meter.householdId);
  return entry && household && { householdName: household.name, ledger, entry };
}

/** A template filled in, in the device's formats and each home's currency. */
export function useMessage(
  template: Pick<Template, 'channel' | 'subject' | 'body'>,
  readings: readonly MessageReading[],
): RenderedMessage {
  const households = useRows((rows) => rows.households);
  const currency = useRows((rows) => rows.currency);
  return renderMessage(template, readings, {
    day: formatDay,
    currencyOf: ({ householdId }) => homeCurrency(householdId, { households, currency }),
    money: formatMoney,
    values: formatValues,
    zoneName,
  });
}
