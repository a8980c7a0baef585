import { MONTH, TIME, YEAR } from '../time-words';
import { wordsOf } from '../words';
import type { Moment } from './date-columns';
import { METER, MONEY, NOT_METERED, NUMBERING, PERHAPS_MONEY, READING, TOTAL, USE } from './heading-words';
import { FEED_IN, utilityNamed, ZONE } from './meter-words';
import { knownFigures, type Figures, type Trend } from './trend';
import { correlation, countsRowsOrTime, followsUse, isSumOf, repeatsPrevious, stepsOf } from './worked-out';

/** A column of figures, in a sample of its rows. */
export interface FigureColumn {
  index: number;
  heading: string;
  figures: Figures;
  trend: Trend;
  /** The unit that its heading or its cells name. */
  unit: string | null;
  /** Whether its heading or its cells have a currency or a per cent sign. */
  hasSign: boolean;
}

/** This many rises for each fall mark a counter, since use seldom climbs so steadily. */
const CONVINCING_RISES = 8;
/** No counter has more than nine digits. */
const LARGEST_LEVEL = 1e9;
/** Comparing every pair of columns would be slow in a very wide table, so only those this near are compared. */
const MOST_COLUMNS_APART = 12;
/** More columns than this are not meters, but one meter's hours of the day or a layout that is not understood. */
const MOST_COLUMNS_OF_USE = 16;

const PER_SOMETHING = /\/\s*(?:d|day|tag|dag|jour|h|kwh|m[3³]|unit|month|monat|year|jahr)(?![a-z])/i;

const namesMeter = ({ heading }: FigureColumn): boolean => utilityNamed(heading) !== null;

const saysReading = ({ heading }: FigureColumn): boolean => READING.isIn(heading) && !USE.isIn(heading);

const near = (column: FigureColumn, others: readonly FigureColumn[]): FigureColumn[] =>
  others.filter((other) => other !== column && Math.abs(other.index - column.index) <= MOST_COLUMNS_APART);

/** Two columns whose headings name different things are not worked out from one another. */
function subjectOf({ heading }: FigureColumn): string {
  const marks = [...ZONE.foundIn(heading), ...(wordsOf(heading).match(/ \d(?= )/g) ?? [])];
  return [utilityNamed(heading), FEED_IN.isIn(heading) && 'feed-in', ...marks].filter(Boolean).join();
}

const mayFollow = (column: FigureColumn, other: FigureColumn): boolean =>
  [subjectOf(other), ''].includes(subjectOf(column));

/** Whether a column can be a meter's at all, and is not money, weather, an average or a numbering. */
function isMetered(column: FigureColumn, moments: readonly Moment[], isAlone: boolean): boolean {
  const { heading, figures, trend, hasSign, unit } = column;
  if (hasSign || MONEY.isIn(heading) || NOT_METERED.isIn(heading) || trend.level >= LARGEST_LEVEL) return false;
  if (PER_SOMETHING.test(heading)) return false;
  const isNamed = namesMeter(column) || unit !== null || USE.isIn(heading);
  // "Index" is a reading in French, and a row's number elsewhere.
  if (isNamed || (READING.isIn(heading) && wordsOf(heading) !== ' index ')) return true;
  const hasSerial = /\d{4}/.test(heading) && METER.isIn(heading);
  const isNumbering = heading === '#' || [NUMBERING, YEAR, MONTH, TIME].some((words) => words.isIn(heading));
  return (hasSerial || !isNumbering) && (isAlone || !countsRowsOrTime(figures, moments));
}

/** Whether the heading speaks against a counter. "Day rate" is a zone if its figures are too large for a price. */
function isDoubted(column: FigureColumn): boolean {
  const { heading, trend } = column;
  const isZone = ZONE.isIn(heading) && trend.level >= 100 && !trend.isStepwise;
  return (
    !READING.isIn(heading) && (USE.isIn(heading) || TOTAL.isIn(heading) || (PERHAPS_MONEY.isIn(heading) && !isZone))
  );
}

function movesLikeCounter(column: FigureColumn): boolean {
  const { rises, falls, level, pace, isStepwise, climbs, drifts } = column.trend;
  if (isDoubted(column)) return climbs && !isStepwise && (pace < 0.05 || rises >= CONVINCING_RISES * (falls + 1));
  if (saysReading(column)) return level > 0 && (rises + falls < 4 || falls * 2 <= rises || pace < 0.15);
  if (rises + falls === 0)
    return level > 0 && (namesMeter(column) || column.unit !== null || column.figures.length === 1);
  if (namesMeter(column)) return climbs || (drifts && level >= 1000) || pace < 0.01;
  return (climbs && (!isStepwise || level >= 1000)) || (drifts && level >= 2000);
}

