import { dialOn, traitsOf, type Entry, type Ledger } from '../ledger';
import type { Meter } from '../schemas';
import { toDecimal, type Day, type Decimal, type Fixed } from '../values';

export const TEMPLATE_KEYWORDS = [
  'household',
  'date',
  'meter',
  'serial',
  'account',
  'zone',
  'value',
  'previous',
  'consumption',
  'amount',
  'total',
] as const;
export type TemplateKeyword = (typeof TEMPLATE_KEYWORDS)[number];

export const BLOCK_START = '{#meters}';
export const BLOCK_END = '{/meters}';

const MISSING = '—';

/** One meter's part in a message. */
export interface MessageReading {
  householdName: string;
  ledger: Ledger;
  entry: Entry;
}

/** The parts of a message that depend on the device's language and region. */
export interface MessageFormat {
  day: (day: Day) => string;
  currencyOf: (meter: Meter) => string;
  money: (amount: Fixed, currency: string) => string;
  /** One value a zone, with no grouping. */
  values: (values: readonly Decimal[]) => string;
  zoneName: (meter: Meter, zone: number) => string;
}

/** Intl writes no-break spaces and direction marks, and one of them would more than halve an SMS. */
const plainSpaces = (text: string): string => text.replace(/[\u200e\u200f]/g, '').replace(/\s/g, ' ');

/** Homes with different currencies get a sum each: "€30.00 + CZK 400.00". */
function sumText(readings: readonly MessageReading[], { currencyOf, money }: MessageFormat): string {
  const sums = new Map<string, Fixed>();
  for (const { ledger, entry } of readings) {
    if (entry.amount === null) return MISSING;
    const currency = currencyOf(ledger.meter);
    sums.set(currency, (sums.get(currency) ?? 0n) + entry.amount);
  }
  return plainSpaces([...sums].map(([currency, sum]) => money(sum, currency)).join(' + '));
}

/** What a keyword prints. `scope` is one reading inside a block, and all of `chosen` outside. */
export function keywordText(
  keyword: TemplateKeyword,
  scope: readonly MessageReading[],
  chosen: readonly MessageReading[],
  format: MessageFormat,
): string {
  if (scope.length === 0) return MISSING;
  const each = (text: (reading: MessageReading) => string): string => scope.map(text).join(', ');
  const perZone = (values: readonly Decimal[] | undefined): string =>
    values?.length ? format.values(values) : MISSING;
  const usedBy = ({ ledger, entry }: MessageReading): string =>
    traitsOf(ledger.meter).hasUse ? perZone(entry.consumption?.map((quantity) => toDecimal(quantity))) : MISSING;

  switch (keyword) {
    case 'household':
      return [...new Set(scope.map(({ householdName }) => householdName))].join(', ');
    case 'date':
      return plainSpaces(format.day(scope.map(({ entry }) => entry.reading.takenOn).reduce((a, b) => (a > b ? a : b))));
    case 'meter':
      return each(({ ledger }) => ledger.meter.name);
    case 'serial':
      return each(({ ledger, entry }) => dialOn(ledger, entry.reading.takenOn).serial || MISSING);
    case 'account':
      return [...new Set(scope.map(({ ledger }) => ledger.account?.supplier.customerNumber ?? MISSING))].join(', ');
    case 'zone':
      return each(
        ({ ledger, entry }) =>
          entry.reading.values.map((_, zone) => format.zoneName(ledger.meter, zone)).join(' / ') || MISSING,
      );
    case 'value':
      // Where nothing is read, the figure that matters stands in: a derived meter's use, or a service's amount.
      return each((reading) => {
        const { takesReadings, hasUse } = traitsOf(reading.ledger.meter);
        return takesReadings
          ? perZone(reading.entry.reading.values)
          : hasUse
            ? usedBy(reading)
            : sumText([reading], format);
      });
    case 'previous':
      return each(({ entry }) => perZone(entry.previous?.values));
    case 'consumption':
      return each(usedBy);
    case 'amount':
      return each((reading) => sumText([reading], format));
    case 'total':
      return sumText(chosen, format);
  }
}
