import { randomUUID } from 'node:crypto';
import { insert, update } from '@meters/core';
import { expect, test } from 'vitest';
import { accountsOnRealServer } from '../../../test/real-account';
import { ApiError } from '../api/api';
import { syncRows } from './sync-rows';

const setUp = accountsOnRealServer();
const id = randomUUID();
const dueAt = '2040-01-01T09:00:00.000Z';
const ROWS = {
  note: insert('note', id, { title: 'Boiler', body: 'First', dueAt, reminderOn: true }),
  template: insert('template', id, { name: 'Landlord', channel: 'sms', recipient: '12345', body: 'First' }),
};
const type = (store, body, table = 'note') => store.edit([{ table, id, fields: { body } }]);
const bodies = ({ records }, table = 'note') =>
  records
    .allLive(table)
    .map(({ body, isOtherVersion }) => (isOtherVersion ? `(${body})` : body))
    .sort();

test.each([
  ['note', 'earlier'],
  ['note', 'later'],
  ['template', 'later'],
])('of two edits of a %s the later wins and the other is kept, where the %s syncs first', async (table, first) => {
  const { a, b, clockOfA, sync } = await setUp([ROWS[table]]);
  clockOfA.skewMs = 60_000;
  await type(a, 'Later', table);
  await type(b, 'Earlier \ud83d', table);
  await (first === 'later' ? sync(a, b, a) : sync(b, a, b));
  for (const store of [a, b]) expect(bodies(store, table)).toEqual(['(Earlier \ud83d)', 'Later']);
});

test('a text that loses to a pull before it was ever pushed is kept once, without the reminder', async () => {
  const { api, a, b, clockOfA, sync } = await setUp([ROWS.note]);
  clockOfA.skewMs = 60_000;
  await type(a, 'Later').then(() => sync(a));
  let typing;
  const pull = (...inputs) => (typing ??= type(b, 'Earlier')).then(() => api.pull(...inputs));
  await syncRows(b, { ...api, pull });
  await sync(a);
  const kept = a.records.allLive('note').filter(({ isOtherVersion }) => isOtherVersion);
  expect(kept).toMatchObject([{ title: 'Boiler', body: 'Earlier', dueAt: null }]);

  await a.edit([update('note', kept[0], { title: 'Mine' })]);
  await sync(a, b);
  expect(bodies(b)).toEqual(['Earlier', 'Later']);
});

test('a text that arrives while the editor is open is kept when that editor saves', async () => {
  const { a, b, sync } = await setUp([ROWS.note]);
  const opened = a.records.live('note', id);
  await type(b, 'Arrived').then(() => sync(b, a));
  await a.edit([update('note', opened, { body: 'Typed' })]);
  await sync(a, b);
  expect(bodies(b)).toEqual(['(Arrived)', 'Typed']);
});

test('edits in turn make no copy, not by an undo or by a push that is repeated late', async () => {
  const { api, a, b, sync } = await setUp([ROWS.note]);
  const undo = await type(a, 'Undone');
  await sync(a);
  await a.edit(undo);
  await type(a, 'Second');
  const push = (...inputs) => api.push(...inputs).then(() => Promise.reject(new ApiError('unreachable')));
  await expect(syncRows(a, { ...api, push })).rejects.toThrow();
  await sync(b);
  await type(b, 'Third');
  await sync(b, a, b);
  for (const store of [a, b]) expect(bodies(store)).toEqual(['Third']);
});
