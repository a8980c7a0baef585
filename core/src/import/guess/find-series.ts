import { bareValue, restoreDefused } from '../../csv/cell-text';
import { isDateOrMonth } from '../../csv/date-column';
import { columnHeaded, HEADINGS } from '../../csv/headings';
import { distinct, mostly, only } from '../../csv/lists';
import { looksLikeNumber, suffixOf } from '../../csv/numbers';
import { cellAt, sampleCells, type CsvTable } from '../../csv/table';
import { UTILITIES, type Utility } from '../../schemas';
import { unitIn, type Day } from '../../values';
import { exportedCell, exportedZoneColumns, isOwnExport } from '../own-export';
import { mapInParts, type Work } from '../work';
import { counterColumns, columnsOfUse, type FigureColumn } from './choose-columns';
import { findDatings, sampleMoments, type Dating, type Moment } from './date-columns';
import { MONEY } from './heading-words';
import { utilitiesIn, utilityNamed } from './meter-words';
import { findLabelColumns, splitByLabels, type RowGroup } from './split-by-meter';
import { figuresOf, knownFigures, trendOf, type Trend } from './trend';

/** What a file's figures are: what the meter showed, or what was used in each row's time. */
export type FigureKind = 'readings' | 'use';

/** One column of dated figures, in the rows of one meter. It can become a meter or one of its zones. */
export interface Series extends RowGroup, Omit<Dating, 'from'> {
  column: number;
  heading: string;
  examples: string[];
  trend: Trend;
  /** What it is likely to be. Neither, for money, weather and what a formula made of other columns. */
  likely: Record<FigureKind, boolean>;
  utility: Utility | null;
  unit: string | null;
  /** Its figures are each row's mean power in kW, and not its energy. */
  isPower: boolean;
}

const EXAMPLES = 3;
const KILOWATTS = /[([]kW[)\]]|^kW$/;
const SIGN = /[$€£¥₽₴₹¢%]/;

function figureColumn(heading: string, index: number, moments: readonly Moment[]): FigureColumn | [] {
  const cells = moments.map(({ row }) => cellAt(row, index));
  const written = cells.filter((cell) => /\d/.test(cell));
  const some = written.slice(0, 20);
  if (written.length === 0 || mostly(some, isDateOrMonth)) return [];
  const figures = figuresOf(cells);
  const hasSign = SIGN.test(heading) || mostly(some, (cell) => SIGN.test(cell) || MONEY.isIn(cell));
  if (knownFigures(figures).length * 2 <= written.length || !(hasSign || mostly(some, looksLikeNumber))) return [];
  const unit = unitIn(heading) ?? unitIn(some.map((cell) => suffixOf(bareValue(cell))).join(' '));
  return { index, heading, figures, trend: trendOf(figures), unit, hasSign };
}

/** What stands around a table's figures, nearest first: words that every row repeats, its name, titles and file. */
function surroundings({ header, name, titles }: CsvTable, moments: readonly Moment[], fileName: string): string[] {
  const repeated = header.map((_, column) => only(distinct(moments.map(({ row }) => cellAt(row, column)))) ?? '');
  const texts = [...repeated, name, ...titles.slice(0, 20).map(({ cells }) => cells.join(' ')), fileName];
  return texts.filter((text) => text && !looksLikeNumber(text));
}

/** Hot water also reads as water. Otherwise a text that names two utilities says nothing of one column. */
function soleUtility(text: string): Utility | undefined {
  const named = utilitiesIn(text);
  return only(named.includes('hot-water') ? named.filter((utility) => utility !== 'cold-water') : named);
}

function* seriesOf(
  group: RowGroup,
  dating: Dating,
  end: number | undefined,
  fileName: string,
  today: Day,
): Work<Series[]> {
  yield 0;
  const { table, label } = group;
  const { from, ...dates } = dating;
  const moments = sampleMoments(table, dates.dateColumn, today);
  const isLabel = (index: number): boolean =>
    label !== '' && moments.every(({ row }) => label.split(' ').includes(cellAt(row, index)));
  const exported = isOwnExport(table) ? exportedZoneColumns(table) : null;
  const columns = [...table.header.entries()]
    .slice(from, end)
    .filter(([index]) => exported?.includes(index) ?? (index !== dates.dateColumn && !isLabel(index)))
    .flatMap(([index, heading]) => figureColumn(heading, index, moments));
  yield 0.5;
  const [counters, uses] = exported
    ? [columns, []]
    : [counterColumns(columns, moments), columnsOfUse(columns, moments)];
  const around = surroundings(table, moments, fileName);
  // A lone counter is what its neighbours speak of, as beside "Gas cost" or "Used (kWh)".
  const neighbours = counters.length === 1 ? [table.header.slice(from, end).join(' ')] : [];
  const stated = UTILITIES.find((utility) => exported && utility === exportedCell(table, HEADINGS.utility));

  return columns.map((column): Series => {
    const { index, heading, trend } = column;
    const unit = exported
      ? restoreDefused(exportedCell(table, 'Unit'))
      : (column.unit ?? [label, ...around].map(unitIn).find(Boolean) ?? null);
    const isPower = !unit && [heading, label, ...around].some((text) => KILOWATTS.test(text));
    const named =
      stated ?? utilityNamed(`${label} ${heading}`) ?? [...around, ...neighbours].map(soleUtility).find(Boolean);
    return {
      ...group,
      ...dates,
      column: index,
      heading,
      examples: sampleCells(table.rows, index, EXAMPLES),
      trend,
      likely: { readings: counters.includes(column), use: uses.includes(column) },
      utility: named ?? null,
      unit: isPower ? 'kWh' : unit,
      isPower,
    };
  });
}

function* seriesOfTable(table: CsvTable, fileName: string, today: Day): Work<Series[]> {
  yield 0;
  const datings = findDatings(table);
  const sole = only(datings);
  const labels = isOwnExport(table)
    ? [columnHeaded(table.header, HEADINGS.meter)]
    : sole
      ? findLabelColumns(table, sampleMoments(table, sole.dateColumn, today), sole.dateColumn)
      : [];
  const parts = splitByLabels(table, labels).flatMap((group) =>
    datings.map((dating, index) => ({ group, dating, end: datings[index + 1]?.from })),
  );
  const series = (yield* mapInParts(parts, ({ group, dating, end }) =>
    seriesOf(group, dating, end, fileName, today),
  )).flat();
  // A column that holds one meter's readings holds the others' too, however few those are.
  const counters = series.filter(({ likely }) => likely.readings).map(({ column }) => column);
  return series.map((each) =>
    counters.includes(each.column) && each.trend.level > 0 && each.trend.falls === 0
      ? { ...each, likely: { ...each.likely, readings: true } }
      : each,
  );
}

/** Every column of dated figures in a file's tables, in the file's order. */
export function* findSeries(tables: readonly CsvTable[], fileName: string, today: Day): Work<Series[]> {
  return (yield* mapInParts(tables, (table) => seriesOfTable(table, fileName, today))).flat();
}
