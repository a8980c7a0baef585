import type { Meter, Utility } from '../schemas';
import { labelKey, restoreDefused } from './cell-text';
import { filterTest } from './choose-rows';
import { parseDateCell } from './date-cell';
import { columnHeaded, foldHeading, HEADINGS, NOTE_HEADING } from './headings';
import { looksLikeNumber, numberSenses } from './numbers';
import { cellAt, isComment, type CsvRow, type CsvTable } from './parse-table';
import { countSteps } from './settle-form';

/** What the import screen has been told so far. A part that is not plain from the file is left for the user. */
export interface ColumnChoice {
  dateColumn: number | null;
  zoneColumns: (number | null)[];
  filter: { column: number; value: string | null } | null;
}

type MeterFacts = Pick<Meter, 'name' | 'serial' | 'utility' | 'unit' | 'zoneCount' | 'zoneNames'>;

interface Column {
  index: number;
  heading: string;
  /** A sample of the cells that are not blank. */
  cells: string[];
}

const SAMPLE_CELLS = 100;
const MAX_FILTER_VALUES = 50;
const METER_HEADINGS = [HEADINGS.meter, 'Meter name', 'Meter ID', 'Utility', 'Zähler'];
const NOT_A_COUNTER = /\b(paid|payment|amount|cost|price|rate|fee|consumption|usage|used|verbrauch)\b/;

const UTILITY_WORDS: Record<Utility, string[]> = {
  electricity: ['electricity', 'strom'],
  'cold-water': ['cold water', 'water', 'wasser'],
  'hot-water': ['hot water', 'warmwasser'],
  gas: ['gas'],
  heating: ['heating', 'heat', 'heizung'],
  other: [],
};

const only = <T>(items: readonly T[]): T | undefined => (items.length === 1 ? items[0] : undefined);

const hasWords = (heading: string, words: string): boolean => words !== '' && ` ${heading} `.includes(` ${words} `);

const mostly = ({ cells }: Column, test: (cell: string) => boolean): boolean =>
  cells.filter(test).length * 2 > cells.length;

/** The one column that the first telling name points to. */
const namedColumn = (columns: readonly Column[], names: readonly string[]): Column | undefined =>
  names.map((name) => only(columns.filter(({ heading }) => hasWords(heading, foldHeading(name))))).find(Boolean);

/** The first cells of a column that are not blank. */
export function sampleCells(rows: readonly CsvRow[], column: number, count: number): string[] {
  const cells: string[] = [];
  for (const row of rows) {
    if (cellAt(row, column) && !isComment(row) && cells.push(cellAt(row, column)) === count) break;
  }
  return cells;
}

/** The different values in a column, or none if there are too many for it to tell meters apart. */
export function filterValues({ rows }: CsvTable, column: number): string[] {
  const values = new Map<string, string>();
  for (const row of rows) {
    const cell = cellAt(row, column);
    if (cell && !isComment(row)) values.set(labelKey(cell), cell);
    if (values.size > MAX_FILTER_VALUES) return [];
  }
  return [...values.values()];
}

function guessFilter(table: CsvTable, { name, serial, utility }: MeterFacts): ColumnChoice['filter'] {
  const names = [name, serial ?? '', ...UTILITY_WORDS[utility]].map(foldHeading).filter(Boolean);
  const headed = columnHeaded(table.header, ...METER_HEADINGS);
  for (const column of headed < 0 ? table.header.keys() : [headed]) {
    const values = filterValues(table, column);
    // A note that happens to say "gas" is no list of meters: that has a name in every row.
    const isList = values.length > 1 && table.rows.every((row) => isComment(row) || cellAt(row, column));
    const spelled = (wanted: string): string[] => values.filter((v) => foldHeading(restoreDefused(v)) === wanted);
    const value = names.map((wanted) => only(spelled(wanted))).find(Boolean) ?? null;
    const namesMeters = column === headed && values.length > 1 && !values.every(looksLikeNumber);
    if (namesMeters || (isList && value !== null && !looksLikeNumber(value))) return { column, value };
  }
  return null;
}

function runsOneWay({ cells }: Column, unit: string): boolean {
  const values = numberSenses(cells, unit)[0]?.values.filter((value) => value !== null) ?? [];
  const { up, down } = countSteps(values.map(Number));
  const isRowNumber = values.every((value, index) => Number(value) === index + 1);
  return !isRowNumber && Math.min(up, down) * 10 < Math.max(up, down);
}

function guessZones(numeric: readonly Column[], meter: MeterFacts): (Column | undefined)[] {
  const zones = Array.from({ length: meter.zoneCount }, (_, zone) => meter.zoneNames[zone] ?? '');
  const candidates = numeric.filter(({ heading }) => !NOT_A_COUNTER.test(heading) && !NOTE_HEADING.test(heading));
  const named =
    zones.length === 1
      ? [namedColumn(candidates, [meter.name, ...UTILITY_WORDS[meter.utility]])]
      : zones.map((name) => namedColumn(candidates, [name]));
  if (new Set(named.filter(Boolean)).size === zones.length) return named;
  const fitting = [
    candidates.filter(({ heading }) => /^reading( \d)?$/.test(heading)),
    candidates,
    candidates.filter((column) => runsOneWay(column, meter.unit)),
  ].find(({ length }) => length === zones.length);
  // Taking columns in order must not overrule a heading that names a zone.
  return fitting && named.every((column, zone) => !column || column === fitting[zone]) ? fitting : named;
}

/** Guesses the columns where they are plain. */
export function guessColumns(table: CsvTable, meter: MeterFacts, filter = guessFilter(table, meter)): ColumnChoice {
  const wanted = filter?.value == null ? null : { column: filter.column, value: filter.value };
  const rows = wanted ? table.rows.filter(filterTest(wanted)) : table.rows;
  const columns = table.header
    .map((name, index) => ({ index, heading: foldHeading(name), cells: sampleCells(rows, index, SAMPLE_CELLS) }))
    .filter(({ index }) => index !== filter?.column);
  const dated = columns.filter((column) => mostly(column, (cell) => parseDateCell(cell) !== null));
  const numeric = columns.filter((column) => !dated.includes(column) && mostly(column, looksLikeNumber));
  const unpaid = dated.filter(({ heading }) => !NOT_A_COUNTER.test(heading));
  return {
    dateColumn: (only(unpaid) ?? namedColumn(unpaid, [HEADINGS.date, 'Datum']))?.index ?? null,
    zoneColumns: guessZones(numeric, meter).map((column) => column?.index ?? null),
    filter,
  };
}
