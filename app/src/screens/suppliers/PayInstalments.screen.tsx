import { addDays, comingInstalments, sumOfAmounts, unpaidInstalments } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TickAllButton } from '@/components/payments/TickAllButton';
import { CheckRow, ListSection } from '@/components/List';
import { PageLayout } from '@/layouts/Page.layout';
import { capitalised, formatDay, formatMonth } from '@/lib/format';
import { useToday } from '@/lib/today';
import { useMoney } from '@/stores/currency';
import { useAmountInRow } from '../payments/hooks/useAmountInRow';
import { withSupplier, type SupplierPageProps } from './components/WithSupplier';
import { usePayInstalments } from './hooks/usePayInstalments';

/** Offers the instalments that are due, and the next one for those who pay early. */
function InstalmentTicks({ account, navigation }: SupplierPageProps<'PayInstalments'>): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const amountInRow = useAmountInRow();
  const pay = usePayInstalments();
  const [ticked, setTicked] = useState<string[]>([]);
  const due = unpaidInstalments(account, today);
  const offered = [...due, ...comingInstalments(account, addDays(today, 1)).slice(0, 1)];
  const chosen = offered.filter(({ month }) => ticked.includes(month));
  const allTicked = due.every(({ month }) => ticked.includes(month));

  async function submit(): Promise<void> {
    if (await pay(account.supplier.id, ticked)) navigation.goBack();
  }

  return (
    <PageLayout
      title={account.supplier.name}
      subtitle={t('suppliers.instalment.chosen', { count: chosen.length, total: money(sumOfAmounts(chosen)) })}
      actions={
        due.length > 1 && (
          <TickAllButton
            allTicked={allTicked}
            onPress={() => setTicked(allTicked ? [] : due.map(({ month }) => month))}
          />
        )
      }
      footer={<Button label={t('payments.markPaid')} disabled={chosen.length === 0} onPress={submit} />}
    >
      <ListSection title={t('suppliers.instalment.tick')} footnote={t('suppliers.instalment.tickHint')}>
        {offered.map(({ month, day, amount }) => (
          <CheckRow
            key={month}
            title={capitalised(formatMonth(month))}
            {...amountInRow(money(amount), t('suppliers.instalment.dueOn', { day: formatDay(day) }))}
            checked={ticked.includes(month)}
            onChange={(isOn) => setTicked(isOn ? [...ticked, month] : ticked.filter((other) => other !== month))}
            className="py-2"
          />
        ))}
      </ListSection>
    </PageLayout>
  );
}

export const PayInstalmentsScreen = withSupplier<'PayInstalments'>(InstalmentTicks);
