export type Bytes = Uint8Array<ArrayBuffer>;

/** `full` is the original, a JPEG or a PDF. The others are JPEGs that can be drawn from it again. */
export type PhotoSize = 'full' | 'thumb' | `page-${number}`;

export const pageNumberOf = (size: PhotoSize): number | null => Number(size.split('-')[1]) || null;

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
  /** Removes every size. */
  remove: (scope: string, ...ids: string[]) => Promise<void>;
  /** Safe to repeat. */
  copyScope: (from: string, to: string) => Promise<void>;
  eraseScope: (scope: string) => Promise<void>;
}

/** An image or a PDF as the camera, a picker or a drawing gave it. */
export interface SourceImage {
  name: string | null;
  byteCount: number;
  /** Set where a PDF is of no use, as for a dial or a screenshot. */
  mustBePhoto?: boolean;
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

export interface PdfPage extends Jpeg {
  /** How many pages the whole document has. */
  pageCount: number;
}

export interface JpegTarget {
  longEdge: number;
  quality: number;
}

export type PhotoFault =
  | 'not-an-image'
  | 'not-a-pdf'
  | 'broken'
  | 'unreadable'
  | 'locked'
  | 'too-large'
  | 'pdf-too-large'
  | 'too-many-pages'
  | 'too-complex'
  | 'no-decoder';

export class PhotoError extends Error {
  readonly fault: PhotoFault;

  constructor(fault: PhotoFault, cause?: unknown) {
    super(fault, { cause });
    this.fault = fault;
  }
}

/** For `.catch`, where a step can fail for one reason only. */
export const failAs =
  (fault: PhotoFault) =>
  (cause: unknown): never => {
    throw new PhotoError(fault, cause);
  };
