import assert from 'node:assert/strict';
import { TABLE_NAMES } from '@meters/core';
import { test } from 'vitest';
import { retryRefused } from '../../src/services/sync/refused';
import { stateOf } from '../../src/stores/rows/record';
import { checkFiles, checkNoEditIsMissing, checkPayments, checkTexts } from './checks';
import { checkNothingIsFromTheFuture } from './future-changes';
import { checkInstalments } from './suppliers';
import { createWorld, statesOnServer } from './world';

const RUNS = Number(process.env.SYNC_RUNS ?? 200);
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);
const STEPS = 160;

const heldBy = ({ store }) => TABLE_NAMES.flatMap((table) => store.records.all(table));
const statesOf = (device) =>
  Object.fromEntries(heldBy(device).map(({ table, id, record }) => [`${table}/${id}`, stateOf(table, record)]));

async function simulate(seed) {
  const { world, devices, books, step, upgradeAll } = await createWorld(seed);
  world.stormy = true;
  for (world.stepsLeft = STEPS; world.stepsLeft-- > 0;) await step();

  world.stormy = false;
  await upgradeAll();
  for (const device of devices) {
    device.clockErrorMs = 0;
    await retryRefused(device.store);
  }
  // A move to the new account, then rows, then photos whose rows another device brought, then the server's word of those photos.
  for (let round = 0; round < 5; round++) for (const device of devices) await device.sync();

  const { account } = world;
  const onServer = await statesOnServer(account);
  for (const device of devices) {
    assert.deepEqual(device.store.queued(), []);
    assert.deepEqual(statesOf(device), onServer);
  }
  checkNoEditIsMissing(books, onServer);
  checkNothingIsFromTheFuture(onServer);
  await checkFiles(devices, account);
  const view = devices[0].store.state.getState();
  return {
    ...checkPayments(books, view),
    instalments: checkInstalments(books, view),
    keptTexts: checkTexts(books, onServer),
  };
}

async function simulateAll() {
  const checked = { payments: 0, receipts: 0, instalments: 0, keptTexts: 0 };
  const failures = new Map();
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
    const counts = await simulate(seed).catch((error) => void failures.set(seed, error));
    for (const name in counts) checked[name] += counts[name];
  }
  const [first] = failures.values();
  if (first) throw new Error(`SYNC_SEED=${[...failures.keys()].join(', ')}: ${first.message}`, { cause: first });
  // Runs that ended with nothing paid, or with no race for a text, would prove nothing.
  if (RUNS >= 20) assert.ok(Math.min(checked.payments, checked.receipts) > RUNS * 3, JSON.stringify(checked));
  if (RUNS >= 20) assert.ok(checked.instalments > RUNS / 2, JSON.stringify(checked));
  if (RUNS >= 200) assert.ok(checked.keptTexts > RUNS / 50, JSON.stringify(checked));
}

test(
  `three devices end equal and lose no edit, payment or receipt, in ${RUNS} stormy runs`,
  { timeout: RUNS * 1000 + 5000 },
  simulateAll,
);
