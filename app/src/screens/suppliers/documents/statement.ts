import { abs, isSound, type BillingYear, type MeterPeriod, type SupplierAccount } from '@meters/core';
import { t } from 'i18next';
import { paidWhen, periodOf } from '@/components/payments/payment-text';
import type { MoneyFormat } from '@/stores/currency';
import { markup, type Markup } from '../../payments/proof/markup';
import { meterHeading, supplierLine, type PrintedDocument } from '../../payments/proof/document-page';
import { sideOrEven, yearPeriod } from '../supplier-text';
import { describeUse, lineRows, yearRows, type MoneyRow } from '../year-rows';
import { describeDated } from './own-readings';

const moneyRow = ({ label, amount }: MoneyRow, money: MoneyFormat, className = ''): Markup =>
  markup`<tr class="${className}"><td><bdi>${label}</bdi></td><td>${money(amount)}</td></tr>`;

function meterSection(period: MeterPeriod, money: MoneyFormat): Markup {
  const { ledger, after, through, amount } = period;
  const read = ledger.entries.filter(
    (entry) =>
      isSound(entry) &&
      entry.reading.values.length > 0 &&
      entry.reading.takenOn >= after &&
      entry.reading.takenOn <= through,
  );
  const ends = read.filter((_, index) => index === 0 || index === read.length - 1);
  return markup`<div class="reading">
    ${meterHeading(ledger, read.at(-1)?.reading.takenOn ?? after)}
    <p class="quiet spread"><span>${ends.map(describeDated).join(' → ')}</span><bdi>${describeUse(period)}</bdi></p>
    <table>
      ${lineRows(period).map((row) => moneyRow(row, money))}
      ${moneyRow({ label: t('payments.proof.amount'), amount }, money, 'sum')}
    </table>
  </div>`;
}

export function statementDocument(
  { supplier }: SupplierAccount,
  year: BillingYear,
  isSettled: boolean,
  money: MoneyFormat,
): PrintedDocument {
  const closing = { label: t(`suppliers.year.closing.${sideOrEven(year.closing)}`), amount: abs(year.closing) };
  const payments = year.shares.map(
    (share) => markup`<tr>
      <td>${paidWhen(share)}</td><td class="text">${periodOf([share])}</td><td>${money(share.paid)}</td>
    </tr>`,
  );
  return {
    heading: t('suppliers.year.statement'),
    subject: `${supplier.name} ${yearPeriod(year)}`,
    householdId: supplier.householdId,
    total: { label: closing.label, sum: money(closing.amount) },
    pictures: [],
    body: () => markup`
      <h2 class="spread"><span>${yearPeriod(year)}</span><span>${t(isSettled ? 'suppliers.year.settled' : 'suppliers.year.notSettled')}</span></h2>
      ${supplierLine(supplier)}
      <table>${yearRows(year).map((row) => moneyRow(row, money))}${moneyRow(closing, money, 'sum')}</table>
      <h2>${t('suppliers.year.cost')}</h2>
      ${year.meters.map((period) => meterSection(period, money))}
      ${payments.length > 0 && markup`<h2>${t('suppliers.year.payments')}</h2><table>${payments}</table>`}`,
  };
}
