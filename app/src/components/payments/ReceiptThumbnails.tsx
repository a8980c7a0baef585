import type { Entry, Ledger } from '@meters/core';
import type { ReactElement } from 'react';

// SLOT
export const ReceiptThumbnails: (props: { ledger: Ledger; entry: Entry }) => ReactElement | null = () => null;
