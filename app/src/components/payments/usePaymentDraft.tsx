import type { Fixed, Reading } from '@meters/core';
import type { ReactElement } from 'react';
import type { Edit } from '@/stores/rows/edit';

export interface PaymentDraftOptions {
  /** The reading as the form opened it, if it exists. */
  saved: Reading | undefined;
  readingId: string;
  /** The live amount, while the typed values give one. */
  amount: Fixed | null;
  /** The route that brings this form back with its typed values, should the camera end the app. */
  resumeRoute: () => { name: 'ReadingEditor'; params: object };
}

export interface PaymentDraft {
  /** The "mark as paid" switch and the photo field. */
  fields: ReactElement | null;
  hasChanges: boolean;
  /** Waits for photos in progress. Gives the edits to save after the reading's own, or none if a field is wrong. */
  edits(amount: Fixed | null): Promise<Edit[] | null>;
}

// SLOT
export const usePaymentDraft: (options: PaymentDraftOptions) => PaymentDraft = () => ({
  fields: null,
  hasChanges: false,
  edits: async () => [],
});
