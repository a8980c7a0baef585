import { previewChange, type ChangePreview, type Entry, type Ledger } from '../ledger';
import { makeRow } from '../schemas';
import { counterLimit, ONE, sum, toFixed, type Fixed } from '../values';
import type { MeterEvent } from './read-meter-events';
import type { CsvReading, CsvReadings } from './read-readings';
import type { SkippedRow } from './skipped-rows';

export interface PlannedEntry extends Entry {
  line: number;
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
  /** So many rows share a date that the file may hold several meters. */
  manyRepeats: boolean;
  /** Readings so far above the one before that a decimal mark may be missing. */
  leaps: PlannedEntry[];
  /** What becomes of the readings that the meter already has. */
  change: ChangePreview;
}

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
  const lineOf = (day: string): number => file.lineOf.get(day) ?? 0;
  const withLine = (entry: Entry): PlannedEntry => ({ line: lineOf(entry.reading.takenOn), ...entry });
  const skipped = [...file.skipped];

  const readings = file.readings.filter(({ takenOn, values }) => {
    const tooLong = values.find((value) => toFixed(value) >= limit);
    if (taken.has(takenOn)) skipped.push({ line: lineOf(takenOn), cause: 'already-there', text: takenOn });
    else if (tooLong) skipped.push({ line: lineOf(takenOn), cause: 'too-many-digits', text: tooLong });
    else return true;
    return false;
  });

  // A copy of one shape is many times faster than a row merged from its parts.
  const blank = makeRow('reading', '', { meterId: meter.id, takenOn: '', values: [] });
  const drafts = readings.map(({ takenOn, values, event }) => ({ ...blank, id: takenOn, takenOn, values, ...event }));
  const change = previewChange(ledger, { readings: drafts });
  const entries = change.after.entries.filter(({ reading }) => !taken.has(reading.takenOn));
  const drops = entries.filter(({ status }) => status === 'needs-review').map(withLine);
  const repeats = skipped.filter(({ cause }) => cause === 'same-date').length;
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
    leaps: entries.filter(isLeap).map(withLine),
    change,
  };
}
