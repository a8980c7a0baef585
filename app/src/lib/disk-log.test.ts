import fc from 'fast-check';
import { expect, test } from 'vitest';
import { memoryDisk, replayLog } from '../../test/memory-disk';
import { logPages } from './disk-log';

const entries = (count) => Array.from({ length: count }, (_, index) => [`note/${index}`, '{}']);

test('a log amounts to what a key-value store holds after the same writes', () => {
  const key = fc.nat(150).map((number) => `note/${number}`);
  const value = fc.option(fc.string({ unit: 'binary' }).map((text) => JSON.stringify(`${text}\n\r\u2028`)));
  const saves = fc.array(fc.array(fc.tuple(key, value), { maxLength: 250, size: 'max' }), { maxLength: 4 });
  fc.assert(
    fc.property(saves, (writes) => {
      const disk = memoryDisk();
      writes.forEach(disk.write);
      const { contents, reader } = replayLog(writes.flatMap(logPages));
      expect(contents).toEqual(disk.contents);
      expect(replayLog(reader.freshPages()).contents).toEqual(disk.contents);
    }),
    { numRuns: 30 },
  );
});

test.each([0, 1, 100, 5000])('a fresh log of %i entries needs no rewrite', (count) => {
  expect(replayLog(logPages(entries(count))).reader.isWasteful()).toBe(false);
});

test('a log that holds each entry twice, or each on its own page, needs a rewrite', () => {
  expect(replayLog(logPages([...entries(500), ...entries(500)])).reader.isWasteful()).toBe(true);
  expect(replayLog(entries(500).flatMap((entry) => logPages([entry]))).reader.isWasteful()).toBe(true);
});
