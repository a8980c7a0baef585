import { calculationOf, dialOn, type Standing } from '@meters/core';
import { t } from 'i18next';
import { calculationRows } from '@/components/ledger/calculation-rows';
import { zoneName } from '@/components/meter-text';
import { describeDifference, periodOf } from '@/components/payments/payment-text';
import { formatQuantity, formatRate, formatTyped, formatValues, moneyPlaces } from '@/lib/format';
import { homeCurrency, type MoneyFormat } from '@/stores/currency';
import { markup, type Markup } from './markup';

const COLUMNS = ['previous', 'current', 'used', 'price', 'cost'] as const;

const wideRow = (label: string, figure: string, className = ''): Markup =>
  markup`<tr class="${className}"><td colspan="5">${label}</td><td>${figure}</td></tr>`;

/** Why the use is not simply the difference of the two readings. */
function counterNote({ entry: { reading } }: Standing): string | null {
  const { replacement, rollover } = reading;
  if (!replacement) return rollover ? t('payments.proof.rollover') : null;
  return t('payments.proof.replaced', {
    oldFinal: formatValues(replacement.oldFinal),
    newStart: formatValues(replacement.newStart),
  });
}

/** One reading of a payment: its meter, its values and the calculation. */
export function readingSection(part: Standing, money: MoneyFormat): Markup {
  const { ledger, entry, paid } = part;
  const { meter } = ledger;
  const { reading, previous, consumption, amount } = entry;
  const { serial } = dialOn(ledger, reading.takenOn);
  const { bill } = entry;
  const currency = homeCurrency(meter.householdId);
  // One price a zone fits beside the zone's values. Any other calculation follows them, row by row.
  const zoneLines =
    bill?.shares.length === 1 && !bill.tariff.lines
      ? calculationOf(bill, moneyPlaces(currency)).parts[0]?.lines
      : undefined;
  const otherRows = calculationRows(meter, entry, currency)
    .slice(zoneLines ? meter.zoneCount : 0)
    .filter(({ kind }) => kind !== 'note')
    .map(({ label, working, result }) =>
      wideRow(working ? `${label}: ${working}` : label, result === undefined ? '' : formatRate(result, currency)),
    );
  const difference = describeDifference([part], money);

  const zones = reading.values.map((value, zone) => {
    const before = previous?.values[zone];
    const used = consumption?.[zone];
    const line = zoneLines?.[zone];
    const cells = [
      meter.zoneCount > 1 ? zoneName(meter, zone) : t('payments.proof.use'),
      before && formatTyped(before),
      formatTyped(value),
      used === undefined ? undefined : `${formatQuantity(used)} ${meter.unit}`,
      line && formatRate(line.price, currency),
      line && formatRate(line.amount, currency),
    ];
    return markup`<tr>${cells.map((cell) => markup`<td><bdi>${cell ?? '—'}</bdi></td>`)}</tr>`;
  });

  return markup`<div class="reading">
    <div class="spread">
      <h3><bdi>${meter.name}</bdi> ${serial && markup`<span class="quiet">${t('payments.proof.serial')} <bdi>${serial}</bdi></span>`}</h3>
      <p>${periodOf([part])}</p>
    </div>
    <table>
      <tr><th></th>${COLUMNS.map((column) => markup`<th>${t(`payments.proof.columns.${column}`)}</th>`)}</tr>
      ${zones}
      ${otherRows}
      ${difference && amount !== null && wideRow(t('payments.proof.amount'), money(amount))}
      ${wideRow(t('payments.status.paid'), money(paid), 'sum')}
    </table>
    ${[difference, counterNote(part)].map((note) => note && markup`<p class="quiet">${note}</p>`)}
  </div>`;
}
