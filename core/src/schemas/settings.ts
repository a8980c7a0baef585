import { z } from 'zod';
import { defineTable } from './define-table';

/** An account has one settings row. */
export const SETTINGS_ID = '00000000-0000-0000-0000-000000000000';

export const settingsTable = defineTable({
  fields: z.object({ currency: z.string().regex(/^[A-Z]{3}$/) }),
  defaults: {},
});
