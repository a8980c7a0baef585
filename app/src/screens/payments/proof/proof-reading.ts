import { calculationOf, standingOf, type Share, type Standing } from '@meters/core';
import { t } from 'i18next';
import { calculationRows } from '@/components/ledger/calculation-rows';
import { describeCounterEvents } from '@/components/ledger/event-text';
import { describeInputs } from '@/components/ledger/kind-text';
import { zoneName } from '@/components/meter-text';
import { describeDifference, periodOf, sumPaid } from '@/components/payments/payment-text';
import { formatQuantity, formatRate, formatTyped, moneyPlaces } from '@/lib/format';
import { homeCurrency, type MoneyFormat } from '@/stores/currency';
import { meterHeading } from './document-page';
import { markup, type Markup } from './markup';

const COLUMNS = ['previous', 'current', 'used', 'price', 'cost'] as const;

const wideRow = (label: string, figure: string, className = ''): Markup =>
  markup`<tr class="${className}"><td colspan="5">${label}</td><td>${figure}</td></tr>`;

/** The share beside all else that settles its reading, as every screen reckons it. */
function settlementRows(
  part: Share,
  { entry: { amount }, paid, covered, due, deferred }: Standing,
  money: MoneyFormat,
): Markup {
  const others = paid - part.paid;
  const isAllOfIt = amount === null || (part.paid === amount && others === 0n);
  return markup`
    ${!isAllOfIt && wideRow(t('payments.proof.amount'), money(amount))}
    ${others !== 0n && wideRow(t('payments.proof.otherPayments'), money(others))}
    ${covered > 0n && wideRow(t('payments.status.covered'), money(covered))}
    ${wideRow(t(isAllOfIt ? 'payments.status.paid' : 'payments.proof.thisPayment'), sumPaid([part], money), 'sum')}
    ${deferred > 0n && wideRow(t('suppliers.instalment.deferred'), money(deferred))}
    ${due > 0n && wideRow(t('payments.proof.stillDue'), money(due))}`;
}

const heading = (part: Share): Markup =>
  markup`<div class="spread">${meterHeading(part.ledger, part.entry?.reading.takenOn ?? part.day)}<p>${periodOf([part])}</p></div>`;

/** One share of a payment: its meter, and its reading's values and calculation. */
export function readingSection(part: Share, money: MoneyFormat): Markup {
  const { ledger, entry } = part;
  if (!entry) {
    const row = wideRow(t('payments.proof.amount'), sumPaid([part], money), 'sum');
    return markup`<div class="reading">${heading(part)}<table>${row}</table></div>`;
  }
  const { meter } = ledger;
  const { reading, previous, consumption, bill } = entry;
  const currency = homeCurrency(meter.householdId);
  // One price a zone fits beside the zone's values. Any other calculation follows them, row by row.
  const zoneLines =
    !reading.isWorkedOut && bill?.shares.length === 1 && !bill.tariff.lines
      ? calculationOf(bill, moneyPlaces(currency)).parts[0]?.lines
      : undefined;
  const otherRows = calculationRows(meter, entry, currency)
    .slice(zoneLines ? meter.zoneCount : 0)
    .filter(({ kind }) => kind !== 'note')
    .map(({ label, working, result }) =>
      wideRow(working ? `${label}: ${working}` : label, result === undefined ? '' : formatRate(result, currency)),
    );
  const standing = standingOf(ledger, entry);
  const overpaid = standing.due === 0n && describeDifference([standing], money);

  const headings = COLUMNS.map((column) => markup`<th>${t(`payments.proof.columns.${column}`)}</th>`);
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
    ${heading(part)}
    <table>
      ${zones.length > 0 && markup`<tr><th></th>${headings}</tr>`}
      ${zones}
      ${otherRows}
      ${settlementRows(part, standing, money)}
    </table>
    ${[overpaid, describeInputs(ledger, entry), ...describeCounterEvents(ledger, entry)].map((note) => note && markup`<p class="quiet">${note}</p>`)}
  </div>`;
}
