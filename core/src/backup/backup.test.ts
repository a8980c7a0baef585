import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { idOf } from '../../test/world';
import { DELETED_FOR_GOOD } from '../rows';
import { FORMAT, SETTINGS_ID } from '../schemas';
import { applyChange, bodiesReplaced } from '../sync';
import { openBackup, planRestore, writeBackup } from '.';

const at = (day) => `2026-01-${String(day).padStart(2, '0')}T00:00:00.000Z`;
const row = (table, number, fields) => ({
  table,
  id: idOf(number),
  fields,
  updatedAt: at(1),
  deletedAt: null,
  stamps: {},
});
const changed = (before, day, change) => ({
  ...before,
  ...applyChange(before.table, before, { fields: {}, updatedAt: at(day), ...change }),
});

const note = row('note', 1, { title: 'Счётчик', body: 'Under the sink' });
const photo = row('attachment', 2, { ownerType: 'note', ownerId: note.id, width: 3, height: 4 });
const pdf = row('attachment', 3, { ...photo.fields, pageCount: 2 });
// A reader that streams would take these bytes for the end of the entry.
const FILES = { [photo.id]: strToU8('a photo PK\x07\x08 PK\x05\x06 and its rest'), [pdf.id]: strToU8('%PDF-') };

async function backupOf(rows) {
  const written = [];
  await writeBackup(
    { madeAt: at(5), rows, readFile: async ({ id }) => FILES[id] },
    async (parts) => void written.push(...parts),
  );
  return Buffer.concat(written);
}

const sourceOf = (bytes) => ({
  size: bytes.length,
  bytesRead: 0,
  async read(start, length) {
    this.bytesRead += length;
    return new Uint8Array(bytes.subarray(start, start + length));
  },
});

async function readWhole(bytes) {
  const { files, ...rest } = await openBackup(sourceOf(bytes));
  return {
    ...rest,
    files: Object.fromEntries(await Promise.all(files.map(async ({ id, read }) => [id, await read()]))),
  };
}

const zipOf = (content, others = {}) =>
  Buffer.from(
    zipSync({
      'household-meters.json': strToU8(
        JSON.stringify({ format: FORMAT, madeAt: at(5), files: [], rows: [], ...content }),
      ),
      ...others,
    }),
  );
const problemOf = (bytes) => readWhole(bytes).catch(({ problem }) => problem);

const whole = { madeAt: at(5), rows: [note, photo, pdf], files: FILES };
const backup = await backupOf(whole.rows);

describe('a backup file', () => {
  it('gives back its rows and files, without what only a server can say', async () => {
    const uploaded = { ...photo, fields: { ...photo.fields, storagePath: 'attachments/2' } };
    expect(await readWhole(await backupOf([note, uploaded, pdf]))).toEqual(whole);
  });

  it('opens after it was unpacked and packed again in a folder', async () => {
    expect(Object.keys(unzipSync(backup))).toEqual([
      `files/${photo.id}.jpg`,
      `files/${pdf.id}.pdf`,
      'household-meters.json',
    ]);
    const repacked = zipSync({ '__MACOSX/Zähler/._household-meters.json': strToU8('x'), Zähler: unzipSync(backup) });
    expect(await readWhole(repacked)).toEqual(whole);
  });

  it('is refused wherever it is cut', async () => {
    for (let length = 4; length < backup.length; length++) {
      expect([length, await problemOf(backup.subarray(0, length))]).toEqual([length, 'damaged']);
    }
  });

  it('is refused or unharmed, whichever byte is changed', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(backup.length - 1), fc.integer({ min: 1, max: 255 }), async (place, bits) => {
        const bytes = Buffer.from(backup);
        bytes[place] ^= bits;
        expect([whole, 'damaged', 'not-a-backup', 'too-large']).toContainEqual(await problemOf(bytes));
      }),
      { numRuns: 1000 },
    ));

  it.each([
    ['not-a-backup', Buffer.alloc(0)],
    ['not-a-backup', Buffer.from('Date,Reading')],
    ['not-a-backup', zipSync({ 'sheet.xml': strToU8('x') })],
    ['newer', zipOf({ format: FORMAT + 1, rows: [{ table: 'unheard-of' }] })],
    ['damaged', zipOf({ rows: [row('note', 1, { title: 5 })] })],
    ['damaged', zipOf({ rows: [photo], files: [`files/${photo.id}.jpg`] })],
    ['damaged', zipOf({ files: ['../secret'] }, { '../secret': strToU8('x') })],
  ])('says %s', async (problem, bytes) => {
    expect(await problemOf(bytes)).toBe(problem);
  });

  it('is refused unread if it would unpack past the limit, and stopped if it understates its size', async () => {
    const stating = (size) => {
      const bytes = zipOf({ padding: randomBytes(200_000).toString('hex') });
      bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
      return bytes;
    };
    const source = sourceOf(stating(101e6));
    await expect(openBackup(source)).rejects.toMatchObject({ problem: 'too-large' });
    expect(source.bytesRead).toBeLessThan(70_000);
    await expect(readWhole(stating(100))).rejects.toMatchObject({ problem: 'damaged', cause: expect.any(RangeError) });
  });

  it('gives a reading that was paid in format 1 its payment', async () => {
    const taken = { meterId: idOf(9), takenOn: '2026-01-01', values: ['5'] };
    const paid = { paid: true, paidOn: '2026-01-02', paidAmount: '40.00' };
    const { rows } = await readWhole(zipOf({ format: 1, rows: [row('reading', 8, { ...taken, ...paid })] }));
    expect(Object.fromEntries(rows.map(({ table, fields }) => [table, fields]))).toEqual({
      reading: taken,
      payment: { ...paid, meterId: idOf(9), readingId: idOf(8) },
    });
  });
});

