import { traitsOf, type Ledger } from '../ledger';
import { defaultZones } from '../pricing';
import { UTILITIES, type Meter, type Utility } from '../schemas';
import { compareText, daysBetween, standardUnit, type Day } from '../values';
import { costColumn } from './adjustments';
import { ZONE_USE, type Column } from './slice';
import { tracksOf, type Track } from './track';

/** One part of a figure: a zone, or a whole meter where `zone` is none. */
export interface Series {
  meter: Meter;
  zone: number | null;
}

export interface Source {
  ledger: Ledger;
  track: Track;
  columns: { column: Column; series: number }[];
}

/** What a figure adds up: the cost of any meters, or the consumption of those that share a utility and a unit. */
export interface Subject {
  key: string;
  /** None for money. */
  quantity: { utility: Utility; unit: string; isFeedIn?: true } | null;
  series: Series[];
  sources: Source[];
  /** The sources that have data. Meters that follow each other in time stand together, oldest first, and count as one. */
  successions: (readonly Source[])[];
}

/** What is worked out is counted by other meters already, so it joins none of them. */
const quantityKey = (meter: Meter): string =>
  traitsOf(meter).takesReadings ? `${meter.utility} ${standardUnit(meter.unit)}` : meter.id;

/** An archived meter's last reading may come this long after its successor's first. */
const HANDOVER_DAYS = 31;

function successionsOf(sources: readonly Source[]): Source[][] {
  const covered = sources.flatMap((source) => (source.track.cover ? { source, ...source.track.cover.days } : []));
  const successions: { sources: Source[]; meter: Meter; to: Day }[] = [];
  for (const { source, from, to } of covered.sort((a, b) => compareText(a.from, b.from))) {
    const { meter } = source.ledger;
    const gapAfter = (earlier: { to: Day }): number => daysBetween(earlier.to, from);
    const [followed] = successions
      .filter((earlier) => quantityKey(earlier.meter) === quantityKey(meter) && earlier.to < to)
      .filter((earlier) => gapAfter(earlier) >= (earlier.meter.archived ? -HANDOVER_DAYS : 0))
      .sort((a, b) => Math.abs(gapAfter(a)) - Math.abs(gapAfter(b)));
    if (followed) Object.assign(followed, { sources: [...followed.sources, source], meter, to });
    else successions.push({ sources: [source], meter, to });
  }
  return successions.map((succession) => succession.sources);
}

export function costSubject(ledgers: readonly Ledger[]): Subject {
  const sources = ledgers.map((ledger, series) => ({
    ledger,
    track: tracksOf(ledger).priced,
    columns: [{ column: costColumn(ledger), series }],
  }));
  const series = ledgers.map(({ meter }) => ({ meter, zone: null }));
  return { key: 'cost', quantity: null, series, sources, successions: successionsOf(sources) };
}

/** Zones of one name are one series, so two meters with a day and a night zone make two series, not four. */
function zoneSubject(ledgers: readonly [Ledger, ...Ledger[]], isFeedIn: boolean): Subject {
  const series: Series[] = [];
  const names: string[] = [];
  const sources = ledgers.map((ledger): Source => {
    const { meter } = ledger;
    const zones = isFeedIn ? meter.exportZones : defaultZones(meter);
    const columns = zones.map((zone) => {
      const column = ZONE_USE[zone] as Column;
      const zoned = zones.length > 1;
      const name = zoned ? `zone ${meter.zoneNames[zone] || zone}` : meter.id;
      // Two zones of one meter stay apart even under one name.
      const repeated = zoned && meter.zoneNames.slice(0, zone).includes(meter.zoneNames[zone] ?? '');
      const known = repeated ? -1 : names.indexOf(name);
      if (known >= 0) return { column, series: known };
      series.push({ meter, zone: zoned ? zone : null });
      return { column, series: names.push(name) - 1 };
    });
    return { ledger, track: tracksOf(ledger).measured, columns };
  });
  const { meter } = ledgers[0];
  return {
    key: quantityKey(meter) + (isFeedIn ? ' feed-in' : ''),
    quantity: { utility: meter.utility, unit: meter.unit, ...(isFeedIn && { isFeedIn }) },
    series,
    sources,
    successions: successionsOf(sources),
  };
}

export const consumptionSubject = (ledgers: readonly [Ledger, ...Ledger[]]): Subject => zoneSubject(ledgers, false);

/** One subject for each utility and unit that has use, then one for its feed-in. A derived meter has one only alone. */
export function consumptionSubjects(ledgers: readonly Ledger[]): Subject[] {
  const groups = new Map<string, [Ledger, ...Ledger[]]>();
  const counted = ledgers.filter(({ meter }) => traitsOf(meter)[ledgers.length === 1 ? 'hasUse' : 'takesReadings']);
  for (const utility of UTILITIES) {
    for (const ledger of counted) {
      if (ledger.meter.utility !== utility || !tracksOf(ledger).measured.cover) continue;
      const key = quantityKey(ledger.meter);
      groups.set(key, [...(groups.get(key) ?? []), ledger] as [Ledger, ...Ledger[]]);
    }
  }
  return [...groups.values()].flatMap((group) => {
    const [feeding, ...others] = group.filter(({ meter }) => meter.exportZones.length > 0);
    return [consumptionSubject(group), ...(feeding ? [zoneSubject([feeding, ...others], true)] : [])];
  });
}
