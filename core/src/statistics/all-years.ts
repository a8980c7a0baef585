import { bucketsOf, comparableBuckets, dataExtent, figureOf, yearsOf, type Bucket, type Figure } from './figure';
import { monthsOfYear, yearPeriod } from './period';
import type { Subject } from './subject';
import type { Counting } from './track';

export interface YearFigures {
  year: number;
  months: Bucket[];
  total: Figure | null;
}

export interface AllYears {
  /** The years that have data, newest first. */
  years: YearFigures[];
  /** Among whole months: a month that has just begun is not the lowest. */
  highest: Bucket & { figure: Figure };
  lowest: Bucket & { figure: Figure };
}

const yearFigures = (subject: Subject, year: number, counting: Counting): YearFigures => ({
  year,
  months: bucketsOf(subject, monthsOfYear(year), counting),
  total: figureOf(subject, yearPeriod(year), counting),
});

export function allYears(subject: Subject, counting: Counting): AllYears | null {
  const extent = dataExtent(subject.sources.map(({ ledger }) => ledger));
  if (!extent) return null;
  const years = yearsOf(extent)
    .map((year) => yearFigures(subject, year, counting))
    .filter(({ total }) => total);
  const ranked = comparableBuckets(years.flatMap(({ months }) => months)).sort((a, b) =>
    Number(a.figure.total - b.figure.total),
  );
  const lowest = ranked[0];
  const highest = ranked[ranked.length - 1];
  return lowest && highest ? { years, highest, lowest } : null;
}
