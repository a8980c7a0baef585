import { distinct, only } from '../../csv/lists';
import type { Meter } from '../../schemas';
import { isSameUnit } from '../../values';
import type { ImportHome, MeterChoice } from '../draft';
import { wordsOf } from '../words';
import { feedInZonesOf } from './feed-in';
import { FEED_IN } from './meter-words';
import { withZones } from './propose-meters';

const titleOf = ({ zones }: MeterChoice): string => zones.map(({ label, heading }) => `${label} ${heading}`).join(' ');

const mentions = (text: string, name: string | null | undefined): boolean =>
  Boolean(name && wordsOf(name).trim() && wordsOf(text).includes(wordsOf(name)));

/** Whether a meter has the unit that the file names, if it names one. Readings in another unit would be nonsense. */
export const fitsUnit = ({ zones }: MeterChoice, meter: Meter): boolean =>
  zones.every(({ unit }) => !unit || isSameUnit(unit, meter.unit));

const fits = (choice: MeterChoice, meter: Meter): boolean =>
  fitsUnit(choice, meter) &&
  choice.zones.length === meter.zoneCount &&
  (meter.utility === 'other' || choice.zones.every(({ utility }) => !utility || utility === meter.utility));

const countsFeedIn = ({ exportZones, name, zoneNames }: Meter): boolean =>
  exportZones.length > 0 || FEED_IN.isIn([name, ...zoneNames].join(' '));

/** Headings that name the meter's zones count for more than their order in the file. */
function inZoneOrder(choice: MeterChoice, { zoneNames }: Meter): MeterChoice {
  const named = choice.zones.map((_, zone) =>
    only(choice.zones.filter(({ label, heading }) => mentions(`${label} ${heading}`, zoneNames[zone]))),
  );
  const rest = choice.zones.filter((series) => !named.includes(series));
  const [first, ...others] = distinct(named.flatMap((series) => series ?? rest.shift() ?? []));
  return first && others.length + 1 === choice.zones.length ? withZones(choice, [first, ...others]) : choice;
}

/** Opened from a meter with zones, as many plain columns are those zones. */
function asZonesOf(choices: readonly MeterChoice[], meter: Meter | undefined): readonly MeterChoice[] {
  const [first, ...others] = choices;
  if (!first || !meter || others.some(({ zones }) => zones[0].table !== first.zones[0].table)) return choices;
  const joined = withZones(first, [...first.zones, ...others.flatMap(({ zones }) => zones)]);
  return fits(joined, meter) ? [joined] : choices;
}

/** Points each proposed meter to the stored one that it plainly is: by serial, by name, or as the only one of its kind. */
export function matchMeters(proposed: readonly MeterChoice[], { ledgers, meterId }: ImportHome): MeterChoice[] {
  const meters = ledgers.map(({ meter }) => meter);
  const choices = asZonesOf(
    proposed,
    meters.find(({ id }) => id === meterId),
  );
  const isSameKind = (choice: MeterChoice, meter: Meter): boolean =>
    fits(choice, meter) && choice.utility === meter.utility && FEED_IN.isIn(titleOf(choice)) === countsFeedIn(meter);
  const tests: ((choice: MeterChoice, meter: Meter) => boolean)[] = [
    (choice, meter) => choices.length === 1 && meter.id === meterId && fits(choice, meter),
    (choice, meter) => mentions(titleOf(choice), meter.serial),
    (choice, meter) => wordsOf(choice.name) === wordsOf(meter.name),
    (choice, meter) => fits(choice, meter) && mentions(titleOf(choice), meter.name),
    (choice, meter) => isSameKind(choice, meter) && meter.id === meterId,
    (choice, meter) => isSameKind(choice, meter) && meter.utility !== 'other' && !meter.archived,
  ];
  const matches = new Map<MeterChoice, Meter>();
  for (const test of tests) {
    const free = meters.filter((meter) => ![...matches.values()].includes(meter));
    const pairs = choices
      .filter((choice) => !matches.has(choice))
      .flatMap((choice) => free.map((meter) => ({ choice, meter })))
      .filter(
        ({ choice, meter }) =>
          choice.zones.length === meter.zoneCount &&
          fitsUnit(choice, meter) &&
          (feedInZonesOf(choice).length === 0 || countsFeedIn(meter)) &&
          test(choice, meter),
      );
    for (const { choice, meter } of pairs) {
      if (only(pairs.filter((pair) => pair.choice === choice || pair.meter === meter))) matches.set(choice, meter);
    }
  }
  return choices.map((choice) => {
    const meter = matches.get(choice);
    return meter ? { ...inZoneOrder(choice, meter), meterId: meter.id } : choice;
  });
}
