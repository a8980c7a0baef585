import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { showSample } from '@/stores/shown-rows';
import { SignInOffer } from '../../account/components/SignInOffer';

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={House} title={t('home.welcome.title')} text={t('home.welcome.text')}>
      <Button label={t('home.welcome.create')} onPress={() => navigation.navigate('HouseholdEditor')} />
      <Button label={t('csv.offer')} variant="secondary" onPress={() => navigation.navigate('ImportReadings')} />
      <Button label={t('home.welcome.sample')} variant="secondary" onPress={() => showSample(true)} />
      <SignInOffer />
      <Button label={t('backup.restore.title')} variant="ghost" onPress={() => navigation.navigate('Backup')} />
    </EmptyState>
  );
}
