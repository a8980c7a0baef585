import { answerCommand, deleteReading, saveReading, toFloat } from '@meters/core';
import fc from 'fast-check';
import { sayYes, idOf } from '../../../core/test/world';
import { openRowStore } from '../../src/stores/rows/row-store';
import { home } from '../homes';
import { memoryDisk } from '../memory-disk';
import { dayOf, DAYS, indexOfDay } from './model';

const meterId = idOf(1);
export const [derivedId, serviceId] = [idOf(900_001), idOf(900_002)];

export const anyAction = (...kinds) =>
  fc.record({
    kind: fc.constantFrom(...kinds),
    day: fc.nat(DAYS - 1),
    pick: fc.nat(),
    /** Whether the user types a replacement that another reading records already. */
    repeats: fc.boolean(),
  });

/** Someone who enters readings in any order, and answers truthfully or not at all. `met` gathers the answers. */
export async function honestUser(physical, met = new Set()) {
  const { fields, days, runs, zoneCount, trueRun } = physical;
  const store = await openRowStore(memoryDisk());
  const ledger = (id = meterId) => store.state.getState().ledgers.get(id);
  const readings = () => ledger().entries.map(({ reading }) => reading);
  const runOf = (reading) => days[indexOfDay(reading.takenOn)].run;
  const deliveredSince = ({ takenOn }, day) => days[day].delivered - days[indexOfDay(takenOn)].delivered;
  let ids = 1;
  const context = () => ({
    rows: store.records,
    view: store.state.getState(),
    today: dayOf(DAYS),
    now: new Date().toISOString(),
    newId: () => idOf(++ids),
  });
  const { digits: digitCapacity, serial } = runs[0];
  const tariffs = { '2020-01-01': Array(zoneCount).fill('1.37') };
  await store.edit(
    home([
      {
        ...fields,
        id: meterId,
        zoneCount,
        digitCapacity,
        serial,
        fixedFee: '3',
        tariffs,
        readings: { [dayOf(0)]: days[0].values },
      },
      { id: derivedId, source: 'derived', inputs: [{ meterId, sign: 1 }], tariffs: { '2020-01-01': '2' } },
      { id: serviceId, source: 'none', firstBillOn: dayOf(0) },
    ]),
  );

  function answer(question, day?, previous?) {
    const isTrue = (use, from, to) => use && use.map(toFloat).join() === trueRun(from, to).join();
    if (question.kind === 'changed-use') return undefined;
    if (question.event === 'filled') return previous && deliveredSince(previous, day) > 0 ? 'before' : 'after';
    if (question.kind === 'replacement-time') {
      const isBefore = !previous || runOf(previous) < days[day].run;
      const isAfter = days[indexOfDay(question.nextDay)].run > days[day].run;
      const truths = isAfter ? [isBefore && 'both', 'after'] : [isBefore && 'before', 'never'];
      return truths.find((time) => question.choices.includes(time));
    }
    if (question.kind !== 'misfit') return question.choices[0];
    const [from, to] =
      question.side === 'own' ? [indexOfDay(question.previous.takenOn), day] : [day, indexOfDay(question.next.takenOn)];
    return question.choices.find((choice) => choice !== 'swapped' && isTrue(question.outcomes[choice]?.use, from, to));
  }

  async function run(command, input, choose) {
    const outcome = await answerCommand(command, { meterId, ...input }, context, (question) => {
      const choice = choose(question);
      met.add(`${question.kind}: ${choice}`);
      return choice;
    });
    return { ...outcome, undo: outcome.plan && (await store.edit(outcome.plan.edits)) };
  }

  function enter(readingId, day, repeats) {
    const others = readings().filter(({ id }) => id !== readingId);
    if (others.some(({ takenOn }) => takenOn === dayOf(day))) return {};
    const previous = others.findLast(({ takenOn }) => takenOn < dayOf(day));
    const next = others.find(({ takenOn }) => takenOn > dayOf(day));
    const own = readings().find(({ id }) => id === readingId);
    const { run: runIndex, values } = days[day];
    const { replacement, digits, serial, multiplier } = runs[runIndex];
    const isRecorded = (index) => readings().some((reading) => reading.replacement && runOf(reading) === index);
    // One reading holds one replacement, and one that comes after it must have been entered there.
    const anchor = previous ?? next ?? own;
    if (previous ? runIndex > runOf(previous) + 1 : !next && runIndex !== runOf(anchor)) return {};
    if (next && runOf(next) > runIndex && (runOf(next) > runIndex + 1 || !isRecorded(runOf(next)))) return {};
    // A form opens with its reading's own replacement switched on.
    const isOwn = own?.replacement && runOf(own) === runIndex;
    const types = isOwn || (previous && runOf(previous) < runIndex && (repeats || !isRecorded(runIndex)));
    const event = types && {
      replacement,
      ...(!replacement.reset && { newDial: { serial, digitCapacity: digits, ...(multiplier && { multiplier }) } }),
    };
    const delivered = previous ? deliveredSince(previous, day) : 0;
    const nextHas = Number(next?.added?.[0] ?? 0);
    // A delivery belongs to its reading's date, and one before the first reading was never entered.
    if (own?.added && own.takenOn !== dayOf(day)) return {};
    if (!previous && next && nextHas + deliveredSince(next, day) !== 0) return {};
    const typesDelivery = delivered > 0 && (repeats || own?.added || nextHas !== delivered);
    const added = typesDelivery ? values.map(() => String(delivered)) : null;
    return run(saveReading, { readingId, takenOn: dayOf(day), values, added, ...event }, (question) =>
      answer(question, day, previous),
    );
  }

  /** Back-dates a value that no counter of this meter ever showed, and agrees to whatever would let it pass. */
  function slip(day) {
    const [first, last] = [readings()[0], readings().at(-1)].map(({ takenOn }) => takenOn);
    // A net meter or a tank can show any value.
    if (fields.counts || dayOf(day) <= first || dayOf(day) >= last) return {};
    const values = ['7777', ...days[day].values.slice(1)];
    return run(saveReading, { readingId: idOf(++ids), takenOn: dayOf(day), values }, sayYes);
  }

  function act({ kind, day, pick, repeats }) {
    const chosen = readings()[pick % readings().length];
    if (kind === 'add') return enter(idOf(++ids), day, repeats);
    if (kind === 'slip') return slip(day);
    if (kind === 'move') return enter(chosen.id, day, repeats);
    if (kind === 'save-again') return enter(chosen.id, indexOfDay(chosen.takenOn), repeats);
    return readings().length > 1 ? run(deleteReading, { readingId: chosen.id }, answer) : {};
  }

  /** Two devices act on the same rows, and sync then gives each the edits of both. */
  async function race(first, second) {
    const { plan, undo } = await act(second);
    if (undo) await store.edit(undo);
    await act(first);
    const added = undo?.filter(({ deleted }) => deleted).map(({ table, id }) => ({ table, id, deleted: false }));
    if (plan) await store.edit([...added, ...plan.edits]);
  }
  return { ledger, act, race, undo: (edits) => store.edit(edits) };
}
