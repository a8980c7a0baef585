import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { signedOut } from '../signed-out';

/** Tells someone who finds Home empty after signing out where the data went. */
export function SignedOutNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!signedOut.useValue()) return null;
  return (
    <Notice
      title={t('account.signedOut.title')}
      text={t('account.signedOut.text')}
      actions={[{ label: t('account.signedOut.signIn'), onPress: () => navigation.navigate('SignIn') }]}
    />
  );
}
