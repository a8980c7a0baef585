import { randomUUID } from 'node:crypto';
import { DAY_MS, deletionOf, erasableFileIds, insert, recentDeletions } from '@meters/core';
import { expect, test } from 'vitest';
import { home } from '../../../test/homes';
import { accountsOnRealServer } from '../../../test/real-account';
import { acceptSkew } from './clock';
import { keepFutureDay } from './future-edits';

const setUp = accountsOnRealServer();
const TEN_YEARS_MS = 3653 * 86_400_000;
const [meterId, noteId, readingId] = [randomUUID(), randomUUID(), randomUUID()];
const flat = () => [...home([{ id: meterId }]), insert('note', noteId, { title: 'First' })];
const rename = (store, title) => store.edit([{ table: 'note', id: noteId, fields: { title } }]);
const titleOn = ({ records }) => records.live('note', noteId).title;
const inTenYears = () => new Date(Date.now() + TEN_YEARS_MS).toISOString();

test.each([TEN_YEARS_MS, -TEN_YEARS_MS])(
  'a clock that is %i ms off holds the queue, and pulls go on',
  async (skewMs) => {
    const { a, b, clockOfA, sync } = await setUp(flat());
    clockOfA.skewMs = skewMs;
    await rename(a, 'Held');
    await b.edit([{ table: 'note', id: noteId, fields: { done: true } }]);
    expect((await sync(b, a)).skewMs).toBeCloseTo(skewMs, -5);
    await sync(b);
    expect([titleOn(b), a.records.live('note', noteId).done]).toEqual(['First', true]);
  },
);

test.each(['mended', 'accepted'])(
  'once a clock ten years ahead is %s, its edits do not beat later ones',
  async (how) => {
    const { a, b, clockOfA, sync } = await setUp(flat());
    clockOfA.skewMs = TEN_YEARS_MS;
    await rename(a, 'From the future');
    const { skewMs } = await sync(a);
    if (how === 'mended') clockOfA.skewMs = 0;
    else await acceptSkew(a, skewMs);
    expect([(await sync(a)).skewMs, a.queued()]).toEqual([null, []]);
    await rename(b, 'Later');
    await sync(b, a);
    expect(titleOn(a)).toBe('Later');
  },
);

test.each(['changed', 'kept'])('a reading dated by such a clock waits alone until its date is %s', async (answer) => {
  const { a, b, clockOfA, sync } = await setUp(flat());
  const day = inTenYears().slice(0, 10);
  clockOfA.skewMs = TEN_YEARS_MS;
  await a.edit([insert('reading', readingId, { meterId, takenOn: day, values: ['1'] })]);
  await rename(a, 'Sent');
  clockOfA.skewMs = 0;
  expect((await sync(a)).futureRows).toEqual([{ table: 'reading', id: readingId, day }]);
  await sync(b);
  expect([titleOn(b), b.records.live('reading', readingId)]).toEqual(['Sent', undefined]);

  if (answer === 'kept') await keepFutureDay(a, readingId);
  else await a.edit([{ table: 'reading', id: readingId, fields: { takenOn: '2025-01-01' } }]);
  await sync(a, b);
  const { takenOn, enteredAt, updatedAt } = b.records.live('reading', readingId);
  expect(takenOn).toBe(answer === 'kept' ? day : '2025-01-01');
  for (const stamp of [enteredAt, updatedAt]) expect(Date.parse(stamp)).toBeCloseTo(Date.now(), -5);
});

test('a row that already has a future stamp can be edited, and keeps its stamps through a restore', async () => {
  const { server, api, a, b, sync } = await setUp(flat());
  const backup = await server.backup();
  await api.push([{ table: 'note', id: noteId, fields: { title: 'Stale' }, updatedAt: inTenYears() }]);
  await sync(a, b);
  await rename(a, 'Edited');
  await sync(a);
  await server.restore(backup);
  await sync(a, b, a);
  expect([titleOn(a), titleOn(b)]).toEqual(['Edited', 'Edited']);
});

test.each([TEN_YEARS_MS, -TEN_YEARS_MS])(
  'deletions under a clock that is %i ms off can be restored one by one, and keep their files',
  async (skewMs) => {
    const photo = insert('attachment', randomUUID(), { ownerType: 'note', ownerId: noteId, width: 4, height: 3 });
    const { a, b, clockOfA, sync } = await setUp([...flat(), photo]);
    clockOfA.skewMs = skewMs;
    await a.edit(deletionOf(a.records, 'meter', meterId));
    clockOfA.skewMs += 5000;
    await a.edit(deletionOf(a.records, 'note', noteId));
    clockOfA.skewMs = 0;
    await sync(a, b);
    const inFourWeeks = Date.now() + 28 * DAY_MS;
    for (const { records } of [a, b]) {
      expect(recentDeletions(records, inFourWeeks).map(({ chosen }) => chosen[0].table)).toEqual(['note', 'meter']);
      expect(erasableFileIds(records, inFourWeeks)).toEqual(new Set());
    }
  },
);
