import { phoneLinkUrl, webLinkUrl, type LinkKind, type MailedLink } from '@meters/core';
import { createInstance } from 'i18next';
import { LANGUAGES, type Language } from '../../../app/src/locales/languages';

export const LINK_HOURS: Record<LinkKind, number> = { 'sign-in': 1, reset: 1, verify: 72 };

/** The words are in each language's `mail.json`, beside the app's, so that a translator has one folder. */
export async function linkMail(
  link: MailedLink,
  language: Language = 'en',
): Promise<{ subject: string; text: string }> {
  const { catalogue } = await LANGUAGES[language].load();
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: catalogue } },
    interpolation: { escapeValue: false },
  });
  const paragraphs = [
    `${t(`mail.${link.kind}.open`)}\n${webLinkUrl(link, language === 'en' ? undefined : language)}`,
    `${t('mail.onPhone')}\n${phoneLinkUrl(link)}`,
    `${t('mail.lasts', { count: LINK_HOURS[link.kind] })}\n`,
  ];
  return { subject: t(`mail.${link.kind}.subject`), text: paragraphs.join('\n\n') };
}
