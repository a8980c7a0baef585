import { z } from 'zod';
import { definePreference } from '@/stores/preferences';

/** From signing out until the next sign-in. It does not say whose account that was. */
export const signedOut = definePreference('signedOut', z.boolean(), false);
