import type { LinkSignIn, MailedLink } from '@meters/core';
import { t } from 'i18next';
import { ask } from '@/components/feedback/ask';
import { toast } from '@/components/feedback/toast';
import { endOnServer } from '@/services/account/session';
import { httpApi } from '@/services/api/http-api';
import { completeSignIn, reportFailure } from './account-actions';

async function offerNewPassword(server: string, email: string): Promise<void> {
  const wanted = await ask({
    title: t('account.link.droppedTitle'),
    text: t('account.link.droppedText'),
    choices: [{ value: true, label: t('account.link.droppedSet') }],
    cancelLabel: t('account.link.droppedLater'),
  });
  if (!wanted) return;
  await httpApi(server).mailResetLink(email);
  toast(t('account.mailed.title'));
}

/** A link works once, so its sign-in is kept for a second try when what follows it fails. */
const spent = new WeakMap<MailedLink, LinkSignIn>();

/** Anyone can send a link to an account of their own, so nothing syncs before the user has seen whose it is. */
export async function signInByLink(link: MailedLink): Promise<void> {
  const { server, token } = link;
  const signIn = spent.get(link) ?? (await httpApi(server).loginByLink(token));
  spent.set(link, signIn);
  const { email } = signIn.user;
  const isOwn = await ask({
    title: t('account.link.whose', { email }),
    text: t('account.link.whoseText', { server }),
    choices: [{ value: true, label: t('account.mode.password.submit') }],
  });
  if (!isOwn) return endOnServer(server, signIn.refreshToken);
  if ((await completeSignIn(server, signIn)) && signIn.passwordDropped)
    offerNewPassword(server, email).catch(reportFailure);
}
