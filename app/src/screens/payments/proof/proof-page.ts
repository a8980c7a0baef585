import { noteOf, supplierOfShare, totalPaid, type Payment, type PhotosByHolder } from '@meters/core';
import { t } from 'i18next';
import { meterNamesOf, paidWhen, periodOf, sumPaid } from '@/components/payments/payment-text';
import type { MoneyFormat } from '@/stores/currency';
import { supplierLine, type PrintedDocument } from './document-page';
import { markup, type Markup } from './markup';
import { picturesOf, type ProofPicture } from './proof-pictures';
import { readingSection } from './proof-reading';
import { receiptFigure } from './proof-receipt';

interface ProvenPayment extends Payment {
  pictures: ProofPicture[];
}

const overview = (payments: readonly Payment[], money: MoneyFormat): Markup => markup`
  <h2>${t('payments.proof.overview', { count: payments.length })}</h2>
  <table>${payments.map(
    (payment) => markup`<tr>
      <td>${paidWhen(payment)}</td><td class="text"><bdi>${meterNamesOf(payment.parts)}</bdi></td>
      <td class="text">${periodOf(payment.parts)}</td><td>${sumPaid(payment.parts, money)}</td>
    </tr>`,
  )}</table>`;

function paymentSection(payment: ProvenPayment, money: MoneyFormat): Markup {
  const { parts, whole, pictures } = payment;
  const note = noteOf(payment);
  const suppliers = new Set(parts.flatMap((part) => supplierOfShare(part) ?? []));
  return markup`<section>
    <h2 class="spread"><span>${paidWhen(payment)}</span><span>${sumPaid(parts, money)}</span></h2>
    ${[...suppliers].map(supplierLine)}
    ${note && markup`<p><bdi>${t('payments.proof.note', { note })}</bdi></p>`}
    ${whole && markup`<p class="quiet">${t('payments.proof.partOf', { total: money(whole.total) })}</p>`}
    ${parts.map((part) => readingSection(part, money))}
    ${pictures.every(({ photo }) => photo.isDial) && markup`<p class="quiet">${t('payments.proof.noReceipt')}</p>`}
    ${pictures.map(receiptFigure)}
  </section>`;
}

export function proofDocument(
  oldestFirst: readonly Payment[],
  photos: PhotosByHolder,
  money: MoneyFormat,
): PrintedDocument {
  const payments = oldestFirst.map((payment): ProvenPayment => ({ ...payment, pictures: picturesOf(photos, payment) }));
  return {
    heading: t('payments.proof.title'),
    subject: [...new Set([payments[0]?.day, payments.at(-1)?.day])].join(' – '),
    householdId: payments[0]?.parts[0].ledger.meter.householdId,
    total: { label: t('payments.proof.total'), sum: money(totalPaid(payments)) },
    pictures: payments.flatMap(({ pictures }) => pictures),
    readingCount: payments.flatMap(({ parts }) => parts).length,
    body: () => markup`
      ${payments.length > 1 && overview(payments, money)}
      ${payments.map((payment) => paymentSection(payment, money))}`,
  };
}
