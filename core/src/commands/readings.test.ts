import { describe, expect, test } from 'vitest';
import { day, idOn, meterId, meterWith, replaced, ROLLED } from '../../test/meter-world';
import { recentDeletions } from '../deleted';
import { dialOn, hasRolledOver } from '../ledger';
import { update } from '../rows';
import { toFixed } from '../values';
import { chooseFeeBasis, deleteReading, preferReading, saveReading, saveReadings } from '.';

const use = (...quantities) => quantities.map((quantity) => toFixed(String(quantity)));
const kinds = (world) => world.asked.map(({ kind }) => kind);

describe('a replacement', () => {
  const history = [4400, 4500, { values: 20040, ...replaced(4560, 20000) }, 20140];

  test('passes to the next reading when its own is deleted', async () => {
    const world = meterWith(history, { serial: 'NEW' });
    await world.remove(3);
    expect(world.shown()).toEqual(['0.00', '120.00', '240.00']);
    expect(world.asked[0].effects).toMatchObject({ moved: 1, before: toFixed('120'), after: toFixed('240') });
    expect([2, 4].map((month) => dialOn(world.ledger(meterId), day(month)).serial)).toEqual(['OLD', 'NEW']);
  });

  test('goes with the last reading, and the meter has its old serial again', async () => {
    const world = meterWith(history.slice(0, 3), { serial: 'NEW' });
    await world.remove(3);
    expect(world.ledger(meterId).meter.serial).toBe('OLD');
  });

  test('takes in the use of a deleted reading before it', async () => {
    const world = meterWith(history);
    await world.remove(2);
    expect(world.shown()).toEqual(['0.00', '240.00', '120.00']);
  });

  test('passes to a reading under review that it makes sound', async () => {
    const world = meterWith([...history.slice(0, 3), 20030, 20140]);
    await world.remove(3);
    expect(world.shown()).toEqual(['0.00', '120.00', '108.00', '132.00']);
  });

  test('that is typed again before itself counts once', async () => {
    const world = meterWith([4500, { values: 50, ...replaced(4560, 2) }], { serial: 'NEW', digitCapacity: 6 });
    await world.add(1.5, 20, { ...replaced(4560.4, 2), newDial: { serial: null, digitCapacity: 5 } });
    expect(world.shown()).toEqual(['0.00', '94.08', '36.00']);
    expect(kinds(world)).toEqual(['effects']);
    expect(world.ledger(meterId).meter).toMatchObject({ serial: 'NEW', digitCapacity: 6 });
  });

  test.each([
    ['before', ['0.00', '12.00', '30.00'], ['OLD', 'MIDDLE', 'MIDDLE']],
    ['both', ['0.00', '12.00', '174.00'], ['OLD', 'MIDDLE', 'NEW']],
  ])('with other figures before it is asked about: %s', async (time, amounts, serials) => {
    const world = meterWith([100, { values: 30, ...replaced(120, 0) }], { serial: 'NEW' });
    const newDial = { serial: 'MIDDLE', digitCapacity: 5 };
    await world.add(1.5, 5, { ...replaced(105, 0), newDial }, { 'replacement-time': time });
    expect(world.shown()).toEqual(amounts);
    expect([1, 1.5, 2].map((month) => dialOn(world.ledger(meterId), day(month)).serial)).toEqual(serials);
  });

  test.each([
    [4530, ['36.00', '84.00']],
    [20010, ['84.00', '36.00']],
  ])('goes to whichever reading follows it when %d is back-dated', async (value, amounts) => {
    const world = meterWith(history);
    await world.add(2.5, value);
    expect(world.shown().slice(2, 4)).toEqual(amounts);
  });

  test('is asked about where a back-dated value fits both meters', async () => {
    const world = meterWith([100, { values: 300, ...replaced(200, 0) }]);
    const { question } = await world.add(1.5, 150);
    expect(question.outcomes).toEqual({
      after: { own: use(50), next: use(350) },
      before: { own: use(250), next: use(150) },
    });
  });

  test('stays in its interval when its reading is moved past the next', async () => {
    const world = meterWith(history);
    await world.edit(3, 20200, { takenOn: day(5), ...replaced(4560, 20000) });
    expect(world.shown()).toEqual(['0.00', '120.00', '240.00', '72.00']);
  });

  test('that is switched off may have come later, or never', async () => {
    const world = meterWith(history, { serial: 'NEW' });
    await world.edit(3, 4540, {}, { 'replacement-time': 'after' });
    expect(world.shown()).toEqual(['0.00', '120.00', '48.00', '192.00']);
    expect(world.ledger(meterId).meter.serial).toBe('NEW');
    await world.edit(4, 4600);
    expect(world.shown().at(-1)).toBe('72.00');
    expect(world.ledger(meterId).meter.serial).toBe('OLD');
  });

  test('follows an old meter that had rolled over', async () => {
    const world = meterWith([99990]);
    await world.add(2, 7, { ...replaced(15, 0), newDial: { serial: null, digitCapacity: 6 } }, { misfit: 'rollover' });
    expect(world.ledger(meterId).entries[1].consumption).toEqual(use(32));
    await world.add(1.5, 10, {});
    expect(world.shown()).toEqual(['0.00', '24.00', '14.40']);
  });

  test.each([
    [4, 9998],
    [6, 999998],
  ])('follows an old and a new meter that both rolled over, the new one at %i digits', async (digitCapacity, start) => {
    const world = meterWith([99990]);
    await world.add(2, 7, { ...replaced(15, start), newDial: { serial: null, digitCapacity } }, { misfit: 'rollover' });
    expect(world.ledger(meterId).entries[1].consumption).toEqual(use(25 + 9));
    await world.add(1.5, 10, {}, { 'replacement-time': 'after' });
    expect(world.shown()).toEqual(['0.00', '24.00', '16.80']);
    await world.remove(1.5);
    expect(world.shown()).toEqual(['0.00', '40.80']);
  });

  test('leaves nothing to restore when its reading is moved past the next one', async () => {
    const world = meterWith(history);
    await world.edit(3, 20200, { takenOn: day(5) });
    expect(world.shown()).toEqual(['0.00', '120.00', '240.00', '72.00']);
    expect(recentDeletions(world.rows, Date.parse(world.today))).toEqual([]);
  });

  test('is confirmed again, with both figures, before it bills more', async () => {
    const world = meterWith(history.slice(1));
    const { question } = await world.edit(1, 4450);
    expect(question).toMatchObject({
      problem: 'more-use',
      confirmed: { use: use(100) },
      outcomes: { confirm: { use: use(150) } },
    });
    await world.edit(1, 4450, {}, { misfit: 'confirm' });
    expect(world.shown()).toEqual(['0.00', '180.00', '120.00']);
  });

  test('cannot join another, so a deletion between two says what becomes of the use', async () => {
    const world = meterWith([100, { values: 90, ...replaced(150, 0) }, { values: 5, ...replaced(120, 0) }]);
    const { question } = await world.run(deleteReading, { meterId, readingId: idOn(2) });
    expect(question).toMatchObject({ kind: 'changed-use', before: use(175), after: use(25) });
  });
});

