import { expect, test } from 'vitest';
import { calendarFile } from './calendar-file';

const now = new Date('2024-02-10T12:00').getTime();
const linesOf = async (entry, at = now) =>
  (await calendarFile([{ id: 'a', title: 'Read', body: '', ...entry }], at)).replaceAll('\r\n\t', '').split('\r\n');

test.each([
  [25, '20240225T180500'],
  [5, '20240305T180500'],
  [-1, '20240229T180500'],
])('day %i repeats monthly from its next time, by the clock on the wall', async (dayOfMonth, start) => {
  expect(await linesOf({ when: { dayOfMonth, time: '18:05' } })).toEqual(
    expect.arrayContaining([`DTSTART:${start}`, `RRULE:FREQ=MONTHLY;BYMONTHDAY=${dayOfMonth}`, 'TRIGGER:-PT1M']),
  );
});

test('a note is one moment, and its text stays text', async () => {
  const text = 'a;b,c\\\rEND:VEVENT\r\nя';
  const lines = await linesOf({ title: text, body: text, when: '2024-03-01T08:00:00.000Z' });
  const escaped = String.raw`a\;b\,c\\\nEND:VEVENT\n` + 'я';
  expect(lines).toEqual(expect.arrayContaining(['DTSTART:20240301T080000Z', `SUMMARY:${escaped}`]));
  expect(lines.filter((line) => line.startsWith('DESCRIPTION'))).toEqual(Array(2).fill(`DESCRIPTION:${escaped}`));
  expect(lines.join()).not.toMatch(/RRULE|\r/);
});

test('a later file of one reminder replaces the earlier', async () => {
  const entry = { when: { dayOfMonth: 1, time: '09:00' } };
  const [earlier, later] = [await linesOf(entry), await linesOf(entry, now + 60_000)];
  const valueOf = (lines, name) => lines.find((line) => line.startsWith(name)).split(':')[1];
  expect(valueOf(later, 'UID')).toBe(valueOf(earlier, 'UID'));
  expect(Number(valueOf(later, 'SEQUENCE'))).toBeGreaterThan(Number(valueOf(earlier, 'SEQUENCE')));
});
