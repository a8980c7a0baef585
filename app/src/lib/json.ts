import type { z } from 'zod';

/** The value in a JSON text. Nothing where the text is absent, damaged or of another shape. */
export function parseJson<T>(schema: z.ZodType<T>, text: string | null | undefined): T | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    // Callers treat a damaged text as an absent one.
    return undefined;
  }
}
