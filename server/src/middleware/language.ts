import type { MiddlewareHandler } from 'hono';
import { every } from 'hono/combine';
import { contextStorage } from 'hono/context-storage';
import { languageDetector } from 'hono/language';
import { LANGUAGE_CODES } from '../../../app/src/locales/languages';

/** Keeps a call's `Accept-Language` for the mail that it sends. better-auth lies between the two, and cannot pass it on. */
export const keepLanguage: MiddlewareHandler = every(
  contextStorage(),
  languageDetector({ order: ['header'], caches: false, supportedLanguages: LANGUAGE_CODES, fallbackLanguage: 'en' }),
);
