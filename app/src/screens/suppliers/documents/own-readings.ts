import {
  readingsAround,
  toFixed,
  traitsOf,
  type BillCheck,
  type Entry,
  type SupplierAccount,
  type SupplierBill,
} from '@meters/core';
import { t } from 'i18next';
import { formatDay, formatValues } from '@/lib/format';
import type { MoneyFormat } from '@/stores/currency';
import { currentPhotos } from '@/stores/photos';
import { meterHeading, supplierLine, type PrintedDocument } from '../../payments/proof/document-page';
import { markup } from '../../payments/proof/markup';
import { dialPicturesOf } from '../../payments/proof/proof-pictures';
import { receiptFigure } from '../../payments/proof/proof-receipt';
import { comparedReadings } from '../bill-text';
import { billPeriod } from '../supplier-text';

export const describeDated = ({ reading }: Entry): string =>
  t('suppliers.year.reading', { values: formatValues(reading.values), day: formatDay(reading.takenOn) });

/** What a supplier needs in order to correct a bill: our readings at or around its two ends, and their dial photos. */
export function ownReadingsDocument(
  { supplier }: SupplierAccount,
  bill: SupplierBill,
  check: BillCheck,
  money: MoneyFormat,
): PrintedDocument {
  const meters = check.meters
    .filter(({ ledger }) => traitsOf(ledger.meter).takesReadings)
    .map((billed) => {
      const { ledger, ends } = billed;
      const own = [
        ...new Set(
          ends.flatMap(({ day, entry }) => entry ?? readingsAround(ledger, day).flatMap((near) => near ?? [])),
        ),
      ];
      const nearby = own.filter((entry) => !ends.some((end) => end.entry === entry));
      return { billed, nearby, pictures: own.flatMap((entry) => dialPicturesOf(currentPhotos(), { ledger, entry })) };
    });
  return {
    heading: t('suppliers.bill.evidenceTitle'),
    subject: `${supplier.name} ${billPeriod(bill)}`,
    householdId: supplier.householdId,
    total: { label: t('suppliers.bill.theirs'), sum: money(toFixed(bill.total)) },
    pictures: meters.flatMap(({ pictures }) => pictures),
    body: () => markup`
      <h2>${billPeriod(bill)}</h2>
      ${supplierLine(supplier)}
      ${meters.map(
        ({ billed, nearby, pictures }) => markup`
          <div class="reading">
            ${meterHeading(billed.ledger, billed.through)}
            <table>${comparedReadings(billed).map(
              ({ label, yours, theirs }) =>
                markup`<tr><td>${label}</td><td class="text">${yours}</td><td>${theirs}</td></tr>`,
            )}</table>
            ${nearby.map((entry) => markup`<p>${describeDated(entry)}</p>`)}
            ${pictures.length === 0 && markup`<p class="quiet">${t('suppliers.bill.noDial')}</p>`}
          </div>
          ${pictures.map(receiptFigure)}`,
      )}`,
  };
}
