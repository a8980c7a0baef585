/** Gives up bytes that nothing will read again. Hermes has no way to, so there they wait for the garbage collector. */
export const freeBytes: (bytes: Uint8Array<ArrayBuffer>) => void = () => undefined;
