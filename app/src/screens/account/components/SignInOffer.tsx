import type { ReactElement } from 'react';

// SLOT
export const SignInOffer: () => ReactElement | null = () => null;
