import { describe, expect, test } from 'vitest';
import { day, idOn, meterId, meterWith, replaced, ROLLED, toValues } from '../../test/meter-world';
import { measurementEdit } from '../commands';
import { update } from '../rows';
import { makeRow } from '../schemas';
import { fitImported } from './fit-imported';

describe.each([
  ['confirmed', (use) => ({ confirmedUse: toValues(use) })],
  ['of format 1', () => ({})],
])('after a sync, an event that is %s', (_, confirmed) => {
  test('needs review behind a second record of the same rollover', () => {
    const world = meterWith([99990, { values: 20, ...ROLLED, ...confirmed(30) }], { rate: '2.5' });
    world.receive(1.5, 25, { ...ROLLED, confirmedUse: ['35'] });
    expect(world.shown()).toEqual(['0.00', '87.50', 'needs-review']);
  });

  test('needs review where a second zone would wrap', () => {
    const world = meterWith([[99990, 500], { values: [20, 550], ...ROLLED, ...confirmed([30, 50]) }], { zoneCount: 2 });
    world.receive(1.5, [99995, 600], { confirmedUse: ['5', '100'] });
    expect(world.shown().at(-1)).toBe('needs-review');
  });

  test('stays sound where it bills less', () => {
    const world = meterWith([99990, { values: 20, ...ROLLED, ...confirmed(30) }]);
    world.receive(1.5, 99995, { confirmedUse: ['5'] });
    expect(world.shown()).toEqual(['0.00', '6.00', '30.00']);
  });

  test('needs review behind a second record of the same replacement, until one is taken back', async () => {
    const world = meterWith([4500, { values: 50, ...replaced(4560, 2), ...confirmed(108) }], { serial: 'NEW' });
    world.receive(1.5, 20, { ...replaced(4560.4, 2), confirmedUse: ['78.4'] });
    expect(world.shown()).toEqual(['0.00', '94.08', 'needs-review']);
    await world.edit(2, 50, replaced(4560, 2), { misfit: 'not-replaced' });
    expect([world.shown().at(-1), world.ledger(meterId).meter.serial]).toEqual(['36.00', 'NEW']);
  });
});

test('what format 1 stored keeps its amounts, even those that it got wrong', async () => {
  const world = meterWith([99990, { values: 25, ...ROLLED }, { values: 20, ...ROLLED }], { rate: '2.5' });
  const amounts = ['0.00', '87.50', '249987.50'];
  expect(world.shown()).toEqual(amounts);
  await world.add(4, 30);
  expect(world.shown()).toEqual([...amounts, '25.00']);
  await world.edit(2, 15);
  expect(world.shown()).toEqual(['0.00', '62.50', '12.50', '25.00']);
});

test('readings from a new meter wait while its replacement needs review', async () => {
  const world = meterWith([4500, { values: 20040, ...replaced(4560, 20000), confirmedUse: ['100'] }, 20140]);
  world.save([update('reading', world.readings()[0], { values: ['4400'] })]);
  await world.add(4, 20240);
  expect([world.asked, world.shown()]).toEqual([[], ['0.00', 'needs-review', 'needs-review', 'needs-review']]);
  await world.remove(2);
  expect(world.shown()).toEqual(['0.00', 'needs-review', 'needs-review']);
  await world.edit(3, 20140, replaced(4560, 20000), { misfit: 'confirm' });
  expect(world.shown()).toEqual(['0.00', '360.00', '120.00']);
});

describe('an import', () => {
  function bring(world, rows) {
    const file = rows.map(([month, values, event]) =>
      makeRow('reading', idOn(month), { meterId, takenOn: day(month), values: toValues(values), ...event }),
    );
    const { added, changed } = fitImported(world.ledger(meterId), file);
    world.save([...added, ...changed].map((reading) => measurementEdit(world.rows, reading)));
    return world.shown();
  }

  test('moves a stored event to the reading that now follows it', () => {
    const replacedMeter = meterWith([4500, { values: 20040, ...replaced(4560, 20000) }]);
    expect(bring(replacedMeter, [[1.5, 20010]])).toEqual(['0.00', '84.00', '36.00']);
    expect(bring(meterWith([99990, { values: 20, ...ROLLED }]), [[1.5, 10]])).toEqual(['0.00', '24.00', '12.00']);
  });

  test('counts a replacement once that both the file and the meter have', () => {
    const stored = () => meterWith([4500, { values: 20, ...replaced(4560, 2) }]);
    expect(bring(stored(), [[3, 50, replaced(4560, 2)]])).toEqual(['0.00', '93.60', '36.00']);
    expect(bring(stored(), [[1.5, 10, replaced(4560, 2)]])).toEqual(['0.00', '81.60', '12.00']);
  });

  test('puts a file’s rollover under review where it would bill more than in the file', () => {
    const file = [
      [1, 99990],
      [3, 20, ROLLED],
    ];
    expect(bring(meterWith([99990, { values: 25, ...ROLLED }]), file)).toEqual(['0.00', '42.00', 'needs-review']);
    expect(bring(meterWith([]), file)).toEqual(['0.00', '36.00']);
  });
});

test('a replacement that two devices recorded needs review, even where it would bill less than was confirmed', async () => {
  const world = meterWith([100, { values: 300, ...replaced(200, 0), confirmedUse: ['400'] }]);
  world.receive(1.5, 150, { ...replaced(200, 0), confirmedUse: ['250'] });
  expect(world.shown()).toEqual(['0.00', '300.00', 'needs-review']);
  await world.edit(2, 300, replaced(200, 0), { misfit: 'not-replaced' });
  expect(world.shown()).toEqual(['0.00', '300.00', '180.00']);
});

test('a replacement outlasts its reading where another device has counted on from that reading', async () => {
  const world = meterWith([4500, { values: 20040, ...replaced(4560, 20000) }]);
  await world.remove(2);
  world.receive(3, 20140, { confirmedUse: ['100'] });
  expect(world.shown()).toEqual(['0.00', '240.00']);
});
