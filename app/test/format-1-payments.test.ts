import { listPayments, toMoney } from '@meters/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import fixture from '../../e2e/fixtures/payments-format-1.json';
import * as liftPayments from '../../server/src/migrations/005-payments';
import { at, change, PASSWORD, register } from '../../server/test/client';
import { DATABASES } from '../../server/test/databases';
import { accountWithRowsOf, copyOfData } from '../../server/test/frozen-data';
import { startTestServer } from '../../server/test/start-server';
import { useServer } from '../../server/test/use-server';
import { httpApi } from '../src/services/api/http-api';
import { syncRows } from '../src/services/sync/sync-rows';
import { openRowStore } from '../src/stores/rows/row-store';
import { home } from './homes';
import { memoryDisk } from './memory-disk';
import { shownPayments } from './shown-payments';

// Release 1.0 wrote this folder and `fixture`: one account on a server, and on a phone with unsent edits. The fixture
// also has what that release showed on the phone, from the server, and after the two had synced. Never rewrite them.
const DATA = 'payments-1.0.0';

async function synced(server, email, entries = []) {
  const api = httpApi(server.url);
  const account = api.account(await api.login({ email, password: PASSWORD }));
  const store = await openRowStore(memoryDisk(entries));
  await syncRows(store, account);
  return { account, store, view: store.state.getState() };
}

test('an upgraded server and phone show what release 1.0 did, before and after they sync', async () => {
  const server = await startTestServer({ DATA_DIR: await copyOfData(DATA) });
  onTestFinished(server.stop);
  const shownBy = async (entries) => shownPayments((await synced(server, 'home@example.com', entries)).view);
  expect(await shownBy([])).toEqual(fixture.onServer);
  expect(await shownBy(fixture.entries)).toEqual(fixture.afterSync);

  const { account, view } = await synced(server, 'home@example.com');
  expect(shownPayments(view)).toEqual(fixture.afterSync);
  for (const { id } of view.attachments.filter(({ storagePath }) => storagePath)) {
    expect((await account.downloadPhoto(id, 'full')).length).toBeGreaterThan(100);
  }
});

describe.each(DATABASES)('on %s', (kind) => {
  const server = useServer(kind);

  test('the migration keeps every figure, and a phone still in format 1 can push its queue', async () => {
    const { phone, lastSyncAt } = await accountWithRowsOf(DATA, server);
    await server.services.db.transaction().execute(liftPayments.up);
    expect(shownPayments((await synced(server, phone.user.email)).view)).toEqual(fixture.onServer);
    const countPayments = async (since) =>
      (await phone.pullAll(since)).filter(({ table }) => table === 'payment').length;
    expect(await countPayments(lastSyncAt)).toBe(await countPayments());
    const own = (table) =>
      server.services.db.selectFrom(table).selectAll().where('user_id', '=', phone.user.id).execute();
    const bytes = (await own('synced_row')).reduce((total, row) => total + row.json_bytes + row.file_bytes, 0);
    expect(await own('account_state')).toMatchObject([{ used_bytes: bytes }]);

    const queue = fixture.entries.flatMap(([key, text]) => {
      const [table, id] = key.split('/');
      return (JSON.parse(text).queue ?? []).map((queued) => ({ table, id, ...queued }));
    });
    expect(await phone.push(...queue)).toEqual([]);
    expect(shownPayments((await synced(server, phone.user.email, fixture.entries)).view)).toEqual(fixture.afterSync);
  });

  test('a script that states no format pays by `paid`, and cannot touch another payment', async () => {
    const script = await register(server);
    const edits = home([{ tariffs: { '2024-01-01': 2 }, readings: { '2024-01-01': 0, '2024-02-01': 10 } }]);
    const reading = { table: 'reading', id: edits.at(-1).id };
    const paid = async () =>
      listPayments([...(await synced(server, script.user.email)).view.ledgers.values()]).map(({ total }) =>
        toMoney(total),
      );

    await script.push({ ...reading, fields: { paid: true }, updatedAt: at(1) });
    await script.push(...edits.map((edit) => ({ ...edit, updatedAt: at(0) })));
    expect(await paid()).toEqual(['20.00']);
    expect(
      await script.push(
        { ...reading, fields: { paidAmount: 'ten' }, updatedAt: at(2) },
        change('payment', { paid: false }),
        { ...reading, fields: { paidAmount: '15' }, updatedAt: at(2) },
      ),
    ).toMatchObject([
      { message: expect.stringContaining('paidAmount') },
      { message: expect.stringContaining('format') },
    ]);
    expect(await paid()).toEqual(['15.00']);
    await script.push({ ...reading, fields: { paid: false }, updatedAt: at(3) });
    expect(await paid()).toEqual([]);
  });
});
