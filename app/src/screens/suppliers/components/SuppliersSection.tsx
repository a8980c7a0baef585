import { suppliedLedgers } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';
import { useHousehold, useLedgersOf } from '@/stores/household';
import { useSuppliersOf } from '@/stores/suppliers';

/** The suppliers of the home that the tabs show, in Settings. */
export function SuppliersSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const householdId = useHousehold()?.id;
  const accounts = useSuppliersOf(householdId);
  if (useLedgersOf(householdId).length === 0) return null;
  return (
    <ListSection title={t('suppliers.title')}>
      {accounts.map((account) => (
        <ListRow
          key={account.supplier.id}
          icon={Building2}
          title={account.supplier.name}
          description={suppliedLedgers(account)
            .map(({ meter }) => meter.name)
            .join(', ')}
          onPress={() => navigation.navigate('Supplier', { supplierId: account.supplier.id })}
        />
      ))}
      <ListRow
        icon={Plus}
        title={t('suppliers.add')}
        description={accounts.length === 0 ? t('suppliers.addHint') : null}
        onPress={() => navigation.navigate('SupplierEditor')}
      />
    </ListSection>
  );
}
