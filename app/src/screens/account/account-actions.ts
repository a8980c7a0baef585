import type { SignIn } from '@meters/core';
import { t } from 'i18next';
import { ask, confirmDeletion } from '@/components/feedback/ask';
import { toast } from '@/components/feedback/toast';
import { countUnsynced, deleteAccount, enterAccount, leaveAccount } from '@/services/account/session';
import { problemOf } from '@/services/sync/engine';
import { signedOut } from './signed-out';

export const describeFailure = (error: unknown): string => t(`sync.problem.${problemOf(error)}`);

export const reportFailure = (error: unknown): void => toast(describeFailure(error), { isError: true });

/** Says whether the user is now signed in. */
export async function completeSignIn(server: string, signIn: SignIn): Promise<boolean> {
  const { email } = signIn.user;
  const entered = await enterAccount(server, signIn, (local, account) => {
    const { currency } = account.state.getState();
    const sameCurrency = !currency || currency === (local.state.getState().currency ?? currency);
    const detail = sameCurrency ? t('account.join.addDetail') : t('account.join.addDetailCurrency', { currency });
    return ask<boolean>({
      title: t('account.join.title', { email }),
      text: t('account.join.text'),
      choices: [
        { value: true, label: t('account.join.add'), detail },
        { value: false, label: t('account.join.apart'), detail: t('account.join.apartDetail'), variant: 'secondary' },
      ],
    });
  });
  if (!entered) return false;
  signedOut.remember(false);
  toast(t('account.signedIn', { email }));
  return true;
}

export async function askToSignOut(): Promise<void> {
  const count = await countUnsynced();
  const erase = { value: 'erase', label: t('account.signOut.erase'), variant: 'danger-soft' } as const;
  const data = await ask<'keep' | 'erase'>({
    title: t('account.signOut.title'),
    text: count > 0 ? t('account.signOut.unsynced', { count }) : t('account.signOut.synced'),
    choices: [{ value: 'keep', label: t('account.signOut.label') }, ...(count > 0 ? [] : [erase])],
  });
  if (!data) return;
  await leaveAccount(data);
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
