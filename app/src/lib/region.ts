import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';

const CURRENCY_OF_COUNTRY: Record<string, string> = countryToCurrency;

export const CURRENCIES: readonly string[] = [...new Set(Object.values(CURRENCY_OF_COUNTRY))].sort();

export const REGION_CURRENCY: string = CURRENCY_OF_COUNTRY[getLocales()[0].regionCode ?? ''] ?? 'EUR';