describe('a restore', () => {
  const onto = (own, rows) => planRestore(rows, (table, id) => own.find((row) => row.table === table && row.id === id));

  it('takes only what the device lacks or has older', () => {
    const edited = changed(note, 3, { fields: { title: 'Later' } });
    expect(onto([edited, photo], whole.rows)).toMatchObject({ newer: [pdf], holds: { note: 1, attachment: 2 } });
    expect(onto([note], [edited]).newer).toEqual([edited]);
    expect(onto(whole.rows, whole.rows)).toMatchObject({ newer: [], revivals: [] });
  });

  it('takes an older text only if the later one was written without seeing it', () => {
    const rewritten = (seen) =>
      changed(note, 3, { fields: { body: 'In the hall', replacedBodies: bodiesReplaced({ body: seen }) } });
    expect(onto([rewritten('Under the sink')], [note]).newer).toEqual([]);
    expect(onto([rewritten('')], [note]).newer).toEqual([note]);
  });

  it('offers what was deleted since, with the text that deleting for good blanked', () => {
    const gone = changed(note, 7, { fields: { title: 'Later', body: '' }, deletedAt: DELETED_FOR_GOOD });
    expect(onto([gone], [note])).toMatchObject({ newer: [], deletedSince: { note: 1 } });
    expect(onto([gone], [note]).revivals).toEqual([
      { table: 'note', id: note.id, deleted: false, fields: { body: 'Under the sink' } },
    ]);
  });

  it('says what it would delete, which is nothing that was brought back since', () => {
    const gone = changed(note, 2, { deletedAt: at(2) });
    expect(onto([note], [gone]).going).toEqual({ note: 1 });
    expect(onto([changed(gone, 7, { deletedAt: null })], [gone]).going).toEqual({});
  });

  it('relabels no amount where the default currencies differ', () => {
    const euros = { ...row('settings', 0, { currency: 'EUR' }), id: SETTINGS_ID };
    const dollars = changed(euros, 7, { fields: { currency: 'USD' } });
    const home = row('household', 4, { name: 'Flat' });
    for (const [ours, theirs] of [
      [dollars, euros],
      [euros, dollars],
    ]) {
      const { newer } = onto([ours], [theirs, home]);
      expect(newer).toMatchObject([{ id: home.id, fields: theirs.fields }]);
      expect(onto([ours, ...newer], [theirs, home]).newer).toEqual([]);
    }
  });
});

it('does not count the hidden row of a service’s bill as a reading', () => {
  const read = row('reading', 4, { meterId: note.id, takenOn: '2026-01-01', values: ['5'] });
  const hidden = row('reading', 5, { ...read.fields, isWorkedOut: true });
  expect(planRestore([read, hidden], () => undefined).holds).toEqual({ reading: 1 });
});
