import { newestPaymentFirst, type Payment } from '@meters/core';
import { useMoney } from '@/stores/currency';
import { currentPhotos } from '@/stores/photos';
import { proofDocument } from './proof-page';
import { useDocument } from './useDocument';

/** Makes the PDF of these payments, oldest first. */
export function useProof(payments: readonly Payment[]): ReturnType<typeof useDocument> {
  const money = useMoney();
  return useDocument(() => proofDocument(newestPaymentFirst(payments).reverse(), currentPhotos(), money));
}
