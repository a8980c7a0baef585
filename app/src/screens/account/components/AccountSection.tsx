import type { ReactElement } from 'react';

// SLOT
export const AccountSection: () => ReactElement | null = () => null;
