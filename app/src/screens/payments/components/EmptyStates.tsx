import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { COLUMN } from '@/layouts/column';
import { OtherPaymentButton } from './DueCard';

export function NothingToPay({ hasMeters }: { hasMeters: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={COLUMN}>
      <EmptyState
        icon={ReceiptText}
        title={t('payments.empty.title')}
        text={t(hasMeters ? 'payments.empty.needsReadings' : 'payments.empty.needsMeters')}
      >
        <Button label={t('payments.empty.goHome')} onPress={() => navigation.navigate('Tabs', { screen: 'Home' })} />
        {hasMeters && <OtherPaymentButton />}
      </EmptyState>
    </ScrollView>
  );
}

interface NothingListedProps {
  cause: 'nonePaid' | 'noMatch' | 'noReceipts';
  onClearFilter: () => void;
}

export function NothingListed({ cause, onClearFilter }: NothingListedProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={cause === 'noMatch' ? SearchX : ReceiptText}
      title={t(`payments.${cause}.title`)}
      text={t(`payments.${cause}.text`)}
    >
      {cause === 'noMatch' && (
        <Button variant="secondary" label={t('payments.noMatch.clear')} onPress={onClearFilter} />
      )}
    </EmptyState>
  );
}
