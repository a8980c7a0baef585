import {
  addDays,
  defaultZones,
  inputSharesOf,
  nextBillOn,
  traitsOf,
  type Entry,
  type Fixed,
  type Ledger,
  type Meter,
} from '@meters/core';
import { t } from 'i18next';
import { formatDay } from '@/lib/format';
import { describeReading, formatConsumption } from '../meter-text';

export const listNames = (meters: readonly Pick<Meter, 'name'>[]): string => meters.map(({ name }) => name).join(', ');

/** "100 / 50 kWh", or "40 kWh used, 701 kWh fed in". */
export function describeUse(
  meter: Pick<Meter, 'unit' | 'zoneCount' | 'exportZones'>,
  byZone: readonly Fixed[],
): string {
  const { unit, exportZones } = meter;
  if (exportZones.length === 0) return formatConsumption(byZone, unit);
  const inZones = (zones: readonly number[]): string =>
    formatConsumption(
      zones.map((zone) => byZone[zone] ?? 0n),
      unit,
    );
  return t('kinds.usedAndFedIn', { used: inZones(defaultZones(meter)), fedIn: inZones(exportZones) });
}

/** What an entry is for: its use, or the days that a service's bill covers. */
export function describeQuantity(meter: Meter, { consumption, cycleEnd }: Entry): string {
  if (cycleEnd) return t('kinds.service.covers', { day: formatDay(addDays(cycleEnd, -1)) });
  return consumption ? describeUse(meter, consumption) : '';
}

/** "1100 / 550 on 15 Feb 2024", or what stands for that where nothing is read. */
export function describeEntry(meter: Meter, entry: Entry): string {
  const { reading } = entry;
  if (!reading.isWorkedOut) return describeReading(reading);
  const day = formatDay(reading.takenOn);
  return traitsOf(meter).hasUse
    ? t('readings.valueOn', { value: describeQuantity(meter, entry), day })
    : t('kinds.service.billOf', { day });
}

/** "Cold water + Hot water", or when a service's next bill comes. */
export function describeSource(ledger: Ledger): string {
  if (ledger.inputs) {
    const terms = [...ledger.inputs]
      .sort((a, b) => b.sign - a.sign)
      .map(({ meter, sign }) => `${sign > 0 ? '+' : '−'} ${meter.name}`);
    return terms.join(' ').replace(/^\+ /, '') || t('kinds.derived.noInputs');
  }
  const day = nextBillOn(ledger);
  return day ? t('kinds.service.next', { day: formatDay(day) }) : t('kinds.service.ended');
}

/** What each input adds to an entry of a derived meter. None for any other entry. */
export function describeInputs(ledger: Ledger, entry: Entry): string | null {
  const shares = inputSharesOf(ledger, entry).map(({ meter: { name }, use }) =>
    t('kinds.derived.share', { name, use: formatConsumption([use], ledger.meter.unit) }),
  );
  return shares.length > 0 ? t('kinds.derived.from', { shares: shares.join(', ') }) : null;
}

/** What is wrong with a value that does not follow from the one before. */
export function strayKind(meter: Meter): 'lower' | 'rise' | 'jump' {
  const { onlyRises, takesDeliveries } = traitsOf(meter);
  return onlyRises ? 'lower' : takesDeliveries ? 'rise' : 'jump';
}
