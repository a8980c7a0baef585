import { TABLE_NAMES } from '@meters/core';
import { expect, test } from 'vitest';
import formatOne from '../../../../e2e/fixtures/device-format-1.json';
import { memoryDisk, replayLog } from '../../../test/memory-disk';
import { openRowStore } from './row-store';

test('the records of format 1 open whole, with their queue', async () => {
  const { stores } = formatOne.find(({ name }) => name.startsWith('meters-rows-http'));
  const entries = [...replayLog(stores[0].records.map(({ value }) => value)).contents];
  const disk = memoryDisk(entries);
  const store = await openRowStore(disk);

  expect(Object.fromEntries(TABLE_NAMES.map((table) => [table, store.records.allLive(table).length]))).toEqual({
    settings: 1,
    household: 1,
    meter: 1,
    tariff: 1,
    reading: 4,
    payment: 0,
    note: 1,
    attachment: 1,
    reminder: 1,
    template: 1,
  });
  expect(store.queued().map(({ row }) => row.values ?? row.title)).toEqual([
    'Ask about the main valve',
    ['160.5', '30'],
  ]);
  expect([...disk.contents]).toEqual(entries);
});
