import { fieldGroup, TABLE_NAMES, TABLES } from '@meters/core';
import { expect, test } from 'vitest';
import { randomFrom } from '../../../bench/support/data';
import { retryRefused } from '../../src/services/sync/refused';
import { uploadRefusal } from '../../src/services/sync/uploads';
import { stateOf } from '../../src/stores/rows/record';
import { createFakeServer } from '../fake-server';
import { createDevice } from './device';
import { firstEdits, randomEdits } from './user';

const RUNS = Number(process.env.SYNC_RUNS ?? 200);
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);
const STEPS = 300;
const DAY_MS = 86_400_000;

const heldBy = ({ store }) => TABLE_NAMES.flatMap((table) => store.records.all(table));
const statesOf = (device) =>
  Object.fromEntries(heldBy(device).map(({ table, id, record }) => [`${table}/${id}`, stateOf(table, record)]));

async function createWorld(seed) {
  const random = randomFrom(seed);
  const below = (count) => Math.floor(random() * count);
  const world = { random, below, pick: (items) => items[below(items.length)], serial: 0, stormy: false };
  world.nowMs = Date.UTC(2025, 5, 1);
  const server = createFakeServer({ now: () => world.nowMs });
  server.switches.rowsPerPull = 1 + below(12);
  server.switches.refusal = () =>
    world.stormy && random() < 0.04 ? { code: 'storage-full', message: 'Full' } : undefined;
  const account = server.api.account(await server.api.register({ email: 'a@example.com', password: 'password' }));
  const devices = await Promise.all([-DAY_MS, 0, DAY_MS].map((skewMs) => createDevice(world, account, skewMs)));
  const backups = [await server.backup()];
  /** Each field that a user set, with its stamp and the row as the user then saw it. */
  const writes = [];

  async function save(device, edits) {
    const stampsOf = ({ records }) =>
      edits.map(({ table, id }) => stateOf(table, records.held(table, id)?.record ?? {})?.updatedAt ?? '');
    const before = stampsOf(device.store);
    const saved = await device.attempt(async (store) => (device.undo = await store.edit(edits)));
    const after = stampsOf(device.store);
    for (const [index, { table, id, fields = {}, deleted }] of edits.entries()) {
      const held = device.store.records.held(table, id);
      const values = JSON.parse(JSON.stringify({ ...fields, deleted }));
      const shown = { ...held?.row, deleted: Boolean(held?.row?.deletedAt) };
      if (saved) expect(shown).toMatchObject(values);
      if (after[index] === before[index]) continue;
      expect(after[index] > before[index], 'an edit beats what its author saw').toBe(true);
      if (table === 'attachment' && !before[index]) device.photoIds.push(id);
      const change = held.record.queue.at(-1);
      const set = [...Object.keys(change.fields), ...(change.deletedAt === undefined ? [] : ['deleted'])];
      for (const field of set) writes.push({ table, id, field, stamp: after[index], shown });
    }
  }

  async function step() {
    // A clock that often stands still makes stamps tie.
    world.nowMs += world.pick([0, 0, 1, 60_000, DAY_MS / 8]);
    const device = world.pick(devices);
    const kind = random();
    if (kind < 0.55) await save(device, randomEdits(world, device.store.records));
    else if (kind < 0.6) await save(device, device.undo ?? []);
    else if (kind < 0.93) await device.sync();
    else if (kind < 0.96) await device.attempt(retryRefused);
    else if (kind < 0.985) backups.push(await server.backup());
    else await server.restore(world.pick(backups));
  }

  world.stepsLeft = 0;
  world.meanwhile = async () => {
    if (world.stepsLeft-- > 0 && random() < 0.3) await step();
  };
  await save(devices[0], firstEdits(world));
  return { world, devices, account, writes, step };
}

function checkNoEditIsMissing(writes, { records }) {
  for (const { table, id, field, stamp, shown } of writes) {
    const { row } = records.held(table, id);
    const rivals = writes.filter((other) => other.id === id && other.field === field);
    if (rivals.some((other) => other.stamp > stamp)) continue;
    const final = { ...TABLES[table].defaults, ...row, deleted: row.deletedAt !== null };
    // Of edits with one stamp, one wins whole.
    const groupOf = (values) => fieldGroup(table, field).map((name) => values[name]);
    const latest = rivals.filter((other) => other.stamp === stamp).map((other) => groupOf(other.shown));
    expect(latest, `${table} ${id} ${field} at ${stamp}: ${JSON.stringify(shown)}`).toContainEqual(groupOf(final));
  }
}

async function checkReceipts(devices, account) {
  for (const { row } of devices[0].store.records.all('attachment')) {
    if (row.storagePath) await account.downloadPhoto(row.id, 'full');
    else if (!row.deletedAt)
      expect(devices.map(({ store }) => uploadRefusal(store, row.id))).toContain('too-many-photos');
  }
}

async function simulate(seed) {
  const { world, devices, account, writes, step } = await createWorld(seed);
  world.stormy = true;
  for (world.stepsLeft = STEPS; world.stepsLeft-- > 0;) await step();

  world.stormy = false;
  for (const device of devices) await retryRefused(device.store);
  // Rows, then photos whose rows another device brought, then the server's word of those photos.
  for (let round = 0; round < 4; round++) for (const device of devices) await device.sync();

  const onServer = {};
  for (let page = { more: true }; page.more;) {
    page = await account.pull(page.lastSyncAt);
    for (const { table, id, ...state } of page.rows) onServer[`${table}/${id}`] = state;
  }
  for (const device of devices) {
    expect(device.store.queued()).toEqual([]);
    expect(statesOf(device)).toEqual(onServer);
  }
  checkNoEditIsMissing(writes, devices[0].store);
  await checkReceipts(devices, account);
}

test(`three devices end equal and lose no edit, in ${RUNS} stormy runs`, { timeout: RUNS * 1000 }, async () => {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
    await simulate(seed).catch((error) => {
      error.message = `SYNC_SEED=${seed}: ${error.message}`;
      throw error;
    });
  }
});
