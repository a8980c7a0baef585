import {
  balanceOf,
  findEntry,
  hasInstalments,
  isPaidInFull,
  payeeOf,
  photosOfReading,
  sharesOn,
  standingOf,
  type Fixed,
  type Ledger,
  type SaveReadingInput,
  type Standing,
} from '@meters/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/stores/currency';
import { usePhotos } from '@/stores/photos';
import { Card } from '../Card';
import { toast } from '../feedback/toast';
import { useKeptFields, useKeptState } from '../feedback/useKept';
import { ListRow, SwitchRow } from '../List';
import { DialPhotoField } from '../photos/DialPhotoField';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoDraft } from '../photos/usePhotoDraft';
import { PaidFields, usePaidForm, type PaidForm, type PaidValues } from './PaidFields';
import { paidWhen, sumPaid } from './payment-text';

export interface PaymentDraftOptions {
  ledger: Ledger;
  readingId: string;
  /** The live amount, while the typed values give one. */
  amount: Fixed | null;
}

export interface PaymentDraft {
  /** The "mark as paid" switch and the photo field. */
  fields: ReactElement | null;
  /** Its photos are saved together with the receipts. */
  dialField: ReactElement;
  hasChanges: boolean;
  /** Waits for photos in progress. Gives what to save with the reading, or nothing if a field is wrong. */
  finish(): Promise<Pick<SaveReadingInput, 'payment' | 'photos'> | null>;
}

type LiveFieldsProps = Pick<PaymentDraftOptions, 'ledger' | 'amount'> & { form: PaidForm; standing?: Standing };

/** A blank sum stands for what earlier payments and the meter's credit leave of the live amount. */
function LiveFields({ form, ledger, standing, amount }: LiveFieldsProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const paid = standing?.paid ?? 0n;
  const open = amount !== null && amount > paid ? amount - paid : 0n;
  const credit = balanceOf(payeeOf(ledger)).credit + (standing?.covered ?? 0n);
  const covered = credit < open ? credit : open;
  const creditHint =
    covered === open ? t('payments.form.coveredInFull') : t('payments.form.blankIsRest', { covered: money(covered) });
  return (
    <PaidFields
      form={form}
      blankSum={amount === null ? null : open - covered}
      sumHint={covered > 0n ? creditHint : t('payments.form.blankIsAll')}
      asksNote={false}
    />
  );
}

/** The form only ever adds a payment. One that is stored is changed on its own screen. */
export function usePaymentDraft({ ledger, readingId, amount }: PaymentDraftOptions): PaymentDraft {
  const { t } = useTranslation();
  const money = useMoney();
  const photos = usePhotos();
  const draft = usePhotoDraft();
  const form = usePaidForm();
  useKeptFields(form, 'payment');
  const [pays, setPays] = useKeptState('pays', () => false);
  const standing = useMemo(() => {
    const entry = findEntry(ledger, readingId);
    return entry && standingOf(ledger, entry);
  }, [ledger, readingId]);
  const shares = standing ? sharesOn(standing) : [];
  const isSettled =
    standing && shares.length > 0 && isPaidInFull(standing) && (amount ?? 0n) <= (standing.entry.amount ?? 0n);

  async function finish(): ReturnType<PaymentDraft['finish']> {
    const payment = pays
      ? await new Promise<PaidValues | null>((resolve) => form.handleSubmit(resolve, () => resolve(null))())
      : undefined;
    if (payment === null) {
      // The fields may be far below the Save button.
      toast(t('payments.form.invalid'), { isError: true });
      return null;
    }
    // A new payment takes the reading's photos by itself.
    const paymentId = pays ? null : shares[shares.length - 1]?.row.id;
    return { payment, photos: await draft.edits({ ownerType: 'reading', ownerId: readingId, paymentId }) };
  }

  const dialField = <DialPhotoField draft={draft} readingId={readingId} />;
  const fields = (
    <Card>
      {shares.map((share) => (
        <ListRow
          key={share.row.id}
          icon={CircleCheck}
          title={paidWhen(share)}
          value={sumPaid([share], money)}
          className="min-h-11 px-0 py-0"
        />
      ))}
      {(pays || !(isSettled || hasInstalments(ledger.account))) && (
        <SwitchRow
          icon={CircleCheck}
          title={t(shares.length > 0 ? 'payments.payRest' : 'payments.markPaid')}
          checked={pays}
          onChange={setPays}
          className="min-h-11 px-0 py-0 active:bg-transparent active:opacity-60"
        />
      )}
      {pays && <LiveFields form={form} ledger={ledger} standing={standing} amount={amount} />}
      <PhotoField
        draft={draft}
        label={t('payments.receipts')}
        saved={standing && photosOfReading(photos, standing)}
        ownerId={readingId}
      />
    </Card>
  );
  return { fields, dialField, hasChanges: pays || draft.hasChanges, finish };
}
