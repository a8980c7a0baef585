import { carrySettlement, openYear, reopenYear, yearEndingOn } from '@meters/core';
import FileCheck from 'lucide-react-native/icons/file-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { ListRow, ListSection, SwitchRow } from '@/components/List';
import { paidWhen, periodOf } from '@/components/payments/payment-text';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import { useToday } from '@/lib/today';
import { useMoney } from '@/stores/currency';
import { PagedSection } from '../payments/components/PagedSection';
import { useAmountInRow } from '../payments/hooks/useAmountInRow';
import { useDocument } from '../payments/proof/useDocument';
import { LeftOverNotice } from './components/SupplierNotices';
import { withSupplier, type SupplierPageProps } from './components/WithSupplier';
import { YearSum } from './components/YearSum';
import { statementDocument } from './documents/statement';
import { yearPeriod } from './supplier-text';
import { SUPPLIER_DIALOGS } from './wording';

function YearPage({ account, route, navigation }: SupplierPageProps<'BillingYear'>): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  const money = useMoney();
  const today = useToday();
  const amountInRow = useAmountInRow();
  const { settlementId } = route.params;
  const settlement = account.settlements.find(({ id }) => id === settlementId);
  const year = settlement ? yearEndingOn(account, settlement.lastDay) : openYear(account, today);
  const statement = useDocument(() => statementDocument(account, year, Boolean(settlement), money));
  if (settlementId && !settlement) return <MissingLayout />;
  const isLatest = settlement && settlement === account.settlements.at(-1);

  async function reopen(id: string): Promise<void> {
    if (await run(reopenYear, id, { done: t('suppliers.year.reopened'), ...SUPPLIER_DIALOGS })) navigation.goBack();
  }

  return (
    <PageLayout
      title={t('suppliers.year.title')}
      subtitle={yearPeriod(year)}
      footer={
        <Button
          icon={FileCheck}
          label={t('suppliers.year.statementPdf')}
          busy={statement.busy}
          onPress={statement.make}
        />
      }
    >
      <Card>
        <Badge
          tone={settlement ? 'success' : 'muted'}
          label={t(settlement ? 'suppliers.year.settled' : 'suppliers.year.notSettled')}
        />
        <YearSum year={year} />
      </Card>
      {isLatest && <LeftOverNotice account={account} />}
      {year.shares.length > 0 && (
        <PagedSection
          title={t('suppliers.year.payments')}
          items={[...year.shares].reverse()}
          renderRow={(share) => (
            <ListRow
              key={share.row.id}
              title={periodOf([share])}
              {...amountInRow(money(share.paid), paidWhen(share))}
              onPress={() => navigation.navigate('Payment', { paymentId: share.row.id })}
            />
          )}
        />
      )}
      {isLatest && (
        <ListSection>
          {year.closing !== 0n && (
            <SwitchRow
              title={t('suppliers.year.carry')}
              checked={settlement.isCarried}
              onChange={(isCarried) =>
                run(carrySettlement, { seen: settlement, isCarried }, { done: t('common.saved') })
              }
            />
          )}
          <ListRow danger icon={Undo2} title={t('suppliers.year.reopen')} onPress={() => reopen(settlement.id)} />
        </ListSection>
      )}
    </PageLayout>
  );
}

export const BillingYearScreen = withSupplier<'BillingYear'>(YearPage);
