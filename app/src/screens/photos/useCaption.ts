import { partsShowing, sum } from '@meters/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { meterNamesOf, paidWhen, periodOf } from '@/components/payments/payment-text';
import { useMoney } from '@/stores/currency';
import { useRows } from '@/stores/shown-rows';
import { hasRow, type ViewedPhoto } from './useViewedPhotos';

export interface Caption {
  title: string;
  period?: string;
  amount?: string;
  status?: string;
}

export function useCaption(photo: ViewedPhoto): Caption {
  const { t } = useTranslation();
  const money = useMoney();
  const ledgers = useRows((rows) => rows.ledgers);
  const notes = useRows((rows) => rows.notes);

  return useMemo(() => {
    if (!hasRow(photo)) return { title: t('photos.new'), status: t('photos.notSavedYet') };
    const parts = photo.ownerType === 'reading' ? partsShowing([...ledgers.values()], photo) : [];
    if (parts.length === 0) return { title: notes.find(({ id }) => id === photo.ownerId)?.title || t('photos.photo') };
    const paid = parts.filter(({ entry }) => entry.reading.paid);
    const amount = sum(paid.length > 0 ? paid.map((part) => part.paid) : parts.map(({ entry }) => entry.amount ?? 0n));
    return {
      title: meterNamesOf(parts),
      period: periodOf(parts),
      amount: amount > 0n ? money(amount) : undefined,
      status: paidWhen(parts),
    };
  }, [photo, ledgers, notes, money, t]);
}
