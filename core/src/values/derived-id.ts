import { v5 } from 'uuid';

/** Stored ids follow from it, so it never changes. */
const NAMESPACE = '6f1d3c0a-8b47-4e52-9a6d-2c5e7b90f314';

/** The same id on every device, so that two which record one thing make one row. */
export const derivedId = (...parts: string[]): string => v5(parts.join('/'), NAMESPACE);
