import { expect, it } from 'vitest';
import { agree, gas, payingWorld, WATER, water } from '../../test/paying-world';
import { indexPhotos, payMeter, toFixed, writePaymentsCsv, writeReadingsCsv } from '..';
import { ledgerOf } from '../../test/run-case';

const settings = { decimalMark: ',', currency: 'EUR' };

async function paidInEveryWay() {
  const world = payingWorld([0, 100, 130], [0, 110]);
  await world.pay(water(100), 60, '2026-01-05', 1);
  await world.pay([water(100), gas(110)], 50.5, '2026-01-20');
  const other = { meterId: WATER, paidOn: '2026-02-01' };
  await world.run(payMeter, { ...other, sum: toFixed('50'), note: '=1+1; "ref"' }, agree);
  await world.run(payMeter, { ...other, sum: toFixed('20'), isRefund: true }, agree);
  return [[...world.view.ledgers.values()], indexPhotos(world.view.attachments)];
}

it('writes each share of each payment, with a note as text', async () => {
  expect(writePaymentsCsv(...(await paidInEveryWay()), settings).split('\r\n')).toEqual([
    '\ufeffPayment;Paid on;Meter;For;Reading date;Paid amount;Currency;Receipts;Note',
    '1;2026-01-05;Water;reading;2024-04-10;60,00;EUR;1;',
    '2;2026-01-20;Water;reading;2024-04-10;40,00;EUR;0;',
    '2;2026-01-20;Gas;reading;2024-04-20;10,50;EUR;0;',
    `3;2026-02-01;Water;advance;;50,00;EUR;0;"'=1+1; ""ref"""`,
    '4;2026-02-01;Water;refund;;-20,00;EUR;0;',
    '',
  ]);
});

it("gives in a reading's row only what was paid for that reading", async () => {
  const [ledgers] = await paidInEveryWay();
  const paidCells = [...writeReadingsCsv(ledgers, settings).matchAll(/;priced;(\w+;[^;]*;[^;]*)/g)].map(
    ([, cells]) => cells,
  );
  expect(paidCells).toEqual(['yes;2026-01-20;100,00', 'no;;', 'yes;2026-01-20;10,50']);
});

it('gives no day for a payment that has none', () => {
  const readings = [{ takenOn: '2024-02-29', values: ['10'], paid: true, paidAmount: '5' }];
  expect(writePaymentsCsv([ledgerOf({ readings })], indexPhotos([]), settings)).toContain(
    '1;;Meter;reading;2024-02-29;5,00;',
  );
});
