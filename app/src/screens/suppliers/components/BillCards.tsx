import {
  abs,
  explainBill,
  toFixed,
  type BillCheck,
  type BilledMeter,
  type BillStatus,
  type SupplierBill,
} from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { MeterIcon } from '@/components/MeterIcon';
import { Caption, Figure, Heading, Muted } from '@/components/Text';
import { useMoney } from '@/stores/currency';
import { FactRow, SmallFactRow } from '../../statistics/components/FactRow';
import { signed } from '../../statistics/text';
import { comparedReadings } from '../bill-text';
import { sideOrEven } from '../supplier-text';
import { describeUse, lineRows } from '../year-rows';
import { BillBadge } from './SupplierHistory';

interface VerdictProps {
  bill: SupplierBill;
  check: BillCheck;
  status: BillStatus;
}

/** The two totals, and why they differ. */
export function VerdictCard({ bill, check, status }: VerdictProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const totals = { theirs: toFixed(bill.total), ours: check.ours };
  const causes = explainBill(check, bill);
  return (
    <Card>
      <View className="gap-2">
        <BillBadge status={status} />
        <Heading maxFontSizeMultiplier={1.4} className="text-2xl font-bold">
          {t(`suppliers.bill.verdict.${sideOrEven(check.difference)}`, { amount: money(abs(check.difference)) })}
        </Heading>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {(['theirs', 'ours'] as const).map((whose) => (
          <View key={whose} className="min-w-2/5 grow rounded-2xl bg-fill p-3">
            <Figure className="text-2xl">{money(totals[whose])}</Figure>
            <Caption>{t(`suppliers.bill.${whose}`)}</Caption>
          </View>
        ))}
      </View>
      {causes.length > 0 && (
        <View className="gap-2">
          <Caption role="heading">{t('suppliers.bill.causes')}</Caption>
          {causes.map(({ cause, amount }) => (
            <View key={cause}>
              <FactRow name={t(`suppliers.bill.cause.${cause}`)} value={signed(amount, money)} />
              <Muted>{t(`suppliers.bill.causeText.${cause}`)}</Muted>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

/** Our own lines and readings for one meter on the bill. */
export function OwnLinesCard({ billed }: { billed: BilledMeter }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { meter } = billed.ledger;
  const { name } = meter;
  const rows = lineRows(billed);
  const use = describeUse(billed);
  return (
    <Card className="gap-3">
      <FactRow leading={<MeterIcon meter={meter} size={32} />} name={name} value={money(billed.amount)} />
      <View className="gap-1">
        {use ? <Muted>{use}</Muted> : null}
        {rows.map(({ label, amount }, index) => (
          <SmallFactRow key={index} isMain name={label} value={money(amount)} />
        ))}
        {rows.length === 0 && <Muted>{t('suppliers.bill.noAmounts')}</Muted>}
      </View>
      {comparedReadings(billed).map(({ label, yours, theirs, isContradicted }) => (
        <View key={label} className="border-t border-separator pt-3">
          <Caption>{label}</Caption>
          <Muted tone="normal">{yours}</Muted>
          {theirs ? <Muted tone={isContradicted ? 'warning' : 'muted'}>{theirs}</Muted> : null}
        </View>
      ))}
    </Card>
  );
}
