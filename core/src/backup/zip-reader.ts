// fflate reads a zip file either whole, which a phone has no memory for, or as a stream, which cuts any entry that
// happens to hold the bytes of a zip marker. So entries are found through the file's directory, and fflate unpacks them.
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import { BackupError } from './backup-error';

export type Bytes = Uint8Array<ArrayBuffer>;

/** A file that is read in parts. */
export interface ByteSource {
  size: number;
  read(start: number, length: number): Promise<Bytes>;
}

export interface ZipEntry {
  name: string;
  isPacked: boolean;
  checksum: number;
  packedSize: number;
  size: number;
  start: number;
}

const ENTRY_HEADER = { mark: 0x04034b50, length: 30 };
const DIRECTORY_LINE = { mark: 0x02014b50, length: 46 };
const DIRECTORY_END = { mark: 0x06054b50, length: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 30e6;
/** Packed bytes can grow a thousandfold, so few are unpacked before their size is looked at again. */
const UNPACK_STEP = 16_384;

const viewOf = (bytes: Bytes): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

async function readExactly(source: ByteSource, start: number, length: number): Promise<Bytes> {
  if (start + length > source.size) throw new BackupError('damaged');
  return source.read(start, length);
}

async function readDirectoryBytes(source: ByteSource): Promise<Bytes> {
  const isZip = source.size >= 4 && viewOf(await source.read(0, 4)).getUint32(0, true) === ENTRY_HEADER.mark;
  if (!isZip) throw new BackupError('not-a-backup');

  const tailLength = Math.min(source.size, DIRECTORY_END.length + MAX_COMMENT_BYTES);
  const tail = viewOf(await source.read(source.size - tailLength, tailLength));
  let end = tailLength - DIRECTORY_END.length;
  while (end >= 0 && tail.getUint32(end, true) !== DIRECTORY_END.mark) end--;
  if (end < 0) throw new BackupError('damaged');
  const length = tail.getUint32(end + 12, true);
  if (length > MAX_DIRECTORY_BYTES) throw new BackupError('damaged');
  return readExactly(source, tail.getUint32(end + 16, true), length);
}

export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const bytes = await readDirectoryBytes(source);
  const view = viewOf(bytes);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < bytes.length;) {
    const nameStart = at + DIRECTORY_LINE.length;
    if (nameStart > bytes.length || view.getUint32(at, true) !== DIRECTORY_LINE.mark) throw new BackupError('damaged');
    const nameEnd = nameStart + view.getUint16(at + 28, true);
    entries.push({
      name: strFromU8(bytes.subarray(nameStart, nameEnd), true),
      isPacked: view.getUint16(at + 10, true) !== 0,
      checksum: view.getInt32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      start: view.getUint32(at + 42, true),
    });
    at = nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
  return entries;
}

/** Throws as soon as there is more than the directory stated. */
function unpack(packed: Bytes, size: number): Bytes {
  const unpacked = new Uint8Array(size);
  let filled = 0;
  const inflate = new Inflate((part) => {
    unpacked.set(part, filled);
    filled += part.length;
  });
  try {
    for (let at = 0; at < packed.length; at += UNPACK_STEP) {
      inflate.push(packed.subarray(at, at + UNPACK_STEP), at + UNPACK_STEP >= packed.length);
    }
  } catch (cause) {
    throw new BackupError('damaged', cause);
  }
  return unpacked;
}

/** fflate gives its CRC-32 only through the class that writes an entry. */
function checksumOf(bytes: Bytes): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc | 0;
}

export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Bytes> {
  const header = viewOf(await readExactly(source, entry.start, ENTRY_HEADER.length));
  const start = entry.start + ENTRY_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  const stored = await readExactly(source, start, entry.packedSize);
  const bytes = entry.isPacked ? unpack(stored, entry.size) : stored;
  if (checksumOf(bytes) !== entry.checksum) throw new BackupError('damaged');
  return bytes;
}
