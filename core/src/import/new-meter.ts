import type { CsvReading } from '../csv/dated-rows';
import { UTILITY_PRESETS } from '../ledger';
import { MAX_DIGITS, type NewFields } from '../schemas';
import type { MeterChoice } from './draft';

export type NewMeterFields = Omit<NewFields<'meter'>, 'householdId'>;

/** As many as it last rolled over at, or as its kind usually has, and enough for every value. */
function digitsFor({ utility }: MeterChoice, readings: readonly CsvReading[]): number {
  const rolledAt = readings.flatMap(({ event }) => event?.rolloverDigits ?? []).at(-1);
  const longest = readings
    .flatMap(({ values }) => values)
    .reduce((most, value) => Math.max(most, `${value}.`.indexOf('.')), 0);
  return Math.min(MAX_DIGITS, Math.max(longest, rolledAt ?? UTILITY_PRESETS[utility].digitCapacity));
}

/** The one place where a meter that an import creates gets its fields. */
export function newMeterFields(choice: MeterChoice, readings: readonly CsvReading[]): NewMeterFields {
  const { name, utility, unit, zoneNames, zones } = choice;
  return { name, utility, unit, zoneNames, zoneCount: zones.length, digitCapacity: digitsFor(choice, readings) };
}
