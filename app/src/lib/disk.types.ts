/** A value is JSON, and so one line of text. A value of `null` removes its key. */
export type DiskWrite = readonly [key: string, value: string | null];

export interface WriteOptions {
  /** Its loss in a power cut would do no harm, as with a page that is pulled again. So it need not wait for a flush. */
  canBeRedone?: boolean;
}

/** One named key-value store on the device. */
export interface Disk {
  /** Hands over every entry, in no promised order. */
  scan(visit: (key: string, value: string) => void): Promise<void>;
  /** Resolves once stored. A crash or a `StorageError` leaves none of the entries, however many there are. */
  write(entries: readonly DiskWrite[], options?: WriteOptions): Promise<void>;
  erase(): Promise<void>;
}
