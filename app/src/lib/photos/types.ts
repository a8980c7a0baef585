export type Bytes = Uint8Array<ArrayBuffer>;

export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** A photo's file is found by these alone: iOS moves the documents folder, so no path is ever stored. */
export interface PhotoFile {
  /** Whose folder: `local` before sign-in, an account's key afterwards. */
  scope: string;
  /** The attachment's id. */
  id: string;
  size: PhotoSize;
}

export interface OpenedPhoto {
  uri: string;
  close: () => void;
}

export interface PhotoFiles {
  has: (file: PhotoFile) => Promise<boolean>;
  read: (file: PhotoFile) => Promise<Bytes | null>;
  /** The whole file is stored, or none of it. */
  write: (file: PhotoFile, bytes: Bytes) => Promise<void>;
  /** An address for an image view. */
  open: (file: PhotoFile) => Promise<OpenedPhoto | null>;
  /** The file as text that a page can embed. */
  dataUri: (file: PhotoFile) => Promise<string | null>;
  /** What this platform's `FormData.append` takes for the file. */
  formPart: (file: PhotoFile) => Promise<Blob | null>;
  /** The ids that have a file of any size. */
  list: (scope: string) => Promise<string[]>;
  /** Removes both sizes. */
  remove: (scope: string, id: string) => Promise<void>;
  /** Safe to repeat. */
  copyScope: (from: string, to: string) => Promise<void>;
  eraseScope: (scope: string) => Promise<void>;
}

/** An image as the camera, the gallery or a drawing gave it. */
export interface SourceImage {
  name: string | null;
  byteCount: number;
  /** Called once: a picker's temporary copy is gone afterwards. */
  take: () => Promise<Bytes>;
}

export type CameraResult = SourceImage[] | 'denied' | 'unavailable';

export interface Dimensions {
  width: number;
  height: number;
}

export interface Jpeg extends Dimensions {
  bytes: Bytes;
}

export interface JpegTarget {
  longEdge: number;
  quality: number;
}

export type PhotoFault = 'not-an-image' | 'broken' | 'too-large' | 'no-space';

export class PhotoError extends Error {
  readonly fault: PhotoFault;

  constructor(fault: PhotoFault, cause?: unknown) {
    super(fault, { cause });
    this.fault = fault;
  }
}
