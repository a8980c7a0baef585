import type { ReactElement } from 'react';

// SLOT
export const RemindersSection: () => ReactElement | null = () => null;
