import type { DatedRow, DatedRows } from '../csv/dated-rows';
import { grouped, median, successive } from '../csv/lists';
import { skip } from '../csv/skipped-rows';
import { dayNumber, divideRounded, toDecimal, toFixed } from '../values';

const HOUR_SECONDS = 3600;
/** The day on which the clocks go back has an hour twice, and that is no copy. */
const OVERFULL = 1.25;

/** Downloads that were pasted together overlap, and the days in both must count once. */
export function withoutCopies(read: DatedRows): DatedRows {
  const days = grouped(read.rows, ({ reading }) => reading.takenOn);
  const usual = -median(days.map(({ length }) => -length));
  const copies = new Set(
    days
      .filter(({ length }) => length > usual * OVERFULL)
      .flatMap((day) => grouped(day, ({ row }) => row.cells.join()).flatMap((same) => same.slice(1))),
  );
  return {
    ...read,
    rows: read.rows.filter((row) => !copies.has(row)),
    skipped: [...read.skipped, ...[...copies].map(({ row }) => skip(row, 'same-date'))],
  };
}

/** Turns each row's mean kW into kWh, by the time between rows. */
export function asEnergy(read: DatedRows): DatedRows {
  const timeOf = ({ reading, seconds }: DatedRow): number =>
    dayNumber(reading.takenOn) * 24 * HOUR_SECONDS + (seconds ?? 0);
  const length = BigInt(median(successive(read.rows).map(([a, b]) => Math.abs(timeOf(b) - timeOf(a)))));
  const rows = read.rows.map((row) => {
    const values = row.reading.values.map((power) =>
      toDecimal(divideRounded(toFixed(power) * length, BigInt(HOUR_SECONDS))),
    );
    return { ...row, reading: { ...row.reading, values } };
  });
  return { ...read, rows };
}
