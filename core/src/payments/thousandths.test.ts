import { expect, test } from 'vitest';
import { meterId, meterWith } from '../../test/meter-world';
import { idOf } from '../../test/world';
import { hasThousandths, insert } from '..';

const lines = [{ kind: 'fixed', name: '', price: '1.235', per: 'day' }];

test.each([
  ['payment', { paid: true, paidAmount: '1.230' }, false],
  ['payment', { paid: true, paidAmount: '1.235' }, true],
  ['tariff', { validFrom: '2026-01-01', lines, totalRounding: { mode: 'half-up', step: '0.001' } }, true],
])('a %s with %j gives its home thousandths: %s', (table, fields, expected) => {
  const world = meterWith([1]);
  world.save([insert(table, idOf(9), { meterId, ...fields })]);
  expect([idOf(1), idOf(8)].map((home) => hasThousandths(world.view, home))).toEqual([expected, false]);
});
