import { cellAt } from '../../csv/table';
import { MAX_ZONES } from '../../schemas';
import type { ImportHome, MeterChoice } from '../draft';
import { isOwnExport } from '../own-export';
import { FEED_IN, FROM_GRID, TO_GRID } from './meter-words';
import { choiceOf, titleOf } from './propose-meters';

type Zones = MeterChoice['zones'];

/** The zones whose headings say that they count what goes to the grid, provided that another counts use. */
export function feedInZonesOf({ zones, utility }: MeterChoice): number[] {
  const fedIn = zones.flatMap((series, zone) => (TO_GRID.isIn(titleOf(series)) ? zone : []));
  return utility === 'electricity' && fedIn.length < zones.length ? fedIn : [];
}

const isNamedBy = (words: typeof FEED_IN, { zones }: MeterChoice): boolean =>
  zones.every((series) => words.isIn(titleOf(series)));

/** A reading needs every zone, so joining columns with different gaps would lose readings. */
function canBeOneMeter(zones: Zones): boolean {
  const [{ table, dateColumn }] = zones;
  return (
    zones.length <= MAX_ZONES &&
    new Set(zones.flatMap(({ unit }) => unit || [])).size <= 1 &&
    zones.every((series) => series.table === table && series.dateColumn === dateColumn) &&
    table.rows.every((row) => new Set(zones.map(({ column }) => /\d/.test(cellAt(row, column)))).size === 1)
  );
}

/**
 * Keeps what solar panels make out of the home's use. Feed-in joins the new meter for the grid as further zones, and
 * any other new solar counter beside that meter is not counted as electricity.
 */
export function withSolarApart(choices: readonly MeterChoice[], home: ImportHome): readonly MeterChoice[] {
  const isNew = ({ meterId, zones }: MeterChoice): boolean => !meterId && !isOwnExport(zones[0].table);
  const used = choices.filter((choice) => !isNamedBy(FEED_IN, choice));
  const solar = choices.filter((choice) => choice.utility === 'electricity' && isNew(choice) && !used.includes(choice));
  const grid =
    used.find((choice) => ['electricity', 'other'].includes(choice.utility) && isNamedBy(FROM_GRID, choice)) ??
    used.find(({ utility }) => utility === 'electricity');
  if (!grid) return choices;

  const fedIn = solar.find(
    (choice) => isNew(grid) && isNamedBy(TO_GRID, choice) && canBeOneMeter([...grid.zones, ...choice.zones]),
  );
  return choices.flatMap((choice): MeterChoice | [] => {
    if (choice === fedIn) return [];
    if (choice === grid && fedIn) return choiceOf([...grid.zones, ...fedIn.zones], home, 'electricity');
    return solar.includes(choice) ? { ...choice, utility: 'other' } : choice;
  });
}
