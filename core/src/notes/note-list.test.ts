import { expect, test } from 'vitest';
import { makeRow } from '../schemas';
import { noteSearch, sortNotes, summariseNote } from '.';

const note = (id, fields = {}, updatedAt = undefined) => makeRow('note', id, { title: id, ...fields }, updatedAt);
const ids = (notes) => notes.map(({ id }) => id);

const search = noteSearch([
  note('boiler', { title: 'Chaudière', body: 'Révision en ÉTÉ (50%)' }),
  note('meter', { title: 'Счётчик', body: 'Поверка' }),
  note('decomposed', { title: 'Cafe\u0301' }),
]);

test.each([
  ['CHAUDIERE', ['boiler']],
  ['ete  revision ', ['boiler']],
  ['(50%', ['boiler']],
  ['счетчик ПОВЕРКА', ['meter']],
  ['café', ['decomposed']],
  ['chaudiere поверка', []],
  ['.*', []],
  ['  ', ['boiler', 'meter', 'decomposed']],
])('searching for "%s"', (query, found) => expect(ids(search(query))).toEqual(found));

test('open notes come first, by due date and then by last edit', () => {
  const notes = [
    note('done', { done: true, dueAt: '2025-01-01T00:00:00.000Z' }),
    note('old', {}, '2025-01-01T00:00:00.000Z'),
    note('later', { dueAt: '2025-06-01T00:00:00.000Z' }),
    note('new', {}, '2025-02-01T00:00:00.000Z'),
    note('soon', { dueAt: '2025-05-01T00:00:00.000Z' }),
  ];
  expect(ids(sortNotes(notes))).toEqual(['soon', 'later', 'new', 'old', 'done']);
});

test('a note with no title is named by its first line', () => {
  expect(summariseNote({ title: ' ', body: '\nCall the plumber\n\nabout the tap' })).toEqual({
    headline: 'Call the plumber',
    excerpt: 'about the tap',
  });
});

test('a long body is cut between characters', () => {
  expect(summariseNote({ title: 'T', body: `a${'🔥'.repeat(4000)}` }).excerpt).toBe(`a${'🔥'.repeat(199)}`);
});
