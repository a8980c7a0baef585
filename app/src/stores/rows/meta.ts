import type { z } from 'zod';
import { parseJson } from '@/lib/json';
import type { RowStore, Transaction } from './row-store';

/** A value that is kept beside one scope's rows, and goes when they do. */
export interface Meta<T> {
  /** Nothing where it was never written, or is damaged. */
  parse(meta: Record<string, string>): T | undefined;
  read(store: RowStore): T | undefined;
  write(transaction: Pick<Transaction, 'setMeta'>, value: T): void;
}

export function defineMeta<T>(name: string, schema: z.ZodType<T>): Meta<T> {
  let last: { text?: string; value?: T } = {};
  function parse({ [name]: text }: Record<string, string>): T | undefined {
    // One identity for one text, so that screens can select it.
    if (text !== last.text) last = { text, value: parseJson(schema, text) };
    return last.value;
  }
  return {
    parse,
    read: (store) => parse(store.state.getState().meta),
    write: ({ setMeta }, value) => setMeta(name, JSON.stringify(value)),
  };
}