/** Whether a column is the sum of a run of others, or one less another. Of such a set, the total goes, or the last. */
function isTotal(column: FigureColumn, all: readonly FigureColumn[]): boolean {
  const { heading, figures, index } = column;
  const saysTotal = TOTAL.isIn(heading);
  if (ZONE.isIn(heading) && !saysTotal) return false;
  const others = near(column, all).filter((other) => saysTotal || (other.index < index && !TOTAL.isIn(other.heading)));
  const zones = others.filter(
    (other) => ZONE.isIn(other.heading) && FEED_IN.isIn(other.heading) === FEED_IN.isIn(heading),
  );
  const isOfZones =
    zones.length > 1 && !ZONE.isIn(heading) && (utilityNamed(heading) ?? 'electricity') === 'electricity';
  const parts = others.map((other) => other.figures);
  const runs = parts.flatMap((_, start) => [2, 3, 4].map((length) => parts.slice(start, start + length)));
  const isRestOf = (whole: Figures): boolean =>
    parts.some((part) => isSumOf(whole, [part, figures]) && !isSumOf(whole, [part]));
  return (
    (saysTotal && isOfZones) || runs.some((run) => run.length > 1 && isSumOf(figures, run)) || parts.some(isRestOf)
  );
}

/** Whether a formula made the column from other counters: a previous reading, use, cost, another unit or a total. */
function isWorkedOut(column: FigureColumn, counters: readonly FigureColumn[]): boolean {
  const { figures, heading } = column;
  const others = near(column, counters);
  const rank = (each: FigureColumn): number => Number(saysReading(each)) - Number(isDoubted(each)) - each.index / 1e4;
  const sources = others.filter((other) => mayFollow(column, other));
  const closeness = isDoubted(column) ? 0.9 : 0.9999;
  const movesAlike = (other: FigureColumn): boolean =>
    correlation(stepsOf(other.figures), stepsOf(figures)) > closeness;
  const isUnproven = PERHAPS_MONEY.isIn(heading) || (column.trend.rises < CONVINCING_RISES && column.trend.pace > 0.02);
  return (
    others.some((other) => repeatsPrevious(figures, other.figures)) ||
    sources.some((other) => followsUse(figures, other.figures) || (rank(other) > rank(column) && movesAlike(other))) ||
    (isDoubted(column) && isUnproven && others.some((other) => !isDoubted(other))) ||
    isTotal(column, counters)
  );
}

/** A register that seldom moves is known by its namesake that does, as `r2` is by `r1`. */
function isIdleRegister({ heading, trend }: FigureColumn, moving: readonly FigureColumn[]): boolean {
  const isNamesake = (other: FigureColumn): boolean =>
    other.heading !== heading && other.heading.replace(/\d/g, '') === heading.replace(/\d/g, '');
  return trend.level > 0 && trend.falls === 0 && moving.some(isNamesake);
}

/** The columns that hold what meters showed. */
export function counterColumns(columns: readonly FigureColumn[], moments: readonly Moment[]): FigureColumn[] {
  const metered = columns.filter((column) => isMetered(column, moments, columns.length === 1));
  const moving = metered.filter(movesLikeCounter);
  const counters = metered.filter((column) => moving.includes(column) || isIdleRegister(column, moving));
  return counters.filter((column) => !isWorkedOut(column, counters));
}

/** The columns that hold what was used in each row's time. */
export function columnsOfUse(columns: readonly FigureColumn[], moments: readonly Moment[]): FigureColumn[] {
  const saysUse = ({ heading, unit }: FigureColumn): boolean => USE.isIn(heading) || unit !== null;
  const possible = columns.filter((column) => {
    const { heading, figures, trend } = column;
    const known = knownFigures(figures);
    const isPositive = known.filter((figure) => figure > 0).length > known.filter((figure) => figure < 0).length * 10;
    const isCounter = movesLikeCounter(column) && (saysReading(column) || trend.rises >= CONVINCING_RISES * 2);
    const isPrice = PERHAPS_MONEY.isIn(heading) && (trend.isStepwise || !(saysUse(column) || ZONE.isIn(heading)));
    const isNet = column.unit === 'kWh' && USE.isIn(heading) && known.some(Boolean);
    return (isPositive || isNet) && isMetered(column, moments, columns.length === 1) && !isCounter && !isPrice;
  });
  // Beside the weather, "High" and "Low" are temperatures and not zones.
  const isWeather = ({ heading }: FigureColumn): boolean =>
    /^(?:high|low)$/i.test(heading) && columns.some((other) => /temp|°/i.test(other.heading));
  const named = possible.filter((column) => saysUse(column) || (namesMeter(column) && !isWeather(column)));
  const chosen = named.length > 0 ? named : possible;
  if (chosen.length > MOST_COLUMNS_OF_USE) return [];
  const isSameUseAgain = (column: FigureColumn): boolean =>
    near(column, chosen).some(
      (other) =>
        other.index < column.index &&
        mayFollow(column, other) &&
        ((column.heading !== '' && other.heading === column.heading) ||
          correlation(other.figures, column.figures) > 0.999),
    );
  return chosen.filter((column) => !isTotal(column, chosen) && !isSameUseAgain(column));
}
