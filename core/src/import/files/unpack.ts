import { strFromU8, Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import { MAX_UNPACKED_BYTES } from '../../csv/table';
import type { Work } from '../work';

/** Deflate packs about a thousand to one at most, so a piece unpacks to no more than 8 MB. */
const PIECE_BYTES = 8192;
/** About what a cell would take in the file if it were written out. */
const CELL_BYTES = 50;

const ODS_ROW_OR_CELL = /<table:table-(row|cell)\b([^<>]*)>/g;

function statedSize(zip: Uint8Array): number {
  let size = 0;
  unzipSync(zip, { filter: ({ originalSize }) => (size += originalSize) < 0 });
  return size;
}

/** The sizes that a zip states can be false, so it is unpacked in pieces that are counted and thrown away. */
function* isTrulyTooLarge(zip: Uint8Array): Work<boolean> {
  let size = 0;
  const stream = new Unzip((entry) => {
    // Damage is left for the real unpacking to report.
    entry.ondata = (_, piece: Uint8Array | null) => (size += piece?.length ?? 0);
    entry.start();
  });
  stream.register(UnzipInflate);
  for (let start = 0; start < zip.length && size <= MAX_UNPACKED_BYTES; start += PIECE_BYTES) {
    stream.push(zip.subarray(start, start + PIECE_BYTES));
    yield start / zip.length;
  }
  return size > MAX_UNPACKED_BYTES;
}

/** In an ods, a few bytes can say that a cell is repeated a billion times. */
function repeatedSize(content: Uint8Array | undefined): number {
  let [rows, cells] = [1, 0];
  for (const [, kind, attributes = ''] of content ? strFromU8(content).matchAll(ODS_ROW_OR_CELL) : []) {
    const repeats = Number(/-repeated=["'](\d+)/.exec(attributes)?.[1] ?? 1);
    if (kind === 'row') rows = repeats;
    else if (attributes.includes('value-type') || !attributes.endsWith('/')) cells += rows * repeats;
  }
  return cells * CELL_BYTES;
}

/**
 * The same zip with nothing compressed, or none if that is past the limit. It throws on damage. SheetJS would unpack
 * it with no limit, and never returns from some damaged files.
 */
export function* unpack(zip: Uint8Array): Work<Uint8Array | null> {
  if (statedSize(zip) > MAX_UNPACKED_BYTES || (yield* isTrulyTooLarge(zip))) return null;
  const entries = unzipSync(zip);
  yield 1;
  return repeatedSize(entries['content.xml']) > MAX_UNPACKED_BYTES ? null : zipSync(entries, { level: 0 });
}
