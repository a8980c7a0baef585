import type { Ledger } from '@meters/core';
import type { ReactElement } from 'react';

// SLOT
export const MeterCsvSection: (props: { ledger: Ledger; onLeave: () => void }) => ReactElement | null = () => null;
