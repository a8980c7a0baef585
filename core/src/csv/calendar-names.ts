import { foldForSearch } from '../values';

/** No name means different months in two of these. Croatian is left out: its `listopad` is October, and Polish's November. */
const LANGUAGES = 'en de fr es it pt nl sv da nb fi pl cs sk hu ro tr ru uk'.split(' ');
const SHORTEST_MONTH = 3;

type Names = (readonly [name: string, index: number])[];

function namesOf(days: readonly Date[], styles: readonly Intl.DateTimeFormatOptions[]): Names {
  return LANGUAGES.flatMap((language) =>
    styles.flatMap((style) => {
      const format = new Intl.DateTimeFormat(language, { ...style, timeZone: 'UTC' });
      return days.map(
        (day, index) => [foldForSearch(format.format(day)).replace(/[\d\s.]|\bde\b/g, ''), index] as const,
      );
    }),
  );
}

function indexMonths(): Map<string, number | null> {
  const firsts = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2024, month)));
  // Slavic languages inflect the month after a day.
  const names = namesOf(firsts, [{ month: 'long' }, { month: 'short' }, { month: 'long', day: 'numeric' }]);
  const months = new Map<string, number | null>([['mrz', 3]]);
  for (const [name, index] of names) {
    for (let length = SHORTEST_MONTH; length < name.length; length++) {
      const start = name.slice(0, length);
      months.set(start, months.has(start) && months.get(start) !== index + 1 ? null : index + 1);
    }
  }
  for (const [name, index] of names) months.set(name, index + 1);
  return months;
}

function indexWeekdays(): Set<string> {
  const week = Array.from({ length: 7 }, (_, day) => new Date(Date.UTC(2024, 0, day + 1)));
  return new Set(namesOf(week, [{ weekday: 'long' }, { weekday: 'short' }]).map(([name]) => name));
}

// Built on first use: most files have no names, and each formatter is slow to make on a phone.
let months: Map<string, number | null> | undefined;
let weekdays: Set<string> | undefined;

/** The month, 1 to 12, that a name or a clear abbreviation stands for. */
export const monthNamed = (word: string): number | null => (months ??= indexMonths()).get(foldForSearch(word)) ?? null;

export const isWeekday = (word: string): boolean => (weekdays ??= indexWeekdays()).has(foldForSearch(word));
