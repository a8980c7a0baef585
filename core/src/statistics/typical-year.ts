import type { Meter, Utility } from '../schemas';

export type Hemisphere = 'north' | 'south';

/** The share of a typical year's use that falls from one day number up to another. */
export type TypicalYear = (from: number, to: number) => number;

export const DAYS_IN_YEAR = 365;

const HEATING_UTILITIES: readonly Utility[] = ['gas', 'heating'];

export const meterHeats = ({ heats, utility }: Pick<Meter, 'heats' | 'utility'>): boolean =>
  heats ?? HEATING_UTILITIES.includes(utility);

/** Each month's share of a northern year's degree days, per mille from January. */
const DEGREE_DAYS = [170, 150, 130, 80, 40, 13.3, 13.3, 13.4, 30, 80, 120, 160];
/** The same for what solar panels feed in. */
const SUNSHINE = [20, 40, 80, 120, 140, 145, 145, 125, 95, 55, 22, 13];
const MONTH_DAYS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
/** Hot water and cooking go on all year, and so does some sun. */
const FLAT_SHARE = 0.2;
const DAYS_IN_FOUR_YEARS = 1461;
/** 1 March 1972 as a day number. */
const AFTER_FIRST_LEAP_DAY = 790;

function seasonalYear(shares: readonly number[], monthsAhead: number): TypicalYear {
  // The calendar repeats every four years from 1970 to 2099, so one table of running totals serves them all.
  const totals = [0];
  let total = 0;
  for (let month = 0; month < 48; month++) {
    const days = (MONTH_DAYS[month % 12] as number) + Number(month === 25);
    const seasonal = ((1 - FLAT_SHARE) * (shares[(month + monthsAhead) % 12] as number)) / 1000;
    for (let day = 0; day < days; day++) totals.push((total += FLAT_SHARE / DAYS_IN_YEAR + seasonal / days));
  }
  const totalAt = (day: number): number =>
    Math.floor(day / DAYS_IN_FOUR_YEARS) * total + (totals[day % DAYS_IN_FOUR_YEARS] as number);
  return (from, to) => totalAt(to) - totalAt(from);
}

const byHemisphere = (shares: readonly number[]): Record<Hemisphere, TypicalYear> => ({
  north: seasonalYear(shares, 0),
  south: seasonalYear(shares, 6),
});

const HEATING_YEARS = byHemisphere(DEGREE_DAYS);
export const SOLAR_YEARS = byHemisphere(SUNSHINE);

export const flatYear: TypicalYear = (from, to) => (to - from) / DAYS_IN_YEAR;

export const typicalYearOf = (meter: Meter, hemisphere: Hemisphere): TypicalYear =>
  meterHeats(meter) ? HEATING_YEARS[hemisphere] : flatYear;

const leapDaysBefore = (day: number): number => Math.floor((day - AFTER_FIRST_LEAP_DAY) / DAYS_IN_FOUR_YEARS);

/** The day number of the same date some years earlier. */
export function yearsBefore(day: number, years: number): number {
  const roughly = day - years * DAYS_IN_YEAR;
  return roughly - (leapDaysBefore(day) - leapDaysBefore(roughly));
}
