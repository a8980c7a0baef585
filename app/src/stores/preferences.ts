import type { z } from 'zod';
import { create } from 'zustand';
import { openDisk } from '@/lib/disk';
import type { Disk } from '@/lib/disk.types';
import { logFailure } from '@/lib/error-log';
import { parseJson } from '@/lib/json';

/** A small value that stays on this device and belongs to no account. */
export interface Preference<T> {
  get(): T;
  /** Takes effect at once, and resolves once stored. */
  set(value: T): Promise<void>;
  /** For a choice whose loss would do no harm, so a failed write is not reported. */
  remember(value: T): void;
  useValue(): T;
}

const useStoredTexts = create<Record<string, string | undefined>>(() => ({}));
let disk: Disk | undefined;

export async function loadPreferences(): Promise<void> {
  disk = await openDisk('device');
  const texts: Record<string, string> = {};
  await disk.scan((name, text) => (texts[name] = text));
  useStoredTexts.setState(texts, true);
}

export function definePreference<T>(name: string, schema: z.ZodType<T>, initial: T): Preference<T> {
  let last: { text: string | undefined; value: T } = { text: undefined, value: initial };

  function read(texts: Record<string, string | undefined>): T {
    const text = texts[name];
    if (text !== last.text) last = { text, value: parseJson(schema, text) ?? initial };
    return last.value;
  }

  async function set(value: T): Promise<void> {
    const text = JSON.stringify(value);
    useStoredTexts.setState({ [name]: text });
    await disk?.write([[name, text]]);
  }

  return {
    get: () => read(useStoredTexts.getState()),
    set,
    remember: (value) => void set(value).catch(logFailure('remember a choice')),
    useValue: function useValue() {
      return useStoredTexts(read);
    },
  };
}
