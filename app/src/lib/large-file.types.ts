import type { Bytes } from './photos/types';

/** A file too large for memory, written in parts and then handed to the user. */
export interface LargeFile {
  write(parts: Bytes[]): Promise<void>;
  /** Says whether the file is known to be saved. A phone's share sheet does not tell. */
  handOver(): Promise<boolean>;
  discard(): void;
}
