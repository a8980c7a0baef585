import type { ReactElement } from 'react';

// SLOT
export const SupportSection: () => ReactElement | null = () => null;