describe('a rollover', () => {
  const rolled = (fields = {}) => meterWith([99990, { values: 20, ...ROLLED }], { rate: '2.5', ...fields });

  test('leaves no room for a back-dated value beyond it', async () => {
    const world = rolled();
    const { question } = await world.add(1.5, 25);
    expect(question).toMatchObject({
      problem: 'between',
      choices: ['replaced', 'reset', 'previous-wrong', 'next-wrong'],
    });
    expect(world.shown()).toEqual(['0.00', '75.00']);
  });

  test.each([
    [99995, ['12.50', '62.50'], [false, true]],
    [10, ['50.00', '25.00'], [true, false]],
  ])('goes to whichever reading follows it when %d is back-dated', async (value, amounts, flags) => {
    const world = rolled();
    await world.add(1.5, value);
    expect(world.shown().slice(1)).toEqual(amounts);
    expect(
      world
        .readings()
        .slice(1)
        .map(({ rollover }) => rollover),
    ).toEqual(flags);
    await world.remove(1.5);
    expect(world.shown()).toEqual(['0.00', '75.00']);
  });

  test('is not offered between two readings that have none', async () => {
    const world = meterWith([100, 300]);
    expect((await world.add(1.5, 350)).question).toMatchObject({ problem: 'higher', choices: ['next-wrong'] });
    expect((await world.add(1.5, 50)).question.choices).toEqual(['replaced', 'reset', 'previous-wrong']);
  });

  test('of one zone does not let a second zone wrap', async () => {
    const world = meterWith([[99990, 500], { values: [20, 550], ...ROLLED }], { zoneCount: 2 });
    for (const { question } of [await world.edit(2, [20, 450]), await world.edit(1, [99990, 600])]) {
      expect(question).toMatchObject({
        confirmed: { use: use(30, 50) },
        outcomes: { rollover: { use: use(30, 99950) } },
      });
    }
    expect((await world.add(1.5, [99995, 600])).question.problem).toBe('between');
  });

  test.each([
    ['its own value is mended', (world) => world.edit(2, 99995)],
    ['the value before is mended', (world) => world.edit(1, 10)],
    ['the reading before is deleted', (world) => world.remove(1)],
  ])('loses its flag when %s', async (_, change) => {
    const world = rolled();
    await change(world);
    expect(world.readings().at(-1)).toMatchObject({ rollover: false, rolloverDigits: null });
  });

  test('is confirmed again once the meter’s digits are corrected', async () => {
    const world = meterWith([99990], { digitCapacity: 6, rate: '2.5' });
    await world.add(2, 20, {}, { misfit: 'rollover' });
    await world.add(3, 50);
    expect(world.shown()[1]).toBe('2250075.00');
    world.save([update('meter', world.ledger(meterId).meter, { digitCapacity: 5 })]);
    await world.edit(2, 20, {}, { misfit: 'rollover' });
    expect(world.shown()).toEqual(['0.00', '75.00', '75.00']);
  });

  test('is offered at the digits that the counter shows, and the meter then has that many', async () => {
    const world = meterWith([99990], { digitCapacity: 6, rate: '2.5' });
    await world.add(2, 20, {}, { misfit: 'rollover-other-digits' });
    expect([world.shown()[1], world.ledger(meterId).meter.digitCapacity]).toEqual(['75.00', 5]);
  });

  test('whose drop another device has removed is not shown', () => {
    const world = rolled();
    expect(hasRolledOver(world.ledger(meterId).meter, world.ledger(meterId).entries[1])).toBe(true);
    world.save([update('reading', world.readings()[0], { values: ['10'] })]);
    expect(hasRolledOver(world.ledger(meterId).meter, world.ledger(meterId).entries[1])).toBe(false);
  });
});

