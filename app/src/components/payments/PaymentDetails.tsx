import type { Entry, Ledger } from '@meters/core';
import type { ReactElement } from 'react';

// SLOT
export const PaymentDetails: (props: {
  ledger: Ledger;
  entry: Entry;
  onLeave: () => void;
}) => ReactElement | null = () => null;
