import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  GAS,
  monthEnd,
  monthly,
  OTHER_SUPPLIER,
  planOf,
  POWER,
  readingId,
  SUPPLIER,
  supplierWorld,
} from '../../test/supplier-world';
import { idOf } from '../../test/world';
import {
  acceptBill,
  AFTER_ALL,
  balanceOf,
  CENT,
  costSubject,
  courseOf,
  daysBetween,
  deleteMeter,
  deletePayment,
  deleteReading,
  deleteSupplier,
  figureOf,
  insert,
  isLiveAccount,
  netOwed,
  ONE,
  outlookOf,
  payeeOf,
  payInstalments,
  payMeter,
  payReadings,
  restoreDeleted,
  saveInstalmentPlan,
  saveReading,
  settleYear,
  sum,
  sumOfAmounts,
  toDecimal,
  totalAmount,
  totalPaid,
  yearEndingOn,
} from '..';

const act = fc.record({
  kind: fc.nat(12),
  meterId: fc.constantFrom(POWER, GAS),
  supplierId: fc.constantFrom(SUPPLIER, SUPPLIER, OTHER_SUPPLIER),
  month: fc.integer({ min: 1, max: 14 }),
  figure: fc.integer({ min: 1, max: 400 }),
  isOn: fc.boolean(),
});

async function perform(world, { kind, meterId, supplierId, month, figure, isOn }) {
  const choose = ({ choices }) => choices[figure % choices.length];
  const run = (command, input) => world.run(command, input, choose);
  const day = monthEnd(month);
  const paid = { paidOn: day, sum: BigInt(figure) * ONE, isRefund: isOn };
  const reading = { meterId, readingId: readingId(meterId, day) };
  const acts = [
    () => run(saveReading, { ...reading, takenOn: day, values: [`${month * 50 + (figure % 40)}`] }),
    () => run(deleteReading, reading),
    () => run(payReadings, { readingIds: [reading.readingId], ...paid }),
    () => run(payMeter, { meterId, ...paid }),
    () => run(payMeter, { meterId: supplierId, ...paid }),
    () => run(payInstalments, { supplierId, months: [day.slice(0, 7)] }),
    () => run(deletePayment, { paymentId: world.payments()[figure % 5]?.id }),
    () =>
      world.supply({ id: supplierId, joiningIds: isOn ? [meterId] : [], leavingIds: isOn ? [] : [meterId] }, choose),
    () => run(saveInstalmentPlan, { supplierId, id: idOf(500 + figure), terms: planOf(figure, day) }),
    () => (isOn ? run(deleteSupplier, supplierId) : run(restoreDeleted, { key: `supplier/${supplierId}` })),
    () => run(settleYear, { supplierId, lastDay: day, payment: figure % 2 ? paid : undefined }),
    async () => {
      await world.bill(`${figure}.37`, {
        id: idOf(900 + month),
        firstDay: monthEnd(month - 1),
        lastDay: day,
        meterIds: [POWER, GAS],
      });
      await run(acceptBill, idOf(900 + month));
    },
    () => figure < 60 && run(deleteMeter, meterId),
  ];
  await acts[kind]();
}

