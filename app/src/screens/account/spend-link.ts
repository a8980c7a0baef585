import type { LinkSignIn, MailedLink } from '@meters/core';
import { t } from 'i18next';
import { askToConfirm, inform } from '@/components/feedback/ask';
import { toast } from '@/components/feedback/toast';
import { failedWith } from '@/services/api/api';
import { httpApi } from '@/services/api/http-api';
import { connectedApi } from '@/services/sync/connection';
import { storeOwner } from '@/stores/account';
import { currentStore } from '@/stores/scope';
import { completeSignIn, reportFailure } from './account-actions';

async function offerNewPassword(server: string, email: string): Promise<void> {
  const title = t('account.link.droppedTitle');
  if ((await httpApi(server).health()).mails?.links === false) {
    return inform(title, t('account.link.droppedNoMail'), t('account.link.understood'));
  }
  const wanted = await askToConfirm({
    title,
    text: t('account.link.droppedText'),
    label: t('account.link.droppedSet'),
    cancelLabel: t('account.link.droppedLater'),
  });
  if (!wanted) return;
  await httpApi(server).mailResetLink(email);
  toast(t('account.mailed.title'));
}

/** A link works once, so its sign-in is kept for a second try when what follows it fails. */
const spent = new WeakMap<MailedLink, LinkSignIn>();

/** Anyone can send a link to an account of their own, so the user first sees whose it is and what it would do. */
async function spendIfWanted({ server, token }: MailedLink): Promise<LinkSignIn | undefined> {
  const { user, confirmed } = await httpApi(server).linkOwner({ kind: 'sign-in', token });
  const isOwn = await askToConfirm({
    title: t('account.link.whose', { email: user.email }),
    text: t(confirmed ? 'account.link.whoseText' : 'account.link.whoseUnconfirmed', { server }),
    label: t('account.mode.password.submit'),
  });
  return isOwn ? httpApi(server).loginByLink(token) : undefined;
}

export async function signInByLink(link: MailedLink): Promise<void> {
  const signIn = spent.get(link) ?? (await spendIfWanted(link));
  if (!signIn) return;
  spent.set(link, signIn);
  if ((await completeSignIn(link.server, signIn)) && signIn.passwordDropped)
    offerNewPassword(link.server, signIn.user.email).catch(reportFailure);
}

/** Where this device is not signed in to the account, it changes nothing and gives the address whose password it needs. */
export async function confirmIfSignedIn({ server, token }: MailedLink): Promise<string | undefined> {
  const { user, confirmed } = await httpApi(server).linkOwner({ kind: 'verify', token });
  if (confirmed) return undefined;
  const api = storeOwner.read(currentStore())?.id === user.id && connectedApi();
  if (!api) return user.email;
  try {
    await api.confirmOwnAddress(token);
    return undefined;
  } catch (error) {
    if (failedWith(error, 'unauthorized')) return user.email;
    throw error;
  }
}

/** Says whether the user went on. */
export async function confirmWithoutPassword({ server, token }: MailedLink, email: string): Promise<boolean> {
  const wanted = await askToConfirm({
    title: t('account.link.withoutPasswordTitle'),
    text: t('account.link.withoutPasswordText'),
    label: t('account.link.verify.submit'),
  });
  if (!wanted) return false;
  await httpApi(server).confirmAddress(token);
  offerNewPassword(server, email).catch(reportFailure);
  return true;
}
