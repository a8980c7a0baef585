import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { AppState } from 'react-native';
import { z } from 'zod';
import { logFailure } from '@/lib/error-log';
import { formatLocale, setFormatLanguage } from '@/lib/format';
import { LINKED_LANGUAGE, setPageLanguage } from '@/lib/page-language';
import { isLanguage, LANGUAGE_CODES, LANGUAGES, type Language } from '@/locales/languages';
import { definePreference } from '@/stores/preferences';

/** None while the app follows the device. */
export const chosenLanguage = definePreference<Language | null>('language', z.enum(LANGUAGE_CODES).nullable(), null);

/** The first of the device's languages that the app has. */
export const deviceLanguage = (): Language =>
  [LINKED_LANGUAGE, ...getLocales().map(({ languageCode }) => languageCode)].find(isLanguage) ?? 'en';

const wantedLanguage = (): Language => chosenLanguage.get() ?? deviceLanguage();

async function loadCatalogue(language: Language): Promise<void> {
  if (i18next.hasResourceBundle(language, 'translation')) return;
  const { catalogue } = await LANGUAGES[language].load();
  i18next.addResourceBundle(language, 'translation', catalogue);
}

async function switchLanguage(): Promise<void> {
  const language = wantedLanguage();
  await loadCatalogue(language);
  if (language !== wantedLanguage()) return;
  const formerLocale = formatLocale();
  // A device whose language the app lacks gets English words, and keeps its own dates.
  setFormatLanguage(language === 'en' ? chosenLanguage.get() : language);
  setPageLanguage(language);
  if (language !== i18next.language || formatLocale() !== formerLocale) await i18next.changeLanguage(language);
}

/** Where the catalogue cannot be downloaded, the app stays in the language that it has. */
export const applyLanguage = (): Promise<void> => switchLanguage().catch(logFailure('load a language'));

/** Rejects, and changes nothing, where the catalogue cannot be downloaded. */
export async function chooseLanguage(choice: Language | null): Promise<void> {
  await loadCatalogue(choice ?? deviceLanguage());
  chosenLanguage.remember(choice);
  await switchLanguage();
}

/** Android and browsers keep the app running while their language is changed. Returns how to stop. */
export function followDeviceLanguage(): () => void {
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && void applyLanguage());
  return () => foreground.remove();
}
