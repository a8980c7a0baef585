import { calculationOf, standingOf, type Share, type Standing } from '@meters/core';
import { t } from 'i18next';
import { calculationRows, type CalculationRow } from '@/components/ledger/calculation-rows';
import { describeCounterEvents } from '@/components/ledger/event-text';
import { describeInputs } from '@/components/ledger/kind-text';
import { zoneName } from '@/components/meter-text';
import { describeDifference, periodOf, sumPaid } from '@/components/payments/payment-text';
import { formatQuantity, formatRate, formatTyped, moneyPlaces } from '@/lib/format';
import { homeCurrency, type MoneyFormat } from '@/stores/currency';
import { meterHeading } from './document-page';
import { markup, type Markup } from './markup';

const VALUE_COLUMNS = ['previous', 'current', 'used'] as const;
const ALL_COLUMNS = [...VALUE_COLUMNS, 'price', 'cost'] as const;

const wideRow = (label: string | Markup, figure: string, className = ''): Markup =>
  markup`<tr class="${className}"><td colspan="5">${label}</td><td>${figure}</td></tr>`;

function calculationRow({ kind, label, working, result }: CalculationRow, currency: string): Markup {
  const figure = result === undefined ? '' : formatRate(result, currency);
  if (kind === 'sum') return wideRow(markup`${label} <span class="quiet">${working}</span>`, figure, 'subtotal');
  return wideRow(working ? `${label}: ${working}` : label, figure, kind === 'heading' ? 'days quiet' : '');
}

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
    .map((row) => calculationRow(row, currency));
  const standing = standingOf(ledger, entry);
  const overpaid = standing.due === 0n && describeDifference([standing], money);

  const columns = zoneLines || !bill ? ALL_COLUMNS : VALUE_COLUMNS;
  const nameSpan = String(1 + ALL_COLUMNS.length - columns.length);
  const headings = columns.map((column) => markup`<th>${t(`payments.proof.columns.${column}`)}</th>`);
  const zones = reading.values.map((value, zone) => {
    const before = previous?.values[zone];
    const used = consumption?.[zone];
    const line = zoneLines?.[zone];
    const name = meter.zoneCount > 1 ? zoneName(meter, zone) : t('payments.proof.use');
    const cells = [
      before && formatTyped(before),
      formatTyped(value),
      used === undefined ? undefined : `${formatQuantity(used)} ${meter.unit}`,
      line && formatRate(line.price, currency),
      line && formatRate(line.amount, currency),
    ].slice(0, columns.length);
    return markup`<tr><td colspan="${nameSpan}"><bdi>${name}</bdi></td>${cells.map((cell) => markup`<td><bdi>${cell ?? '—'}</bdi></td>`)}</tr>`;
  });

  return markup`<div class="reading">
    ${heading(part)}
    <table>
      ${zones.length > 0 && markup`<tr><th colspan="${nameSpan}"></th>${headings}</tr>`}
      ${zones}
      ${otherRows}
      ${settlementRows(part, standing, money)}
    </table>
    ${[overpaid, describeInputs(ledger, entry), ...describeCounterEvents(ledger, entry)].map((note) => note && markup`<p class="quiet">${note}</p>`)}
  </div>`;
}
