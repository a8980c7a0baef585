import { z } from 'zod';

export const trimmed = (field: z.ZodType<string, string>): z.ZodType<string, string> => z.string().trim().pipe(field);

/** Blank is stored as none. */
export const trimmedOrNull = (field: z.ZodType<string | null, string | null>): z.ZodType<string | null, string> =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field);
