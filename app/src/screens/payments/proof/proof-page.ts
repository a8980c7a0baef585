import { noteOf, totalPaid, type Day, type Household, type Payment } from '@meters/core';
import i18next, { t } from 'i18next';
import { meterNamesOf, paidWhen, periodOf, sumPaid } from '@/components/payments/payment-text';
import { formatDay } from '@/lib/format';
import type { MoneyFormat } from '@/stores/currency';
import { markup, type Markup } from './markup';
import type { ProofPicture } from './proof-pictures';
import { readingSection } from './proof-reading';
import { receiptFigure } from './proof-receipt';
import { PROOF_STYLE } from './proof-style';

export interface ProvenPayment extends Payment {
  pictures: ProofPicture[];
}

export interface Proof {
  title: string;
  household: Household;
  payments: readonly ProvenPayment[];
  madeOn: Day;
  money: MoneyFormat;
}

const overview = ({ payments, money }: Proof): Markup => markup`
  <h2>${t('payments.proof.overview', { count: payments.length })}</h2>
  <table>${payments.map(
    ({ parts, day, total }) => markup`<tr>
      <td>${paidWhen({ day, total })}</td><td class="text"><bdi>${meterNamesOf(parts)}</bdi></td>
      <td class="text">${periodOf(parts)}</td><td>${sumPaid(parts, money)}</td>
    </tr>`,
  )}</table>`;

function paymentSection(payment: ProvenPayment, money: MoneyFormat): Markup {
  const { parts, whole, pictures } = payment;
  const note = noteOf(payment);
  return markup`<section>
    <h2 class="spread"><span>${paidWhen(payment)}</span><span>${sumPaid(parts, money)}</span></h2>
    ${note && markup`<p><bdi>${t('payments.proof.note', { note })}</bdi></p>`}
    ${whole && markup`<p class="quiet">${t('payments.proof.partOf', { total: money(whole.total) })}</p>`}
    ${parts.map((part) => readingSection(part, money))}
    ${pictures.every(({ photo }) => photo.isDial) && markup`<p class="quiet">${t('payments.proof.noReceipt')}</p>`}
    ${pictures.map(receiptFigure)}
  </section>`;
}

/** A page that needs nothing from outside itself. */
export function proofPage(proof: Proof): string {
  const { title, household, payments, madeOn, money } = proof;
  return markup`<!doctype html>
<html lang="${i18next.language}">
<head>
  <meta charset="utf-8"><meta name="viewport" content="width=device-width">
  <title>${title}</title><style>${PROOF_STYLE}</style>
</head>
<body>
  <header>
    <div class="spread"><h1>${t('payments.proof.title')}</h1><p class="large"><span class="quiet">${t('payments.proof.total')}</span> ${money(totalPaid(payments))}</p></div>
    <div class="spread">
      <p class="large"><bdi>${household.name}</bdi></p>
      <p class="quiet">${t('payments.proof.madeOn', { day: formatDay(madeOn) })}</p>
    </div>
    ${household.addressLabel && markup`<p><bdi>${household.addressLabel}</bdi></p>`}
  </header>
  ${payments.length > 1 && overview(proof)}
  ${payments.map((payment) => paymentSection(payment, money))}
</body>
</html>`.source;
}
