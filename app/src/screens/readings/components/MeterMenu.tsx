import type { Ledger } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { ListRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { chosenHouseholdId } from '@/stores/household';
import { MeterCsvSection } from '../../csv/components/MeterCsvSection';

export function MeterMenu({ ledger }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const { id: meterId, householdId, name } = ledger.meter;
  const close = (): void => setOpen(false);

  function edit(screen: 'MeterEditor' | 'TariffEditor'): void {
    close();
    navigation.navigate(screen, { meterId });
  }
  function showSupplier(): void {
    close();
    if (ledger.account) navigation.navigate('Supplier', { supplierId: ledger.account.supplier.id });
    else navigation.navigate('SupplierEditor', { meterId });
  }
  function showStatistics(): void {
    close();
    chosenHouseholdId.remember(householdId);
    navigation.navigate('Tabs', { screen: 'Statistics', params: { meterId } }, { pop: true });
  }

  return (
    <>
      <IconButton icon={ChartColumn} label={t('home.statisticsFor', { name })} onPress={showStatistics} />
      <IconButton icon={Ellipsis} label={t('readings.more')} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={close} title={name}>
        <ListSection className="bg-fill">
          <ListRow icon={Pencil} title={t('meters.edit')} onPress={() => edit('MeterEditor')} />
          <ListRow icon={Tag} title={t('tariffs.add')} onPress={() => edit('TariffEditor')} />
          <ListRow
            icon={Building2}
            title={t('suppliers.open')}
            description={ledger.account?.supplier.name}
            onPress={showSupplier}
          />
        </ListSection>
        <MeterCsvSection ledger={ledger} onLeave={close} />
      </Sheet>
    </>
  );
}
