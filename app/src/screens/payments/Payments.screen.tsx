import { isPaymentFilterOn, isSupplierLedger, NO_PAYMENT_FILTER, type Ledger } from '@meters/core';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LongList } from '@/components/LongList';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { COLUMN } from '@/layouts/column';
import { TabLayout } from '@/layouts/Tab.layout';
import { afterPaint } from '@/lib/next-paint';
import { useHousehold } from '@/stores/household';
import { usePhotos } from '@/stores/photos';
import { usePayingLedgersOf } from '@/stores/suppliers';
import { DueCard } from './components/DueCard';
import { Filters } from './components/Filters';
import { NothingListed, NothingToPay } from './components/EmptyStates';
import { PaidHeader, type PaidView } from './components/PaidHeader';
import { PaidRow } from './components/PaidRow';
import { usePaymentLists } from './hooks/usePaymentLists';
import { gridItems, keyOfItem, listItems } from './paid-items';

/** The list lays out every row that it is given, seen or not, so it gets more only as the user scrolls. */
const FIRST_ROWS = 100;

function PaymentList({ ledgers }: { ledgers: Ledger[] }): ReactElement {
  const refreshControl = useSyncRefreshControl();
  const photos = usePhotos();
  const [view, setView] = useState<PaidView>('list');
  const [typedFilter, setFilter] = useState(NO_PAYMENT_FILTER);
  const filter = useDeferredValue(typedFilter);
  const isFiltered = isPaymentFilterOn(filter);
  const { dues, supplierDues, payments, years, prepareSearch } = usePaymentLists(ledgers, filter);
  const [wantedRows, setWantedRows] = useState(FIRST_ROWS);
  const items = useMemo(
    () => (view === 'list' ? listItems(payments, wantedRows) : gridItems(payments, photos)),
    [view, payments, photos, wantedRows],
  );

  if (years.length === 0) return <NothingToPay hasMeters={ledgers.length > 0} />;
  const header = (
    <View className="gap-4">
      <Filters
        filter={typedFilter}
        onChange={setFilter}
        ledgers={ledgers.filter((ledger) => !isSupplierLedger(ledger))}
        years={years}
        onSearchFocus={() => afterPaint(prepareSearch)}
      />
      <DueCard dues={dues} supplierDues={supplierDues} ledgers={ledgers} isFiltered={isFiltered} />
      {payments.length > 0 && <PaidHeader payments={payments} view={view} onViewChange={setView} />}
    </View>
  );
  return (
    <LongList
      data={items}
      onEndReached={() => setWantedRows(Math.max(FIRST_ROWS, items.length * 2))}
      onEndReachedThreshold={2}
      renderItem={({ item }) => <PaidRow item={item} />}
      keyExtractor={keyOfItem}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NothingListed
          cause={payments.length > 0 ? 'noReceipts' : isFiltered ? 'noMatch' : 'nonePaid'}
          onClearFilter={() => setFilter(NO_PAYMENT_FILTER)}
        />
      }
      contentContainerStyle={COLUMN}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
    />
  );
}

export function PaymentsScreen(): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const ledgers = usePayingLedgersOf(household?.id);
  return (
    <TabLayout title={t('common.tabs.Payments')} subtitle={household?.name} scrolls={false}>
      <PaymentList key={household?.id} ledgers={ledgers} />
    </TabLayout>
  );
}
