import { v4 } from 'uuid';

// Browsers offer `crypto.randomUUID` only on https and localhost.
export const newId = (): string => v4();
