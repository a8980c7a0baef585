import { readdir, rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Change } from '@meters/core';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { readImage } from '../src/services/images';
import { at, change, Client, login, note, picture, register } from './client';
import { DAY, passTime } from './clock';
import { DATABASES } from './databases';
import { useServer } from './use-server';

vi.mock('node:fs/promises', { spy: true });
vi.mock('../src/services/images', { spy: true });

const receipt = await picture().jpeg().toBuffer();
const deletion = (row: Change, deletedAt: string | null = at(1)) => ({
  ...row,
  fields: {},
  updatedAt: deletedAt ?? at(2),
  deletedAt,
});

describe.each(DATABASES)('photos on %s', (kind) => {
  const server = useServer(kind);
  const folderOf = ({ user }: Client) => join(server.dataDir, 'files', user.id);
  const storagePathOf = async (client: Client, row: Change) =>
    (await client.pullAll()).find(({ id }) => id === row.id)!.fields.storagePath;

  it('gives another device the same bytes, a thumbnail, and word that the photo is there', async () => {
    const phone = await register(server);
    const tablet = await login(server, phone.user.email);
    const row = await phone.addPhotoRow();
    const { lastSyncAt } = await tablet.pull();
    expect((await tablet.get(`/attachments/${row.id}`)).code).toBe('not-found');

    const { storagePath } = (await phone.upload(row, receipt)).json;
    expect(await tablet.pullAll(lastSyncAt)).toMatchObject([{ id: row.id, fields: { ...row.fields, storagePath } }]);
    const { bytes, headers } = await tablet.get(`/attachments/${row.id}`);
    expect([bytes, headers.get('Content-Type'), headers.get('Cache-Control')]).toEqual([
      receipt,
      'image/jpeg',
      'no-store',
    ]);
    const thumb = await tablet.get(`/attachments/${row.id}?size=thumb`);
    expect(await sharp(thumb.bytes).metadata()).toMatchObject({ format: 'jpeg', width: 400, height: 300 });
  });

  it('keeps the first file when an upload is repeated, and through later edits of its row', async () => {
    const phone = await register(server);
    const row = await phone.addPhoto(receipt);
    expect((await phone.upload(row, await picture(10, 10).png().toBuffer())).status).toBe(200);
    await phone.push({ ...row, fields: { rotation: 90, storagePath: null }, updatedAt: '2999-01-01T00:00:00.000Z' });
    expect((await phone.get(`/attachments/${row.id}`)).bytes).toEqual(receipt);
    expect(await storagePathOf(phone, row)).toBe(`attachments/${row.id}`);
  });

  it('never serves a file that a crash left torn, and takes one again that the disk lost', async () => {
    const phone = await register(server);
    const [lost, torn] = [await phone.addPhoto(receipt), await phone.addPhotoRow()];
    await rm(join(folderOf(phone), `${lost.id}.photo.jpg`));
    await writeFile(join(folderOf(phone), `${torn.id}.photo.jpg`), receipt.subarray(0, 100));
    for (const row of [lost, torn]) {
      expect((await phone.get(`/attachments/${row.id}`)).code).toBe('not-found');
      await phone.upload(row, receipt);
      expect((await phone.get(`/attachments/${row.id}`)).bytes).toEqual(receipt);
    }
  });

  it('stores PNG, WebP and tagged JPEG as upright JPEG with no tags', async () => {
    const phone = await register(server);
    const sideways = picture(600, 800).withMetadata({ orientation: 6 }).jpeg();
    for (const image of [picture().png(), picture().webp(), sideways]) {
      const { id } = await phone.addPhoto(await image.toBuffer());
      const { format, width, exif } = await sharp((await phone.get(`/attachments/${id}`)).bytes).metadata();
      expect({ format, width, exif }).toEqual({ format: 'jpeg', width: 800, exif: undefined });
    }
  });

  it('keeps only the picture of a JPEG that carries other bytes', async () => {
    const phone = await register(server);
    const secret = Buffer.from('not a picture');
    const segment = (marker: number) => [
      receipt.subarray(0, 2),
      Buffer.of(0xff, marker, 0, secret.length + 2),
      secret,
      receipt.subarray(2),
    ];
    for (const parts of [[receipt, secret], [receipt, secret, receipt.subarray(-2)], segment(0xfe), segment(0xe5)]) {
      const { id } = await phone.addPhoto(Buffer.concat(parts));
      const { bytes } = await phone.get(`/attachments/${id}`);
      expect([bytes.includes(secret), (await sharp(bytes).metadata()).width]).toEqual([false, 800]);
    }
  });

  it('decodes nothing for a row that is missing or has its file', async () => {
    const phone = await register(server);
    const row = await phone.addPhoto(receipt);
    vi.mocked(readImage).mockClear();
    expect((await phone.upload({ ...row, id: note().id }, receipt)).code).toBe('not-found');
    expect((await phone.upload(row, receipt)).status).toBe(200);
    expect(readImage).not.toHaveBeenCalled();
  });

  it('takes a PDF only for a row that names one, and serves it unchanged as a download', async () => {
    const phone = await register(server);
    const pdf = Buffer.from('%PDF-1.7 which the server never opens');
    const row = await phone.addPhotoRow();
    expect((await phone.upload(row, pdf)).code).toBe('bad-image');
    await phone.push({ ...row, fields: { pageCount: 2 } });
    expect((await phone.upload(row, receipt)).code).toBe('bad-image');
    expect((await phone.upload(row, Buffer.concat([pdf, Buffer.alloc(10 * 2 ** 20)]))).code).toBe('too-large');
    expect((await phone.upload(row, pdf)).status).toBe(200);

    const { bytes, headers } = await phone.get(`/attachments/${row.id}`);
    expect(bytes).toEqual(pdf);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': `attachment; filename="${row.id}.pdf"`,
      'x-content-type-options': 'nosniff',
    });
    expect((await phone.get(`/attachments/${row.id}?size=thumb`)).code).toBe('not-found');
  });

  it('stops taking files while the disk still has room for rows', async () => {
    const phone = await register(server);
    const row = await phone.addPhotoRow();
    vi.mocked(statfs).mockResolvedValue({ ...(await statfs('.')), bavail: 400, bsize: 2 ** 20 });
    expect((await phone.upload(row, receipt)).code).toBe('disk-full');
    await phone.push(note());
    expect(await phone.pullAll()).toHaveLength(3);
    vi.mocked(statfs).mockRestore();
    expect((await phone.upload(row, receipt)).status).toBe(200);
  });

  it('refuses what is not a whole image of a listed kind and size', async () => {
    const phone = await register(server);
    const row = await phone.addPhotoRow();
    const files = {
      empty: Buffer.alloc(0),
      svg: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      gif: await picture(9, 9).gif().toBuffer(),
      cutShort: receipt.subarray(0, receipt.length / 2),
      tooManyPixels: await picture(8000, 7000).jpeg({ optimiseCoding: false }).toBuffer(),
    };
    for (const [name, file] of Object.entries(files)) {
      expect([name, (await phone.upload(row, file)).code]).toEqual([name, 'bad-image']);
    }
    expect(await storagePathOf(phone, row)).toBeUndefined();
    expect((await phone.upload({ ...row, id: '../../secret' }, receipt)).code).toBe('invalid-request');
  });

  it("refuses an owner's 11th photo, also when they race, until one is deleted", async () => {
    const [phone, owner] = [await register(server), note()];
    const rows = await Promise.all(Array.from({ length: 11 }, () => phone.addPhotoRow(owner)));
    const codes = await Promise.all(rows.map(async (row) => (await phone.upload(row, receipt)).code));
    expect(codes.filter(Boolean)).toEqual(['too-many-photos']);

    const stored = rows[codes.indexOf(undefined)];
    expect((await phone.upload(stored, receipt)).status).toBe(200);
    await phone.push(deletion(stored));
    expect((await phone.upload(rows[codes.indexOf('too-many-photos')], receipt)).status).toBe(200);
  });

  it("lets no other account read, replace or attach to an account's photos", async () => {
    const [first, second] = [await register(server), await register(server)];
    const row = await first.addPhoto(receipt);
    const before = await first.pull();
    const other = await picture(20, 20).jpeg().toBuffer();
    expect((await second.upload(row, other)).code).toBe('not-found');

    await second.push({ ...row, fields: { ...row.fields, storagePath: `attachments/${row.id}` } });
    for (const size of ['', '?size=thumb'])
      expect((await second.get(`/attachments/${row.id}${size}`)).code).toBe('not-found');
    expect((await second.upload(row, other)).code).toBe('not-found');

    await second.push({ ...note(), id: row.fields.ownerId });
    expect((await second.upload(row, other)).status).toBe(200);
    expect((await first.get(`/attachments/${row.id}`)).bytes).toEqual(receipt);
    expect(await first.pull()).toEqual(before);
  });

  it('purges a file 30 days after it learns that its own row is deleted, and no other', async () => {
    const phone = await register(server);
    const reading = change('reading', { paid: true });
    const [deleted, undone, ownerDeleted] = await Promise.all([1, 2, 3].map(() => phone.addPhoto(receipt, reading)));
    await phone.push(deletion(deleted), deletion(undone), deletion(reading));
    await phone.push(deletion(undone, null));
    const idsOnDiskAfter = async (days: number) => {
      passTime(days * DAY);
      await server.services.photos.purge();
      return new Set((await readdir(folderOf(phone))).map((name) => name.split('.')[0]));
    };
    expect((await idsOnDiskAfter(29)).size).toBe(3);
    expect(await idsOnDiskAfter(2)).toEqual(new Set([undone.id, ownerDeleted.id]));

    const later = await login(server, phone.user.email);
    expect(await storagePathOf(later, deleted)).toBeNull();
    await later.push(deletion(deleted, null));
    await later.upload(deleted, receipt);
    expect((await later.get(`/attachments/${deleted.id}`)).bytes).toEqual(receipt);
  });
});
