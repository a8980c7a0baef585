import { movedBills, type SupplierAccount } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/Card';
import { Heading, Muted } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { useCurrency } from '@/stores/currency';
import { useSuppliersOf } from '@/stores/suppliers';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import { useOutlook } from '../hooks/useOutlook';
import { answerOf, billPeriod } from '../supplier-text';

const SupplierCard = memo(function SupplierCard({ account }: { account: SupplierAccount }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { muted } = usePalette();
  const { isNarrow } = useRoom();
  const { headline, notes } = answerOf(account, useOutlook(account), useCurrency());
  const { id: supplierId, name } = account.supplier;
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Supplier', { supplierId })}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        {!isNarrow && <TintedIcon icon={Building2} className="self-start" />}
        <View className="flex-1 gap-0.5">
          <Muted numberOfLines={1} className="font-medium">
            {name}
          </Muted>
          <Heading className="leading-6">{headline}</Heading>
          {notes.length > 0 && <Muted>{notes.join(' ')}</Muted>}
          {movedBills(account).map((bill) => (
            <Muted key={bill.id} tone="warning">
              {t('suppliers.bill.moved', { period: billPeriod(bill) })}
            </Muted>
          ))}
        </View>
        <ChevronRight size={22} color={muted} />
      </Pressable>
    </Card>
  );
});

/** Home's answer to "will I owe or get money back?", once for each supplier. */
export function SupplierCards({ householdId }: { householdId: string | undefined }): ReactElement[] {
  return useSuppliersOf(householdId).map((account) => <SupplierCard key={account.supplier.id} account={account} />);
}
