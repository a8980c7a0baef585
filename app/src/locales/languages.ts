import * as english from './en';

export interface LanguageEntry {
  /** In the language itself, so that its speakers find it whichever one is showing. */
  name: string;
  load(): Promise<{ catalogue: object }>;
}

/** The languages on offer. English is always loaded, since it stands in for one that cannot be. */
export const LANGUAGES = {
  en: { name: 'English', load: async () => english },
  de: { name: 'Deutsch', load: () => import('./de/catalogue-de') },
  es: { name: 'Español', load: () => import('./es/catalogue-es') },
  fr: { name: 'Français', load: () => import('./fr/catalogue-fr') },
  pl: { name: 'Polski', load: () => import('./pl/catalogue-pl') },
  ru: { name: 'Русский', load: () => import('./ru/catalogue-ru') },
  uk: { name: 'Українська', load: () => import('./uk/catalogue-uk') },
} satisfies Record<string, LanguageEntry>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const isLanguage = (code: unknown): code is Language => LANGUAGE_CODES.includes(code as Language);
