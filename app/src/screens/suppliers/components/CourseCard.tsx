import {
  courseOf,
  hasInstalments,
  toDecimal,
  type CoursePoint,
  type Outlook,
  type SupplierAccount,
} from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import type { TableData } from '@/components/charts/FigureTable';
import { Notice } from '@/components/Notice';
import { formatDay, formatWholeMoney } from '@/lib/format';
import { REGION_HEMISPHERE } from '@/lib/hemisphere';
import { useToday } from '@/lib/today';
import { useCurrency, useMoney } from '@/stores/currency';
import { ChartOrTable } from '../../statistics/components/ChartOrTable';
import { CourseChart, CourseKey } from './CourseChart';

interface OutlookProps {
  account: SupplierAccount;
  outlook: Outlook;
}

function EvenInstalment({ account, outlook: { even, unpaid } }: OutlookProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const current = unpaid.find(({ day }) => day === even?.day)?.amount;
  if (!even || current === undefined) return null;
  const figures = { amount: money(even.amount), current: money(current), day: formatDay(even.day) };
  if (even.amount === current)
    return <Notice title={t('suppliers.even.fits', figures)} text={t('suppliers.even.fitsText')} />;
  const onPress = (): void =>
    navigation.navigate('InstalmentPlan', { supplierId: account.supplier.id, amount: toDecimal(even.amount) });
  return (
    <Notice
      title={t(even.amount > 0n ? 'suppliers.even.title' : 'suppliers.even.nothing', figures)}
      text={t(even.amount > 0n ? 'suppliers.even.text' : 'suppliers.even.nothingText', figures)}
      actions={[{ label: t('suppliers.plan.change'), onPress }]}
    />
  );
}

export function CourseCard({ account, outlook }: OutlookProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currency = useCurrency();
  const money = useMoney();
  const today = useToday();
  const points = useMemo(() => courseOf(account, outlook, today, REGION_HEMISPHERE), [account, outlook, today]);
  if (points.every(({ cost, paid }) => !cost?.expected && paid === 0n)) return null;

  function costText({ cost }: CoursePoint): string {
    if (!cost) return '—';
    return cost.isExact
      ? money(cost.expected)
      : t('suppliers.chart.about', { amount: formatWholeMoney(cost.expected, currency) });
  }
  const table = (): TableData => ({
    columns: [t('suppliers.chart.day'), t('suppliers.figures.cost'), t('suppliers.figures.paid')],
    rows: points.slice(1).map((point) => ({
      name: formatDay(point.day),
      note: point.day > today ? t('suppliers.chart.ahead') : undefined,
      cells: [costText(point), money(point.paid)],
      onPress: () => navigation.navigate('BillingYear', { supplierId: account.supplier.id }),
    })),
  });
  const title = t(hasInstalments(account) ? 'suppliers.chart.title' : 'suppliers.chart.titleWithoutPlan');
  return (
    <Card title={title}>
      <ChartOrTable
        label={title}
        chart={<CourseChart label={title} points={points} />}
        chartKey={<CourseKey points={points} />}
        table={table}
      />
      <EvenInstalment account={account} outlook={outlook} />
    </Card>
  );
}
