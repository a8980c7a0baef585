import { MAX_REPLACED_BODIES, TABLES, type Change, type TableName, type TypedBody } from '../schemas';
import { derivedId } from '../values';
import { mergeStates, stampOf, winsField, type RowState } from './merge';

export const hasTypedBody = (table: TableName): boolean => 'replacedBodies' in TABLES[table].defaults;

// As JSON, since half an emoji has no UTF-8.
const digestOf = (body: string): string => derivedId(JSON.stringify(body)).slice(0, 8);

/** The `replacedBodies` of a text that is written over this one. */
export const bodiesReplaced = ({ body, replacedBodies }: TypedBody): string[] =>
  [...new Set([digestOf(body), ...(replacedBodies ?? [])])].slice(0, MAX_REPLACED_BODIES);

/** A note's other version must not remind a second time. */
const NOT_COPIED = ['dueAt', 'reminderOn', 'done', 'replacedBodies'];

/**
 * The new row that keeps the text which merging `a` and `b` drops, unless the winner's author saw that text. Its id and
 * stamp follow from the text, so the server and each device make the same row, and deleting it is final.
 */
export function otherVersionOf(table: TableName, id: string, a: RowState | undefined, b: RowState): Change | undefined {
  if (!a || !hasTypedBody(table)) return undefined;
  const [winner, loser] = winsField(table, a, b, 'body') ? [a, b] : [b, a];
  const { body } = loser.fields as Partial<TypedBody>;
  const { replacedBodies } = winner.fields as Partial<TypedBody>;
  if (!body || body === winner.fields.body) return undefined;
  // A client that writes `body` alone does not say what it saw, and is taken to have seen everything.
  const saysWhatItSaw = replacedBodies && stampOf(winner, 'replacedBodies') === stampOf(winner, 'body');
  if (!saysWhatItSaw || replacedBodies.includes(digestOf(body))) return undefined;

  const updatedAt = stampOf(loser, 'body');
  const copied = Object.entries(mergeStates(table, a, b).fields).filter(([field]) => !NOT_COPIED.includes(field));
  const fields = { ...Object.fromEntries(copied), body, isOtherVersion: true };
  return { table, id: derivedId(table, id, updatedAt, digestOf(body)), fields, updatedAt };
}
