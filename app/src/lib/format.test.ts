import { localMoment, toFixed } from '@meters/core';
import { afterEach, expect, test, vi } from 'vitest';
import { currencyName, formatDay, formatMoment, formatMoney, setFormatLanguage } from './format';

const CLOCK = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

afterEach(() => void vi.unstubAllEnvs());

test('days and times stay as entered after a flight across the date line', () => {
  const shown = ['Pacific/Honolulu', 'Pacific/Auckland', 'Asia/Kolkata'].map((zone) => {
    vi.stubEnv('TZ', zone);
    return [formatDay('2025-03-01', { day: 'numeric' }), formatMoment(localMoment('2025-03-01', '09:05'), CLOCK)];
  });
  expect(shown).toEqual(Array(3).fill(['1', '09:05']));
});

test('a time in a zone that has since moved its clocks is shown as Hermes reads it', () => {
  vi.stubEnv('TZ', 'Europe/Istanbul');
  // Istanbul was two hours ahead in 2000. Hermes applies the three of today.
  const nine = Object.assign(new Date('2000-01-01T06:00Z'), { getTimezoneOffset: () => -180 });
  expect(formatMoment(nine, CLOCK)).toBe('09:00');
});

test('a currency is named in the nominative', () => {
  setFormatLanguage('ru');
  const names = ['RUB', 'USD'].map(currencyName);
  setFormatLanguage(null);
  expect(names).toEqual(['российский рубль', 'доллар США']);
});

test('a mistyped year shows with all four digits', () => {
  expect(['0026-03-01', '0225-03-01'].map((day) => formatDay(day))).toEqual(['0026-03-01', '0225-03-01']);
});

test.each([
  ['600', 'JPY', '600'],
  ['35.55', 'JPY', '35.55'],
  ['35.5', 'JPY', '35.50'],
  ['600', 'USD', '600.00'],
  ['1.235', 'KWD', '1.235'],
])('%s %s prints as %s', (sum, currency, digits) => {
  expect(/[\d.]+/.exec(formatMoney(toFixed(sum), currency))[0]).toBe(digits);
});

test('a home that holds thousandths shows them in a currency that has none', () => {
  const printed = ['1.235', '1.2'].map((sum) => /[\d.]+/.exec(formatMoney(toFixed(sum), 'EUR', 3))[0]);
  expect(printed).toEqual(['1.235', '1.20']);
});
