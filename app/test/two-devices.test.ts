import { randomUUID } from 'node:crypto';
import {
  answerCommand,
  deleteForGood,
  deletionOf,
  doubtAboutSending,
  insert,
  keyOfDeletion,
  markSent,
  recentDeletions,
  restoreDeleted,
  saveReminder,
  sentStatusOf,
  update,
} from '@meters/core';
import { describe, expect, test } from 'vitest';
import { change, picture, register } from '../../server/test/client';
import { DAY, passTime } from '../../server/test/clock';
import { DATABASES } from '../../server/test/databases';
import { useServer } from '../../server/test/use-server';
import { copyRows } from '../src/services/account/join';
import { httpApi } from '../src/services/api/http-api';
import { syncRows } from '../src/services/sync/sync-rows';
import { findHiddenWork, leaveDeleted } from '../src/stores/hidden-work';
import { openRowStore } from '../src/stores/rows/row-store';
import { home } from './homes';
import { memoryDisk } from './memory-disk';

const [POWER, GAS, WATER, READING, NOTE, REMINDER] = Array.from({ length: 6 }, () => randomUUID());

let lastMs = 0;
/** No two saves share a millisecond, as no two of a user's do. */
const clock = () => (lastMs = Math.max(Date.now(), lastMs + 1));

