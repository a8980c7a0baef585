import type { CsvAnswers } from '../csv/questions';
import type { SkippedRow } from '../csv/skipped-rows';
import { isRefusal, type CellSheet, type CsvRefusal } from '../csv/table';
import type { Ledger } from '../ledger';
import type { Meter, Utility } from '../schemas';
import type { Day, Decimal } from '../values';
import { withSolarApart } from './guess/feed-in';
import { findSeries, type FigureKind, type Series } from './guess/find-series';
import { matchMeters } from './guess/match-meters';
import { proposeMeters, withZones } from './guess/propose-meters';
import { suggestAnswers } from './guess/suggest-answers';
import { findTables } from './layout/find-tables';
import { workedOutRows } from './own-export';
import { asPart, type Work } from './work';

/** The home into which a file is imported. */
export interface ImportHome {
  ledgers: readonly Ledger[];
  /** The meter from which the import was opened. */
  meterId?: string;
  today: Day;
  /** The name of a meter that the file does not name. */
  nameOf(utility: Utility): string;
  /** A unit as the user's language writes it. */
  unitName(unit: string): string;
  /** The unit of a meter whose kind and unit the file does not tell. */
  plainUnit: string;
}

/** A meter of the file. Its name, kind and unit count where it is created. */
export interface MeterChoice extends Pick<Meter, 'name' | 'utility' | 'unit' | 'zoneNames'> {
  zones: readonly [Series, ...Series[]];
  /** The stored meter that takes the readings. With none, a meter is created. */
  meterId: string | null;
  /** What each zone showed before the first use. With none, that follows from the meter's readings, or is 0. */
  start: readonly Decimal[] | null;
  /** Whether a new meter is a net meter. Left out, its values decide. */
  runsBackwards?: boolean;
}

/** A file with all that was guessed or said about it. */
export interface ImportDraft {
  series: readonly Series[];
  figures: FigureKind;
  meters: readonly MeterChoice[];
  answers: CsvAnswers;
  /** Rows that are in no series. */
  skipped: readonly SkippedRow[];
}

/** Proposes the meters afresh, for figures of this kind. Where no column looks like it, those of the other kind serve. */
export function withFigures(draft: ImportDraft, figures: FigureKind, home: ImportHome): ImportDraft {
  const likely = draft.series.filter((series) => series.likely[figures]);
  const chosen =
    likely.length > 0 ? likely : draft.series.filter((series) => series.likely.readings || series.likely.use);
  // A home may keep feed-in as a meter of its own or as a zone, so stored meters are matched before and after joining.
  const separate = matchMeters(proposeMeters(chosen, home), home);
  return { ...draft, figures, meters: matchMeters(withSolarApart(separate, home), home) };
}

export const isSameColumn = (a: Series, b: Series): boolean => a.table === b.table && a.column === b.column;

export const unusedSeries = ({ series, meters }: ImportDraft): Series[] =>
  series.filter((each) => !meters.some(({ zones }) => zones.some((zone) => isSameColumn(zone, each))));

export function withMeterFor(draft: ImportDraft, series: Series, home: ImportHome): ImportDraft {
  const ledgers = home.ledgers.filter(({ meter }) => !draft.meters.some(({ meterId }) => meterId === meter.id));
  return { ...draft, meters: [...draft.meters, ...matchMeters(proposeMeters([series], home), { ...home, ledgers })] };
}

/** Changes a meter, or with none leaves it out. A column or a stored meter that it now takes is taken from the others. */
export function withMeterChanged(draft: ImportDraft, old: MeterChoice, changed: MeterChoice | null): ImportDraft {
  const meters = draft.meters.flatMap((choice) => {
    if (choice === old) return changed ?? [];
    const [first, ...others] = choice.zones.filter(
      (zone) => !changed?.zones.some((taken) => isSameColumn(taken, zone)),
    );
    const keepsMeter = others.length + 1 === choice.zones.length && choice.meterId !== changed?.meterId;
    return first ? { ...withZones(choice, [first, ...others]), meterId: keepsMeter ? choice.meterId : null } : [];
  });
  return { ...draft, meters };
}

/** Gets a file's cells and proposes what to make of them. */
export function* draftImport(
  opening: Work<CellSheet[] | CsvRefusal>,
  fileName: string,
  home: ImportHome,
): Work<ImportDraft | CsvRefusal> {
  const sheets = yield* asPart(0, 0.6, opening);
  yield 0.6;
  const tables = isRefusal(sheets) ? sheets : findTables(sheets);
  if (isRefusal(tables)) return tables;
  const series = yield* asPart(0.7, 1, findSeries(tables, fileName, home.today));
  if (series.length === 0) return { cause: 'no-readings' };
  const isUse = series.some(({ likely }) => likely.use) && !series.some(({ likely }) => likely.readings);
  const figures = isUse ? 'use' : 'readings';
  const [answers, skipped] = [suggestAnswers(series, home.today), tables.flatMap(workedOutRows)];
  return withFigures({ series, figures, meters: [], answers, skipped }, figures, home);
}