describe('a lower value', () => {
  test('is offered each explanation that fits, with its consumption', async () => {
    const world = meterWith([[1000, 500]], { zoneCount: 2, digitCapacity: 4 });
    expect((await world.add(2, [400, 1100])).question.choices).toEqual([
      'replaced',
      'reset',
      'previous-wrong',
      'rollover',
    ]);
    await world.add(2, [550, 1100], {}, { misfit: 'swapped' });
    expect(world.asked[0].outcomes).toMatchObject({
      rollover: { use: use(9550, 600) },
      swapped: { use: use(100, 50) },
    });
    expect(world.readings()[1].values).toEqual(['1100', '550']);
  });

  test('may be a reset, which keeps the device and moves like a replacement', async () => {
    const world = meterWith([380], { serial: 'H-1' });
    expect((await world.add(2, 35, {}, { misfit: 'reset' })).refusal).toMatchObject({
      kind: 'needs-figures',
      change: 'reset',
    });
    await world.add(2, 35, { replacement: { oldFinal: ['412'], newStart: ['0'], reset: true } });
    await world.add(3, 90);
    expect(world.shown()).toEqual(['0.00', '80.40', '66.00']);
    await world.remove(2);
    expect(world.shown()).toEqual(['0.00', '146.40']);
    expect(dialOn(world.ledger(meterId), day(1)).serial).toBe('H-1');
  });
});

