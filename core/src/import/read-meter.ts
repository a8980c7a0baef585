import { readDatedRows, type DatedRow, type DatedRows } from '../csv/dated-rows';
import { grouped } from '../csv/lists';
import { inTimeOrder, oneADay, totalOf } from '../csv/one-a-day';
import { toReadings, type CsvReadings } from '../csv/read-readings';
import { skip } from '../csv/skipped-rows';
import type { Ledger } from '../ledger';
import type { Day, Decimal } from '../values';
import { addUp, daysWithoutUse, spansOf, startOptions, withRoomToFall, type StartOption } from './add-up-use';
import type { ImportDraft, MeterChoice } from './draft';
import { isOwnExport } from './own-export';
import { asEnergy, withoutCopies } from './use-rows';
import { mapInParts, type Work } from './work';

type Kept = Pick<DatedRows, 'rows' | 'skipped'>;

export interface AddedUpUse {
  start: readonly Decimal[];
  options: StartOption[];
  /** Days inside its time for which the file has no figure. */
  missingDays: number;
}

export interface MeterFile extends CsvReadings {
  use?: AddedUpUse;
  isExport?: boolean;
}

const dayOf = ({ reading }: DatedRow): Day => reading.takenOn;

/** A formula shows 0 in a row that is not filled in yet. That is no reading, unless a new meter counts on from it. */
function withoutUnfilled(rows: readonly DatedRow[]): Kept {
  const kept: Kept = { rows: [], skipped: [] };
  let zeros: DatedRow[] = [];
  const settleZeros = (next: number): void => {
    const before = kept.rows.at(-1);
    for (const zero of zeros) {
      const endsWithNewMeter = next === Infinity && zeros.length === 1 && before && dayOf(zero) === dayOf(before);
      if (before && next >= totalOf(before) && !endsWithNewMeter) kept.skipped.push(skip(zero.row, 'no-value'));
      else kept.rows.push(zero);
    }
    zeros = [];
  };
  for (const row of inTimeOrder(rows, dayOf)) {
    if (totalOf(row) > 0) settleZeros(totalOf(row));
    (totalOf(row) > 0 ? kept.rows : zeros).push(row);
  }
  settleZeros(Infinity);
  return kept;
}

function counterRows({ rows }: DatedRows, isExport: boolean): Kept {
  const filled = isExport ? { rows, skipped: [] } : withoutUnfilled(rows);
  const daily = oneADay(filled.rows, { findsReplacements: !isExport });
  return { rows: daily.rows, skipped: [...filled.skipped, ...daily.skipped] };
}

/** Where each zone has rows of its own, a day needs one of each. */
function joinZones(parts: readonly Kept[]): Kept {
  if (parts.length === 1) return parts[0] as Kept;
  const skipped = parts.flatMap((part) => part.skipped);
  const days = grouped(
    parts.flatMap((part) => part.rows),
    dayOf,
  );
  const rows = days.flatMap((day): DatedRow | [] => {
    if (day.length < parts.length) {
      skipped.push(...day.map(({ row }) => skip(row, 'missing-zone')));
      return [];
    }
    const values = day.flatMap(({ reading }) => reading.values);
    const side = (name: 'oldFinal' | 'newStart'): Decimal[] =>
      day.flatMap(({ reading }) => reading.event?.replacement?.[name] ?? reading.values);
    const event = day.find(({ reading }) => reading.event?.replacement)?.reading.event;
    const replaced = event && {
      event: { ...event, replacement: { oldFinal: side('oldFinal'), newStart: side('newStart') } },
    };
    return { ...day[0], reading: { ...day[0].reading, values, ...replaced } };
  });
  return { rows, skipped };
}

/** A zone that has no row at some time used nothing then. */
const spreadZones = (parts: readonly DatedRows[]): DatedRow[] =>
  parts.flatMap(({ rows }, part) =>
    rows.map((row) => {
      const values = parts.flatMap((_, other) => (other === part ? row.reading.values : '0'));
      return { ...row, reading: { ...row.reading, values } };
    }),
  );

/** The readings that a file gives one meter. `ledger` is the stored meter's, if they go into one. */
export function* readMeter(
  choice: MeterChoice,
  { figures, answers }: Pick<ImportDraft, 'figures' | 'answers'>,
  ledger: Ledger | undefined,
  today: Day,
): Work<MeterFile> {
  const { zones } = choice;
  const [{ table, dateColumn, startColumn }] = zones;
  const isUse = figures === 'use';
  const sources = zones.every((zone) => zone.table === table) ? [zones] : zones.map((zone): typeof zones => [zone]);
  const parts = yield* mapInParts(sources, function* ([first, ...others]) {
    yield 0;
    const hasSpans = isUse && first.startColumn !== null;
    const dated = readDatedRows(first.table, {
      dateColumn: (hasSpans ? first.startColumn : null) ?? first.dateColumn,
      endColumn: hasSpans ? first.dateColumn : null,
      zoneColumns: [first, ...others].map(({ column }) => column),
      answers: isUse ? { ...answers, 'day-of-month': 'first' } : answers,
      unit: first.unit ?? ledger?.meter.unit ?? choice.unit,
      today,
      keepsUnclearPayments: true,
      blankZone: isUse ? '0' : undefined,
      isSigned: isUse && choice.utility === 'electricity',
    });
    return isUse ? withoutCopies(first.isPower ? asEnergy(dated) : dated) : dated;
  });
  yield 1;
  const questions = parts.flatMap((part) => part.questions).filter(({ kind }) => !isUse || kind !== 'day-of-month');
  const read = { rows: [], questions, skipped: parts.flatMap((part) => part.skipped) };
  if (questions.some(({ answer }) => answer === null)) return toReadings(read, { rows: [], skipped: [] });
  const isExport = isOwnExport(table);
  if (!isUse) return { ...toReadings(read, joinZones(parts.map((part) => counterRows(part, isExport)))), isExport };

  const all = spansOf(spreadZones(parts), table.header[startColumn ?? dateColumn] ?? '');
  const spans = all.filter(({ to }) => to <= today);
  const skipped = all.slice(spans.length).map(({ row }) => skip(row, 'unfinished'));
  const options = startOptions(spans, ledger);
  const start = withRoomToFall(spans, choice.start ?? options[0]?.start ?? zones.map(() => '0'));
  return {
    ...toReadings(read, { rows: addUp(spans, start), skipped }),
    use: { start, options, missingDays: daysWithoutUse(spans) },
  };
}
