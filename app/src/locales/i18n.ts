import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import { formatNumber } from '@/lib/format';
import { catalogue as en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings reach React as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

// Counts follow the device's locale like every other figure, whichever language the words are in.
i18next.services.formatter?.add('number', (count: number) => formatNumber(count));

// Forms reuse the table schemas, whose limits then read as the app's own words.
z.config({
  customError(issue) {
    if (issue.code === 'too_small' && issue.origin === 'string' && issue.minimum === 1)
      return i18next.t('common.invalid.required');
    if (issue.code === 'too_big' && issue.origin === 'string')
      return i18next.t('common.invalid.tooLong', { count: Number(issue.maximum) });
    if (issue.code === 'invalid_format' && issue.format === 'date') return i18next.t('common.invalid.date');
    if (issue.code === 'invalid_format' && issue.format === 'time') return i18next.t('common.invalid.time');
    return i18next.t('common.invalid.other');
  },
});
