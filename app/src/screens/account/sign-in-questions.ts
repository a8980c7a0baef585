import { t } from 'i18next';
import { ask, askToConfirm, type Choice } from '@/components/feedback/ask';
import type { SignInQuestions } from '@/services/account/session';
import { storeOwner } from '@/stores/account';

export const signInQuestions = (server: string, email: string): SignInQuestions => ({
  askToJoin({ reason, from, canStayApart }) {
    const owner = storeOwner.read(from);
    const add: Choice<boolean> = {
      value: true,
      label: t('account.join.add'),
      detail: t('account.join.addDetail'),
    };
    const apart: Choice<boolean> = {
      value: false,
      label: t('account.join.apart'),
      detail: t(owner ? 'account.join.apartHidden' : 'account.join.apartDetail'),
      variant: 'secondary',
    };
    return ask({
      title: t('account.join.title', { email }),
      text: t(`account.join.reason.${reason}`, { email: owner?.email ?? '', oldServer: owner?.server ?? '', server }),
      choices: canStayApart ? [add, apart] : [add],
    });
  },
  askToReaddress: (owner) =>
    askToConfirm({
      title: t('account.newAddress.title'),
      text: t('account.newAddress.text', { email, oldServer: owner.server, server }),
      label: t('account.newAddress.confirm'),
    }),
});
