import type { Fixed } from '../values';
import { DAYS_IN_YEAR, flatYear, yearsBefore, type TypicalYear } from './typical-year';

export const SEASON_YEARS = 3;
/** The typical heating year has no say once a home has this many years of its own. */
const OWN_YEARS_NEEDED = 2;
const LEVEL_DAYS = 180;
export const MONTH_DAYS = 30;

/** Turns an estimate back into a figure. */
export const fromFloat = (value: number): Fixed => BigInt(Math.round(value * 1e6));

/** A counter's use day by day, from which its usual use is estimated. Days are day numbers, and use is a float. */
export class UseHistory {
  private readonly totals = [0];

  constructor(
    readonly start: number,
    readonly typical: TypicalYear,
  ) {}

  get heats(): boolean {
    return this.typical !== flatYear;
  }

  get end(): number {
    return this.start + this.totals.length - 1;
  }

  /** Spreads use over the days from the end up to `to`, as a typical year would. */
  add(to: number, use: number): void {
    const { end, totals, typical } = this;
    const total = totals[totals.length - 1] as number;
    for (let day = end + 1; day < to; day++) totals.push(total + (use * typical(end, day)) / typical(end, to));
    if (to > end) totals.push(total + use);
  }

  forgetFrom(day: number): void {
    this.totals.length = day - this.start + 1;
  }

  between(from: number, to: number): number {
    return (this.totals[to - this.start] as number) - (this.totals[from - this.start] as number);
  }

  /** What a whole year would use, to judge by the days before `to`. */
  yearlyRate(to: number, days: number): number {
    const from = Math.max(this.start, to - days);
    return this.between(from, to) / this.typical(from, to);
  }

  /** The last year's rate without signs. A net meter's summer cancels its winter, so its sum says nothing of its size. */
  yearlyTurnover(to: number): number {
    const from = Math.max(this.start, to - DAYS_IN_YEAR);
    let total = 0;
    for (let day = from; day < to; day += MONTH_DAYS)
      total += Math.abs(this.between(day, Math.min(to, day + MONTH_DAYS)));
    return total / this.typical(from, to);
  }

  /** What is usual for some days, knowing only those before `known`: the same days of the last years, weighted 3, 2, 1. */
  usual(from: number, to: number, known: number): number {
    const { start, typical } = this;
    let used = 0;
    let share = 0;
    for (let years = 1, weight = SEASON_YEARS; weight > 0; years++) {
      const end = yearsBefore(to, years);
      if (end <= start) break;
      // 29 February has no day of its own in other years, and borrows the one before.
      const first = Math.max(start, Math.min(yearsBefore(from, years), end - 1));
      const last = Math.min(known, end);
      if (first >= last) continue;
      used += weight * this.between(first, last);
      share += weight * typical(first, last);
      weight--;
    }
    const wanted = typical(from, to);
    const yearsMissing = this.heats ? OWN_YEARS_NEEDED - (known - start) / DAYS_IN_YEAR : 0;
    if (share > 0 && yearsMissing <= 0) return (used / share) * wanted;
    const blended = share > 0 ? yearsMissing * wanted : wanted;
    return ((used + blended * this.yearlyRate(known, DAYS_IN_YEAR)) / (share + blended)) * wanted;
  }

  /** Recent use as a multiple of the same days in earlier years, moved about halfway towards 1. */
  level(known: number): number {
    const from = Math.max(known - LEVEL_DAYS, this.start + DAYS_IN_YEAR);
    if (from >= known) return 1;
    // Half a year's use on both sides keeps a few weeks, or a summer with hardly any gas, from scaling a whole winter.
    const damping = this.yearlyTurnover(known) / 2;
    const used = this.between(from, known);
    const usual = this.usual(from, known, known);
    return damping > 0 && used >= 0 && usual >= 0 ? (used + damping) / (usual + damping) : 1;
  }
}
