import { changeLedger, fitImported, type Entry, type Ledger } from '../ledger';
import { makeRow, type Reading } from '../schemas';
import { counterLimit, EARLIEST_DAY, ONE, sum, toFixed, type Fixed } from '../values';
import type { CsvReading } from './dated-rows';
import type { MeterEvent } from './read-meter-events';
import type { CsvReadings } from './read-readings';
import { skip, type SkippedRow } from './skipped-rows';
import type { CsvRow, RowPlace } from './table';

export interface PlannedEntry extends Entry {
  place: RowPlace;
}

export interface ImportPlan {
  /** What to save, oldest first. */
  readings: CsvReading[];
  /** The same, as the ledger would hold them. */
  entries: Entry[];
  skipped: SkippedRow[];
  /** One total a zone. */
  consumption: Fixed[];
  /** Readings that would need review. */
  drops: PlannedEntry[];
  /** So many readings drop that the column may not be a running counter. */
  manyDrops: boolean;
  /** So many rows share a date, and have no time of day, that the file may hold several meters. */
  manyRepeats: boolean;
  /** Readings so far above the one before that a decimal mark may be missing. */
  leaps: PlannedEntry[];
  /** Stored readings whose rollover or replacement passes to one of them, or now spans less. */
  changed: Reading[];
  /** The ledger with them. */
  after: Ledger;
}

/** Marks a planned reading as one that no stored rollover or replacement can have been confirmed for. */
const ENTERED_LAST = { enteredAt: '9999-12-31T00:00:00.000Z', confirmedUse: ['0'] };
const LEAP_FACTOR = 100n;
const MANY_DROPS_SHARE = 0.1;

/** An earlier device, or the same one before its capacity was corrected, may have had more digits than today's. */
function mostDigits({ meter, entries }: Ledger, readings: readonly CsvReading[]): number {
  const events: (MeterEvent | undefined)[] = [
    ...entries.map((entry) => entry.reading),
    ...readings.map((r) => r.event),
  ];
  return events.reduce(
    (most, event) => Math.max(most, event?.rolloverDigits ?? 0, event?.replacement?.oldCapacity ?? 0),
    meter.digitCapacity,
  );
}

function isLeap({ reading, previous }: Entry): boolean {
  if (!previous || reading.replacement) return false;
  return previous.values.some((value, zone) => {
    const before = toFixed(value);
    return before >= ONE && toFixed(reading.values[zone] ?? '0') >= before * LEAP_FACTOR;
  });
}

/** What importing a file's readings would do to a meter. Nothing is saved. */
export function planImport(ledger: Ledger, file: CsvReadings): ImportPlan {
  const { meter } = ledger;
  const taken = new Set(ledger.entries.map(({ reading }) => reading.takenOn));
  const limit = counterLimit(mostDigits(ledger, file.readings));
  const rowOf = (day: string): CsvRow => file.rowOf.get(day) as CsvRow;
  const withPlace = (entry: Entry): PlannedEntry => ({ place: rowOf(entry.reading.takenOn), ...entry });
  const skipped = [...file.skipped];

  const usable = file.readings.filter(({ takenOn, values }) => {
    const tooLong = values.find((value) => toFixed(value) >= limit);
    if (taken.has(takenOn)) skipped.push(skip(rowOf(takenOn), 'already-there', takenOn));
    else if (takenOn < EARLIEST_DAY) skipped.push(skip(rowOf(takenOn), 'bad-date', takenOn));
    else if (tooLong) skipped.push(skip(rowOf(takenOn), 'too-many-digits', tooLong));
    return takenOn >= EARLIEST_DAY && !tooLong;
  });
  const readings = usable.filter(({ takenOn }) => !taken.has(takenOn));

  // A copy of one shape is many times faster than a row merged from its parts.
  const blank = makeRow('reading', '', { meterId: meter.id, takenOn: '', values: [], ...ENTERED_LAST });
  const drafts = usable.map(({ takenOn, values, event }) => ({
    ...blank,
    id: takenOn,
    takenOn,
    values,
    ...(event && { confirmedUse: null, ...event }),
  }));
  const { added, changed } = fitImported(ledger, drafts);
  const after = changeLedger(ledger, { readings: [...changed, ...added] });
  const entries = after.entries.filter(({ reading }) => !taken.has(reading.takenOn));
  const drops = entries.filter(({ status }) => status === 'needs-review').map(withPlace);
  const repeats = skipped.filter(({ cause, text }) => cause === 'same-date' && !/\d:\d\d/.test(text)).length;
  return {
    readings,
    entries,
    skipped: skipped.sort((a, b) => a.line - b.line),
    consumption: Array.from({ length: meter.zoneCount }, (_, zone) =>
      sum(entries.map(({ consumption }) => consumption?.[zone] ?? 0n)),
    ),
    drops,
    manyDrops: drops.length > 1 && drops.length >= entries.length * MANY_DROPS_SHARE,
    manyRepeats: repeats > 1 && repeats * 2 >= file.readings.length,
    leaps: entries.filter(isLeap).map(withPlace),
    changed,
    after,
  };
}
