import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ledgerOf } from '../../test/run-case';
import { changeLedger, findEntry, totalAmount } from '../ledger';
import { makeRow } from '../schemas';
import { addDays, ONE, sum, toMoney } from '../values';
import { balanceOf, differenceOf, standingOf, totalDue } from './balance';
import { handOverPayment, payOne, payTogether, pinPayments, unpaidFields } from './edits';
import { indexPhotos, photosOfReadings } from './photos';

const tariffs = [{ validFrom: '2020-01-01', zoneRates: ['1'] }];
const dayOf = (value) => addDays('2024-01-01', value);
/** One unit a day at a price of 1, so a reading's value is also its date and its id. */
const at = (value, fields = {}) => ({ id: `r${value}`, takenOn: dayOf(value), values: [`${value}`], ...fields });
const paid = (paidAmount, fields = {}) => ({ paid: true, paidOn: '2025-01-01', paidAmount, ...fields });
const meterWith = (...readings) => ledgerOf({ tariffs, readings });
const duesOf = (ledger) => balanceOf(ledger).standings.map(({ due }) => toMoney(due));
const photo = (id, ownerId, paymentId = null) =>
  makeRow('attachment', id, { ownerType: 'reading', ownerId, paymentId, width: 1, height: 1 });

const edited = (rows, edits) => rows.map((row) => ({ ...row, ...edits.find(({ id }) => id === row.id)?.fields }));
const readingsOf = (ledger) => ledger.entries.map(({ reading }) => reading);
const withEdits = (ledger, edits) => changeLedger(ledger, { readings: edited(readingsOf(ledger), edits) });
const contextOf = (ledgers, photos = []) => ({
  photos: indexPhotos(photos),
  liveReading: (id) => ledgers.flatMap(readingsOf).find((reading) => reading.id === id),
});
const shownOn = (ledger, id, photos) =>
  photosOfReadings(indexPhotos(photos), [findEntry(ledger, id).reading]).map((shown) => shown.id);

function remove(ledger, id, photos = [], others = []) {
  const handover = handOverPayment(ledger, findEntry(ledger, id), contextOf([ledger, ...others], photos));
  const after = withEdits(changeLedger(ledger, { removedIds: [id] }), handover.readings);
  return { after, heir: handover.heir, photos: edited(photos, handover.photos) };
}

function backDate(ledger, value) {
  const after = changeLedger(ledger, {
    readings: [makeRow('reading', `r${value}`, { meterId: 'meter', ...at(value) })],
  });
  return withEdits(after, pinPayments(ledger, after));
}

describe('a balance', () => {
  it('leaves the rest of a part payment due on its reading', () => {
    const ledger = meterWith(at(0), at(100, paid('60')), at(150));
    expect(duesOf(ledger)).toEqual(['0.00', '40.00', '50.00']);
    expect(differenceOf(standingOf(ledger, ledger.entries[1]))).toBe(40n * ONE);
  });

  it('covers the oldest dues with a surplus, and shows the rest as credit', () => {
    expect(duesOf(meterWith(at(0), at(10), at(30), at(40, paid('25'))))).toEqual(['0.00', '0.00', '15.00', '0.00']);
    expect(balanceOf(meterWith(at(0), at(10), at(20, paid('25'))))).toMatchObject({ due: 0n, credit: 5n * ONE });
  });

  it("keeps one meter's credit off another's dues", () => {
    expect(totalDue([meterWith(at(0), at(10, paid('50'))), meterWith(at(0), at(30))])).toBe(30n * ONE);
  });

  it('holds a payment with no tariff until it has a price', () => {
    const ledger = ledgerOf({
      tariffs: [{ validFrom: dayOf(15), zoneRates: ['1'] }],
      readings: [at(0), at(10, paid('10')), at(20)],
    });
    expect(balanceOf(ledger)).toMatchObject({ due: 10n * ONE, credit: 0n });
  });

  it('counts a payment on a duplicate towards the reading that replaced it', () => {
    expect(balanceOf(meterWith(at(0), at(10, { id: 'a', ...paid('10') }), at(10, { id: 'b' }))).due).toBe(0n);
  });

  it.each(['200', null])('makes nothing due when a reading is back-dated under a payment of %s', (amount) => {
    expect(duesOf(backDate(meterWith(at(100), at(300, paid(amount))), 200))).toEqual(['0.00', '0.00', '0.00']);
  });
});

