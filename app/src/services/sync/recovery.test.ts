import { randomUUID } from 'node:crypto';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { insert } from '@meters/core';
import { expect, test } from 'vitest';
import { picture } from '../../../../server/test/client';
import { accountsOnRealServer } from '../../../test/real-account';
import { copyRows } from '../account/join';
import { ApiError } from '../api/api';
import { completeServerCopy } from './server-copy';
import { syncRows } from './sync-rows';

const setUp = accountsOnRealServer();
const [noteId, photoId] = [randomUUID(), randomUUID()];
const note = (title, id = randomUUID()) => insert('note', id, { title });
const titles = ({ state }) =>
  state
    .getState()
    .notes.map(({ title }) => title)
    .sort();
const noteWithPhoto = () => [
  note('Bill', noteId),
  insert('attachment', photoId, { ownerType: 'note', ownerId: noteId, width: 4, height: 3 }),
];
const withPhotoFile = (store) => ({
  scope: 'a',
  store,
  files: {
    list: async () => [photoId],
    formPart: async () => new File([await picture().jpeg().toBuffer()], 'photo.jpg'),
  },
});

/** Copies the stopped server's folder by hand. Gives how to put the copy back. */
async function copyFolder({ dataDir, restart }) {
  const copy = `${dataDir}-${randomUUID()}`;
  await restart(() => cpSync(dataDir, copy, { recursive: true }));
  return () =>
    restart(() => {
      rmSync(dataDir, { recursive: true });
      cpSync(copy, dataDir, { recursive: true });
    });
}

test.each([0, 3])('a folder that is put back is refilled, with %i writes by another device since', async (count) => {
  const { server, a, b, sync } = await setUp([note('Kept')]);
  const putBack = await copyFolder(server);
  await a.edit([note('Lost')]);
  await sync(a);
  await putBack();
  for (let write = 0; write < count; write++) await b.edit([note('Since')]).then(() => sync(b));
  await sync(a, b);
  for (const store of [a, b]) expect(titles(store)).toEqual(['Kept', 'Lost', ...Array(count).fill('Since')]);
});

test('a push that was confirmed and then rolled back is sent again, though no pull followed it', async () => {
  const { server, api, a, b, sync } = await setUp([note('Kept')]);
  const putBack = await copyFolder(server);
  await a.edit([note('Lost')]);
  const cutOff = syncRows(a, { ...api, pull: () => Promise.reject(new ApiError('unreachable')) });
  await expect(cutOff).rejects.toThrow();
  expect(a.queued()).toEqual([]);
  await putBack();
  await sync(a, b);
  expect(titles(b)).toEqual(['Kept', 'Lost']);
});

test('the check before erasing sends rolled-back rows and lost files, and counts what it could not send', async () => {
  const { server, api, a } = await setUp();
  const putBack = await copyFolder(server);
  await a.edit(noteWithPhoto());
  const loseFiles = () => rmSync(join(server.dataDir, 'files'), { recursive: true });
  for (const mishap of [() => undefined, putBack, loseFiles]) {
    await mishap();
    await expect(api.downloadPhoto(photoId, 'full')).rejects.toMatchObject({ code: 'not-found' });
    expect(await completeServerCopy(withPhotoFile(a), api)).toBe(0);
    expect((await api.downloadPhoto(photoId, 'full')).length).toBeGreaterThan(0);
  }
  loseFiles();
  const full = { ...api, uploadPhoto: () => Promise.reject(new ApiError('storage-full')) };
  expect(await completeServerCopy(withPhotoFile(a), full)).toBe(1);
});

test("two devices' copies of a lost account merge in a new one, with its deletions and photos", async () => {
  const oldId = randomUUID();
  const lost = await setUp([...noteWithPhoto(), note('Deleted', oldId)]);
  await lost.a.edit([{ table: 'note', id: oldId, deleted: true }]);
  await completeServerCopy(withPhotoFile(lost.a), lost.api);
  await lost.b.edit([note('Never sent')]);

  const { api, a, b, sync } = await setUp();
  await copyRows(lost.a, a);
  expect(await completeServerCopy(withPhotoFile(a), api)).toBe(0);
  await copyRows(lost.b, b);
  await sync(b);
  expect(titles(b)).toEqual(['Bill', 'Never sent']);
  expect((await api.downloadPhoto(photoId, 'full')).length).toBeGreaterThan(0);
});
