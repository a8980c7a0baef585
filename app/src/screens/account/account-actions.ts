import type { SignIn } from '@meters/core';
import { t } from 'i18next';
import { ask, confirmDeletion, inform } from '@/components/feedback/ask';
import { hideToast, toast } from '@/components/feedback/toast';
import { deleteAccount, enterAccount, eraseCheckedCopy, leaveAccount } from '@/services/account/session';
import { currentScopeData } from '@/services/sync/connection';
import { problemOf } from '@/services/sync/problem';
import { countUnsynced } from '@/services/sync/server-copy';
import { signInQuestions } from './sign-in-questions';
import { signedOut } from './signed-out';

export const describeFailure = (error: unknown): string => t(`sync.problem.${problemOf(error)}`);

export const reportFailure = (error: unknown): void => toast(describeFailure(error), { isError: true });

/** Says whether the user is now signed in. */
export async function completeSignIn(server: string, signIn: SignIn): Promise<boolean> {
  const { email } = signIn.user;
  if (!(await enterAccount(server, signIn, signInQuestions(server, email)))) return false;
  signedOut.remember(false);
  toast(t('account.signedIn', { email }));
  return true;
}

/** Says whether the copy was erased, and tells the user why if not. */
async function eraseIfOnServer(): Promise<boolean> {
  toast(t('account.signOut.checking'));
  const obstacle = await eraseCheckedCopy().then(
    (count) => count > 0 && t('account.signOut.missing', { count }),
    describeFailure,
  );
  hideToast();
  if (obstacle) await inform(t('account.signOut.notErased'), obstacle, t('account.link.understood'));
  return !obstacle;
}

export async function askToSignOut(): Promise<void> {
  const count = await countUnsynced(currentScopeData());
  const erase = {
    value: 'erase',
    label: t('account.signOut.erase'),
    variant: 'danger-soft',
  } as const;
  const data = await ask<'keep' | 'erase'>({
    title: t('account.signOut.title'),
    text: count > 0 ? t('account.signOut.unsynced', { count }) : t('account.signOut.kept'),
    choices: [{ value: 'keep', label: t('account.signOut.label') }, ...(count > 0 ? [] : [erase])],
  });
  if (!data) return;
  if (data === 'keep') await leaveAccount(data);
  else if (!(await eraseIfOnServer())) return;
  signedOut.remember(true);
}

export async function askToDeleteAccount(email: string): Promise<void> {
  const title = t('account.deletion.title', { email });
  if (!(await confirmDeletion(title, t('account.deletion.text'), t('account.deletion.label')))) return;
  await deleteAccount();
  toast(t('account.deletion.done'));
}

export async function askToErase(): Promise<void> {
  if (await confirmDeletion(t('account.gone.eraseTitle'), t('account.gone.eraseText'), t('account.gone.erase'))) {
    await leaveAccount('erase');
  }
}
