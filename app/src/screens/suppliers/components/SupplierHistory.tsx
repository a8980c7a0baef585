import { billStatusOf, toFixed, yearEndingOn, type BillStatus, type SupplierAccount } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/List';
import { useMoney } from '@/stores/currency';
import { PagedSection } from '../../payments/components/PagedSection';
import { billPeriod, yearPeriod } from '../supplier-text';

const TONES = { matches: 'success', accepted: 'link', differs: 'warning', moved: 'warning' } as const;

export function BillBadge({ status }: { status: BillStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Badge tone={TONES[status]} label={t(`suppliers.bill.status.${status}`)} />
    </View>
  );
}

/** Checked bills and settled years, the latest first. */
export function SupplierHistory({ account }: { account: SupplierAccount }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { supplier, bills, settlements } = account;
  const supplierId = supplier.id;
  return (
    <>
      {bills.length > 0 && (
        <PagedSection
          title={t('suppliers.bill.list')}
          items={[...bills].reverse()}
          renderRow={(bill) => (
            <ListRow
              key={bill.id}
              title={billPeriod(bill)}
              description={money(toFixed(bill.total))}
              trailing={<BillBadge status={billStatusOf(account, bill)} />}
              onPress={() => navigation.navigate('BillCheck', { supplierId, billId: bill.id })}
            />
          )}
        />
      )}
      {settlements.length > 0 && (
        <PagedSection
          title={t('suppliers.year.list')}
          items={[...settlements].reverse()}
          renderRow={({ id: settlementId, lastDay }) => {
            const year = yearEndingOn(account, lastDay);
            return (
              <ListRow
                key={settlementId}
                title={yearPeriod(year)}
                description={t('suppliers.year.costs', { amount: money(year.cost) })}
                onPress={() => navigation.navigate('BillingYear', { supplierId, settlementId })}
              />
            );
          }}
        />
      )}
    </>
  );
}
