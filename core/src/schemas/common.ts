import { z } from 'zod';

export const MAX_ZONES = 4;
export const MIN_DIGITS = 4;
export const MAX_DIGITS = 9;
export const MAX_NAME_LENGTH = 80;

export const idSchema = z.guid();

/** ISO 8601 in UTC with milliseconds, so that timestamps sort as text. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export type Timestamp = string;

/** The stamp of what the app made by itself, which any edit by a user outranks. */
export const EARLIEST_STAMP: Timestamp = '1970-01-01T00:00:00.000Z';

export const daySchema = z.iso.date();
export const decimalSchema = z.string().regex(/^\d{1,12}(\.\d{1,6})?$/);
export const signedDecimalSchema = z.string().regex(/^-?\d{1,12}(\.\d{1,6})?$/);
export const zoneDecimalsSchema = z.array(decimalSchema).min(1).max(MAX_ZONES);
export const digitsSchema = z.int().min(MIN_DIGITS).max(MAX_DIGITS);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
