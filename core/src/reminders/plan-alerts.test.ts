import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { LAST_DAY_OF_MONTH, makeRow } from '../schemas';
import { localDay } from '../values';
import { localClockTime, localMoment, MAX_PENDING_ALERTS, nextMonthlyTime, planAlerts } from '.';

beforeEach(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterEach(() => void vi.unstubAllEnvs());

const meter = (id, archived = false) =>
  makeRow('meter', id, {
    householdId: 'h',
    name: id,
    utility: 'gas',
    unit: 'm³',
    zoneCount: 1,
    digitCapacity: 5,
    archived,
  });
const reminder = (id, fields = {}) =>
  makeRow('reminder', id, { kind: 'enter', meterIds: ['gas'], dayOfMonth: 20, time: '09:00', ...fields });
const note = (id, dueAt, fields = {}) => makeRow('note', id, { title: id, dueAt, reminderOn: true, ...fields });
const plan = (rows, now, pending = []) =>
  planAlerts({ reminders: [], notes: [], accounts: [], meters: [meter('gas')], ...rows }, pending, Date.parse(now));
const times = ({ schedule }) => schedule.map(({ at }) => new Date(at).toISOString().slice(0, 16));
const ids = ({ schedule }) => schedule.map(({ id }) => id);
const lastDay = (time) => ({ reminders: [reminder('r', { dayOfMonth: LAST_DAY_OF_MONTH, time })] });

test('the last day of February is the 28th, or the 29th in a leap year', () => {
  expect(times(plan(lastDay('09:00'), '2027-02-01T00:00Z'))[0]).toBe('2027-02-28T08:00');
  expect(times(plan(lastDay('09:00'), '2028-01-31T12:00Z'))[0]).toBe('2028-02-29T08:00');
});

test('the last day keeps its time on the wall clock across clock changes', () => {
  expect(times(plan(lastDay('09:00'), '2027-02-01T00:00Z')).slice(0, 2)).toEqual([
    '2027-02-28T08:00',
    '2027-03-31T07:00',
  ]);
  expect(times(plan(lastDay('09:00'), '2027-09-01T00:00Z')).slice(0, 2)).toEqual([
    '2027-09-30T07:00',
    '2027-10-31T08:00',
  ]);
});

test('a time that the clocks skip or repeat fires once', () => {
  expect(times(plan(lastDay('02:30'), '2024-03-01T00:00Z')).slice(0, 2)).toEqual([
    '2024-03-31T01:30',
    '2024-04-30T00:30',
  ]);
  expect(times(plan(lastDay('02:30'), '2027-10-01T00:00Z')).slice(0, 2)).toEqual([
    '2027-10-31T00:30',
    '2027-11-30T01:30',
  ]);
});

test('a monthly rule fires on its day, within a month, in any zone', () => {
  const zones = fc.constantFrom('UTC', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu');
  const moments = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
  fc.assert(
    fc.property(zones, moments, fc.integer({ min: 1, max: 28 }), (zone, now, dayOfMonth) => {
      vi.stubEnv('TZ', zone);
      const next = new Date(nextMonthlyTime({ dayOfMonth, time: '18:05' }, now));
      expect([next.getDate(), localClockTime(next)]).toEqual([dayOfMonth, '18:05']);
      expect(localMoment(localDay(next), '18:05')).toEqual(next);
      expect(+next - now).toBeGreaterThan(0);
      expect(+next - now).toBeLessThanOrEqual((31 * 24 + 1) * 3_600_000);
    }),
  );
});

test('100 reminders and 100 notes stay within the cap, soonest first', () => {
  const reminders = Array.from({ length: 100 }, (_, n) =>
    reminder(`r${n}`, { dayOfMonth: n % 29 || LAST_DAY_OF_MONTH }),
  );
  const notes = Array.from({ length: 100 }, (_, n) =>
    note(`n${n}`, new Date(Date.UTC(2027, 0, 100 - n, 12)).toISOString()),
  );
  const now = '2027-01-01T00:00Z';
  const alone = [
    ...reminders.flatMap((row) => times(plan({ reminders: [row] }, now))),
    ...notes.flatMap((row) => times(plan({ notes: [row] }, now))),
  ];
  expect(times(plan({ reminders, notes }, now))).toEqual(alone.sort().slice(0, MAX_PENDING_ALERTS));
});

test('planning again names the same alerts, and an edit cancels the old one', () => {
  const first = ids(plan({ reminders: [reminder('r')] }, '2027-01-01T00:00Z'));
  const again = plan({ reminders: [reminder('r')] }, '2027-01-02T00:00Z', first);
  expect([ids(again), again.cancel]).toEqual([first, []]);
  expect(plan({ reminders: [reminder('r', { time: '10:00' })] }, '2027-01-02T00:00Z', first).cancel).toEqual(first);
});

test('deleted and archived meters drop out, and a reminder with none left is silent', () => {
  const reminders = [
    reminder('some', { meterIds: ['gas', 'old', 'gone'] }),
    reminder('none', { meterIds: ['old', 'gone'] }),
  ];
  const { schedule } = plan({ reminders, meters: [meter('gas'), meter('old', true)] }, '2027-01-01T00:00Z');
  expect(schedule.map(({ source }) => [source.row.id, source.meters.map(({ id }) => id)])).toEqual([['some', ['gas']]]);
});

test('nothing fires for a reminder that is off, or a note that is past, done or silent', () => {
  const due = '2027-02-01T00:00:00.000Z';
  const notes = [
    note('past', '2026-12-31T23:59:00.000Z'),
    note('done', due, { done: true }),
    note('silent', due, { reminderOn: false }),
    note('undated', null),
  ];
  expect(plan({ reminders: [reminder('off', { enabled: false })], notes }, '2027-01-01T00:00Z').schedule).toEqual([]);
});

test('an alert that the system is late with is left to arrive', () => {
  const rows = { reminders: [reminder('r')], notes: [note('n', '2027-01-20T08:00:00.000Z')] };
  const pending = ids(plan(rows, '2027-01-20T07:00Z'));
  expect(plan(rows, '2027-01-20T08:10Z', pending)).toEqual({ schedule: [], cancel: [] });
  const later = plan(rows, '2027-01-20T10:00Z', pending);
  expect([times(later), later.cancel.length]).toEqual([['2027-02-20T08:00'], 1]);
});
