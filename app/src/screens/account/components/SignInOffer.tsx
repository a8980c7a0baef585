import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useAccount } from '@/stores/account';

export function SignInOffer(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useAccount()) return null;
  return <Button variant="ghost" label={t('account.offer')} onPress={() => navigation.navigate('SignIn')} />;
}
