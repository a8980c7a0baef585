import type { CsvReading } from '../csv/dated-rows';
import { HEADINGS } from '../csv/headings';
import { METER_KINDS, UTILITY_PRESETS } from '../ledger';
import { MAX_DIGITS, multiplierSchema, type NewFields } from '../schemas';
import type { MeterChoice } from './draft';
import { feedInZonesOf } from './guess/feed-in';
import { exportedCell, isOwnExport } from './own-export';
import type { MeterFile } from './read-meter';

export type NewMeterFields = Omit<NewFields<'meter'>, 'householdId'>;

/** As many as it last rolled over at, or as its kind usually has, and enough for every value. */
function digitsFor({ utility }: MeterChoice, readings: readonly CsvReading[]): number {
  const rolledAt = readings.flatMap(({ event }) => event?.rolloverDigits ?? []).at(-1);
  const longest = readings
    .flatMap(({ values }) => values)
    .reduce((most, value) => Math.max(most, `${value}.`.indexOf('.')), 0);
  return Math.min(MAX_DIGITS, Math.max(longest, rolledAt ?? UTILITY_PRESETS[utility].digitCapacity));
}

/** Water and gas never flow back, so there a falling value is a slip. */
export const canRunBackwards = ({ utility }: MeterChoice): boolean => utility === 'electricity' || utility === 'other';

function kindFields(choice: MeterChoice, { readings, use }: MeterFile): Partial<NewMeterFields> {
  const { zones, runsBackwards } = choice;
  const [{ table }] = zones;
  const falls = readings.some(({ values }, row) =>
    values.some((value, zone) => Number(value) < Number(readings[row - 1]?.values[zone])),
  );
  const drifts = falls && canRunBackwards(choice) && (use || zones.some(({ trend }) => trend.drifts && !trend.climbs));
  const kind = isOwnExport(table) ? exportedCell(table, HEADINGS.kind) : drifts && 'net';
  const feedIn = exportedCell(table, HEADINGS.exportZones);
  const exportZones = isOwnExport(table)
    ? [...zones.keys()].filter((zone) => feedIn.includes(String(zone + 1)))
    : feedInZonesOf(choice);
  return {
    ...METER_KINDS[(runsBackwards ?? kind === 'net') ? 'net' : kind === 'tank' ? kind : 'counter'].stored,
    exportZones: exportZones.length < zones.length ? exportZones : [],
    multiplier: multiplierSchema.safeParse(exportedCell(table, HEADINGS.multiplier).replace(',', '.')).data ?? null,
  };
}

/** The one place where a meter that an import creates gets its fields. */
export function newMeterFields(choice: MeterChoice, file: MeterFile): NewMeterFields {
  const { name, utility, unit, zoneNames, zones } = choice;
  return {
    name,
    utility,
    unit,
    zoneNames,
    zoneCount: zones.length,
    digitCapacity: digitsFor(choice, file.readings),
    ...kindFields(choice, file),
  };
}