function checkOneBalance(world) {
  const meters = [...world.view.ledgers.values()];
  const accounts = world.view.accounts.filter(isLiveAccount);
  const amounts = sum(meters.map(({ entries }) => totalAmount(entries)));
  const adjustments = sumOfAmounts(accounts.flatMap((account) => account.adjustments));
  const wasWith = ({ id }) =>
    meters.some(({ meter }) => [meter, ...meter.pastSuppliers].some(({ supplierId }) => supplierId === id));
  // A deleted supplier that has no meter left has nothing to pass its payments to.
  const counted = world.payments().filter(
    ({
      parts: [
        {
          ledger: { account },
        },
      ],
    }) => !account || isLiveAccount(account) || wasWith(account.supplier),
  );
  const owed = amounts + adjustments - totalPaid(counted);

  // A meter's history and a supplier's page; Home, Payments and the proof; Statistics.
  expect(sum([...new Set(world.ledgers().map(payeeOf))].map(netOwed))).toBe(owed);
  const open = world
    .ledgers()
    .map(balanceOf)
    .map(({ standings, due, credit }) => sum(standings.map(({ deferred }) => deferred)) + due - credit);
  if (
    accounts.every(({ plans, adjustments: own }) => plans.length === 0 || own.length === 0) &&
    counted.every(({ total }) => total > 0n)
  ) {
    expect(sum(open)).toBe(owed);
  }
  expect(figureOf(costSubject(meters), { from: '2000-01-01', to: '2030-01-01' }, 'reading')?.total ?? 0n).toBe(
    amounts + adjustments,
  );

  // The statements follow on from each other, and the chart ends at Home's answer.
  for (const account of accounts) {
    const ends = [...account.settlements.map(({ lastDay }) => lastDay), AFTER_ALL];
    const years = ends.map((day) => yearEndingOn(account, day, day < world.today ? day : world.today));
    years.forEach(({ opening, meters: periods, adjustments: parts, shares, closing }, index) => {
      expect(opening + sumOfAmounts([...periods, ...parts]) - sum(shares.map(({ paid }) => paid))).toBe(closing);
      expect(years[index + 1]?.opening ?? netOwed(account.ledger)).toBe(closing);
    });
    const outlook = outlookOf(account, world.today);
    const { cost, paid } = courseOf(account, outlook, world.today).at(-1);
    if (outlook.result) expect(cost.expected - paid).toBe(outlook.result.expected);
  }
}

test('every screen’s balance is the amounts and adjustments less the payments', async () => {
  await fc.assert(
    fc.asyncProperty(fc.boolean(), fc.array(act, { minLength: 5, maxLength: 16 }), async (hasPlan, acts) => {
      const world = supplierWorld({ power: monthly(50, 8), gas: monthly(50, 6), today: '2024-03-01' });
      await world.supply({ plan: hasPlan ? planOf(70) : null });
      for (const one of acts) {
        await perform(world, one);
        checkOneBalance(world);
      }
    }),
    { numRuns: 60 },
  );
}, 60_000);

test('paying the even instalment ends within its rounding when use follows the forecast', async () => {
  const whole = (min, max) => fc.integer({ min, max });
  const home = fc.record({
    perDay: whole(1, 40),
    cents: whole(5, 90),
    fee: whole(0, 200),
    monthsRead: whole(2, 11),
    first: whole(5, 300),
  });
  await fc.assert(
    fc.asyncProperty(home, async ({ perDay, cents, fee, monthsRead, first }) => {
      const valueOn = (month) => perDay * daysBetween(monthEnd(0), monthEnd(month));
      const lines = [
        { name: '', kind: 'unit', price: `${cents / 100}` },
        { name: '', kind: 'fixed', price: `${fee}`, per: 'year' },
        { name: '', kind: 'percent', percent: '19' },
      ];
      const world = supplierWorld({
        tariff: { cycle: { months: 12, billedOn: '2023-12-31' }, lines },
        power: Object.fromEntries(
          Array.from({ length: monthsRead + 1 }, (_, month) => [monthEnd(month), valueOn(month)]),
        ),
        today: monthEnd(monthsRead),
      });
      await world.supply({ plan: planOf(first) });
      const { even } = world.outlook();
      const terms = planOf(toDecimal(even.amount), even.day);
      await world.run(saveInstalmentPlan, { supplierId: SUPPLIER, id: idOf(50), terms }, { 'unusual-payment': 'save' });

      world.today = monthEnd(12);
      world.save([insert('reading', idOf(51), { meterId: POWER, takenOn: world.today, values: [`${valueOn(12)}`] })]);
      await world.run(payInstalments, {
        supplierId: SUPPLIER,
        months: world.outlook().unpaid.map(({ month }) => month),
      });
      const owed = netOwed(world.account().ledger);
      expect(owed).toBeLessThanOrEqual(2n * CENT);
      if (even.amount > 0n) expect(owed).toBeGreaterThan(-BigInt(12 - monthsRead) * ONE - 2n * CENT);
    }),
    { numRuns: 60 },
  );
}, 60_000);
