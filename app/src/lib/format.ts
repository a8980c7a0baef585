import {
  abs,
  EARLIEST_DAY,
  firstDayOf,
  localNoon,
  ONE,
  PLACES,
  roundToPlaces,
  toDecimal,
  toFloat,
  type Day,
  type Decimal,
  type Fixed,
  type Month,
} from '@meters/core';

const MINUTE_MS = 60_000;

const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** For month and currency names. None where it is the device's own. */
let wordsLocale: string | undefined;

export const formatLocale = (): string | undefined => wordsLocale;

/** Puts dates into a language, with the device's region and clock. Numbers always keep the device's marks. */
export function setFormatLanguage(language: string | null): void {
  wordsLocale = undefined;
  if (language === null) return;
  const { locale, hourCycle } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  if (locale.split('-')[0] === language) return;
  const region = /-[A-Z]{2}\b/.exec(locale)?.[0] ?? '';
  wordsLocale = `${language}${region}${hourCycle ? `-u-hc-${hourCycle}` : ''}`;
}

/** Building an Intl format is slow, on Hermes above all. */
function cached<Options, Format>(
  cache: Map<string, Format>,
  locale: string | undefined,
  options: Options,
  build: new (locale: string | undefined, options: Options) => Format,
): Format {
  const key = JSON.stringify([locale, options]);
  const format = cache.get(key) ?? new build(locale, options);
  cache.set(key, format);
  return format;
}

/** A float in the device's locale, for axis labels, shares and estimates. */
export const formatNumber = (value: number, options: Intl.NumberFormatOptions = {}): string =>
  cached(numberFormats, undefined, options, Intl.NumberFormat).format(value);

/** Hermes has no `Intl.DisplayNames`, so the name is cut from an amount of 1. Other amounts inflect it. */
export function currencyName(currency: string): string {
  const options = { style: 'currency', currency, currencyDisplay: 'name', minimumFractionDigits: 0 } as const;
  return cached(numberFormats, wordsLocale, options, Intl.NumberFormat).format(1).replace('1', '').trim();
}

/** Ukrainian and Russian put a letter and a dot after the year, which would double the full stop of a sentence. */
const YEAR_MARK = /\s[рг]\./;

/**
 * Shows the day and time that `Date` itself reads. A format left to find them can disagree: it keeps the zone that it
 * was built in, and it knows a zone's former offsets, which Hermes's `Date` does not.
 */
export function formatMoment(moment: Date, options: Intl.DateTimeFormatOptions): string {
  const wallClock = moment.getTime() - moment.getTimezoneOffset() * MINUTE_MS;
  const format = cached(dateFormats, wordsLocale, { ...options, timeZone: 'UTC' }, Intl.DateTimeFormat);
  return format.format(wallClock).replace(YEAR_MARK, '');
}

// Rounded exactly first. A double then carries the 15 digits that a meter or an amount can have.
const formatFixed = (value: Fixed, places: number, options: Intl.NumberFormatOptions): string =>
  formatNumber(Number(toDecimal(roundToPlaces(value, places))), { maximumFractionDigits: places, ...options });

export const DECIMAL_MARK: string = formatNumber(1.5).includes(',') ? ',' : '.';
export const GROUPING_MARK: string = /[.,]/.exec(formatNumber(1_234_567))?.[0] ?? ' ';

export const formatQuantity = (value: Fixed, places = PLACES): string => formatFixed(value, places, {});

/** Three digits that matter, or all the whole ones: 1,235, 12.3, 0.00312. */
export function formatRounded(value: Fixed): string {
  const places = Math.min(6, Math.max(0, 9 - abs(value).toString().length));
  return formatQuantity(value, abs(value) >= 100n * ONE ? 0 : places);
}

const digitsByCurrency: Record<string, number> = {};

/** How many places a currency's smallest unit has: 0 for the yen, 3 for the Kuwaiti dinar. */
export const currencyDigits = (currency: string): number =>
  (digitsByCurrency[currency] ??=
    new Intl.NumberFormat(undefined, { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2);

/** The most places that a sum shows. A plain tariff gives hundredths in every currency. */
export const moneyPlaces = (currency: string): number => Math.max(currencyDigits(currency), 2);

/** A price or a part of a sum: its currency's places or else two, and as many more as it has. */
export const formatRate = (value: Fixed, currency?: string): string =>
  formatFixed(value, PLACES, { minimumFractionDigits: currency ? currencyDigits(currency) : 2 });

/** With the currency's own places, unless that would hide a fraction: ¥600, but ¥35.55. */
export function formatMoney(value: Fixed, currency: string, most = moneyPlaces(currency)): string {
  const own = currencyDigits(currency);
  const places = own === most || roundToPlaces(value, own) === roundToPlaces(value, most) ? own : most;
  return formatFixed(value, places, { style: 'currency', currency, minimumFractionDigits: places });
}

/** Without cents, for a forecast, which is not that exact. */
export const formatWholeMoney = (amount: Fixed, currency: string): string =>
  formatNumber(toFloat(amount), { style: 'currency', currency, minimumFractionDigits: 0, maximumFractionDigits: 0 });

/** A stored decimal as the meter shows it and a field takes it: the device's decimal mark and no grouping. */
export const formatTyped = (decimal: Decimal): string => decimal.replace('.', DECIMAL_MARK);

export const formatValues = (values: readonly Decimal[]): string => values.map(formatTyped).join(' / ');

/** A day before 1970 is a slip. It shows as stored, since "Mar 1, 26" would hide that the year is 0026. */
export const formatDay = (
  day: Day,
  options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' },
): string =>
  day < EARLIEST_DAY && options.year ? day.slice(0, options.day ? 10 : 7) : formatMoment(localNoon(day), options);

export const formatMonth = (
  month: Month,
  options: Intl.DateTimeFormatOptions = { month: 'long', year: 'numeric' },
): string => formatDay(firstDayOf(month), options);

/** For a date that stands as a heading: most languages write months in lower case. */
export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
