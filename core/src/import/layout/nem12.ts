import { cellAt, type CellSheet, type CsvRow } from '../../csv/table';

const DAY_MINUTES = 24 * 60;

const clockAt = (minutes: number): string => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/**
 * Australian suppliers export NEM12, in which a record 200 opens a channel and each record 300 holds a day of it.
 * Gives a sheet for each channel of energy, with the times across. Any other sheet stays as it is.
 */
export function splitNem12(sheet: CellSheet): CellSheet[] {
  const [first] = sheet.rows;
  const opensChannel = (row: CsvRow): boolean => cellAt(row, 0) === '200' && /^(?:5|15|30)$/.test(cellAt(row, 8));
  if (!first || !(cellAt(first, 1) === 'NEM12' || opensChannel(first))) return [sheet];

  const channels = new Map<string, CsvRow[]>();
  let rows: CsvRow[] = [];
  let times: string[] = [];
  for (const row of sheet.rows) {
    if (cellAt(row, 0) === '300') rows.push({ ...row, cells: row.cells.slice(1, times.length + 2) });
    if (!opensChannel(row)) continue;
    const [suffix, unit, minutes] = [cellAt(row, 4), cellAt(row, 7), Number(cellAt(row, 8))];
    const name = `${cellAt(row, 1)} ${suffix}`;
    times = Array.from({ length: DAY_MINUTES / minutes }, (_, index) => clockAt(index * minutes));
    rows = channels.get(name) ?? [{ ...row, cells: [unit] }];
    rows.push({ ...row, cells: ['Date', ...times] });
    if (/wh$/i.test(unit)) channels.set(name, rows);
  }
  return [...channels].map(([name, rows]) => ({ ...sheet, name: name.replace(' B', ' Export B'), rows }));
}
