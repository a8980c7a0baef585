import { totalUse } from '../pricing';
import type { Meter, Utility } from '../schemas';
import { abs, addDays, daysBetween, divideRounded, ONE, roundToPlaces, sum, type Fixed } from '../values';
import { endOf, type Ledger } from './entry';
import { indexFrom, lastSoundEntry } from './lookup';
import { unitSizeOf } from './usual-prices';

const DAYS_IN_YEAR = 365;
const SURPRISING_FACTOR = 5n;
const WHOLE_UNITS_FROM = 10n * ONE;

/** What a new meter of each utility starts with. `monthlyUse` is a round figure for a small home. */
export const UTILITY_PRESETS: Record<Utility, Pick<Meter, 'unit' | 'digitCapacity'> & { monthlyUse: bigint }> = {
  electricity: { unit: 'kWh', digitCapacity: 6, monthlyUse: 240n },
  'cold-water': { unit: 'm³', digitCapacity: 5, monthlyUse: 8n },
  'hot-water': { unit: 'm³', digitCapacity: 5, monthlyUse: 3n },
  gas: { unit: 'm³', digitCapacity: 5, monthlyUse: 80n },
  heating: { unit: 'GJ', digitCapacity: 5, monthlyUse: 3n },
  other: { unit: '', digitCapacity: 6, monthlyUse: 100n },
};

/** The use per zone in the last year of readings, and the days that it covers. `unsignedUse` counts use without its sign. */
function recentUse(ledger: Ledger): { zones: Fixed[]; unsignedUse: Fixed; days: bigint } | null {
  const last = lastSoundEntry(ledger);
  if (!last?.previous || !last.consumption) return null;
  const recent = ledger.entries
    .slice(indexFrom(ledger, addDays(last.reading.takenOn, 1 - DAYS_IN_YEAR)))
    .filter(({ consumption, previous }) => consumption && previous);
  const from = recent[0]?.previous ?? last.previous;
  return {
    zones: last.consumption.map((_, zone) => sum(recent.map(({ consumption }) => consumption?.[zone] ?? 0n))),
    unsignedUse: sum(recent.map(({ consumption }) => abs(totalUse(ledger.meter, consumption ?? [])))),
    days: BigInt(daysBetween(from.takenOn, endOf(last))),
  };
}

/** The use a day in an interval, and the meter's usual, if it is over five times that. */
export function surprisingUse(
  ledger: Ledger,
  use: readonly Fixed[],
  days: number,
): { daily: Fixed; usual: Fixed } | 'no-history' | null {
  const recent = recentUse(ledger);
  const usual = recent ? divideRounded(recent.unsignedUse, recent.days) : 0n;
  if (usual <= 0n) return 'no-history';
  const daily = divideRounded(totalUse(ledger.meter, use), BigInt(days));
  return abs(daily) > usual * SURPRISING_FACTOR ? { daily, usual } : null;
}

/** A month's use per zone: the meter's own average, or else a round figure for its utility and unit. */
export function typicalMonth(
  { utility, unit, zoneCount }: Pick<Meter, 'utility' | 'unit' | 'zoneCount'>,
  ledger?: Ledger,
): Fixed[] {
  const recent = ledger && recentUse(ledger);
  if (recent && sum(recent.zones) > 0n) {
    return recent.zones
      .map((used) => (used * BigInt(DAYS_IN_YEAR)) / (recent.days * 12n))
      .map((use) => roundToPlaces(use, abs(use) < WHOLE_UNITS_FROM ? 3 : 0));
  }
  const preset = UTILITY_PRESETS[utility];
  const [presetSize, size] = [preset.unit, unit].map((each) => unitSizeOf({ utility, unit: each }));
  const use = presetSize && size ? (preset.monthlyUse * ONE * presetSize) / size : preset.monthlyUse * ONE;
  return Array.from({ length: zoneCount }, () => roundToPlaces(use / BigInt(zoneCount), 3));
}
