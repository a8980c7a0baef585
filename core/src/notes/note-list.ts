import type { Note } from '../schemas';
import { compareText, foldForSearch, onceEach } from '../values';

const HEADLINE_LENGTH = 120;
const EXCERPT_LENGTH = 200;

const byDueDate = (a: Note, b: Note): number =>
  a.dueAt && b.dueAt ? compareText(a.dueAt, b.dueAt) : Number(!a.dueAt) - Number(!b.dueAt);

/** Open notes first, the soonest due on top; then by the last edit. */
export const sortNotes = (notes: readonly Note[]): Note[] =>
  [...notes].sort(
    (a, b) =>
      Number(a.done) - Number(b.done) ||
      (a.done ? 0 : byDueDate(a, b)) ||
      compareText(b.updatedAt, a.updatedAt) ||
      compareText(a.id, b.id),
  );

const foldedText = onceEach((note: Note) => foldForSearch(`${note.title}\n${note.body}`));

/** Prepares a search for the notes that hold every word of a query, whatever the case and accents. */
export function noteSearch(notes: readonly Note[]): (query: string) => readonly Note[] {
  const texts = notes.map(foldedText);
  return (query) => {
    const words = foldForSearch(query).match(/\S+/g);
    return words ? notes.filter((_, index) => words.every((word) => texts[index]?.includes(word))) : notes;
  };
}

const shorten = (text: string, length: number): string =>
  [
    ...text
      .trim()
      .slice(0, length * 2)
      .replace(/\s+/g, ' '),
  ]
    .slice(0, length)
    .join('');

/** A note in two short lines. Without a title, the first line of its body stands in. */
export function summariseNote({ title, body }: Pick<Note, 'title' | 'body'>): { headline: string; excerpt: string } {
  const [headline = '', ...rest] = `${title}\n${body}`.trim().split('\n');
  return { headline: shorten(headline, HEADLINE_LENGTH), excerpt: shorten(rest.join(' '), EXCERPT_LENGTH) };
}
