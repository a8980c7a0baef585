import { dialOn, toFloat, totalUse } from '@meters/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyPhysicalMeter, indexOfDay, KINDS } from './model';
import { anyAction, derivedId, honestUser, serviceId } from './user';

const runsFor = (kind) => (kind === 'counter' ? 200 : 60);
const RARE_ANSWERS = {
  counter: ['misfit: rollover', 'misfit: confirm', 'replacement-time: before', 'replacement-time: after'],
  tank: ['replacement-time: before', 'replacement-time: after'],
};

/** Each zone of each measured interval, as billed and as it really was. */
const billedAndTrue = ({ trueUse }, { entries }) =>
  entries.flatMap(({ previous, reading, consumption }) => {
    if (!previous || !consumption) return [];
    const truth = trueUse(indexOfDay(previous.takenOn), indexOfDay(reading.takenOn));
    return consumption.map((quantity, zone) => ({ billed: toFloat(quantity), truth: truth[zone] }));
  });

const dailyUse = ({ meter, entries }) =>
  entries.map(({ reading, consumption }) => `${reading.takenOn} ${totalUse(meter, consumption)}`);

function expectAllTrue(physical, ledger) {
  expect(billedAndTrue(physical, ledger).filter(({ billed, truth }) => billed !== truth)).toEqual([]);
  expect(ledger.entries.filter(({ consumption }) => !consumption)).toEqual([]);
  const days = ledger.entries.map(({ reading }) => reading.takenOn);
  expect(days.map((day) => dialOn(ledger, day).serial)).toEqual(
    days.map((day) => physical.runs[physical.days[indexOfDay(day)].run].serial),
  );
}

test.each(Object.keys(KINDS))(
  '%s: any commands bill just what was used, and undo restores every amount',
  async (kind) => {
    const met = new Set();
    const action = anyAction('add', 'add', 'add', 'move', 'delete', 'save-again', 'slip', 'undo');
    await fc.assert(
      fc.asyncProperty(
        anyPhysicalMeter(kind),
        fc.array(action, { maxLength: 30, size: 'max' }),
        async (physical, actions) => {
          const user = await honestUser(physical, met);
          const amounts = () =>
            user.ledger().entries.map(({ reading, status, amount }) => [reading.takenOn, status, amount]);
          const history = [];
          const service = user.ledger(serviceId);
          for (const next of actions) {
            if (next.kind !== 'undo') {
              const before = amounts();
              const { undo, question, refusal } = await user.act(next);
              if (undo) history.push({ undo, before });
              // A true reading can always be saved. The user only backs out of an edit that would lose use.
              if (question?.kind !== 'changed-use' && next.kind !== 'slip') expect(question ?? refusal).toBeUndefined();
            } else if (history.length > 0) {
              const { undo, before } = history.pop();
              await user.undo(undo);
              expect(amounts()).toEqual(before);
            }
            expectAllTrue(physical, user.ledger());
            expect(dailyUse(user.ledger(derivedId))).toEqual(dailyUse(user.ledger()));
            expect(user.ledger(serviceId)).toBe(service);
          }
        },
      ),
      { numRuns: runsFor(kind) },
    );
    expect([...met]).toEqual(expect.arrayContaining(RARE_ANSWERS[kind] ?? ['misfit: rollover']));
  },
);

test.each(['counter', 'solar', 'tank'])(
  '%s: two devices that act at once never bill more than was used',
  async (kind) => {
    const setup = fc.array(anyAction('add'), { minLength: 2, maxLength: 8 });
    const action = anyAction('add', 'add', 'move', 'delete', 'save-again');
    let reviews = 0;
    await fc.assert(
      fc.asyncProperty(anyPhysicalMeter(kind), setup, action, action, async (physical, additions, first, second) => {
        const user = await honestUser(physical);
        for (const addition of additions) await user.act(addition);
        await user.race(first, second);
        reviews += Number(user.ledger().entries.some(({ status }) => status === 'needs-review'));
        expect(billedAndTrue(physical, user.ledger()).filter(({ billed, truth }) => billed > truth)).toEqual([]);
      }),
      { numRuns: runsFor(kind) * 3 },
    );
    if (kind === 'counter') expect(reviews).toBeGreaterThan(0);
  },
);
