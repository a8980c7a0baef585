/** Left to itself, a browser lets over 100 MB of dead buffers pile up. Only browsers since 2024 have `transfer`. */
export const freeBytes = ({ buffer }: Uint8Array<ArrayBuffer>): void =>
  void (buffer as { transfer?(length: number): ArrayBuffer }).transfer?.(0);
