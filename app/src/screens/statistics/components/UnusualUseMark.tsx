import type { Entry, Ledger } from '@meters/core';
import type { ReactElement } from 'react';

// SLOT
export const UnusualUseMark: (props: { ledger: Ledger; entry: Entry }) => ReactElement | null = () => null;
