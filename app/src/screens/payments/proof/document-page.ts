import { dialOn, type Day, type Household, type Ledger, type Supplier } from '@meters/core';
import i18next, { t } from 'i18next';
import { formatDay } from '@/lib/format';
import { markup, type Markup } from './markup';
import type { ProofPicture } from './proof-pictures';
import { PROOF_STYLE } from './proof-style';

export interface PrintedDocument {
  heading: string;
  /** What tells its file from others with that heading. */
  subject: string;
  householdId: string | undefined;
  total: { label: string; sum: string };
  pictures: readonly ProofPicture[];
  /** How many readings it sets out in full. */
  readingCount?: number;
  /** Called once the pictures have been read. */
  body: () => Markup;
}

export function meterHeading(ledger: Ledger, day: Day): Markup {
  const { serial } = dialOn(ledger, day);
  return markup`<h3><bdi>${ledger.meter.name}</bdi> ${serial && markup`<span class="quiet">${t('payments.proof.serial')} <bdi>${serial}</bdi></span>`}</h3>`;
}

export const supplierLine = ({ name, customerNumber }: Supplier): Markup =>
  markup`<p><bdi>${name}</bdi>${customerNumber && markup` · <bdi>${t('suppliers.customer', { number: customerNumber })}</bdi>`}</p>`;

export const titleOfDocument = ({ heading, subject }: PrintedDocument, { name }: Household): string =>
  `${heading} ${subject} ${name}`;

/** A page that needs nothing from outside itself. */
export function documentPage(document: PrintedDocument, household: Household, madeOn: Day): string {
  const { heading, total, body } = document;
  return markup`<!doctype html>
<html lang="${i18next.language}">
<head>
  <meta charset="utf-8"><meta name="viewport" content="width=device-width">
  <title>${titleOfDocument(document, household)}</title><style>${PROOF_STYLE}</style>
</head>
<body>
  <header>
    <div class="spread"><h1>${heading}</h1><p class="large"><span class="quiet">${total.label}</span> ${total.sum}</p></div>
    <div class="spread">
      <p class="large"><bdi>${household.name}</bdi></p>
      <p class="quiet">${t('payments.proof.madeOn', { day: formatDay(madeOn) })}</p>
    </div>
    ${household.addressLabel && markup`<p><bdi>${household.addressLabel}</bdi></p>`}
  </header>
  ${body()}
</body>
</html>`.source;
}
