import { deletionOf, TABLE_NAMES } from '@meters/core';
import { describe, expect, test, vi } from 'vitest';
import formatOne from '../../../../e2e/fixtures/device-format-1.json';
import withPayments from '../../../../e2e/fixtures/payments-format-1.json';
import { memoryDisk, replayLog } from '../../../test/memory-disk';
import { shownPayments } from '../../../test/shown-payments';
import { openRowStore } from './row-store';

test('the records of format 1 open whole, with their queue', async () => {
  const { stores } = formatOne.find(({ name }) => name.startsWith('meters-rows-http'));
  const entries = [...replayLog(stores[0].records.map(({ value }) => value)).contents];
  const store = await openRowStore(memoryDisk(entries));

  expect(Object.fromEntries(TABLE_NAMES.map((table) => [table, store.records.allLive(table).length]))).toEqual({
    settings: 1,
    household: 1,
    supplier: 0,
    instalmentPlan: 0,
    supplierBill: 0,
    settlement: 0,
    meter: 1,
    tariff: 1,
    reading: 4,
    payment: 1,
    note: 1,
    attachment: 1,
    reminder: 1,
    reminderTick: 0,
    template: 1,
  });
  expect(store.queued().map(({ row }) => row.values ?? row.title)).toEqual([
    ['160.5', '30'],
    'Ask about the main valve',
  ]);
});

describe('the payments of format 1', () => {
  const { entries, onDevice } = withPayments;
  const shownOn = async (disk) => shownPayments((await openRowStore(disk)).state.getState());

  test('show every amount, due, sum paid and receipt as they did', async () => {
    const disk = memoryDisk(entries);
    expect(await shownOn(disk)).toEqual(onDevice);
    expect(await shownOn(disk)).toEqual(onDevice);
    expect(disk.contents.get('format')).toBe('2');
    const readings = [...disk.contents].filter(([key]) => key.startsWith('reading/')).map(([, text]) => text);
    expect(readings.join()).not.toMatch(/paidOn|paymentId/);
    expect(new Set(readings.map((text) => JSON.parse(text).local.paid))).toContain(true);
  });

  test('end the same when the upgrade is cut off after any write', async () => {
    const whole = memoryDisk(entries);
    const write = vi.spyOn(whole, 'write');
    await openRowStore(whole);
    const [writes] = write.mock.calls[0];
    expect(writes.length).toBeGreaterThan(50);
    for (let count = 0; count < writes.length; count++) {
      const disk = memoryDisk(entries);
      await disk.write(writes.slice(0, count));
      expect(await shownOn(disk)).toEqual(onDevice);
      for (const [key, text] of whole.contents) expect(JSON.parse(disk.contents.get(key))).toEqual(JSON.parse(text));
    }
  });

  test('open on a full disk, and the next save stores the upgrade with it', async () => {
    const disk = memoryDisk(entries);
    vi.spyOn(disk, 'write').mockRejectedValueOnce(new Error('full')).mockRejectedValueOnce(new Error('full'));
    const store = await openRowStore(disk);
    expect(shownPayments(store.state.getState())).toEqual(onDevice);
    expect([...disk.contents]).toEqual(entries);

    // Read as format 1, this deletion would take the payment with it.
    const { readingId } = store.records.allLive('payment').find(({ paidAmount }) => paidAmount === '120.00');
    await store.edit(deletionOf(store.records, 'reading', readingId));
    expect((await shownOn(disk)).payments).toEqual(onDevice.payments);
  });
});