describe.each(DATABASES)('two devices on %s', (kind) => {
  const server = useServer(kind);

  async function device({ signIn }) {
    const store = await openRowStore(memoryDisk(), clock);
    const api = httpApi(server.url).account(signIn);
    const view = store.state.getState;
    const context = () => ({
      rows: store.records,
      view: view(),
      today: '2024-06-01',
      now: new Date(clock()).toISOString(),
      newId: randomUUID,
    });
    return {
      store,
      view,
      sync: () => syncRows(store, api),
      remove: (table, id) => store.edit(deletionOf(store.records, table, id)),
      deleted: () => recentDeletions(store.records, Date.now()).map((deletion) => ({ key: keyOfDeletion(deletion) })),
      run: async (command, input) =>
        store.edit((await answerCommand(command, input, context, ({ choices }) => choices[0])).plan.edits),
    };
  }

  async function setUp() {
    lastMs = 0;
    const client = await register(server);
    const [ann, bob] = [await device(client), await device(client)];
    await ann.store.edit([
      ...home([{ id: POWER, readings: { '2024-01-20': { id: READING, values: 1100 } } }, { id: GAS }, { id: WATER }]),
      insert('note', NOTE, { title: 'Safe', body: 'Code 4711' }),
      insert('reminder', REMINDER, { kind: 'enter', meterIds: [POWER], dayOfMonth: 20, time: '09:00' }),
    ]);
    async function syncBoth() {
      for (const one of [ann, bob, ann]) await one.sync();
    }
    await syncBoth();
    return { client, ann, bob, syncBoth };
  }

  test('a correction that the sending device had not seen is offered again', async () => {
    const { ann, bob, syncBoth } = await setUp();
    const entryOn = (one) => one.view().ledgers.get(POWER).entries[0];
    await bob.store.edit([update('reading', entryOn(bob).reading, { values: ['1110'] })]);
    await ann.run(markSent, [entryOn(ann).reading]);
    expect(doubtAboutSending(entryOn(ann), '2024-06-01')).toBe('sent');
    await syncBoth();
    for (const entry of [ann, bob].map(entryOn)) {
      expect([sentStatusOf(entry.reading), doubtAboutSending(entry, '2024-06-01')]).toEqual(['changed', null]);
    }
    await bob.run(markSent, [entryOn(bob).reading]);
    await syncBoth();
    expect(sentStatusOf(entryOn(ann).reading)).toBe('sent');
  });

  test('each keeps its tick in one reminder, and a list pushed by itself still counts', async () => {
    const { client, ann, bob, syncBoth } = await setUp();
    const tick = (one, meterIds) =>
      one.run(saveReminder, { id: REMINDER, opened: one.view().reminders[0], fields: { meterIds } });
    async function expectMeters(...meterIds) {
      await syncBoth();
      for (const one of [ann, bob]) expect(new Set(one.view().reminders[0].meterIds)).toEqual(new Set(meterIds));
    }
    await tick(ann, [GAS]);
    await tick(bob, [POWER, WATER]);
    await expectMeters(GAS, WATER);

    await client.push(
      change('reminder', { meterIds: [POWER] }, { id: REMINDER, updatedAt: new Date(clock()).toISOString() }),
    );
    await expectMeters(POWER);
    await tick(ann, [POWER, WATER]);
    await expectMeters(POWER, WATER);
    expect((await client.pullAll()).find(({ id }) => id === REMINDER).fields.meterIds).toEqual([POWER, WATER]);
  });

  test('a reading added to a meter that the other deleted is reported, and comes back with the meter', async () => {
    const { ann, bob, syncBoth } = await setUp();
    await ann.store.edit([insert('reading', randomUUID(), { meterId: GAS, takenOn: '2024-02-01', values: ['5'] })]);
    await bob.remove('meter', GAS);
    await bob.remove('meter', POWER);
    await syncBoth();
    const { deletion } = findHiddenWork(ann.store);
    expect(deletion).toMatchObject({ chosen: [{ row: { id: GAS } }], hidden: [{ table: 'reading' }] });

    await ann.run(restoreDeleted, { key: keyOfDeletion(deletion) });
    await syncBoth();
    expect([bob.view().ledgers.get(GAS).entries.length, findHiddenWork(bob.store)]).toEqual([1, undefined]);
  });

  test('an edit of a note that the other had deleted is reported until it is settled, and can be restored', async () => {
    const { ann, bob, syncBoth } = await setUp();
    await bob.remove('note', NOTE);
    await ann.store.edit([update('note', ann.view().notes[0], { body: 'Code 0815' })]);
    await syncBoth();
    await leaveDeleted(ann.store, findHiddenWork(ann.store));
    expect(findHiddenWork(ann.store)).toBeUndefined();
    await ann.run(restoreDeleted, ann.deleted()[0]);
    await syncBoth();
    expect(bob.view().notes).toMatchObject([{ body: 'Code 0815' }]);
  });

  test('a photo can be restored for 30 days, and deleting for good takes it and the text off the server', async () => {
    const { client, ann, bob, syncBoth } = await setUp();
    const { id } = await client.addPhoto(await picture().jpeg().toBuffer(), change('note', {}, { id: NOTE }));
    async function photoStatus() {
      await syncBoth();
      await server.services.photos.purge();
      await client.enter('/auth/login', client.user.email);
      return (await client.get(`/attachments/${id}`)).status;
    }
    await syncBoth();
    await ann.remove('note', NOTE);
    await syncBoth();
    passTime(29.9 * DAY);
    expect(await photoStatus()).toBe(200);
    await bob.run(restoreDeleted, bob.deleted()[0]);
    await syncBoth();
    expect(ann.view().attachments).toMatchObject([{ id }]);

    await ann.remove('note', NOTE);
    await ann.run(deleteForGood, ann.deleted()[0]);
    expect([await photoStatus(), bob.deleted()]).toEqual([404, []]);
    expect(JSON.stringify(await client.pullAll())).not.toMatch(/Safe|Code 4711/);
    await syncBoth();
    expect(findHiddenWork(bob.store)).toBeUndefined();
  });

  test.each([READING, randomUUID()])(
    'a receipt is uploaded though its reading was deleted before sign-in (%#)',
    async (id) => {
      lastMs = 0;
      const local = await openRowStore(memoryDisk());
      const holder = { ownerType: 'reading', ownerId: READING, paymentId: id === READING ? null : id };
      const receipt = insert('attachment', randomUUID(), { ...holder, width: 800, height: 600 });
      await local.edit([
        ...home([{ id: POWER, readings: { '2024-01-20': { id: READING, values: 1100 } } }]),
        insert('payment', id, { meterId: POWER, readingId: READING, paid: true, paidAmount: '60' }),
        receipt,
      ]);
      await local.edit(deletionOf(local.records, 'reading', READING));
      const client = await register(server);
      const ann = await device(client);
      await copyRows(local, ann.store);
      await ann.sync();
      expect((await client.upload(receipt, await picture().jpeg().toBuffer())).status).toBe(200);
      expect((await client.pullAll()).filter(({ table }) => table === 'reading')).toEqual([]);
    },
  );

  test('what was deleted before sign-in is uploaded only once it is restored', async () => {
    lastMs = 0;
    const local = await openRowStore(memoryDisk());
    await local.edit([insert('note', NOTE, { title: 'Private' })]);
    await local.edit(deletionOf(local.records, 'note', NOTE));
    const client = await register(server);
    const ann = await device(client);
    await copyRows(local, ann.store);
    await ann.sync();
    expect([await client.pullAll(), ann.store.queued()]).toEqual([[], []]);

    await ann.run(restoreDeleted, ann.deleted()[0]);
    await ann.sync();
    expect(await client.pullAll()).toMatchObject([{ fields: { title: 'Private' }, deletedAt: null }]);
  });
});