describe('paying', () => {
  it('adds the rest to a part payment', () => {
    const ledger = meterWith(at(0), at(100, paid('60')));
    const { readings } = payOne(balanceOf(ledger).dues[0], '2025-02-01', 40n * ONE);
    expect(readings[0].fields).toMatchObject({ paidAmount: '100.00', paidOn: '2025-02-01' });
  });

  it('never dates a sum before one of its parts was paid', () => {
    const ledger = meterWith(at(0), at(100, paid('60')));
    const { dues } = balanceOf(ledger);
    const edits = [payOne(dues[0], '2024-12-01', 40n * ONE), payTogether(dues, '2024-12-01', 'P', contextOf([ledger]))];
    expect(edits.map(({ readings }) => readings[0].fields.paidOn)).toEqual(['2025-01-01', '2025-01-01']);
  });

  it('gives readings paid together one id, their own amounts and all their photos', () => {
    const ledger = meterWith(at(0), at(10), at(30));
    const photos = [photo('bill', 'r10')];
    const edits = payTogether(balanceOf(ledger).dues, '2025-02-01', 'P', contextOf([ledger], photos));
    expect(edits.readings.map(({ fields }) => [fields.paidAmount, fields.paymentId])).toEqual([
      ['10.00', 'P'],
      ['20.00', 'P'],
    ]);
    expect(shownOn(withEdits(ledger, edits.readings), 'r30', edited(photos, edits.photos))).toEqual(['bill']);
  });

  it("keeps an earlier payment's receipt on a reading that is switched off and paid anew", () => {
    const ledger = meterWith(at(0), at(10, unpaidFields({ paymentId: 'old' })), at(30));
    const photos = [photo('receipt', 'deleted-reading', 'old')];
    expect(shownOn(ledger, 'r10', photos)).toEqual(['receipt']);
    const edits = payTogether(balanceOf(ledger).dues, '2025-02-01', 'new', contextOf([ledger], photos));
    expect(shownOn(withEdits(ledger, edits.readings), 'r10', edited(photos, edits.photos))).toEqual(['receipt']);
  });
});

describe('deleting a paid reading', () => {
  it('passes its payment and photos to the next one', () => {
    const { after, photos } = remove(meterWith(at(0), at(10, paid('10')), at(30)), 'r10', [photo('receipt', 'r10')]);
    expect(duesOf(after)).toEqual(['0.00', '20.00']);
    expect(shownOn(after, 'r30', photos)).toEqual(['receipt']);
  });

  it.each(['r10', 'r7'])('leaves a shared receipt owned by %s on the heir and on the other meter', (ownerId) => {
    const water = meterWith(at(0), at(10, paid('10', { paymentId: 'A' })), at(30, paid('20', { paymentId: 'B' })));
    const gas = meterWith(at(1), at(7, paid('6', { paymentId: 'A' })));
    const { after, photos } = remove(water, 'r10', [photo('receipt', ownerId, 'A')], [gas]);
    expect(shownOn(after, 'r30', photos)).toEqual(['receipt']);
    expect(shownOn(gas, 'r7', photos)).toEqual(['receipt']);
  });

  it('has no heir when it is the last', () => {
    expect(remove(meterWith(at(0), at(10, paid('10'))), 'r10').heir).toBeNull();
  });

  it('does not mark the next one paid for a baseline that cost nothing', () => {
    expect(readingsOf(remove(meterWith(at(0, paid(null)), at(10)), 'r0').after)[0].paid).toBe(false);
  });
});

describe('for any history', () => {
  const payment = fc.oneof(
    fc.constant({}),
    fc.constant(paid(null)),
    fc.nat(300).map((amount) => paid(`${amount}`)),
  );
  /** Even values only, which leaves the odd ones free for back-dating. */
  const history = fc
    .uniqueArray(fc.tuple(fc.integer({ min: 1, max: 200 }), payment), { selector: ([half]) => half, minLength: 2 })
    .map((rows) => meterWith(at(0), ...rows.map(([half, fields]) => at(half * 2, fields))));
  const net = (ledger) => balanceOf(ledger).due - balanceOf(ledger).credit;

  it('due less credit is amounts less payments, and never both', () => {
    fc.assert(
      fc.property(history, (ledger) => {
        const { standings, due, credit } = balanceOf(ledger);
        expect(due - credit).toBe(totalAmount(ledger.entries) - sum(standings.map((standing) => standing.paid)));
        expect(due === 0n || credit === 0n).toBe(true);
        expect(standings.every((standing) => standing.due >= 0n)).toBe(true);
      }),
    );
  });

  it('back-dating changes nothing that is owed', () => {
    fc.assert(
      fc.property(history, fc.nat(), (ledger, pick) => {
        const last = Number(ledger.entries.at(-1).reading.values[0]);
        expect(net(backDate(ledger, (pick % (last / 2)) * 2 + 1))).toBe(net(ledger));
      }),
    );
  });

  it('deleting a reading between two others changes nothing that is owed', () => {
    fc.assert(
      fc.property(history, fc.nat(), (ledger, pick) => {
        const { id } = ledger.entries[1 + (pick % (ledger.entries.length - 2))].reading;
        expect(net(remove(ledger, id).after)).toBe(net(ledger));
      }),
    );
  });

  it('paying all dues together leaves nothing due and adds no credit', () => {
    fc.assert(
      fc.property(history, (ledger) => {
        const { dues, credit } = balanceOf(ledger);
        const { readings } = payTogether(dues, '2025-02-01', 'P', contextOf([ledger]));
        expect(balanceOf(withEdits(ledger, readings))).toMatchObject({ due: 0n, credit });
      }),
    );
  });
});
