import { grouped } from '../csv/lists';
import { planImport, type ImportPlan } from '../csv/plan-import';
import type { CsvQuestion } from '../csv/questions';
import { SKIP_CAUSES, type SkippedRow } from '../csv/skipped-rows';
import type { RowPlace } from '../csv/table';
import { buildLedger, type Ledger } from '../ledger';
import { makeRow, type Meter } from '../schemas';
import type { ImportDraft, ImportHome, MeterChoice } from './draft';
import { newMeterFields, type NewMeterFields } from './new-meter';
import { exportedCell, giveSameAmounts, readExportedPrices, type ExportedPrices } from './own-export';
import { readMeter, type MeterFile } from './read-meter';
import { asPart, mapInParts, type Work } from './work';

/** What an import saves for one meter. */
export interface MeterImport {
  target: { meterId: string } | { fields: NewMeterFields };
  file: MeterFile;
  prices: ExportedPrices | null;
}

export interface MeterPreview extends MeterImport {
  choice: MeterChoice;
  meter: Meter;
  plan: ImportPlan;
  /** What becomes of the amounts in an export of ours. None for other files, and for a meter that has its own prices. */
  amounts: 'kept' | 'too-detailed' | 'other-currency' | null;
}

export interface ImportPreview {
  meters: MeterPreview[];
  /** One of each kind, open or answered. */
  questions: CsvQuestion[];
  skipped: SkippedRow[];
}

const ledgerWith = (meter: Meter, prices?: ExportedPrices): Ledger =>
  buildLedger(
    { ...meter, ...prices?.fees },
    prices?.tariffs.map((terms) => makeRow('tariff', terms.validFrom, { meterId: meter.id, ...terms })) ?? [],
    [],
  );

/** The currency in which an export of ours was made. */
export function exportedCurrency({ series: [first] }: ImportDraft): string | undefined {
  return /^[A-Z]{3}$/.exec(first ? exportedCell(first.table, 'Currency') : '')?.[0];
}

function* previewMeter(
  choice: MeterChoice,
  draft: ImportDraft,
  home: ImportHome,
  currency: string,
): Work<MeterPreview> {
  const stored = home.ledgers.find(({ meter }) => meter.id === choice.meterId);
  const file = yield* asPart(0, 0.6, readMeter(choice, draft, stored, home.today));
  yield 0.7;
  const fields = newMeterFields(choice, file);
  const meter = stored?.meter ?? makeRow('meter', '', { householdId: '', ...fields });
  const plan = planImport(stored ?? ledgerWith(meter), file);

  const hasOwnPrices = stored && (stored.tariffs.length > 0 || meter.fixedFee !== null);
  const columns = choice.zones.map(({ column }) => column);
  const prices = hasOwnPrices || file.use ? null : readExportedPrices(choice.zones[0].table, columns, file);
  const isPlain = prices && giveSameAmounts(prices, planImport(ledgerWith(meter, prices), file).entries);
  const amounts =
    prices && (exportedCurrency(draft) !== currency ? 'other-currency' : isPlain ? 'kept' : 'too-detailed');
  const target = stored ? { meterId: meter.id } : { fields };
  return { choice, meter, target, file, plan, amounts, prices: amounts === 'kept' ? prices : null };
}

const placeKey = ({ sheet, line }: RowPlace): string => `${line} ${sheet}`;

/** Each row once for each cause. A row in which only some meters were read is not left out. */
function rowsLeftOut(meters: readonly MeterPreview[]): SkippedRow[] {
  const all = meters.flatMap(({ plan }) => plan.skipped);
  const withValue = [
    ...all.filter(({ cause }) => cause !== 'no-value'),
    ...meters.flatMap(({ file }) => [...file.rowOf.values()]),
  ];
  const filled = new Set(all.some(({ cause }) => cause === 'no-value') ? withValue.map(placeKey) : []);
  const listed = all.filter((row) => row.cause !== 'no-value' || !filled.has(placeKey(row)));
  return grouped(listed, (row) => `${row.cause} ${placeKey(row)}`)
    .map(([first]) => first)
    .sort((a, b) => SKIP_CAUSES.indexOf(a.cause) - SKIP_CAUSES.indexOf(b.cause) || a.line - b.line);
}

/** What importing a draft would do. Nothing is saved. */
export function* previewImport(draft: ImportDraft, home: ImportHome, currency: string): Work<ImportPreview> {
  const meters = yield* mapInParts(draft.meters, (choice) => previewMeter(choice, draft, home, currency));
  const asked = [...meters.flatMap(({ file }) => file.questions), ...meters.flatMap(({ file }) => file.answered)];
  const questions = grouped(asked, ({ kind }) => kind).map(([first]) => first);
  return {
    meters,
    questions: questions.sort((a, b) => a.column - b.column),
    skipped: [...rowsLeftOut(meters), ...draft.skipped],
  };
}
