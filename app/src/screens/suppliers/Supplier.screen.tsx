import { addDays, comingInstalments } from '@meters/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { ListRow, ListSection } from '@/components/List';
import { PageLayout } from '@/layouts/Page.layout';
import { formatDay } from '@/lib/format';
import { useToday } from '@/lib/today';
import { useMoney } from '@/stores/currency';
import { AnswerCard } from './components/AnswerCard';
import { CourseCard } from './components/CourseCard';
import { InstalmentCalendar } from './components/InstalmentCalendar';
import { SupplierHistory } from './components/SupplierHistory';
import { LeftOverNotice, UnpaidNotice } from './components/SupplierNotices';
import { withSupplier, type SupplierPageProps } from './components/WithSupplier';
import { useOutlook } from './hooks/useOutlook';

function SupplierPage({ account, navigation }: SupplierPageProps<'Supplier'>): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const outlook = useOutlook(account);
  const { id: supplierId, name, customerNumber } = account.supplier;
  const [next] = comingInstalments(account, addDays(today, 1));
  const open = (screen: 'SupplierEditor' | 'InstalmentPlan' | 'BillEditor' | 'Settle') => (): void =>
    navigation.navigate(screen, { supplierId });

  return (
    <PageLayout
      title={name}
      subtitle={customerNumber ? t('suppliers.customer', { number: customerNumber }) : undefined}
      actions={<IconButton icon={Pencil} label={t('suppliers.edit')} onPress={open('SupplierEditor')} />}
    >
      <AnswerCard account={account} outlook={outlook} />
      <LeftOverNotice account={account} />
      <UnpaidNotice account={account} through={today} />
      <CourseCard account={account} outlook={outlook} />
      <ListSection>
        <ListRow
          icon={FileSearch}
          title={t('suppliers.bill.check')}
          description={t('suppliers.bill.checkHint')}
          onPress={open('BillEditor')}
        />
        <ListRow
          icon={CalendarCheck}
          title={t('suppliers.settle.title')}
          description={t('suppliers.settle.hint')}
          onPress={open('Settle')}
        />
        <ListRow
          icon={Repeat}
          title={t(next ? 'suppliers.plan.change' : 'suppliers.plan.add')}
          description={next && t('suppliers.instalment.next', { amount: money(next.amount), day: formatDay(next.day) })}
          onPress={open('InstalmentPlan')}
        />
      </ListSection>
      <InstalmentCalendar account={account} />
      <SupplierHistory account={account} />
    </PageLayout>
  );
}

export const SupplierScreen = withSupplier<'Supplier'>(SupplierPage);
