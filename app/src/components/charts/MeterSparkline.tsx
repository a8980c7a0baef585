import type { Ledger } from '@meters/core';
import type { ReactElement } from 'react';

// SLOT
export const MeterSparkline: (props: { ledger: Ledger }) => ReactElement | null = () => null;