describe('a likely slip', () => {
  test.each(['0225-01-01', '0026-01-01', '1969-12-31', '2027-01-01'])('the date %s is refused', async (takenOn) => {
    expect((await meterWith([]).add(1, 5, { takenOn })).refusal.kind).toBe('bad-date');
  });

  test('a date over two years from its nearest neighbour is asked about', async () => {
    const world = meterWith([100]);
    expect((await world.add(2, 90, { takenOn: '2016-01-01' })).question).toMatchObject({ kind: 'far-date', years: 10 });
    await world.add(2, 90, { takenOn: '2024-01-01' });
    expect(kinds(world)).toEqual(['effects']);
  });

  test.each([
    [[12000], 121000, { longer: '121000', shorter: '12000' }],
    [[9990], 10020, undefined],
    [[0], 150, undefined],
    [[0, 31], 199, { daily: toFixed('6'), usual: toFixed('1') }],
    [[0, 31], 171, undefined],
  ])('after %j, the value %d', async (history, value, sign) => {
    const world = meterWith(history, { digitCapacity: 6 });
    expect((await world.add(history.length + 1, value)).question?.sign).toEqual(sign);
  });
});

describe('with another device', () => {
  test('a duplicate that is chosen takes over the replacement of the one that counted', async () => {
    const world = meterWith([4500, { values: 20040, ...replaced(4560, 20000) }, 20140]);
    const readingId = world.receive(2, 20045, { enteredAt: '2020-01-01T00:00:00.000Z' });
    await world.run(preferReading, { meterId, readingId }, { effects: 'save' });
    expect(world.shown()).toEqual(['0.00', 'duplicate', '126.00', '114.00']);
    await world.remove(2);
    expect(world.shown()).toEqual(['0.00', '126.00', '114.00']);
  });

  test('a form that changed no figure keeps a correction that came meanwhile', async () => {
    const world = meterWith([100, 200]);
    const opened = world.readings()[1];
    world.save([update('reading', opened, { values: ['210'] })]);
    await world.edit(2, 200, { opened });
    expect(world.readings()[1].values).toEqual(['210']);
  });

  test('a correction brings back a reading that was deleted meanwhile', async () => {
    const world = meterWith([100, 200]);
    await world.remove(2);
    await world.edit(2, 210);
    expect(world.shown()).toEqual(['0.00', '132.00']);
  });

  test('the fee basis can be chosen on its own', async () => {
    const world = meterWith([100, 200], { fixedFee: '15' });
    world.receive(2.5, 210);
    await world.run(chooseFeeBasis, { meterId }, { 'fee-basis': 'month' });
    expect(world.shown()).toEqual(['0.00', '135.00', '12.00']);
  });
});

test('an edit says how far it moves other amounts, and how many readings will need review', async () => {
  const world = meterWith([100, 200, 300]);
  await world.edit(2, 190);
  const effects = { moved: 1, movedPaid: 0, before: toFixed('120'), after: toFixed('132'), underReview: 0 };
  expect(world.asked).toMatchObject([{ kind: 'effects', effects }]);

  const twice = meterWith([500, { values: 90, ...replaced(550, 0) }, { values: 5, ...replaced(120, 0) }]);
  await twice.run(deleteReading, { meterId, readingId: idOn(2) }, { 'changed-use': 'go-on' });
  expect(twice.asked).toMatchObject([{ after: null }, { effects: { underReview: 1 } }]);
});

test('of several readings, all are saved or none', async () => {
  const world = meterWith([100]);
  const good = { meterId, readingId: idOn(2), takenOn: day(2), values: ['110'] };
  const { refusal } = await world.run(saveReadings, [good, { ...good, meterId: idOn(9), readingId: idOn(3) }]);
  expect([refusal.kind, world.shown()]).toEqual(['meter-gone', ['0.00']]);
  await world.run(saveReading, good);
  expect([world.asked, world.shown()]).toEqual([[], ['0.00', '12.00']]);
});
